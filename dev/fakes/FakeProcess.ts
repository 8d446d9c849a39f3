import type {
  PlatformServices,
  Unsubscribe,
} from '@goodspoke/mobile/src/platform/PlatformServices';
import { Emitter } from '@goodspoke/mobile/src/utils/Emitter';
import type { FakeDevice } from './fakeDevice';

type AsyncMethods = Record<PropertyKey, (...values: unknown[]) => Promise<unknown>>;

/**
 * One run of the app on a fake device. Once it is killed, its timers and subscriptions never fire,
 * and its calls neither reach the device nor settle. A request already sent may still reach the server.
 */
export class FakeProcess {
  readonly platform: PlatformServices;
  readonly kills = new Emitter();
  isKilled = false;
  /** The process is killed when this reaches zero. Each asynchronous call counts at its start and its end. */
  remainingStepCount = Infinity;
  private readonly subscriptions = new Set<Unsubscribe>();

  constructor(private readonly device: FakeDevice) {
    const { clock, location, connectivity, lifecycle } = device;
    this.platform = {
      ...device,
      database: this.guardService(device.database),
      storage: this.guardService(device.storage),
      secureStorage: this.guardService(device.secureStorage),
      permissions: this.guardService(device.permissions),
      notifier: this.guardService(device.notifier),
      backgroundService: this.guardService(device.backgroundService),
      fetch: (url, options) => this.guardCall(() => device.fetch(url, options)),
      clock: {
        getTimeMs: () => clock.getTimeMs(),
        setTimeout: (callback, delayMs) =>
          this.guardSubscription(() => clock.setTimeout(callback, delayMs)),
      },
      connectivity: {
        subscribe: (listener) => this.guardSubscription(() => connectivity.subscribe(listener)),
      },
      lifecycle: {
        ...lifecycle,
        subscribeToResume: (listener) =>
          this.guardSubscription(() => lifecycle.subscribeToResume(listener)),
      },
      location: {
        startWatch: (accuracy, listener) =>
          this.isKilled || location.startWatch(accuracy, listener),
        setAccuracy: (accuracy) => this.isKilled || location.setAccuracy(accuracy),
        stopWatch: () => this.isKilled || location.stopWatch(),
      },
    } satisfies PlatformServices;
  }

  killProcess(): void {
    if (this.isKilled) return;
    this.isKilled = true;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.device.location.stopWatch();
    this.device.notifier.serviceText = null;
    this.kills.emit();
  }

  private guardService<Service extends object>(service: Service): Service {
    return new Proxy(service, {
      get:
        (target, methodName) =>
        (...values: unknown[]) =>
          this.guardCall(async () => (target as AsyncMethods)[methodName]?.(...values)),
    });
  }

  private async guardCall<Result>(callDevice: () => Promise<Result>): Promise<Result> {
    if (!this.consumeStep()) await new Promise(() => {});
    try {
      return await callDevice();
    } finally {
      if (!this.consumeStep()) await new Promise(() => {});
    }
  }

  /** Returns whether the process is still running. */
  private consumeStep(): boolean {
    if (--this.remainingStepCount <= 0) this.killProcess();
    return !this.isKilled;
  }

  private guardSubscription(subscribe: () => Unsubscribe): Unsubscribe {
    if (this.isKilled) return () => {};
    const unsubscribe = subscribe();
    this.subscriptions.add(unsubscribe);
    return () => {
      this.subscriptions.delete(unsubscribe);
      unsubscribe();
    };
  }
}
