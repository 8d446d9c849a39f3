import type * as Notifee from '@notifee/react-native';
import type { PlatformOSType } from 'react-native';
import type { NotificationText, Notifier } from '../platform/PlatformServices';
import { PALETTES } from '../styles/theme';

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

export function buildAndroidNotification(
  id: string,
  { title, body }: NotificationText,
  options: Notifee.NotificationAndroid,
): Notifee.Notification {
  return {
    id,
    // On Android, Notifee parses both as HTML.
    title: escapeHtml(title),
    body: escapeHtml(body),
    android: {
      smallIcon: 'ic_notification',
      color: PALETTES.light.accent,
      pressAction: { id: 'default' },
      ...options,
    },
  };
}

export function createNotifier(library: typeof Notifee, operatingSystem: PlatformOSType): Notifier {
  const notifee = library.default;
  // Notifee logs a warning for each background event without a handler.
  notifee.onBackgroundEvent(() => Promise.resolve());

  async function buildNotification(
    id: string,
    text: NotificationText,
  ): Promise<Notifee.Notification> {
    if (operatingSystem !== 'android') return { id, ...text, ios: { sound: 'default' } };
    return buildAndroidNotification(id, text, {
      channelId: await notifee.createChannel({
        id: 'updates',
        name: 'Rides and targets',
        importance: library.AndroidImportance.DEFAULT,
        sound: 'default',
      }),
      // The default style truncates the body.
      style: { type: library.AndroidStyle.BIGTEXT, text: escapeHtml(text.body) },
    });
  }

  return {
    displayNotification: async (id, text) => {
      try {
        await notifee.displayNotification(await buildNotification(id, text));
      } catch (error) {
        // iOS rejects when notifications are denied.
        console.warn(`displayNotification failed for id ${id}`, error);
      }
    },
  };
}
