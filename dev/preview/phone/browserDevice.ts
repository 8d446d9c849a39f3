import type { LocationPermission } from '@goodspoke/mobile/src/platform/location';
import type { PickedFile, PlatformServices } from '@goodspoke/mobile/src/platform/PlatformServices';
import { FakeClock } from '../../fakes/FakeClock';
import { createFakeDevice, type FakeDevice } from '../../fakes/fakeDevice';
import { CLOCK_OFFSET_HEADER } from '../../protocol';
import {
  openBrowserDatabase,
  openBrowserStorage,
  readLocalValue,
  writeLocalValue,
} from './browserStorage';

/** The simulated phone's system settings, which survive a relaunch. */
export interface DeviceSettings {
  locationAnswer: LocationPermission;
  areNotificationsAllowed: boolean;
  isAirplaneMode: boolean;
  isDiskFull: boolean;
}

export interface BrowserDevice extends FakeDevice {
  saveDatabase: () => Promise<void>;
  synchronizeClock: () => Promise<unknown>;
}

export function readDeviceSettings(): DeviceSettings {
  return {
    locationAnswer: 'background',
    areNotificationsAllowed: true,
    isAirplaneMode: false,
    isDiskFull: false,
    ...readLocalValue<Partial<DeviceSettings>>('settings'),
  };
}

export function applyDeviceSettings(device: FakeDevice, update: Partial<DeviceSettings>): void {
  const settings = { ...readDeviceSettings(), ...update };
  writeLocalValue('settings', settings);
  device.permissions.locationAnswer = settings.locationAnswer;
  device.permissions.areNotificationsAllowed = settings.areNotificationsAllowed;
  device.database.isDiskFull = settings.isDiskFull;
  device.connectivity.setConnected(!settings.isAirplaneMode);
}

function createClockSharingFetch(clock: FakeClock): PlatformServices['fetch'] {
  return async (url, options) => {
    const headers = new Headers(options.headers);
    headers.set(CLOCK_OFFSET_HEADER, String(clock.offsetMs));
    const response = await fetch(url, { ...options, headers });
    clock.setOffset(
      Math.max(clock.offsetMs, Number(response.headers.get(CLOCK_OFFSET_HEADER) ?? -Infinity)),
    );
    return response;
  };
}

function pickImage(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              sizeBytes: file.size,
              appendToForm: (form, fieldName): void => form.append(fieldName, file),
            }
          : null,
      );
    });
    input.click();
  });
}

export async function createBrowserDevice(): Promise<BrowserDevice> {
  const clock = new FakeClock();
  clock.setOffset(
    Number((await fetch('/dev/clock', { method: 'POST' })).headers.get(CLOCK_OFFSET_HEADER)),
  );
  const clockSharingFetch = createClockSharingFetch(clock);
  const { database, saveDatabase } = await openBrowserDatabase();
  const device = createFakeDevice({
    clock,
    database,
    storage: openBrowserStorage(),
    fetch: clockSharingFetch,
    apiBaseUrl: window.location.origin,
    filePicker: { pickImage },
    linkOpener: { openUrl: (url) => Promise.resolve(void window.open(url, '_blank', 'noopener')) },
  });
  applyDeviceSettings(device, {});
  return {
    ...device,
    saveDatabase,
    synchronizeClock: () => clockSharingFetch('/dev/clock', { method: 'POST' }),
  };
}
