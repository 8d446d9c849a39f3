import type { LocalJourney } from '../offline/localJourney';
import type { DeviceClock, Unsubscribe } from '../platform/PlatformServices';
import { Emitter } from '../utils/Emitter';
import { Mutex } from '../utils/Mutex';
import { WRITE_RETRY_DELAY_MS } from './RecordingWriter';

type SaveTask = () => Promise<LocalJourney[]>;

/** Saves the rides that end without a summary, and retries until SQLite accepts them. */
export class SaveQueue {
  /** Emits the journeys of each saved ride. */
  readonly completions = new Emitter<LocalJourney[]>();
  /** Emits whether the latest attempt failed. */
  readonly errorChanges = new Emitter<boolean>();
  private readonly tasks = new Set<SaveTask>();
  private readonly mutex = new Mutex();
  private cancelRetry: Unsubscribe | null = null;

  constructor(private readonly clock: DeviceClock) {}

  addTask(saveRide: SaveTask): void {
    this.tasks.add(saveRide);
    void this.attemptTasks();
  }

  /** Never rejects: `errorChanges` reports a failure. */
  attemptTasks(): Promise<void> {
    return this.flushTasks().catch(() => undefined);
  }

  /** Rejects if a ride remains unsaved. */
  flushTasks(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      this.cancelRetry?.();
      try {
        for (const saveRide of this.tasks) {
          const journeys = await saveRide();
          this.tasks.delete(saveRide);
          this.completions.emit(journeys);
        }
      } catch (error) {
        this.cancelRetry = this.clock.setTimeout(
          () => void this.attemptTasks(),
          WRITE_RETRY_DELAY_MS,
        );
        throw error;
      } finally {
        this.errorChanges.emit(this.tasks.size > 0);
      }
    });
  }
}
