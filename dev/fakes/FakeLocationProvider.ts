import type {
  LocationAccuracy,
  LocationError,
  LocationFix,
  LocationListener,
  LocationProvider,
} from '@goodspoke/mobile/src/platform/location';

export class FakeLocationProvider implements LocationProvider {
  /** Null while no watch runs. */
  accuracy: LocationAccuracy | null = null;
  private listener: LocationListener | null = null;

  startWatch(accuracy: LocationAccuracy, listener: LocationListener): void {
    this.accuracy = accuracy;
    this.listener = listener;
  }

  setAccuracy(accuracy: LocationAccuracy): void {
    if (this.listener) this.accuracy = accuracy;
  }

  stopWatch(): void {
    this.accuracy = null;
    this.listener = null;
  }

  emitFix(fix: LocationFix): void {
    this.listener?.onFix(fix);
  }

  emitError(error: LocationError): void {
    this.listener?.onError(error);
  }
}
