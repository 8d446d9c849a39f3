import type { Linking, PlatformOSType } from 'react-native';
import type Geolocation from 'react-native-geolocation-service';
import type * as PermissionsLibrary from 'react-native-permissions';
import type { LocationPermission, Permissions } from '../platform/location';
import { classifyLocationError } from './locationProvider';

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
export const FULL_ACCURACY_PURPOSE_KEY = 'RecordRide';

interface PermissionDependencies {
  library: typeof PermissionsLibrary;
  geolocation: typeof Geolocation;
  linking: Pick<typeof Linking, 'sendIntent'>;
  operatingSystem: PlatformOSType;
}

type LocationPermissions = Omit<Permissions, 'checkNotifications' | 'requestNotifications'>;

function createAndroidPermissions({
  library,
  geolocation,
  linking,
}: PermissionDependencies): LocationPermissions {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_BACKGROUND_LOCATION } =
    library.PERMISSIONS.ANDROID;

  /** Neither library reads the system switch, but a single request fails at once when it is off. */
  function checkServicesDisabled(): Promise<boolean> {
    return new Promise((resolve) =>
      geolocation.getCurrentPosition(
        () => resolve(false),
        (error) => resolve(classifyLocationError(error, 'android') === 'services_disabled'),
        { forceLocationManager: true, timeout: 1, maximumAge: 0 },
      ),
    );
  }

  async function checkLocation(): Promise<LocationPermission> {
    if ((await library.check(ACCESS_FINE_LOCATION)) !== 'granted') {
      return (await library.check(ACCESS_COARSE_LOCATION)) === 'granted' ? 'approximate' : 'denied';
    }
    if (await checkServicesDisabled()) return 'services_disabled';
    // Below Android 10 the background permission is `unavailable`, and foreground implies it.
    const status = await library.check(ACCESS_BACKGROUND_LOCATION);
    return status === 'granted' || status === 'unavailable' ? 'background' : 'foreground';
  }

  return {
    checkLocation,
    requestForegroundLocation: async () => {
      await library.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
      return checkLocation();
    },
    requestBackgroundLocation: async () => {
      await library.request(ACCESS_BACKGROUND_LOCATION);
      return checkLocation();
    },
    openSettings: async (page) => {
      // The system switch is not on the application's settings page.
      if (page === 'application' && (await checkServicesDisabled())) {
        await linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      } else await library.openSettings(page);
    },
  };
}

function createIosPermissions({
  library,
  geolocation,
}: PermissionDependencies): LocationPermissions {
  const { LOCATION_WHEN_IN_USE, LOCATION_ALWAYS } = library.PERMISSIONS.IOS;

  async function checkLocation(): Promise<LocationPermission> {
    const status = await library.check(LOCATION_WHEN_IN_USE);
    // `blocked` includes the system switch. requestAuthorization shows no prompt in that status.
    if (
      status === 'blocked' &&
      (await geolocation.requestAuthorization('whenInUse')) === 'disabled'
    ) {
      return 'services_disabled';
    }
    if (status !== 'granted') return 'denied';
    if ((await library.checkLocationAccuracy()) === 'reduced') return 'approximate';
    return (await library.check(LOCATION_ALWAYS)) === 'granted' ? 'background' : 'foreground';
  }

  return {
    checkLocation,
    requestForegroundLocation: async () => {
      await library.request(LOCATION_WHEN_IN_USE);
      const permission = await checkLocation();
      if (permission !== 'approximate') return permission;
      // Rejects when iOS declines to show the prompt, which leaves the accuracy reduced.
      await library
        .requestLocationAccuracy({ purposeKey: FULL_ACCURACY_PURPOSE_KEY })
        .catch(() => undefined);
      return checkLocation();
    },
    requestBackgroundLocation: async () => {
      await library.request(LOCATION_ALWAYS);
      return checkLocation();
    },
    openSettings: (page) => library.openSettings(page),
  };
}

export function createPermissions(dependencies: PermissionDependencies): Permissions {
  const { library, operatingSystem } = dependencies;
  return {
    ...(operatingSystem === 'ios'
      ? createIosPermissions(dependencies)
      : createAndroidPermissions(dependencies)),
    checkNotifications: async () => (await library.checkNotifications()).status === 'granted',
    requestNotifications: async () =>
      (await library.requestNotifications(['alert', 'sound'])).status === 'granted',
  };
}
