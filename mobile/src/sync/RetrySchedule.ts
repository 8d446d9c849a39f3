import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@goodspoke/core';
import type { DeviceClock, Unsubscribe } from '../platform/PlatformServices';

const INITIAL_BACKOFF_MS = 5 * SECOND_MS;
const MAX_BACKOFF_MS = 15 * MINUTE_MS;
/** The API's longest upload rate-limit window. A larger value would stall the queue or overflow the timer. */
const MAX_RETRY_AFTER_MS = HOUR_MS;

interface Retry {
  failureCount: number;
  hasRetryAfter: boolean;
  isDue: boolean;
  cancelTimer: Unsubscribe;
}

/** Capped exponential backoff with jitter, per task. Uses timers, so clock changes do not affect it. */
export class RetrySchedule {
  private readonly retries = new Map<string, Retry>();

  constructor(
    private readonly clock: DeviceClock,
    private readonly onRetryDue: () => void,
  ) {}

  isDue(taskKey: string): boolean {
    return this.retries.get(taskKey)?.isDue ?? true;
  }

  recordFailure(taskKey: string, retryAfterMs = 0): void {
    const failureCount = (this.retries.get(taskKey)?.failureCount ?? 0) + 1;
    this.removeTask(taskKey);
    const backoffMs = Math.min(MAX_BACKOFF_MS, INITIAL_BACKOFF_MS * 2 ** (failureCount - 1));
    const retry: Retry = {
      failureCount,
      hasRetryAfter: retryAfterMs > 0,
      isDue: false,
      cancelTimer: this.clock.setTimeout(
        () => {
          retry.isDue = true;
          this.onRetryDue();
        },
        Math.max(Math.min(retryAfterMs, MAX_RETRY_AFTER_MS), (backoffMs * (1 + Math.random())) / 2),
      ),
    };
    this.retries.set(taskKey, retry);
  }

  removeTask(taskKey: string): void {
    this.retries.get(taskKey)?.cancelTimer();
    this.retries.delete(taskKey);
  }

  /** Makes every task due, except those that the server told to wait with Retry-After. */
  resetBackoff(): void {
    for (const [taskKey, retry] of this.retries) if (!retry.hasRetryAfter) this.removeTask(taskKey);
  }

  removeAllTasks(): void {
    for (const taskKey of this.retries.keys()) this.removeTask(taskKey);
  }
}
