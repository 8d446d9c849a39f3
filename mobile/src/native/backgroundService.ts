import { SECOND_MS } from '@goodspoke/core';
import type * as Notifee from '@notifee/react-native';
import type { PlatformOSType } from 'react-native';
import type { BackgroundService, DeviceClock } from '../platform/PlatformServices';
import { Mutex } from '../utils/Mutex';
import { buildAndroidNotification } from './notifier';

// stopForegroundService resolves before the service stops, and a start that races it crashes.
const MIN_RESTART_DELAY_MS = SECOND_MS;

/** An Android foreground service. iOS needs none: the location watch keeps the app running. */
export function createBackgroundService(
  library: typeof Notifee,
  operatingSystem: PlatformOSType,
  clock: DeviceClock,
): BackgroundService {
  if (operatingSystem !== 'android') {
    return { startService: () => Promise.resolve(), stopService: () => Promise.resolve() };
  }

  const notifee = library.default;
  const mutex = new Mutex();
  let restartDelay = Promise.resolve();
  let runner: Promise<void> | null = null;
  let resolveRunner: (() => void) | undefined;
  // Background timers run only while `runner` is pending. Notifee can request it after stopService.
  notifee.registerForegroundService(() => runner ?? Promise.resolve());

  return {
    startService: (text) =>
      mutex.runExclusive(async () => {
        await restartDelay;
        const channelId = await notifee.createChannel({
          id: 'tracking',
          name: 'Ride tracking',
          importance: library.AndroidImportance.LOW,
          badge: false,
          vibration: false,
        });
        runner ??= new Promise((resolve) => (resolveRunner = resolve));
        await notifee.displayNotification(
          buildAndroidNotification('tracking', text, {
            channelId,
            asForegroundService: true,
            ongoing: true,
            autoCancel: false,
            onlyAlertOnce: true,
          }),
        );
      }),
    stopService: () =>
      mutex.runExclusive(async () => {
        if (!runner) return;
        resolveRunner?.();
        runner = null;
        await notifee.stopForegroundService();
        restartDelay = new Promise((resolve) => clock.setTimeout(resolve, MIN_RESTART_DELAY_MS));
      }),
  };
}
