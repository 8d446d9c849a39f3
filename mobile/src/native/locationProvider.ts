import type Geolocation from 'react-native-geolocation-service';
import type { LocationAccuracy, LocationError, LocationProvider } from '../platform/location';

export interface FusedLocationModule {
  startObserving(options: Geolocation.GeoWatchOptions): void;
}

const ERRORS_BY_CODE: Partial<Record<number, LocationError>> = {
  1: 'permission_denied',
  5: 'services_disabled',
};

function buildWatchOptions(accuracy: LocationAccuracy): Geolocation.GeoWatchOptions {
  return {
    accuracy:
      accuracy === 'high'
        ? { android: 'high', ios: 'best' }
        : { android: 'balanced', ios: 'hundredMeters' },
    // iOS suspends a watch that has a distance filter or no indicator; core filters by distance instead.
    distanceFilter: 0,
    showsBackgroundLocationIndicator: true,
    interval: 2000,
    fastestInterval: 1000,
    // Otherwise an unsatisfied Google settings check blocks GPS.
    showLocationDialog: false,
    forceRequestLocation: true,
  };
}

export function createLocationProvider(
  geolocation: typeof Geolocation,
  nativeModule: FusedLocationModule,
): LocationProvider {
  let watchId: number | null = null;

  function stopWatch(): void {
    if (watchId !== null) geolocation.clearWatch(watchId);
    watchId = null;
  }

  return {
    startWatch: (accuracy, listener) => {
      stopWatch();
      watchId = geolocation.watchPosition(
        ({ coords, timestamp }) => {
          if (coords.accuracy <= 0) return;
          const speedMs = coords.speed !== null && coords.speed > 0 ? coords.speed : null;
          listener.onFix({
            lat: coords.latitude,
            lon: coords.longitude,
            accuracyM: coords.accuracy,
            speedMs,
            timestampMs: timestamp,
          });
        },
        (error) => listener.onError(ERRORS_BY_CODE[error.code] ?? 'unavailable'),
        buildWatchOptions(accuracy),
      );
    },
    setAccuracy: (accuracy) => {
      if (watchId !== null) nativeModule.startObserving(buildWatchOptions(accuracy));
    },
    stopWatch,
  };
}
