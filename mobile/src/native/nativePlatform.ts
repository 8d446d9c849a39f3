import { API_BASE_URL, MAPBOX_PUBLIC_TOKEN } from '@env';
import * as Notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as DocumentPicker from '@react-native-documents/picker';
import Mapbox from '@rnmapbox/maps';
import { AppState, Linking, NativeModules, Platform, Share } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import * as Keychain from 'react-native-keychain';
import * as PermissionsLibrary from 'react-native-permissions';
import SQLite from 'react-native-sqlite-storage';
import type { DeviceClock, PlatformServices } from '../platform/PlatformServices';
import { createBackgroundService } from './backgroundService';
import { createConnectivity } from './connectivity';
import { createFilePicker } from './filePicker';
import { createLifecycle } from './lifecycle';
import { createLocationProvider, type FusedLocationModule } from './locationProvider';
import { createMapView } from './map/createMapView';
import { createNotifier } from './notifier';
import { createPermissions } from './permissions';
import { createSecureStorage } from './secureStorage';
import { createSqlDatabase } from './sqlDatabase';

const clock: DeviceClock = {
  getTimeMs: Date.now,
  setTimeout: (callback, delayMs) => {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

/** The only module that imports the native libraries' values; each adapter receives its library. */
export function createNativePlatform(): PlatformServices {
  if (!API_BASE_URL) throw new Error('API_BASE_URL is not set in mobile/.env');
  return {
    location: createLocationProvider({
      geolocation: Geolocation,
      nativeModule: NativeModules.RNFusedLocation as FusedLocationModule,
      operatingSystem: Platform.OS,
      clock,
    }),
    backgroundService: createBackgroundService(Notifee, Platform.OS, clock),
    permissions: createPermissions({
      library: PermissionsLibrary,
      geolocation: Geolocation,
      linking: Linking,
      operatingSystem: Platform.OS,
    }),
    notifier: createNotifier(Notifee, Platform.OS),
    database: createSqlDatabase(SQLite),
    storage: AsyncStorage,
    secureStorage: createSecureStorage(Keychain),
    connectivity: createConnectivity(NetInfo),
    lifecycle: createLifecycle(AppState),
    filePicker: createFilePicker(DocumentPicker),
    shareSheet: { shareText: async (message) => void (await Share.share({ message })) },
    linkOpener: { openUrl: async (url) => void (await Linking.openURL(url)) },
    MapView: createMapView(Mapbox, MAPBOX_PUBLIC_TOKEN?.trim(), clock),
    clock,
    fetch: (url, options) => fetch(url, options),
    apiBaseUrl: API_BASE_URL.trim().replace(/\/+$/, ''),
  };
}
