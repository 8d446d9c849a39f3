import { type Coordinate, listEdges } from '../trail/geometry';
import type { TrailIndex } from '../trail/TrailIndex';

/**
 * Returns the whole metres that a journey earns; the phone and the server both call it.
 * `uploadPath` carries no speed or accuracy, so it can only lower `claimedMeters`.
 */
export function computeCreditMeters(
  trailIndex: TrailIndex,
  claimedMeters: number,
  uploadPath: readonly Coordinate[],
): number {
  const onTrailMeters = listEdges(uploadPath).reduce(
    (sum, [from, to]) => sum + trailIndex.measureOnTrailDistance(from, to),
    0,
  );
  return Math.round(Math.min(claimedMeters, onTrailMeters));
}
