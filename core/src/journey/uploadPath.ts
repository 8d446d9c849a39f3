import { type Coordinate, createProjection, simplifyLine } from '../trail/geometry';

export const PATH_TOLERANCE_METERS = 2;
export const MAX_POLYLINE_VERTEX_COUNT = 20_000;
export const MAX_POLYLINE_METERS = 1_000_000;

function isReversal(previous: Coordinate, vertex: Coordinate, next: Coordinate): boolean {
  const projectCoordinate = createProjection(vertex);
  const backward = projectCoordinate(previous);
  const forward = projectCoordinate(next);
  return backward.x * forward.x + backward.y * forward.y > 0;
}

/** Douglas-Peucker collapses a straight stretch ridden back and forth, so keep turns over 90°. */
function splitAtReversals(line: readonly Coordinate[]): Coordinate[][] {
  const parts: Coordinate[][] = [];
  let startIndex = 0;
  line.forEach((vertex, index) => {
    const previous = line[index - 1];
    const next = line[index + 1];
    if (!next || (previous && isReversal(previous, vertex, next))) {
      parts.push(line.slice(startIndex, index + 1));
      startIndex = index;
    }
  });
  return parts;
}

/**
 * Joins runs of counted segments into the path that is uploaded. No position away from the trail,
 * such as the rider's home, is part of it.
 */
export function buildUploadPath(
  countedRuns: readonly Coordinate[][],
  toleranceMeters: number = PATH_TOLERANCE_METERS,
): Coordinate[] {
  const path = countedRuns
    .flatMap(splitAtReversals)
    .flatMap((part) => simplifyLine(part, toleranceMeters))
    .filter((vertex, index, vertices) => vertex !== vertices[index - 1]);
  return path.length <= MAX_POLYLINE_VERTEX_COUNT
    ? path
    : buildUploadPath([simplifyLine(path, toleranceMeters * 2)], toleranceMeters * 2);
}
