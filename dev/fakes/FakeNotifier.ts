import type {
  BackgroundService,
  NotificationText,
  Notifier,
} from '@goodspoke/mobile/src/platform/PlatformServices';

export class FakeNotifier implements Notifier, BackgroundService {
  readonly notifications: NotificationText[] = [];
  /** Null while the background service is stopped. */
  serviceText: NotificationText | null = null;

  constructor(private readonly isAllowed: () => boolean) {}

  displayNotification(_id: string, text: NotificationText): Promise<void> {
    if (this.isAllowed()) this.notifications.push(text);
    return Promise.resolve();
  }

  startService(text: NotificationText): Promise<void> {
    this.serviceText = text;
    return Promise.resolve();
  }

  stopService(): Promise<void> {
    this.serviceText = null;
    return Promise.resolve();
  }
}
