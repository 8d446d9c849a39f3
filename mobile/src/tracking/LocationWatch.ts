import { FixTimeline, isValidCoordinate, MINUTE_MS, type TrackPoint } from '@goodspoke/core';
import type { LocationAccuracy, LocationError } from '../platform/location';
import type { PlatformServices } from '../platform/PlatformServices';
import { Emitter } from '../utils/Emitter';

const STALL_TIMEOUT_MS = MINUTE_MS;

/** The app's one location watch. Converts its fixes to track points on the device clock. */
export class LocationWatch {
  readonly points = new Emitter<TrackPoint>();
  readonly errors = new Emitter<Exclude<LocationError, 'unavailable'>>();
  private accuracy: LocationAccuracy | null = null;
  private hasFailed = false;
  private lastActivityAtMs = 0;
  private timelineOffsetMs = 0;

  constructor(private readonly platform: Pick<PlatformServices, 'location' | 'clock'>) {}

  get isRunning(): boolean {
    return this.accuracy !== null;
  }

  /** Returns the current time on the points' timeline, which ignores changes to the device clock. */
  getTimeMs(): number {
    return this.platform.clock.getTimeMs() + this.timelineOffsetMs;
  }

  /** Call in the foreground only. A running watch is replaced only if it has failed or stalled. */
  startWatch(accuracy: LocationAccuracy): void {
    const { location, clock } = this.platform;
    const isStalled = clock.getTimeMs() - this.lastActivityAtMs > STALL_TIMEOUT_MS;
    if (this.isRunning && !this.hasFailed && !isStalled) return this.setAccuracy(accuracy);

    this.stopWatch();
    this.accuracy = accuracy;
    this.recordActivity();
    const timeline = new FixTimeline();
    let previousTimeMs: number | null = null;
    location.startWatch(accuracy, {
      onFix: ({ timestampMs, lat, lon, accuracyM, speedMs }) => {
        if (!isValidCoordinate({ lat, lon })) return;
        this.recordActivity();
        // No journey is recorded on balanced accuracy, so the timeline can be realigned.
        const t = timeline.convertFixTime(
          timestampMs,
          this.lastActivityAtMs,
          this.accuracy === 'balanced',
        );
        // A receiver that repeats its last fix would otherwise stop the timeline.
        if (t === null || t === previousTimeMs) return;
        previousTimeMs = t;
        this.timelineOffsetMs = t - this.lastActivityAtMs;
        this.points.emit({ t, lat, lon, accuracyM, speedMs });
      },
      onError: (error) => {
        if (error === 'unavailable') return;
        this.hasFailed = true;
        this.errors.emit(error);
      },
    });
  }

  /** Safe in the background: never starts a watch. */
  setAccuracy(accuracy: LocationAccuracy): void {
    if (!this.isRunning || accuracy === this.accuracy) return;
    this.accuracy = accuracy;
    this.platform.location.setAccuracy(accuracy);
  }

  stopWatch(): void {
    if (this.isRunning) this.platform.location.stopWatch();
    this.accuracy = null;
    this.timelineOffsetMs = 0;
  }

  private recordActivity(): void {
    this.hasFailed = false;
    this.lastActivityAtMs = this.platform.clock.getTimeMs();
  }
}
