import { MINUTE_MS } from '../time';
import { measureDistanceMeters } from '../trail/geometry';
import type { TrailIndex } from '../trail/TrailIndex';
import { AccuracyPolicy, WAITING_DISTANCE_FILTER_METERS } from './AccuracyPolicy';
import {
  classifySegment,
  MAX_ACCURACY_METERS,
  measureSpeed,
  passesDistanceFilter,
  type TrackPoint,
} from './segments';

export const AUTOMATIC_END_TIMEOUT_MS = 5 * MINUTE_MS;
const START_FIX_COUNT = 3;
const MIN_CYCLING_SPEED_METERS_PER_SECOND = 2;
/** Without a reported speed, position noise over a shorter distance makes a walk look like cycling. */
const UNKNOWN_SPEED_DISTANCE_FILTER_METERS = 80;

export type DetectorEvent =
  | { type: 'journey_started'; startedAtMs: number; points: TrackPoint[] }
  | { type: 'journey_continued'; point: TrackPoint }
  | { type: 'journey_ended' };

interface WaitingState {
  phase: 'waiting';
  accuracyPolicy: AccuracyPolicy;
  /** The latest consecutive fixes on the trail at cycling speed. */
  startFixes: TrackPoint[];
}

interface RecordingState {
  phase: 'recording';
  lastPoint: TrackPoint | null;
  deadlineMs: number;
}

function createWaitingState(lastPoint: TrackPoint | null): WaitingState {
  return { phase: 'waiting', accuracyPolicy: new AccuracyPolicy(lastPoint), startFixes: [] };
}

function getReportedSpeed({ speedMs }: TrackPoint): number | null {
  return speedMs !== null && speedMs > 0 ? speedMs : null;
}

function isCyclingSegment(trailIndex: TrailIndex, from: TrackPoint, to: TrackPoint): boolean {
  const reportedSpeed = getReportedSpeed(to) ?? Infinity;
  return (
    classifySegment(trailIndex, from, to) === 'counted' &&
    Math.min(measureSpeed(from, to), reportedSpeed) >= MIN_CYCLING_SPEED_METERS_PER_SECOND
  );
}

/** The state machine of Automatic mode. Its only inputs are fixes and times. */
export class AutomaticDetector {
  private state: WaitingState | RecordingState = createWaitingState(null);

  constructor(private readonly getTrailIndex: () => TrailIndex) {}

  /** The time at which `advanceTime` will change the state unless a fix arrives first. */
  get deadlineMs(): number | null {
    const { state } = this;
    return state.phase === 'recording' ? state.deadlineMs : state.accuracyPolicy.deadlineMs;
  }

  /** The accuracy that the location watch should have. */
  get accuracy(): 'balanced' | 'high' {
    return this.deadlineMs === null ? 'balanced' : 'high';
  }

  addFix(fix: TrackPoint): DetectorEvent | null {
    const endEvent = this.advanceTime(fix.t);
    if (this.state.phase === 'waiting') return this.detectStart(this.state, fix) ?? endEvent;
    this.extendJourney(this.state, fix);
    return { type: 'journey_continued', point: fix };
  }

  /** `nowMs` is on the same timeline as the fixes. */
  advanceTime(nowMs: number): DetectorEvent | null {
    if (this.state.phase === 'recording') {
      return nowMs >= this.state.deadlineMs ? this.endJourney() : null;
    }
    this.state.accuracyPolicy.advanceTime(nowMs);
    return null;
  }

  /** Enters a journey that already has `points`, such as one that a process kill interrupted. */
  openJourney(startedAtMs: number, points: readonly TrackPoint[]): void {
    this.state = {
      phase: 'recording',
      lastPoint: null,
      deadlineMs: startedAtMs + AUTOMATIC_END_TIMEOUT_MS,
    };
    for (const point of points) this.extendJourney(this.state, point);
  }

  endJourney(): DetectorEvent | null {
    if (this.state.phase === 'waiting') return null;
    this.state = createWaitingState(this.state.lastPoint);
    return { type: 'journey_ended' };
  }

  private detectStart(state: WaitingState, fix: TrackPoint): DetectorEvent | null {
    const trailIndex = this.getTrailIndex();
    state.accuracyPolicy.addFix(trailIndex, fix);
    if (fix.accuracyM > MAX_ACCURACY_METERS) {
      state.startFixes = [];
      return null;
    }
    const previousFix = state.startFixes.at(-1);
    const filterMeters = getReportedSpeed(fix)
      ? WAITING_DISTANCE_FILTER_METERS
      : UNKNOWN_SPEED_DISTANCE_FILTER_METERS;
    if (previousFix && measureDistanceMeters(previousFix, fix) < filterMeters) return null;
    const isCycling = previousFix && isCyclingSegment(trailIndex, previousFix, fix);
    const points = isCycling ? [...state.startFixes, fix] : [fix];
    state.startFixes = points;
    if (points.length < START_FIX_COUNT) return null;
    const startedAtMs = (points[0] as TrackPoint).t;
    this.openJourney(startedAtMs, points);
    return { type: 'journey_started', startedAtMs, points };
  }

  private extendJourney(state: RecordingState, fix: TrackPoint): void {
    const { lastPoint } = state;
    if (lastPoint && !passesDistanceFilter(lastPoint, fix)) return;
    state.lastPoint = fix;
    if (lastPoint && classifySegment(this.getTrailIndex(), lastPoint, fix) === 'counted') {
      state.deadlineMs = fix.t + AUTOMATIC_END_TIMEOUT_MS;
    }
  }
}
