import {
  AutomaticDetector,
  type DetectorEvent,
  type TrackPoint,
  type TrailIndex,
} from '@goodspoke/core';
import type { LocationAccuracy } from '../platform/location';
import type { DeviceClock, Unsubscribe } from '../platform/PlatformServices';
import type { LocationWatch } from './LocationWatch';
import type { RideRecorder } from './RideRecorder';

interface AutomaticServices {
  clock: DeviceClock;
  watch: LocationWatch;
  recorder: RideRecorder;
  getTrailIndex: () => TrailIndex;
}

/** Applies the detector's decisions to the recorder and the watch. Runs in the background. */
export class AutomaticTracker {
  private readonly detector: AutomaticDetector;
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly userId: string,
    private readonly services: AutomaticServices,
  ) {
    this.detector = new AutomaticDetector(services.getTrailIndex);
  }

  get accuracy(): LocationAccuracy {
    return this.detector.accuracy;
  }

  addFix(fix: TrackPoint): void {
    this.applyEvent(this.detector.addFix(fix));
  }

  /** Continues the ride that the recorder has restored, or ends it if its deadline has passed. */
  resumeRide(startedAtMs: number, points: TrackPoint[]): void {
    this.detector.openJourney(startedAtMs, points);
    this.checkDeadline();
  }

  checkDeadline(): void {
    this.clearTimer();
    this.applyEvent(this.detector.advanceTime(this.services.watch.getTimeMs()));
  }

  /** Saves any ride in progress and waits for the next. */
  endRide(): void {
    this.applyEvent(this.detector.endJourney());
  }

  /** Saves any ride in progress. The tracker must not be used afterwards. */
  stopTracking(): void {
    this.endRide();
    this.clearTimer();
  }

  private applyEvent(event: DetectorEvent | null): void {
    const { clock, watch, recorder } = this.services;
    if (event?.type === 'journey_continued') recorder.addFix(event.point);
    if (event?.type === 'journey_ended') recorder.finishRide();
    if (event?.type === 'journey_started') {
      // A manual ride with an unanswered summary is saved, so that neither ride is lost.
      recorder.finishRide();
      recorder.startRide(this.userId, 'auto', event.startedAtMs);
      for (const point of event.points) recorder.addFix(point);
    }

    const { accuracy, deadlineMs } = this.detector;
    watch.setAccuracy(accuracy);
    // A deadline only moves later, so the timer is set again when it fires, not on each fix.
    if (deadlineMs === null) this.clearTimer();
    else {
      this.cancelTimer ??= clock.setTimeout(
        () => this.checkDeadline(),
        deadlineMs - watch.getTimeMs(),
      );
    }
  }

  private clearTimer(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
