import { MINUTE_MS, type TrackingMode, type TrailIndex } from '@goodspoke/core';
import { buildUserKey, type JsonStorage } from '../offline/JsonStorage';
import type { LocationPermission } from '../platform/location';
import type { PlatformServices } from '../platform/PlatformServices';
import { Emitter } from '../utils/Emitter';
import { Mutex } from '../utils/Mutex';
import { AutomaticTracker } from './AutomaticTracker';
import { BackgroundServiceController } from './BackgroundServiceController';
import { LocationWatch } from './LocationWatch';
import type { RideRecorder } from './RideRecorder';
import type { SaveQueue } from './SaveQueue';
import {
  findLocationProblem,
  INITIAL_TRACKING_STATUS,
  type TrackingStatus,
} from './trackingStatus';

const MAX_RESUME_AGE_MS = 30 * MINUTE_MS;
const MODE_KEY_NAME = 'trackingMode';

interface TrackingServices {
  platform: PlatformServices;
  storage: JsonStorage;
  recorder: RideRecorder;
  saveQueue: SaveQueue;
  getTrailIndex: () => TrailIndex;
  uploadPendingJourneys: () => Promise<void>;
}

/** Owns the tracking mode and its permissions, and decides when the watch and the service run. */
export class TrackingController {
  readonly changes = new Emitter<TrackingStatus>();
  /** Emits a mode that was chosen or fallen back to, but not one that was restored. */
  readonly modeChanges = new Emitter<TrackingMode>();
  private status = INITIAL_TRACKING_STATUS;
  private userId: string | null = null;
  /** Also false in a process that Android started without an activity, as for a notification event. */
  private isInForeground = false;
  private automaticTracker: AutomaticTracker | null = null;
  private readonly watch: LocationWatch;
  private readonly backgroundService: BackgroundServiceController;
  private readonly mutex = new Mutex();

  constructor(private readonly services: TrackingServices) {
    this.watch = new LocationWatch(services.platform);
    this.watch.points.subscribe((point) => {
      if (this.status.locationProblem && this.status.locationProblem !== 'approximate') {
        this.updateStatus({ locationProblem: null });
      }
      (this.automaticTracker ?? services.recorder).addFix(point);
    });
    this.watch.errors.subscribe((error) =>
      this.updateStatus({ locationProblem: error === 'permission_denied' ? 'denied' : error }),
    );
    this.backgroundService = new BackgroundServiceController(services.platform.backgroundService);
    this.backgroundService.errorChanges.subscribe((hasServiceError) =>
      this.updateStatus({ hasServiceError }),
    );
    services.saveQueue.errorChanges.subscribe((hasSaveError) =>
      this.updateStatus({ hasSaveError }),
    );
  }

  /** Loads the user's mode on this device and recovers the rides that a process kill interrupted. */
  activateUser(userId: string): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (this.userId !== userId) await this.restoreUser(userId);
      if (this.isInForeground) await this.resumeTracking(userId);
    });
  }

  /** Ends and saves any ride, and stops tracking. If the save fails, this rejects and the user stays active. */
  deactivateUser(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { recorder, saveQueue } = this.services;
      await this.stopRecording();
      await recorder.saveRide();
      await saveQueue.flushTasks();
      this.userId = null;
      this.replaceAutomaticTracker(null);
      this.watch.stopWatch();
      this.backgroundService.stopService();
      this.updateStatus(INITIAL_TRACKING_STATUS);
    });
  }

  /** Call when the user interface first appears and on each resume. No watch starts before that. */
  enterForeground(): Promise<void> {
    this.isInForeground = true;
    return this.mutex.runExclusive(async () => {
      if (this.userId) await this.resumeTracking(this.userId);
    });
  }

  leaveForeground(): void {
    this.isInForeground = false;
  }

  /**
   * `auto` requests location permission, and falls back to `manual` without it. If the mode
   * changes, an automatic ride is saved and a manual ride stops and shows its summary.
   */
  setMode(mode: TrackingMode): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (!this.userId) return;
      const permission = mode === 'auto' ? await this.requestBackgroundLocation() : null;
      const isAutomaticDenied = permission !== null && permission !== 'background';
      const newMode = isAutomaticDenied ? 'manual' : mode;
      if (newMode !== this.status.mode) {
        await this.storeMode(this.userId, newMode);
        await this.applyMode(this.userId, newMode);
      }
      this.updateStatus({
        isAutomaticDenied,
        locationProblem: permission && findLocationProblem(permission),
      });
      if (permission === 'background') this.startLocationUpdates();
    });
  }

  dismissAutomaticDenial(): void {
    this.updateStatus({ isAutomaticDenied: false });
  }

  /** Resolves to false if location is unavailable; `locationProblem` then says why. */
  startManualRide(): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      const { platform, recorder } = this.services;
      if (!this.userId || this.status.mode !== 'manual' || recorder.state.phase !== 'idle') {
        return false;
      }
      const locationProblem = findLocationProblem(
        await platform.permissions.requestForegroundLocation(),
      );
      this.updateStatus({ locationProblem, isAutomaticDenied: false });
      if (locationProblem) return false;
      recorder.startRide(this.userId, 'manual', platform.clock.getTimeMs());
      this.startLocationUpdates();
      return true;
    });
  }

  /** A manual ride then awaits its summary; an automatic ride is saved. */
  stopRide(): Promise<void> {
    return this.mutex.runExclusive(() => this.stopRecording());
  }

  saveRide(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.services.recorder.saveRide();
      this.uploadAndReleaseService();
    });
  }

  discardRide(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.services.recorder.discardRide();
      this.uploadAndReleaseService();
    });
  }

  private get needsLocation(): boolean {
    return this.status.mode === 'auto' || this.services.recorder.state.phase === 'recording';
  }

  private async restoreUser(userId: string): Promise<void> {
    const { storage, recorder, saveQueue } = this.services;
    const mode =
      (await storage.readValue<TrackingMode>(buildUserKey(userId, MODE_KEY_NAME))) ??
      INITIAL_TRACKING_STATUS.mode;
    const points = await recorder.restoreRides(userId);
    this.userId = userId;
    this.updateStatus({ mode });
    this.replaceAutomaticTracker(mode === 'auto' ? userId : null);

    const ride = recorder.state;
    if (ride.phase === 'recording' && ride.source === 'auto') {
      if (this.automaticTracker) this.automaticTracker.resumeRide(ride.startedAtMs, points);
      else recorder.finishRide();
    } else if (mode !== 'manual') await recorder.stopRide();
    await saveQueue.attemptTasks();
  }

  /** Checks the permission again, and starts whatever should be running but is not. */
  private async resumeTracking(userId: string): Promise<void> {
    const { platform, recorder } = this.services;
    this.automaticTracker?.checkDeadline();
    const { mode, locationProblem: previousProblem, isAutomaticDenied } = this.status;
    // Permission that has never been requested reads as denied, which is no problem yet.
    if (!this.needsLocation && !previousProblem && !isAutomaticDenied) return;

    // A failed check must not fail the launch; this value pauses tracking until the next resume.
    const permission = await platform.permissions
      .checkLocation()
      .catch(() => 'services_disabled' as const);
    const locationProblem = findLocationProblem(permission);
    // Switching location off is temporary and revokes nothing, so Automatic stays selected.
    const isRevoked =
      mode === 'auto' && permission !== 'background' && permission !== 'services_disabled';
    this.updateStatus({
      locationProblem,
      isAutomaticDenied: isRevoked || (isAutomaticDenied && permission !== 'background'),
    });
    if (isRevoked) {
      await this.applyMode(userId, 'manual');
      // If this write fails, the next launch falls back again.
      await this.storeMode(userId, 'manual').catch(() => undefined);
    }

    if (mode === 'manual' && !this.watch.isRunning) {
      const ageMs = Math.abs(platform.clock.getTimeMs() - (recorder.getLastPointTimeMs() ?? 0));
      if (locationProblem || ageMs >= MAX_RESUME_AGE_MS) await recorder.stopRide();
    }
    if (this.needsLocation && !locationProblem) this.startLocationUpdates();
  }

  private async requestBackgroundLocation(): Promise<LocationPermission> {
    const { permissions } = this.services.platform;
    const permission = await permissions.requestForegroundLocation();
    return permission === 'foreground' ? permissions.requestBackgroundLocation() : permission;
  }

  private storeMode(userId: string, mode: TrackingMode): Promise<void> {
    return this.services.storage.writeValue(buildUserKey(userId, MODE_KEY_NAME), mode);
  }

  private async applyMode(userId: string, mode: TrackingMode): Promise<void> {
    await this.stopRecording();
    this.replaceAutomaticTracker(mode === 'auto' ? userId : null);
    this.updateStatus({ mode });
    this.modeChanges.emit(mode);
    if (mode === 'auto') return;
    this.watch.stopWatch();
    if (this.services.recorder.state.phase === 'idle') this.uploadAndReleaseService();
    else this.backgroundService.retainForSummary();
  }

  private replaceAutomaticTracker(userId: string | null): void {
    const { platform, recorder, getTrailIndex } = this.services;
    this.automaticTracker?.stopTracking();
    this.automaticTracker = userId
      ? new AutomaticTracker(userId, {
          clock: platform.clock,
          watch: this.watch,
          recorder,
          getTrailIndex,
        })
      : null;
  }

  /** Needs location permission. In the background this does nothing, and the next resume repeats it. */
  private startLocationUpdates(): void {
    if (!this.isInForeground) return;
    this.watch.startWatch(this.automaticTracker?.accuracy ?? 'high');
    this.backgroundService.startService(this.automaticTracker ? 'auto' : 'manual');
  }

  private async stopRecording(): Promise<void> {
    const { recorder, saveQueue } = this.services;
    if (this.automaticTracker) {
      this.automaticTracker.endRide();
      await saveQueue.attemptTasks();
    } else if (recorder.state.phase === 'recording') {
      this.watch.stopWatch();
      this.backgroundService.retainForSummary();
      await recorder.stopRide();
    }
  }

  private uploadAndReleaseService(): void {
    const upload = this.services.uploadPendingJourneys();
    if (!this.needsLocation) void this.backgroundService.stopServiceAfter(upload);
  }

  private updateStatus(update: Partial<TrackingStatus>): void {
    this.status = { ...this.status, ...update };
    this.changes.emit(this.status);
  }
}
