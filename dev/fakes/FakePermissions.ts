import type { LocationPermission, Permissions } from '@goodspoke/mobile/src/platform/location';

/** `locationAnswer` and `areNotificationsAllowed` are the most that the simulated user grants. */
export class FakePermissions implements Permissions {
  locationAnswer: LocationPermission = 'background';
  areNotificationsAllowed = true;
  /** Each prompt and settings page that the app asked for, in order. */
  readonly requests: string[] = [];

  checkLocation(): Promise<LocationPermission> {
    return Promise.resolve(this.locationAnswer);
  }

  requestForegroundLocation(): Promise<LocationPermission> {
    this.requests.push('foreground location');
    return this.checkLocation();
  }

  requestBackgroundLocation(): Promise<LocationPermission> {
    this.requests.push('background location');
    return this.checkLocation();
  }

  checkNotifications(): Promise<boolean> {
    return Promise.resolve(this.areNotificationsAllowed);
  }

  requestNotifications(): Promise<boolean> {
    this.requests.push('notifications');
    return this.checkNotifications();
  }

  openSettings(page: string): Promise<void> {
    this.requests.push(`${page} settings`);
    return Promise.resolve();
  }
}
