import {
  type Coordinate,
  interpolateCoordinate,
  listEdges,
  measureDistanceMeters,
  offsetCoordinate,
  SECOND_MS,
  type TrackPoint,
} from '@goodspoke/core';
import { BUNDLED_LAP_ROUTE } from './lapRoute';

export interface RideOptions {
  distanceMeters: number;
  /** Repeats when the ride is longer. Default: a lap of the bundled line. */
  route?: Coordinate[];
  /** The distance along `route` at which the ride begins. */
  startMeters?: number;
  speedMs?: number;
  accuracyM?: number;
  /** Shifts every point east; negative shifts west. */
  eastOffsetMeters?: number;
  intervalMs?: number;
}

/** Generates a ride at constant speed, with both ends included. */
export function generateTrackPoints(startedAtMs: number, options: RideOptions): TrackPoint[] {
  const {
    distanceMeters,
    route = BUNDLED_LAP_ROUTE,
    startMeters = 0,
    speedMs = 5,
    accuracyM = 8,
    eastOffsetMeters = 0,
    intervalMs = SECOND_MS,
  } = options;
  const stepMeters = (speedMs * intervalMs) / SECOND_MS;
  const pointCount = Math.ceil(distanceMeters / stepMeters) + 1;
  const points: TrackPoint[] = [];
  let edgeStartMeters = -startMeters;
  while (points.length < pointCount) {
    for (const [from, to] of listEdges(route)) {
      const edgeMeters = measureDistanceMeters(from, to);
      while (points.length < pointCount) {
        const riddenMeters = Math.min(distanceMeters, points.length * stepMeters);
        if (riddenMeters >= edgeStartMeters + edgeMeters) break;
        const position = interpolateCoordinate(
          from,
          to,
          (riddenMeters - edgeStartMeters) / edgeMeters,
        );
        points.push({
          ...offsetCoordinate(position, eastOffsetMeters, 0),
          t: startedAtMs + Math.round((riddenMeters / speedMs) * SECOND_MS),
          accuracyM,
          speedMs,
        });
      }
      edgeStartMeters += edgeMeters;
    }
  }
  return points;
}
