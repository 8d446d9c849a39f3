import { SECOND_MS } from '../time';

// Walking and slow driving pass the segment speed rule, so organisers review journeys outside this range.
export const MIN_USUAL_SPEED_METERS_PER_SECOND = 2;
export const MAX_USUAL_SPEED_METERS_PER_SECOND = 9;

/** Returns metres per second over the journey's total distance and duration. */
export function computeAverageSpeed(totalMeters: number, durationMs: number): number {
  return durationMs > 0 ? totalMeters / (durationMs / SECOND_MS) : 0;
}

export function isUnusualSpeed(metersPerSecond: number): boolean {
  return (
    metersPerSecond < MIN_USUAL_SPEED_METERS_PER_SECOND ||
    metersPerSecond > MAX_USUAL_SPEED_METERS_PER_SECOND
  );
}
