import { OperatorError } from '../errors';

export const GEO_FILE_LIMITS = {
  pointCount: 100_000,
  lengthKm: 1000,
  nestingDepth: 50,
  // These bound the parsers' time and memory.
  xmlElementCount: 500_000,
  xmlEntityErrorCount: 100_000,
  jsonValueCount: 2_000_000,
};

type LimitName = keyof typeof GEO_FILE_LIMITS;

export function assertWithinLimit(name: LimitName, value: number): void {
  if (value > GEO_FILE_LIMITS[name]) {
    throw new OperatorError(`${name} ${value} exceeds the limit (${GEO_FILE_LIMITS[name]})`);
  }
}

/** `pattern` must have the `g` flag. */
export function assertMatchCountWithinLimit(name: LimitName, text: string, pattern: RegExp): void {
  for (let matchCount = 1; pattern.test(text); matchCount++) assertWithinLimit(name, matchCount);
}
