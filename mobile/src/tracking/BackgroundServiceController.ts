import type { BackgroundService, NotificationText } from '../platform/PlatformServices';
import { Emitter } from '../utils/Emitter';
import { Mutex } from '../utils/Mutex';

const TEXTS_BY_PURPOSE = {
  manual: { title: 'Recording your ride', body: 'Open Goodspoke to see your distance or stop.' },
  // One text for waiting and recording, because the service must not be called from the background.
  auto: {
    title: 'Automatic tracking is on',
    body: 'Your rides on the trail are recorded for you.',
  },
  summary: { title: 'Your ride has stopped', body: 'Open Goodspoke to save it.' },
  upload: { title: 'Finishing up', body: 'Goodspoke has stopped using your location.' },
} satisfies Record<string, NotificationText>;

type Purpose = keyof typeof TEXTS_BY_PURPOSE;

/** Runs the background service. No caller waits for it, so its failure cannot block a ride. */
export class BackgroundServiceController {
  /** Emits whether the latest start failed. */
  readonly errorChanges = new Emitter<boolean>();
  private requestedPurpose: Purpose | null = null;
  private runningPurpose: Purpose | null = null;
  private runningUploadCount = 0;
  private readonly mutex = new Mutex();

  constructor(private readonly service: BackgroundService) {}

  /** Call in the foreground only, with location permission. Repeats a start that failed. */
  startService(purpose: 'manual' | 'auto'): void {
    this.requestPurpose(purpose);
  }

  /** Keeps a running service until the summary is answered, so that it can cover the upload. */
  retainForSummary(): void {
    if (this.requestedPurpose) this.requestPurpose('summary');
  }

  /** Stops the service after `upload`; without the service, Android suspends a background request. */
  async stopServiceAfter(upload: Promise<void>): Promise<void> {
    if (!this.requestedPurpose) return;
    this.requestPurpose('upload');
    this.runningUploadCount++;
    await upload;
    if (--this.runningUploadCount === 0 && this.requestedPurpose === 'upload') this.stopService();
  }

  stopService(): void {
    this.requestPurpose(null);
  }

  private requestPurpose(purpose: Purpose | null): void {
    this.requestedPurpose = purpose;
    void this.mutex.runExclusive(() => this.applyPurpose());
  }

  private async applyPurpose(): Promise<void> {
    const purpose = this.requestedPurpose;
    const isTracking = purpose === 'manual' || purpose === 'auto';
    let hasFailed = false;
    if (purpose !== this.runningPurpose && (isTracking || this.runningPurpose)) {
      try {
        await (purpose
          ? this.service.startService(TEXTS_BY_PURPOSE[purpose])
          : this.service.stopService());
        this.runningPurpose = purpose;
      } catch {
        hasFailed = true;
      }
    }
    this.errorChanges.emit(hasFailed && isTracking);
  }
}
