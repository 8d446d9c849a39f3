import { MINUTE_MS, type TrackingMode } from '@goodspoke/core';
import { buildUserKey, type JsonStorage } from '../offline/JsonStorage';
import type { LocationPermission } from '../platform/location';
import type { NotificationText, PlatformServices } from '../platform/PlatformServices';
import { Emitter } from '../utils/Emitter';
import { Mutex } from '../utils/Mutex';
import { startLocationWatch } from './locationWatch';
import type { RideRecorder } from './RideRecorder';

const MAX_RESUME_AGE_MS = 30 * MINUTE_MS;
const MODE_KEY_NAME = 'trackingMode';

export type LocationProblem = Exclude<LocationPermission, 'foreground' | 'background'>;

export interface TrackingStatus {
  mode: TrackingMode;
  locationProblem: LocationProblem | null;
}

export const INITIAL_TRACKING_STATUS: TrackingStatus = { mode: 'manual', locationProblem: null };

interface TrackingServices {
  platform: PlatformServices;
  storage: JsonStorage;
  recorder: RideRecorder;
  uploadPendingJourneys(): Promise<void>;
}

const RECORDING_TEXT: NotificationText = {
  title: 'Recording your ride',
  body: 'Open Goodspoke to see your distance or stop.',
};

/** Owns the tracking mode, the location watch and the background service, and drives the recorder. */
export class TrackingController {
  readonly changes = new Emitter<TrackingStatus>();
  private status = INITIAL_TRACKING_STATUS;
  private userId: string | null = null;
  private readonly mutex = new Mutex();

  constructor(private readonly services: TrackingServices) {}

  /** Loads the user's mode on this device and recovers a ride that a process kill interrupted. */
  activateUser(userId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.userId === userId) return;
      const { platform, storage, recorder } = this.services;
      const mode = await storage.readValue<TrackingMode>(buildUserKey(userId, MODE_KEY_NAME));
      await recorder.restoreRide(userId);
      this.userId = userId;
      this.updateStatus({ ...INITIAL_TRACKING_STATUS, ...(mode && { mode }) });
      if (recorder.state.phase !== 'recording') return;
      const isRecent =
        platform.clock.getTimeMs() - (recorder.getLastPointTimeMs() ?? 0) < MAX_RESUME_AGE_MS;
      if (isRecent && this.applyPermission(await platform.permissions.checkLocation()))
        await this.startWatch();
      else await recorder.stopRide();
    });
  }

  /** Ends and saves any ride, and stops tracking. */
  deactivateUser(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.stopRecording();
      await this.services.recorder.saveRide();
      this.userId = null;
    });
  }

  /** A ride in progress stops and shows its summary. */
  setMode(mode: TrackingMode): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.userId || mode === this.status.mode) return;
      await this.services.storage.writeValue(buildUserKey(this.userId, MODE_KEY_NAME), mode);
      await this.stopRecording();
      this.updateStatus({ mode, locationProblem: null });
    });
  }

  /** Resolves to false if location is unavailable; `locationProblem` then says why. */
  startManualRide(): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      const { platform, recorder } = this.services;
      if (!this.userId || recorder.state.phase !== 'idle') return false;
      if (!this.applyPermission(await platform.permissions.requestForegroundLocation()))
        return false;
      await recorder.startRide(this.userId, 'manual', platform.clock.getTimeMs());
      await this.startWatch();
      return true;
    });
  }

  stopRide(): Promise<void> {
    return this.mutex.runExclusive(() => this.stopRecording());
  }

  async saveRide(): Promise<void> {
    await this.mutex.runExclusive(() => this.services.recorder.saveRide());
    void this.services.uploadPendingJourneys();
  }

  discardRide(): Promise<void> {
    return this.mutex.runExclusive(() => this.services.recorder.discardRide());
  }

  private async startWatch(): Promise<void> {
    const { platform, recorder } = this.services;
    startLocationWatch(platform, 'high', {
      onPoint: (point) => {
        if (this.status.locationProblem) this.updateStatus({ locationProblem: null });
        recorder.addFix(point);
      },
      onError: (error) => {
        if (error !== 'unavailable')
          this.updateStatus({ locationProblem: error === 'permission_denied' ? 'denied' : error });
      },
    });
    await platform.backgroundService.startService(RECORDING_TEXT);
  }

  private async stopRecording(): Promise<void> {
    const { platform, recorder } = this.services;
    if (recorder.state.phase !== 'recording') return;
    platform.location.stopWatch();
    await recorder.stopRide();
    await platform.backgroundService.stopService();
  }

  /** Publishes any problem with `permission`, and returns whether it allows recording. */
  private applyPermission(permission: LocationPermission): boolean {
    const isGranted = permission === 'foreground' || permission === 'background';
    this.updateStatus({ locationProblem: isGranted ? null : permission });
    return isGranted;
  }

  private updateStatus(update: Partial<TrackingStatus>): void {
    this.status = { ...this.status, ...update };
    this.changes.emit(this.status);
  }
}
