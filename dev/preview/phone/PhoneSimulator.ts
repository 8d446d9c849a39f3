import {
  type Coordinate,
  getMonth,
  getMonthCloseMs,
  HOUR_MS,
  measureLineMeters,
  type TrackPoint,
} from '@goodspoke/core';
import type { RootState } from '@goodspoke/mobile/src/store/rootReducer';
import type { AppRuntime } from '@goodspoke/mobile/src/store/runtime';
import { signOut, startSession } from '@goodspoke/mobile/src/store/sessionThunks';
import { findLatestCode, type InboxMessage } from '../../protocol';
import { buildLapRoute } from '../../simulator/lapRoute';
import { RideSimulator } from '../../simulator/RideSimulator';
import type { RideOptions } from '../../simulator/trackPoints';
import {
  applyDeviceSettings,
  type BrowserDevice,
  type DeviceSettings,
  readDeviceSettings,
} from './browserDevice';
import { readLocalValue, writeLocalValue } from './browserStorage';

declare global {
  interface Window {
    simulator?: PhoneSimulator;
  }
}

/** The controls of the simulated phone, used by the panel and by Playwright. */
export class PhoneSimulator {
  private readonly rides: RideSimulator;

  constructor(
    readonly device: BrowserDevice,
    private readonly runtime: AppRuntime,
  ) {
    this.rides = new RideSimulator(device, () => this.getLapRoute());
    this.rides.routePositionMeters = readLocalValue('routePositionMeters') ?? 0;
  }

  getSettings(): DeviceSettings {
    return readDeviceSettings();
  }

  getTrackingState(): RootState['tracking'] {
    return this.runtime.store.getState().tracking;
  }

  updateSettings(update: Partial<DeviceSettings>): void {
    applyDeviceSettings(this.device, update);
    // Permissions are changed in the system settings, from which the user returns to the app.
    if ('locationAnswer' in update || 'areNotificationsAllowed' in update) {
      this.device.resumeEvents.emit();
    }
  }

  async listInboxMessages(): Promise<InboxMessage[]> {
    return (await (await fetch('/dev/inbox')).json()) as InboxMessage[];
  }

  /** Signs in through the real code flow, reading the code from the inbox. */
  async signIn(email: string): Promise<void> {
    const { store, services } = this.runtime;
    await store.dispatch(signOut());
    await services.apiClient.requestCode(email);
    const code = findLatestCode(await this.listInboxMessages(), email) ?? '';
    await store.dispatch(startSession(await services.apiClient.verifyCode({ email, code })));
  }

  simulateRide(options: RideOptions): Promise<void> {
    return this.runWithSharedClock(() => this.rides.simulateRide(options));
  }

  simulateLap(): Promise<void> {
    return this.simulateRide({
      startMeters: 0,
      distanceMeters: measureLineMeters(this.getLapRoute()),
    });
  }

  simulateStop(durationMs: number): Promise<void> {
    return this.runWithSharedClock(() => this.rides.simulateStop(durationMs));
  }

  async replayGpx(gpxText: string): Promise<void> {
    const response = await fetch('/dev/gpx', { method: 'POST', body: gpxText });
    if (!response.ok) {
      throw new Error(response.status === 400 ? await response.text() : response.statusText);
    }
    const points = (await response.json()) as TrackPoint[];
    await this.runWithSharedClock(() => this.rides.replayPoints(points));
  }

  async advanceTime(durationMs: number): Promise<void> {
    await this.runWithSharedClock(async () => {
      await this.device.connectivity.waitUntilIdle();
      this.device.clock.advanceTime(durationMs);
    });
    await this.resumeApp();
  }

  advancePastMonthClose(): Promise<void> {
    const nowMs = this.device.clock.getTimeMs();
    return this.advanceTime(getMonthCloseMs(getMonth(nowMs)) + 9 * HOUR_MS - nowMs);
  }

  async resumeApp(): Promise<void> {
    await this.device.synchronizeClock();
    this.device.resumeEvents.emit();
  }

  private getLapRoute(): Coordinate[] {
    return buildLapRoute(this.runtime.store.getState().app.trailPolylines);
  }

  private async runWithSharedClock(operation: () => Promise<void>): Promise<void> {
    await this.device.synchronizeClock();
    await operation();
    writeLocalValue('routePositionMeters', this.rides.routePositionMeters);
    await this.device.synchronizeClock();
  }
}
