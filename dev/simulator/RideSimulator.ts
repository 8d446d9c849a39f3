import { type Coordinate, SECOND_MS, type TrackPoint } from '@goodspoke/core';
import type { FakeDevice } from '../fakes/fakeDevice';
import { BUNDLED_LAP_ROUTE } from './lapRoute';
import { generateTrackPoints, type RideOptions } from './trackPoints';

const FIXES_PER_BATCH = 100;
const BALANCED_ACCURACY_METERS = 100;

/** Feeds fixes to a fake device while advancing its clock, so that a ride takes seconds. */
export class RideSimulator {
  /** The distance along the route at which the next ride continues. */
  routePositionMeters = 0;

  constructor(
    private readonly device: FakeDevice,
    private readonly getRoute: () => Coordinate[] = () => BUNDLED_LAP_ROUTE,
  ) {}

  async simulateRide(options: RideOptions): Promise<void> {
    const startMeters = options.startMeters ?? this.routePositionMeters;
    this.routePositionMeters = startMeters + options.distanceMeters;
    await this.replayPoints(
      generateTrackPoints(0, { route: this.getRoute(), ...options, startMeters }),
    );
  }

  async simulateStop(durationMs: number): Promise<void> {
    const [point] = generateTrackPoints(0, {
      route: this.getRoute(),
      startMeters: this.routePositionMeters,
      distanceMeters: 0,
    }) as [TrackPoint];
    await this.replayPoints(
      Array.from({ length: durationMs / SECOND_MS + 1 }, (_value, index) => ({
        ...point,
        t: index * SECOND_MS,
        speedMs: 0,
      })),
    );
  }

  /** Replays `points` from the current time, keeping their intervals. */
  async replayPoints(points: TrackPoint[]): Promise<void> {
    const { clock, location, connectivity, permissions } = this.device;
    for (const [index, { t, accuracyM, ...point }] of points.entries()) {
      if (index % FIXES_PER_BATCH === 0) await connectivity.waitUntilIdle();
      clock.advanceTime(t - (points[index - 1]?.t ?? t));
      if (['denied', 'services_disabled'].includes(permissions.locationAnswer)) continue;
      location.emitFix({
        ...point,
        timestampMs: clock.getTimeMs(),
        accuracyM:
          location.accuracy === 'balanced'
            ? Math.max(accuracyM, BALANCED_ACCURACY_METERS)
            : accuracyM,
      });
    }
    await connectivity.waitUntilIdle();
  }
}
