import type { PlatformOSType } from 'react-native';
import type * as PermissionsLibrary from 'react-native-permissions';
import type { LocationPermission, Permissions } from '../platform/location';

export function createPermissions(
  library: typeof PermissionsLibrary,
  operatingSystem: PlatformOSType,
): Permissions {
  const { ANDROID, IOS } = library.PERMISSIONS;
  const isIos = operatingSystem === 'ios';

  async function checkAndroidLocation(): Promise<LocationPermission> {
    if ((await library.check(ANDROID.ACCESS_FINE_LOCATION)) !== 'granted') {
      return (await library.check(ANDROID.ACCESS_COARSE_LOCATION)) === 'granted'
        ? 'approximate'
        : 'denied';
    }
    // Below Android 10 the background permission is `unavailable`, and foreground implies it.
    const status = await library.check(ANDROID.ACCESS_BACKGROUND_LOCATION);
    return status === 'granted' || status === 'unavailable' ? 'background' : 'foreground';
  }

  async function checkIosLocation(): Promise<LocationPermission> {
    if ((await library.check(IOS.LOCATION_WHEN_IN_USE)) !== 'granted') return 'denied';
    if ((await library.checkLocationAccuracy()) === 'reduced') return 'approximate';
    return (await library.check(IOS.LOCATION_ALWAYS)) === 'granted' ? 'background' : 'foreground';
  }

  const checkLocation = isIos ? checkIosLocation : checkAndroidLocation;
  return {
    checkLocation,
    requestForegroundLocation: async () => {
      await library.requestMultiple(
        isIos
          ? [IOS.LOCATION_WHEN_IN_USE]
          : [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
      );
      return checkLocation();
    },
    requestBackgroundLocation: async () => {
      await library.request(isIos ? IOS.LOCATION_ALWAYS : ANDROID.ACCESS_BACKGROUND_LOCATION);
      return checkLocation();
    },
    checkNotifications: async () => (await library.checkNotifications()).status === 'granted',
    requestNotifications: async () =>
      (await library.requestNotifications(['alert', 'sound'])).status === 'granted',
    openSettings: (page) => library.openSettings(page),
  };
}
