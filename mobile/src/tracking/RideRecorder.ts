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
  clock: DeviceClock;
  getTrailIndex(): TrailIndex;
}

interface ActiveRide {
  writer: RecordingWriter;
  scorer: RideScorer;
  previousFix: TrackPoint | null;
  latestFix: LiveRide['latestFix'];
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

  async startRide(userId: string, source: JourneySource, startedAtMs: number): Promise<void> {
    if (this.ride) throw new Error(`startRide called in phase ${this.state.phase}`);
    const recording: Recording = {
      id: createRandomUuid(),
      userId,
      source,
      startedAtMs,
      isStopped: false,
    };
    await this.services.recordings.writeRecording(recording, []);
    this.openRide(recording, []);
  }

  /** Rebuilds the user's unfinished ride, if any, by replaying its stored points. */
  async restoreRide(userId: string): Promise<void> {
    const recording = await this.services.recordings.findByUser(userId);
    if (recording)
      this.openRide(recording, await this.services.recordings.listPoints(recording.id));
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
    await this.ride?.writer.markStopped();
    this.publishState();
  }

  /** Queues a stopped ride's journeys. If the write fails, this rejects and the ride stays stopped. */
  async saveRide(): Promise<void> {
    const { state } = this;
    if (state.phase === 'stopped')
      await this.closeRide((recordingId) =>
        this.services.journeys.insertFromRecording(recordingId, state.journeys),
      );
  }

  async discardRide(): Promise<void> {
    if (this.state.phase === 'stopped')
      await this.closeRide((recordingId) => this.services.recordings.deleteRecording(recordingId));
  }

  private openRide(recording: Recording, storedPoints: TrackPoint[]): void {
    const scorer = new RideScorer(this.services.getTrailIndex(), recording.startedAtMs);
    for (const point of storedPoints) scorer.addFix(point);
    const writer = new RecordingWriter(
      recording,
      this.services.recordings,
      this.services.clock,
      () => this.publishState(),
    );
    this.ride = { writer, scorer, previousFix: null, latestFix: null };
    this.publishState();
  }

  private async closeRide(removeRecording: (recordingId: string) => Promise<void>): Promise<void> {
    const writer = this.ride?.writer;
    await writer?.closeWith(() => removeRecording(writer.recording.id));
    this.ride = null;
    this.publishState();
  }

  private buildState(): RideState {
    if (!this.ride) return { phase: 'idle' };
    const { writer, scorer, latestFix } = this.ride;
    const { source, startedAtMs, isStopped } = writer.recording;
    if (isStopped)
      return {
        phase: 'stopped',
        source,
        journeys: scorer
          .buildJourneys()
          .map((scored, index) => buildLocalJourney(writer.recording, scored, index)),
      };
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
