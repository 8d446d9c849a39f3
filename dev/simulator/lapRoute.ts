import {
  BUNDLED_TRAIL,
  type Coordinate,
  decodePolyline,
  listTrailPolylines,
  measureDistanceMeters,
} from '@goodspoke/core';

const MAX_JUNCTION_GAP_METERS = 50;

function isSameJunction(left: Coordinate | undefined, right: Coordinate | undefined): boolean {
  return Boolean(left && right && measureDistanceMeters(left, right) <= MAX_JUNCTION_GAP_METERS);
}

/** Follows unused segments from the first until none connects, then returns without repeating loops. */
export function buildLapRoute(trailPolylines: string[]): Coordinate[] {
  const unusedLines = new Set(trailPolylines.map(decodePolyline));
  const outwardLines: Coordinate[][] = [];
  const returnLines: Coordinate[][] = [];
  let junction = [...unusedLines][0]?.[0];
  for (;;) {
    const nextLine = [...unusedLines].find(
      (line) => isSameJunction(line[0], junction) || isSameJunction(line.at(-1), junction),
    );
    if (!nextLine) return [...outwardLines.flat(), ...returnLines.flat().reverse()];
    unusedLines.delete(nextLine);
    const line = isSameJunction(nextLine[0], junction) ? nextLine : nextLine.reverse();
    junction = line.at(-1);
    outwardLines.push(line);
    returnLines.push(line);
    const loopStartIndex = returnLines.findIndex((candidate) =>
      isSameJunction(candidate[0], junction),
    );
    if (loopStartIndex >= 0) returnLines.length = loopStartIndex;
  }
}

export const BUNDLED_LAP_ROUTE = buildLapRoute(listTrailPolylines(BUNDLED_TRAIL));
