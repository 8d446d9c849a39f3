import type notifeeLibrary from '@notifee/react-native';
import type { PlatformOSType } from 'react-native';
import type { BackgroundService, Notifier } from '../platform/PlatformServices';
import { Mutex } from '../utils/Mutex';

type Notifee = typeof notifeeLibrary;

export function createNotifier(notifee: Notifee): Notifier {
  notifee.onBackgroundEvent(() => Promise.resolve());
  return {
    displayNotification: async (id, text) => {
      const channelId = await notifee.createChannel({ id: 'updates', name: 'Rides and targets' });
      // iOS rejects when notifications are denied.
      await notifee
        .displayNotification({
          id,
          ...text,
          android: { channelId, pressAction: { id: 'default' } },
        })
        .catch(() => undefined);
    },
  };
}

/** An Android foreground service. iOS needs none: the location watch keeps the app running. */
export function createBackgroundService(
  notifee: Notifee,
  operatingSystem: PlatformOSType,
): BackgroundService {
  if (operatingSystem !== 'android')
    return { startService: () => Promise.resolve(), stopService: () => Promise.resolve() };
  const mutex = new Mutex();
  let resolveRunner: (() => void) | undefined;
  notifee.registerForegroundService(() => new Promise((resolve) => (resolveRunner = resolve)));
  return {
    startService: (text) =>
      mutex.runExclusive(async () => {
        const channelId = await notifee.createChannel({ id: 'tracking', name: 'Ride tracking' });
        await notifee.displayNotification({
          id: 'tracking',
          ...text,
          android: {
            channelId,
            asForegroundService: true,
            ongoing: true,
            onlyAlertOnce: true,
            pressAction: { id: 'default' },
          },
        });
      }),
    stopService: () =>
      mutex.runExclusive(async () => {
        resolveRunner?.();
        await notifee.stopForegroundService();
      }),
  };
}
