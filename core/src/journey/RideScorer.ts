import type { TrailIndex } from '../trail/TrailIndex';
import { DisplayPath } from './DisplayPath';
import { JourneyScorer, type ScoredJourney } from './JourneyScorer';
import { MAX_JOURNEY_DURATION_MS } from './rejection';
import {
  classifySegment,
  passesDistanceFilter,
  type SegmentClass,
  type TrackPoint,
} from './segments';

/** `filtered`: do not store the fix. `first_point`: it begins a journey. Otherwise it ends a segment. */
export type FixResult = 'filtered' | 'first_point' | SegmentClass;

/** Scores a recording one fix at a time, in constant time per fix, splitting it every six hours. */
export class RideScorer {
  readonly displayPath = new DisplayPath();
  lastPoint: TrackPoint | null = null;
  private currentJourney: JourneyScorer;
  private readonly journeys: JourneyScorer[];

  constructor(
    readonly trailIndex: TrailIndex,
    startedAtMs: number,
  ) {
    this.currentJourney = new JourneyScorer(trailIndex, startedAtMs);
    this.journeys = [this.currentJourney];
  }

  get totalMeters(): number {
    return this.journeys.reduce((sum, journey) => sum + journey.totalMeters, 0);
  }

  get countedMeters(): number {
    return this.journeys.reduce((sum, journey) => sum + journey.countedMeters, 0);
  }

  addFix(fix: TrackPoint): FixResult {
    const previousPoint = this.lastPoint;
    if (previousPoint && !passesDistanceFilter(previousPoint, fix)) return 'filtered';
    this.lastPoint = fix;
    if (fix.t - this.currentJourney.startedAtMs > MAX_JOURNEY_DURATION_MS) {
      this.currentJourney = new JourneyScorer(this.trailIndex, fix.t);
      this.journeys.push(this.currentJourney);
      return 'first_point';
    }
    if (!previousPoint) return 'first_point';
    const segmentClass = classifySegment(this.trailIndex, previousPoint, fix);
    if (segmentClass !== 'outlier') {
      this.currentJourney.addSegment(previousPoint, fix, segmentClass);
      this.displayPath.appendSegment(previousPoint, fix);
    }
    return segmentClass;
  }

  /** Returns one journey per six-hour part, without the parts that cover no distance. */
  buildJourneys(): ScoredJourney[] {
    return this.journeys
      .filter((journey) => journey.totalMeters > 0)
      .map((journey) => journey.buildJourney());
  }
}
