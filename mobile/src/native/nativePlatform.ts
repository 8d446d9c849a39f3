import { API_BASE_URL } from '@env';
import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as DocumentPicker from '@react-native-documents/picker';
import { AppState, Linking, NativeModules, Platform, Share } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import * as Keychain from 'react-native-keychain';
import * as PermissionsLibrary from 'react-native-permissions';
import SQLite from 'react-native-sqlite-storage';
import type { PlatformServices } from '../platform/PlatformServices';
import { createConnectivity } from './connectivity';
import { createFilePicker } from './filePicker';
import { createLocationProvider, type FusedLocationModule } from './locationProvider';
import { createBackgroundService, createNotifier } from './notifications';
import { createPermissions } from './permissions';
import { createSecureStorage } from './secureStorage';
import { createSqlDatabase } from './sqlDatabase';

/** The only module that imports the native libraries' values; each adapter receives its library. */
export function createNativePlatform(): PlatformServices {
  if (!API_BASE_URL) throw new Error('API_BASE_URL is not set in mobile/.env');
  return {
    location: createLocationProvider(
      Geolocation,
      NativeModules.RNFusedLocation as FusedLocationModule,
    ),
    backgroundService: createBackgroundService(notifee, Platform.OS),
    permissions: createPermissions(PermissionsLibrary, Platform.OS),
    notifier: createNotifier(notifee),
    database: createSqlDatabase(SQLite),
    storage: AsyncStorage,
    secureStorage: createSecureStorage(Keychain),
    connectivity: createConnectivity(NetInfo),
    lifecycle: {
      subscribeToResume: (listener) => {
        const subscription = AppState.addEventListener(
          'change',
          (state) => state === 'active' && listener(),
        );
        return () => subscription.remove();
      },
    },
    filePicker: createFilePicker(DocumentPicker),
    shareSheet: { shareText: async (message) => void (await Share.share({ message })) },
    linkOpener: { openUrl: async (url) => void (await Linking.openURL(url)) },
    MapView: ({ fallback }) => fallback,
    clock: {
      getTimeMs: Date.now,
      setTimeout: (callback, delayMs) => {
        const timerId = setTimeout(callback, delayMs);
        return () => clearTimeout(timerId);
      },
    },
    fetch: (url, options) => fetch(url, options),
    apiBaseUrl: API_BASE_URL.replace(/\/+$/, ''),
  };
}
