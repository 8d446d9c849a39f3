import { SECOND_MS, type TrackPoint } from '@goodspoke/core';
import type { Recording, RecordingRepository } from '../offline/RecordingRepository';
import type { DeviceClock, Unsubscribe } from '../platform/PlatformServices';
import { Mutex } from '../utils/Mutex';

export const WRITE_RETRY_DELAY_MS = 5 * SECOND_MS;

/** Writes one recording's points to SQLite as they arrive. Failed writes are buffered and retried. */
export class RecordingWriter {
  hasWriteError = false;
  private readonly bufferedPoints: TrackPoint[] = [];
  private readonly mutex = new Mutex();
  private isDirty = false;
  private isClosed = false;
  private cancelRetry: Unsubscribe | null = null;

  constructor(
    public recording: Recording,
    private readonly repository: RecordingRepository,
    private readonly clock: DeviceClock,
    private readonly onWriteErrorChange: () => void,
  ) {}

  /** Writes the row of a new recording, so that it survives a kill before its first point. */
  insertRecording(): void {
    this.isDirty = true;
    void this.flushBuffer();
  }

  appendPoint(point: TrackPoint): void {
    this.bufferedPoints.push(point);
    this.isDirty = true;
    if (!this.cancelRetry) void this.flushBuffer();
  }

  markStopped(): Promise<void> {
    this.recording = { ...this.recording, isStopped: true };
    this.isDirty = true;
    return this.flushBuffer();
  }

  /** Runs `removeRecording` after any write in progress. If it succeeds, nothing more is written. */
  closeWith(removeRecording: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.isClosed) return;
      await removeRecording();
      this.isClosed = true;
      this.cancelRetry?.();
    });
  }

  private flushBuffer(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.cancelRetry?.();
      this.cancelRetry = null;
      if (this.isClosed || !this.isDirty) return;
      const points = [...this.bufferedPoints];
      const hadWriteError = this.hasWriteError;
      this.isDirty = false;
      try {
        await this.repository.writeRecording(this.recording, points);
        this.bufferedPoints.splice(0, points.length);
        this.hasWriteError = false;
      } catch {
        this.isDirty = true;
        this.hasWriteError = true;
        this.cancelRetry = this.clock.setTimeout(
          () => void this.flushBuffer(),
          WRITE_RETRY_DELAY_MS,
        );
      }
      if (this.hasWriteError !== hadWriteError) this.onWriteErrorChange();
    });
  }
}
