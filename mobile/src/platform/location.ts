import type { Coordinate } from '@goodspoke/core';

export type LocationAccuracy = 'balanced' | 'high';

export interface LocationFix extends Coordinate {
  /** The receiver's own time, which can disagree with the device clock. */
  timestampMs: number;
  accuracyM: number;
  speedMs: number | null;
}

/** `unavailable` is transient: the watch continues. */
export type LocationError = 'permission_denied' | 'services_disabled' | 'unavailable';

export interface LocationListener {
  onFix(fix: LocationFix): void;
  onError(error: LocationError): void;
}

/** At most one watch runs at a time. */
export interface LocationProvider {
  /** Call in the foreground only; iOS does not continue a watch started in the background. */
  startWatch(accuracy: LocationAccuracy, listener: LocationListener): void;
  /** Changes the running watch in place, which is safe in the background. */
  setAccuracy(accuracy: LocationAccuracy): void;
  stopWatch(): void;
}

/** `foreground` and `background` both imply precise location. */
export type LocationPermission =
  'denied' | 'approximate' | 'services_disabled' | 'foreground' | 'background';

export interface Permissions {
  checkLocation(): Promise<LocationPermission>;
  requestForegroundLocation(): Promise<LocationPermission>;
  /** Call only after foreground location is granted. */
  requestBackgroundLocation(): Promise<LocationPermission>;
  checkNotifications(): Promise<boolean>;
  requestNotifications(): Promise<boolean>;
  openSettings(page: 'application' | 'notifications'): Promise<void>;
}
