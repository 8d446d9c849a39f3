import { type Coordinate, measureDistanceMeters } from '../trail/geometry';
import { type EndPlaces, findEndPlaces } from '../trail/places';
import { decodePolyline, encodePolyline } from '../trail/polyline';
import type { TrailIndex } from '../trail/TrailIndex';
import { computeCreditMeters } from './credit';
import { DisplayPath } from './DisplayPath';
import type { TrackPoint, UncountedCause } from './segments';
import { buildUploadPath } from './uploadPath';

export type UncountedMeters = Record<UncountedCause, number>;

export interface ScoredJourney extends EndPlaces {
  startedAtMs: number;
  endedAtMs: number;
  totalMeters: number;
  /** The credit, equal to what the server computes from `polyline`. */
  trailMeters: number;
  uncountedMeters: UncountedMeters;
  /** The upload path. */
  polyline: string;
  /** The whole path, which never leaves the phone. */
  displayPolylines: string[];
  trailVersion: string;
}

/** Accumulates the classified segments of one journey. */
export class JourneyScorer {
  totalMeters = 0;
  countedMeters = 0;
  private endedAtMs: number;
  private readonly uncountedMeters: UncountedMeters = {
    off_trail: 0,
    low_accuracy: 0,
    above_max_speed: 0,
    below_min_speed: 0,
  };
  private readonly countedRuns: Coordinate[][] = [];
  private readonly displayPath = new DisplayPath();

  constructor(
    private readonly trailIndex: TrailIndex,
    readonly startedAtMs: number,
  ) {
    this.endedAtMs = startedAtMs;
  }

  addSegment(from: TrackPoint, to: TrackPoint, segmentClass: 'counted' | UncountedCause): void {
    const segmentMeters = measureDistanceMeters(from, to);
    this.endedAtMs = Math.max(this.endedAtMs, to.t);
    this.totalMeters += segmentMeters;
    this.displayPath.appendSegment(from, to);
    if (segmentClass !== 'counted') {
      this.uncountedMeters[segmentClass] += segmentMeters;
      return;
    }
    const onTrailMeters = this.trailIndex.measureOnTrailDistance(from, to);
    this.countedMeters += onTrailMeters;
    this.uncountedMeters.off_trail += segmentMeters - onTrailMeters;
    const currentRun = this.countedRuns.at(-1);
    if (currentRun?.at(-1) === from) currentRun.push(to);
    else this.countedRuns.push([from, to]);
  }

  buildJourney(): ScoredJourney {
    const polyline = encodePolyline(buildUploadPath(this.countedRuns));
    // Measure the decoded path, because the server only sees coordinates rounded by the encoding.
    const uploadPath = decodePolyline(polyline);
    return {
      startedAtMs: this.startedAtMs,
      endedAtMs: this.endedAtMs,
      totalMeters: Math.round(this.totalMeters),
      trailMeters: computeCreditMeters(this.trailIndex, this.countedMeters, uploadPath),
      uncountedMeters: { ...this.uncountedMeters },
      polyline,
      displayPolylines: this.displayPath.listPolylines(),
      trailVersion: this.trailIndex.version,
      ...findEndPlaces(uploadPath),
    };
  }
}
