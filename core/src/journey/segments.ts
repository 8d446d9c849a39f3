import { SECOND_MS } from '../time';
import { type Coordinate, measureDistanceMeters } from '../trail/geometry';
import type { TrailIndex } from '../trail/TrailIndex';

export const MAX_ACCURACY_METERS = 30;
export const MAX_SPEED_METERS_PER_SECOND = 15;
const MIN_SPEED_METERS_PER_SECOND = 1;
const OUTLIER_SPEED_METERS_PER_SECOND = 100;
const MIN_POINT_SPACING_METERS = 10;

export interface TrackPoint extends Coordinate {
  /** Milliseconds since the Unix epoch, on the device clock. */
  t: number;
  accuracyM: number;
  /** Reported speed in metres per second; devices report zero, negative or null when unknown. */
  speedMs: number | null;
}

export type UncountedCause = 'off_trail' | 'low_accuracy' | 'above_max_speed' | 'below_min_speed';
export type SegmentClass = 'counted' | 'outlier' | UncountedCause;

/** Returns metres per second, from positions and times. */
export function measureSpeed(from: TrackPoint, to: TrackPoint): number {
  return measureDistanceMeters(from, to) / ((to.t - from.t) / SECOND_MS);
}

export function isOutlierSegment(from: TrackPoint, to: TrackPoint): boolean {
  return measureSpeed(from, to) > OUTLIER_SPEED_METERS_PER_SECOND;
}

/** Without this filter, GPS drift earns kilometres while the rider is stationary. */
export function passesDistanceFilter(lastPoint: TrackPoint, fix: TrackPoint): boolean {
  return (
    fix.t > lastPoint.t &&
    measureDistanceMeters(lastPoint, fix) >= Math.max(MIN_POINT_SPACING_METERS, fix.accuracyM)
  );
}

export function classifySegment(
  trailIndex: TrailIndex,
  from: TrackPoint,
  to: TrackPoint,
): SegmentClass {
  if (isOutlierSegment(from, to)) return 'outlier';
  if (!trailIndex.isOnTrail(from) || !trailIndex.isOnTrail(to)) return 'off_trail';
  if (Math.max(from.accuracyM, to.accuracyM) > MAX_ACCURACY_METERS) return 'low_accuracy';
  const speed = measureSpeed(from, to);
  if (Math.max(speed, from.speedMs ?? 0, to.speedMs ?? 0) > MAX_SPEED_METERS_PER_SECOND) {
    return 'above_max_speed';
  }
  return speed < MIN_SPEED_METERS_PER_SECOND ? 'below_min_speed' : 'counted';
}
