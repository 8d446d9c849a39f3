import {
  isOutlierSegment,
  type JourneySource,
  RideScorer,
  type TrackPoint,
  type TrailIndex,
} from '@goodspoke/core';
import { v4 as createRandomUuid } from 'uuid';
import type { JourneyRepository } from '../offline/JourneyRepository';
import { buildLocalJourney, type LocalJourney } from '../offline/localJourney';
import type { Recording, RecordingRepository } from '../offline/RecordingRepository';
import type { DeviceClock } from '../platform/PlatformServices';
import { Emitter } from '../utils/Emitter';
import { RecordingWriter } from './RecordingWriter';
import type { SaveQueue } from './SaveQueue';

export interface LiveRide {
  phase: 'recording';
  source: JourneySource;
  startedAtMs: number;
  totalMeters: number;
  trailMeters: number;
  completedPolylines: string[];
  activePolyline: string;
  /** The latest fix that agrees with the one before it, stored or not. */
  latestFix: (TrackPoint & { isOnTrail: boolean }) | null;
  hasWriteError: boolean;
}

export interface StoppedRide {
  phase: 'stopped';
  source: JourneySource;
  /** One per six-hour part; empty if the ride covered no distance. */
  journeys: LocalJourney[];
}

export type RideState = { phase: 'idle' } | LiveRide | StoppedRide;

interface RecorderServices {
  recordings: RecordingRepository;
  journeys: JourneyRepository;
  saveQueue: SaveQueue;
  clock: DeviceClock;
  getTrailIndex(): TrailIndex;
}

interface ActiveRide {
  writer: RecordingWriter;
  scorer: RideScorer;
  previousFix: TrackPoint | null;
  latestFix: LiveRide['latestFix'];
}

function buildJourneys({ scorer, writer }: ActiveRide): LocalJourney[] {
  return scorer
    .buildJourneys()
    .map((scored, index) => buildLocalJourney(writer.recording, scored, index));
}

/** Scores and stores one ride at a time. The caller serialises the asynchronous methods. */
export class RideRecorder {
  readonly changes = new Emitter<RideState>();
  state: RideState = { phase: 'idle' };
  private ride: ActiveRide | null = null;

  constructor(private readonly services: RecorderServices) {}

  /** The time of the ride's last stored point, or its start if it has none. */
  getLastPointTimeMs(): number | null {
    return this.ride && (this.ride.scorer.lastPoint?.t ?? this.ride.writer.recording.startedAtMs);
  }

  startRide(userId: string, source: JourneySource, startedAtMs: number): void {
    if (this.ride) throw new Error(`startRide called in phase ${this.state.phase}`);
    const recording: Recording = {
      id: createRandomUuid(),
      userId,
      source,
      startedAtMs,
      isStopped: false,
    };
    this.ride = this.buildRide(recording, []);
    this.ride.writer.insertRecording();
    this.publishState();
  }

  /**
   * Reopens the user's newest unfinished ride and returns its stored points. Older ones, whose
   * save had failed when the process was killed, are saved.
   */
  async restoreRides(userId: string): Promise<TrackPoint[]> {
    const { recordings } = this.services;
    const storedRides = await Promise.all(
      (await recordings.listByUser(userId)).map(async (recording) => ({
        recording,
        points: await recordings.listPoints(recording.id),
      })),
    );
    for (const { recording, points } of storedRides) {
      this.finishRide();
      this.ride = this.buildRide(recording, points);
    }
    this.publishState();
    return storedRides.at(-1)?.points ?? [];
  }

  addFix(fix: TrackPoint): void {
    const { ride } = this;
    if (!ride || ride.writer.recording.isStopped) return;
    if (ride.scorer.addFix(fix) !== 'filtered') ride.writer.appendPoint(fix);
    if (
      ride.previousFix &&
      fix.t > ride.previousFix.t &&
      !isOutlierSegment(ride.previousFix, fix)
    ) {
      ride.latestFix = { ...fix, isOnTrail: ride.scorer.trailIndex.isOnTrail(fix) };
    }
    ride.previousFix = fix;
    this.publishState();
  }

  async stopRide(): Promise<void> {
    if (this.state.phase !== 'recording') return;
    await this.ride?.writer.markStopped();
    this.publishState();
  }

  /** Queues a stopped ride's journeys. If the write fails, this rejects and the ride stays stopped. */
  async saveRide(): Promise<void> {
    const { ride, state } = this;
    if (!ride || state.phase !== 'stopped') return;
    await this.storeJourneys(ride, state.journeys);
    this.releaseRide(ride);
  }

  async discardRide(): Promise<void> {
    const { ride, state } = this;
    if (!ride || state.phase !== 'stopped') return;
    await ride.writer.closeWith(() =>
      this.services.recordings.deleteRecording(ride.writer.recording.id),
    );
    this.releaseRide(ride);
  }

  /** Hands any ride to the save queue without a summary, so that the next can start at once. */
  finishRide(): void {
    const { ride } = this;
    if (!ride) return;
    const journeys = buildJourneys(ride);
    this.services.saveQueue.addTask(() => this.storeJourneys(ride, journeys).then(() => journeys));
    this.releaseRide(ride);
  }

  private buildRide(recording: Recording, storedPoints: TrackPoint[]): ActiveRide {
    const scorer = new RideScorer(this.services.getTrailIndex(), recording.startedAtMs);
    for (const point of storedPoints) scorer.addFix(point);
    const writer = new RecordingWriter(
      recording,
      this.services.recordings,
      this.services.clock,
      () => this.publishState(),
    );
    return { writer, scorer, previousFix: null, latestFix: null };
  }

  private storeJourneys({ writer }: ActiveRide, journeys: LocalJourney[]): Promise<void> {
    return writer.closeWith(() =>
      this.services.journeys.insertFromRecording(writer.recording.id, journeys),
    );
  }

  private releaseRide(ride: ActiveRide): void {
    // An automatic ride may have replaced `ride` while it was being written.
    if (this.ride === ride) this.ride = null;
    this.publishState();
  }

  private buildState(): RideState {
    if (!this.ride) return { phase: 'idle' };
    const { writer, scorer, latestFix } = this.ride;
    const { source, startedAtMs, isStopped } = writer.recording;
    if (isStopped) return { phase: 'stopped', source, journeys: buildJourneys(this.ride) };
    return {
      phase: 'recording',
      source,
      startedAtMs,
      totalMeters: scorer.totalMeters,
      trailMeters: scorer.countedMeters,
      completedPolylines: scorer.displayPath.completedPolylines,
      activePolyline: scorer.displayPath.getActivePolyline(),
      latestFix,
      hasWriteError: writer.hasWriteError,
    };
  }

  private publishState(): void {
    this.state = this.buildState();
    this.changes.emit(this.state);
  }
}
