import { journeySchema, type JourneyUpload } from '@goodspoke/core';
import type { ApiClient } from '../api/ApiClient';
import { toRequestFailure } from '../api/RequestError';
import type { JourneyRepository } from '../offline/JourneyRepository';
import type { LocalJourney } from '../offline/localJourney';
import type { DeviceClock } from '../platform/PlatformServices';
import { Emitter } from '../utils/Emitter';
import { Mutex } from '../utils/Mutex';
import { RetrySchedule } from './RetrySchedule';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
const LIST_TASK_KEY = 'list';

function isPermanentRefusal(error: unknown): boolean {
  const { status } = toRequestFailure(error);
  return status !== null && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);
}

function buildUpload({
  id,
  startedAt,
  endedAt,
  source,
  polyline,
  totalKm,
  trailKm,
  localDetail,
}: LocalJourney): JourneyUpload {
  return {
    id,
    startedAt,
    endedAt,
    source,
    polyline,
    totalKm,
    trailKm,
    trailVersion: localDetail?.trailVersion,
  };
}

/** Sends the signed-in user's queued deletions and uploads. The queue itself is in SQLite. */
export class UploadQueue {
  /** Emits after a pass that completed at least one task, so server totals may have changed. */
  readonly completions = new Emitter();
  completedTaskCount = 0;
  private userId: string | null = null;
  private readonly mutex = new Mutex();
  private readonly retrySchedule: RetrySchedule;

  constructor(
    private readonly apiClient: ApiClient,
    private readonly journeys: JourneyRepository,
    clock: DeviceClock,
  ) {
    this.retrySchedule = new RetrySchedule(clock, () => void this.processQueue());
  }

  setUser(userId: string | null): void {
    this.userId = userId;
    this.retrySchedule.removeAllTasks();
  }

  isActiveUser(userId: string): boolean {
    return this.userId === userId;
  }

  /** For launch, resume, reconnection and the rider's own retry. */
  retryNow(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.retrySchedule.resetBackoff();
      return this.runPass();
    });
  }

  /** Attempts every due task once. Never rejects: a failed task stays queued. */
  processQueue(): Promise<void> {
    return this.mutex.runExclusive(() => this.runPass());
  }

  private async runPass(): Promise<void> {
    const { userId, completedTaskCount } = this;
    if (!userId) return;
    try {
      // Deletions go first, so that a deleted journey cannot make its replacement overlap.
      for (const id of await this.journeys.listQueuedDeletionIds(userId)) {
        await this.attemptTask(userId, `delete:${id}`, () => this.sendDeletion(userId, id));
      }
      for (const { id } of await this.journeys.listPending(userId)) {
        await this.attemptTask(userId, `upload:${id}`, () => this.sendUpload(userId, id));
      }
      this.retrySchedule.removeTask(LIST_TASK_KEY);
    } catch {
      this.retrySchedule.recordFailure(LIST_TASK_KEY);
    }
    if (this.completedTaskCount > completedTaskCount) this.completions.emit();
  }

  private async attemptTask(
    userId: string,
    taskKey: string,
    runTask: () => Promise<void>,
  ): Promise<void> {
    if (!this.isActiveUser(userId) || !this.retrySchedule.isDue(taskKey)) return;
    try {
      await runTask();
      this.completedTaskCount++;
      this.retrySchedule.removeTask(taskKey);
    } catch (error) {
      this.retrySchedule.recordFailure(taskKey, toRequestFailure(error).retryAfterMs);
    }
  }

  private async sendDeletion(userId: string, journeyId: string): Promise<void> {
    await this.apiClient
      .requestJson(userId, { method: 'DELETE', path: `/journeys/${journeyId}` })
      .catch((error: unknown) => {
        if (!isPermanentRefusal(error)) throw error;
      });
    await this.journeys.completeDeletion(journeyId);
  }

  private async sendUpload(userId: string, journeyId: string): Promise<void> {
    // The rider may have deleted the journey while earlier tasks ran.
    const journey = await this.journeys.findById(userId, journeyId);
    if (!journey) return;
    try {
      await this.journeys.storeServerJourney(
        await this.apiClient.requestJson(userId, {
          method: 'POST',
          path: '/journeys',
          body: buildUpload(journey),
          schema: journeySchema,
        }),
      );
    } catch (error) {
      if (!isPermanentRefusal(error)) throw error;
      const { status, userMessage } = toRequestFailure(error);
      await (status === 410
        ? this.journeys.completeDeletion(journeyId)
        : this.journeys.markRejected(journey, userMessage));
    }
  }
}
