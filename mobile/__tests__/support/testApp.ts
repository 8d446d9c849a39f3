import { FakeProcess } from '@goodspoke/dev/fakes/FakeProcess';
import { FakeStorage } from '@goodspoke/dev/fakes/FakeStorage';
import { createFakeDevice } from '@goodspoke/dev/fakes/fakeDevice';
import { SqlJsDatabase } from '@goodspoke/dev/fakes/SqlJsDatabase';
import { RideSimulator } from '@goodspoke/dev/simulator/RideSimulator';
import initSqlJs from 'sql.js';
import { createTestUser, requestCode } from '../../../test/support/testUsers';
import { createAppRuntime } from '../../src/store/runtime';
import { startSession } from '../../src/store/sessionThunks';

/** Launches the app, without its UI, on a fake device that shares the API's clock. */
export async function launchTestApp(api, deviceOptions = {}) {
  const { Database } = await initSqlJs();
  const device = createFakeDevice({
    clock: api.clock,
    database: new SqlJsDatabase(new Database()),
    storage: new FakeStorage(),
    fetch,
    apiBaseUrl: api.baseUrl,
    filePicker: { pickImage: jest.fn() },
    linkOpener: { openUrl: jest.fn() },
    ...deviceOptions,
  });
  return launchProcess(api, device, new RideSimulator(device));
}

async function launchProcess(api, device, simulator, { isHeadless = false } = {}) {
  const appProcess = new FakeProcess(device);
  const runtime = createAppRuntime(appProcess.platform);
  const { store, services } = runtime;
  if (!isHeadless) await services.tracking.enterForeground();
  await runtime.launch;

  return {
    ...runtime,
    device,
    simulator,
    appProcess,
    /** Kills this process, and returns the app launched again on the same device after `delayMs`. */
    relaunchApp: ({ delayMs = 0, ...launchOptions } = {}) => {
      appProcess.killProcess();
      device.clock.advanceTime(delayMs);
      return launchProcess(api, device, simulator, launchOptions);
    },
    resumeApp: () => {
      device.resumeEvents.emit();
      return device.connectivity.waitUntilIdle();
    },
    advanceTime: async (durationMs) => {
      await device.connectivity.waitUntilIdle();
      device.clock.advanceTime(durationMs);
      await device.connectivity.waitUntilIdle();
    },
    signIn: async ({ authSubject: email }) => {
      await store.dispatch(
        startSession(
          await services.apiClient.verifyCode({ email, code: await requestCode(api, email) }),
        ),
      );
      await device.connectivity.waitUntilIdle();
    },
    recordAndSaveRide: async (km) => {
      await services.tracking.startManualRide();
      await simulator.simulateRide({ distanceMeters: km * 1000 });
      await services.tracking.stopRide();
      await services.tracking.saveRide();
      await services.uploadQueue.processQueue();
    },
    listJourneys: (user) => services.journeys.listPage(user.id, null, 1000),
  };
}

export async function launchSignedInApp(api, userFields = {}) {
  const app = await launchTestApp(api);
  const user = await createTestUser(api, userFields);
  await app.signIn(user);
  return { app, user };
}
