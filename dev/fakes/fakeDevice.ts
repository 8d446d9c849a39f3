import type { MapViewProps } from '@goodspoke/mobile/src/platform/map';
import type { PlatformServices } from '@goodspoke/mobile/src/platform/PlatformServices';
import { Emitter } from '@goodspoke/mobile/src/utils/Emitter';
import type { ReactNode } from 'react';
import type { FakeClock } from './FakeClock';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeNetwork } from './FakeNetwork';
import { FakeNotifier } from './FakeNotifier';
import { FakePermissions } from './FakePermissions';
import type { FakeStorage } from './FakeStorage';
import type { SqlJsDatabase } from './SqlJsDatabase';

interface FakeDeviceOptions extends Pick<
  PlatformServices,
  'fetch' | 'apiBaseUrl' | 'filePicker' | 'linkOpener'
> {
  clock: FakeClock;
  database: SqlJsDatabase;
  storage: FakeStorage;
}

/** PlatformServices whose parts also expose their controls. */
export interface FakeDevice extends PlatformServices {
  clock: FakeClock;
  database: SqlJsDatabase;
  storage: FakeStorage;
  location: FakeLocationProvider;
  permissions: FakePermissions;
  notifier: FakeNotifier;
  connectivity: FakeNetwork;
  resumeEvents: Emitter;
  sharedTexts: string[];
}

function FakeMapView({ fallback }: MapViewProps): ReactNode {
  return fallback;
}

export function createFakeDevice(options: FakeDeviceOptions): FakeDevice {
  const permissions = new FakePermissions();
  const notifier = new FakeNotifier(() => permissions.areNotificationsAllowed);
  const network = new FakeNetwork(options.fetch);
  const resumeEvents = new Emitter();
  const sharedTexts: string[] = [];
  return {
    ...options,
    location: new FakeLocationProvider(),
    permissions,
    notifier,
    backgroundService: notifier,
    secureStorage: options.storage,
    connectivity: network,
    fetch: (url, requestOptions) => network.sendRequest(url, requestOptions),
    resumeEvents,
    lifecycle: {
      subscribeToResume: (listener) => resumeEvents.subscribe(listener),
      // The simulated app is always visible.
      subscribeToVisibility: (listener) => {
        listener(true);
        return () => undefined;
      },
    },
    sharedTexts,
    shareSheet: {
      shareText: (text) => {
        sharedTexts.push(text);
        return Promise.resolve();
      },
    },
    MapView: FakeMapView,
  };
}
