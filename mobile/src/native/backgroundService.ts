import { SECOND_MS } from '@goodspoke/core';
import type * as Notifee from '@notifee/react-native';
import type { AppState, PlatformOSType } from 'react-native';
import type {
  BackgroundService,
  DeviceClock,
  NotificationText,
} from '../platform/PlatformServices';
import { Mutex } from '../utils/Mutex';
import { buildAndroidNotification } from './notifier';

// stopForegroundService resolves before the service stops, and a start that races it crashes.
const MIN_RESTART_DELAY_MS = SECOND_MS;

interface ServiceDependencies {
  library: typeof Notifee;
  appState: typeof AppState;
  operatingSystem: PlatformOSType;
  clock: DeviceClock;
}

class AndroidForegroundService implements BackgroundService {
  private readonly mutex = new Mutex();
  private isStarted = false;
  private deferredText: NotificationText | null = null;
  private restartDelay = Promise.resolve();
  /** Timers run in the background only while this promise is pending. */
  private runner: Promise<void> | null = null;
  private resolveRunner?: () => void;

  constructor(private readonly dependencies: ServiceDependencies) {
    const { library, appState } = dependencies;
    // Notifee can request the runner after stopService.
    library.default.registerForegroundService(() => this.runner ?? Promise.resolve());
    appState.addEventListener('change', () => {
      this.mutex
        .runExclusive(() => this.displayDeferredText())
        .catch((error: unknown) => console.error('Deferred startService failed', error));
    });
  }

  startService(text: NotificationText): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.deferredText = text;
      return this.displayDeferredText();
    });
  }

  stopService(): Promise<void> {
    const { library, clock } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      this.deferredText = null;
      if (!this.isStarted) return;
      this.resolveRunner?.();
      this.runner = null;
      await library.default.stopForegroundService();
      this.isStarted = false;
      this.restartDelay = new Promise((resolve) => clock.setTimeout(resolve, MIN_RESTART_DELAY_MS));
    });
  }

  private async displayDeferredText(): Promise<void> {
    const { library, appState } = this.dependencies;
    // A start from the background throws in native code, and a notification event can launch the
    // app there.
    if (!this.deferredText || (!this.isStarted && appState.currentState === 'background')) return;
    await this.restartDelay;
    const channelId = await library.default.createChannel({
      id: 'tracking',
      name: 'Ride tracking',
      importance: library.AndroidImportance.LOW,
      badge: false,
      vibration: false,
    });
    this.runner ??= new Promise((resolve) => (this.resolveRunner = resolve));
    await library.default.displayNotification(
      buildAndroidNotification('tracking', this.deferredText, {
        channelId,
        asForegroundService: true,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
      }),
    );
    this.isStarted = true;
    this.deferredText = null;
  }
}

/** iOS needs no service: the location watch keeps the app running. */
export function createBackgroundService(dependencies: ServiceDependencies): BackgroundService {
  return dependencies.operatingSystem === 'android'
    ? new AndroidForegroundService(dependencies)
    : { startService: () => Promise.resolve(), stopService: () => Promise.resolve() };
}
