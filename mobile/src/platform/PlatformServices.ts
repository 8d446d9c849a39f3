import type { Clock } from '@goodspoke/core';
import type { ComponentType } from 'react';
import type { LocationProvider, Permissions } from './location';
import type { MapViewProps } from './map';
import type { KeyValueStorage, SecureStorage, SqlDatabase } from './storage';

export type Unsubscribe = () => void;

export interface DeviceClock extends Clock {
  /** Returns a function that cancels the timer. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
}

export interface NotificationText {
  title: string;
  body: string;
}

/** Keeps the process and its timers running with the screen locked. */
export interface BackgroundService {
  /** Start only in the foreground, with location permission. A repeated call updates the text. */
  startService(text: NotificationText): Promise<void>;
  stopService(): Promise<void>;
}

export interface Notifier {
  /** Replaces any notification with the same `id`. Resolves also when notifications are denied. */
  displayNotification(id: string, text: NotificationText): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToResume(listener: () => void): Unsubscribe;
  /** Calls `listener` with the current state and then on each change. */
  subscribeToVisibility(listener: (isInForeground: boolean) => void): Unsubscribe;
}

export interface PickedFile {
  sizeBytes: number | null;
  appendToForm(form: FormData, fieldName: string): void;
}

export interface FilePicker {
  /** Resolves to null if the user cancels. */
  pickImage(): Promise<PickedFile | null>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

export interface LinkOpener {
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}

/** Everything the app needs from the device. The entry point supplies it. */
export interface PlatformServices {
  location: LocationProvider;
  backgroundService: BackgroundService;
  permissions: Permissions;
  notifier: Notifier;
  database: SqlDatabase;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  filePicker: FilePicker;
  shareSheet: ShareSheet;
  linkOpener: LinkOpener;
  MapView: ComponentType<MapViewProps>;
  clock: DeviceClock;
  fetch: (url: string, options: RequestInit) => Promise<Response>;
  /** Without a trailing slash. */
  apiBaseUrl: string;
}
