import { MINUTE_MS } from '../time';
import { type Coordinate, measureDistanceMeters } from '../trail/geometry';
import type { TrailIndex } from '../trail/TrailIndex';
import { MAX_ACCURACY_METERS, type TrackPoint } from './segments';

export const WAITING_DISTANCE_FILTER_METERS = 25;
const NEAR_TRAIL_RADIUS_METERS = 250;
const HIGH_ACCURACY_TIMEOUT_MS = 2 * MINUTE_MS;
/** Beyond the drift of accurate fixes, and less than a walk covers in HIGH_ACCURACY_TIMEOUT_MS. */
const CONFIRMED_MOVEMENT_METERS = 100;
const MAX_BACKOFF_METERS = 400;
const MAX_FALSE_POSITION_COUNT = 8;

interface HighAccuracyPeriod {
  deadlineMs: number;
  /** The fix that caused the switch; null once accurate fixes have confirmed movement. */
  unconfirmedFix: Coordinate | null;
  /** The accurate position from which further movement is measured. */
  origin: Coordinate | null;
}

/**
 * Decides when a phone that is waiting for a journey needs high accuracy. Repeated switches that
 * find no movement back off in distance, because a backoff in time could miss a whole ride.
 */
export class AccuracyPolicy {
  private period: HighAccuracyPeriod | null = null;
  private falseSwitchCount = 0;
  /** Wrong positions beyond MAX_BACKOFF_METERS, as from a relocated Wi-Fi access point. */
  private falsePositions: Coordinate[] = [];

  constructor(private stationaryPosition: Coordinate | null = null) {}

  /** The time at which high accuracy ends; null on balanced accuracy. */
  get deadlineMs(): number | null {
    return this.period?.deadlineMs ?? null;
  }

  addFix(trailIndex: TrailIndex, fix: TrackPoint): void {
    if (this.period) this.confirmMovement(trailIndex, fix, this.period);
    else this.detectMovement(trailIndex, fix);
  }

  advanceTime(nowMs: number): void {
    if (!this.period || nowMs < this.period.deadlineMs) return;
    const { unconfirmedFix, origin } = this.period;
    this.period = null;
    this.stationaryPosition = origin ?? this.stationaryPosition;
    if (!unconfirmedFix) return;
    this.falseSwitchCount++;
    if (this.measureDisplacement(unconfirmedFix) > MAX_BACKOFF_METERS) {
      this.falsePositions = [...this.falsePositions, unconfirmedFix].slice(
        -MAX_FALSE_POSITION_COUNT,
      );
    }
  }

  private detectMovement(trailIndex: TrailIndex, fix: TrackPoint): void {
    this.stationaryPosition ??= fix;
    const driftMeters = Math.max(WAITING_DISTANCE_FILTER_METERS, 2 * fix.accuracyM);
    const backoffMeters = Math.min(
      MAX_BACKOFF_METERS,
      driftMeters * 2 ** (this.falseSwitchCount - 1),
    );
    const hasMoved = [this.stationaryPosition, ...this.falsePositions].every(
      (position) => measureDistanceMeters(position, fix) > Math.max(driftMeters, backoffMeters),
    );
    if (!hasMoved) return;
    if (trailIndex.isWithinRadius(fix, NEAR_TRAIL_RADIUS_METERS)) {
      this.period = {
        deadlineMs: fix.t + HIGH_ACCURACY_TIMEOUT_MS,
        unconfirmedFix: fix,
        origin: null,
      };
    } else if (this.measureDisplacement(fix) > MAX_BACKOFF_METERS) this.stationaryPosition = fix;
  }

  private confirmMovement(
    trailIndex: TrailIndex,
    fix: TrackPoint,
    period: HighAccuracyPeriod,
  ): void {
    if (fix.accuracyM > MAX_ACCURACY_METERS) return;
    period.origin ??= fix;
    if (measureDistanceMeters(period.origin, fix) <= CONFIRMED_MOVEMENT_METERS) return;
    period.origin = fix;
    period.unconfirmedFix = null;
    this.falseSwitchCount = 0;
    this.falsePositions = [];
    if (trailIndex.isWithinRadius(fix, NEAR_TRAIL_RADIUS_METERS)) {
      period.deadlineMs = fix.t + HIGH_ACCURACY_TIMEOUT_MS;
    }
  }

  private measureDisplacement(position: Coordinate): number {
    return measureDistanceMeters(this.stationaryPosition ?? position, position);
  }
}
