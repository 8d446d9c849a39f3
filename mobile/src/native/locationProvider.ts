import { SECOND_MS } from '@goodspoke/core';
import type { PlatformOSType } from 'react-native';
import type Geolocation from 'react-native-geolocation-service';
import type { LocationAccuracy, LocationError, LocationProvider } from '../platform/location';
import type { DeviceClock, Unsubscribe } from '../platform/PlatformServices';

export interface FusedLocationModule {
  /** During a watch, reuses its native location manager. `watchPosition` would ignore `options`. */
  startObserving(options: Geolocation.GeoWatchOptions): void;
}

interface LocationDependencies {
  geolocation: typeof Geolocation;
  nativeModule: FusedLocationModule;
  operatingSystem: PlatformOSType;
  clock: DeviceClock;
}

const RESTART_DELAY_MS = 5 * SECOND_MS;
const IOS_SERVICES_DISABLED_MESSAGE = 'Location service is turned off';
const IOS_ERRORS_BY_CODE: Partial<Record<number, LocationError>> = { 1: 'permission_denied' };
const ANDROID_ERRORS_BY_CODE: Partial<Record<number, LocationError>> = {
  1: 'permission_denied',
  2: 'services_disabled',
  5: 'services_disabled',
};

const SHARED_OPTIONS: Geolocation.GeoWatchOptions = {
  // iOS suspends a watch that has a distance filter or no indicator; core filters by distance instead.
  distanceFilter: 0,
  showsBackgroundLocationIndicator: true,
  // Otherwise an unsatisfied Google settings check blocks GPS.
  showLocationDialog: false,
  forceRequestLocation: true,
};

const OPTIONS_BY_ACCURACY: Record<LocationAccuracy, Geolocation.GeoWatchOptions> = {
  high: {
    ...SHARED_OPTIONS,
    accuracy: { android: 'high', ios: 'best' },
    interval: 2 * SECOND_MS,
    fastestInterval: SECOND_MS,
  },
  balanced: {
    ...SHARED_OPTIONS,
    accuracy: { android: 'balanced', ios: 'hundredMeters' },
    // Delays the detection of a ride by at most 50 m at 5 m/s.
    interval: 10 * SECOND_MS,
    fastestInterval: 5 * SECOND_MS,
  },
};

export function classifyLocationError(
  { code, message }: Geolocation.GeoError,
  operatingSystem: PlatformOSType,
): LocationError {
  if (operatingSystem === 'android') return ANDROID_ERRORS_BY_CODE[code] ?? 'unavailable';
  // iOS also uses code 2 for transient failures, so only the message distinguishes this one.
  if (message === IOS_SERVICES_DISABLED_MESSAGE) return 'services_disabled';
  return IOS_ERRORS_BY_CODE[code] ?? 'unavailable';
}

export function createLocationProvider({
  geolocation,
  nativeModule,
  operatingSystem,
  clock,
}: LocationDependencies): LocationProvider {
  let watchId: number | null = null;
  let currentAccuracy: LocationAccuracy = 'balanced';
  let cancelRestart: Unsubscribe | undefined;

  function applyOptions(): void {
    if (watchId !== null) nativeModule.startObserving(OPTIONS_BY_ACCURACY[currentAccuracy]);
  }

  /** Android drops a request made while location is off, and emits nothing when it is on again. */
  function scheduleRestart(): void {
    cancelRestart?.();
    cancelRestart = clock.setTimeout(applyOptions, RESTART_DELAY_MS);
  }

  function stopWatch(): void {
    cancelRestart?.();
    if (watchId !== null) geolocation.clearWatch(watchId);
    watchId = null;
  }

  return {
    startWatch: (accuracy, listener) => {
      stopWatch();
      currentAccuracy = accuracy;
      watchId = geolocation.watchPosition(
        ({ coords, timestamp }) => {
          // Unknown accuracy and speed are negative on iOS and 0 on Android.
          if (coords.accuracy <= 0) return;
          listener.onFix({
            lat: coords.latitude,
            lon: coords.longitude,
            accuracyM: coords.accuracy,
            speedMs: coords.speed !== null && coords.speed > 0 ? coords.speed : null,
            timestampMs: timestamp,
          });
        },
        (error) => {
          if (operatingSystem === 'android') scheduleRestart();
          listener.onError(classifyLocationError(error, operatingSystem));
        },
        OPTIONS_BY_ACCURACY[accuracy],
      );
    },
    setAccuracy: (accuracy) => {
      currentAccuracy = accuracy;
      applyOptions();
    },
    stopWatch,
  };
}
