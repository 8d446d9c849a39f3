import type { DeviceClock, Unsubscribe } from '@goodspoke/mobile/src/platform/PlatformServices';

interface Timer {
  dueAtMs: number;
  fireTimer(): void;
}

/** An adjustable clock: real time plus an offset, or, given `frozenTimeMs`, time that only moves on request. */
export class FakeClock implements DeviceClock {
  offsetMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private readonly frozenTimeMs?: number) {}

  getTimeMs(): number {
    return (this.frozenTimeMs ?? Date.now()) + this.offsetMs;
  }

  setTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const timer: Timer = {
      dueAtMs: this.getTimeMs() + delayMs,
      fireTimer: () => {
        cancelTimer();
        callback();
      },
    };
    const realTimerId =
      this.frozenTimeMs === undefined ? setTimeout(() => timer.fireTimer(), delayMs) : undefined;
    const cancelTimer = (): void => {
      clearTimeout(realTimerId);
      this.timers.delete(timer);
    };
    this.timers.add(timer);
    return cancelTimer;
  }

  /** Lets `durationMs` elapse, firing the timers that fall due in order. */
  advanceTime(durationMs: number): void {
    const targetTimeMs = this.getTimeMs() + durationMs;
    for (;;) {
      const [timer] = [...this.timers].sort((left, right) => left.dueAtMs - right.dueAtMs);
      const isDue = timer !== undefined && timer.dueAtMs <= targetTimeMs;
      this.offsetMs += Math.max(
        0,
        Math.ceil((isDue ? timer.dueAtMs : targetTimeMs) - this.getTimeMs()),
      );
      if (!isDue) return;
      timer.fireTimer();
    }
  }

  /** Changes the wall-clock time. Timers keep their remaining delays, as on a device. */
  setOffset(offsetMs: number): void {
    for (const timer of this.timers) timer.dueAtMs += offsetMs - this.offsetMs;
    this.offsetMs = offsetMs;
  }

  setTime(time: number | string): void {
    this.setOffset(this.offsetMs + new Date(time).getTime() - this.getTimeMs());
  }
}
