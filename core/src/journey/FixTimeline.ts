import { SECOND_MS } from '../time';

const MAX_FIX_TIME_ERROR_MS = 30 * SECOND_MS;

interface TimePair {
  fixTimeMs: number;
  deviceTimeMs: number;
}

/** Maps one watch's fix times onto the device clock while keeping the fixes' own intervals. */
export class FixTimeline {
  private previous: TimePair | null = null;
  private previousPointTimeMs: number | null = null;

  /**
   * Returns the point's time, or null if the fix is a stale cached one. A watch can run for days, so
   * between journeys `canRealign` lets the timeline follow a device clock that has been changed.
   */
  convertFixTime(fixTimeMs: number, deviceTimeMs: number, canRealign = false): number | null {
    const { previous, previousPointTimeMs } = this;
    this.previous = { fixTimeMs, deviceTimeMs };
    // The first fix may be cached, so the second one anchors the timeline.
    if (!previous) {
      return Math.abs(deviceTimeMs - fixTimeMs) > MAX_FIX_TIME_ERROR_MS
        ? null
        : Math.round(Math.min(fixTimeMs, deviceTimeMs));
    }

    const fixIntervalMs = fixTimeMs - previous.fixTimeMs;
    const deviceIntervalMs = Math.max(1, deviceTimeMs - previous.deviceTimeMs);
    let pointTimeMs = deviceTimeMs;
    if (previousPointTimeMs !== null) {
      // The receiver's clock can jump, as when a network fix follows one with a GPS week rollover.
      const maxIntervalMs =
        Math.max(deviceIntervalMs, deviceTimeMs - previousPointTimeMs) + MAX_FIX_TIME_ERROR_MS;
      const isPlausible = fixIntervalMs >= -MAX_FIX_TIME_ERROR_MS && fixIntervalMs <= maxIntervalMs;
      pointTimeMs = previousPointTimeMs + (isPlausible ? fixIntervalMs : deviceIntervalMs);
    }
    // Fixes that arrive late, in a batch, say nothing about the device clock.
    const isLive = Math.abs(deviceIntervalMs - fixIntervalMs) < fixIntervalMs / 2;
    if (canRealign && isLive && Math.abs(deviceTimeMs - pointTimeMs) > MAX_FIX_TIME_ERROR_MS) {
      pointTimeMs = deviceTimeMs;
    }
    this.previousPointTimeMs = pointTimeMs;
    return Math.round(pointTimeMs);
  }
}
