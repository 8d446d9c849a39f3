import { startApiForEachTest } from '../../test/contract/describeContract';
import { createFakeApi, dropResponse } from '../../test/fakeApi/createFakeApi';
import { createTestUser } from '../../test/support/testUsers';
import { waitUntil } from '../../test/support/waitUntil';
import { deleteAccount } from '../src/store/accountThunks';
import { launchSignedInApp, launchTestApp } from './support/testApp';

const api = startApiForEachTest(createFakeApi);

/** Returns every SQLite row and stored value as one string. */
async function dumpDeviceData({ database, storage, secureStorage }) {
  const tables = await database.queryRows("SELECT name FROM sqlite_master WHERE type = 'table'");
  const keys = await storage.getAllKeys();
  return JSON.stringify([
    keys,
    await Promise.all(keys.map((key) => storage.getItem(key))),
    await Promise.all(tables.map(({ name }) => database.queryRows(`SELECT * FROM ${name}`))),
    await secureStorage.readSecret(),
  ]);
}

async function expectAccountErased({ device, store }, user) {
  await user.get('/me').expect(401);
  expect(store.getState().session.user).toBeNull();
  expect(await dumpDeviceData(device)).not.toContain(user.id);
  expect(await device.database.queryRows('SELECT * FROM track_points')).toEqual([]);
}

test("erases the user's local data and ride in progress, and keeps another user's journeys", async () => {
  const { app, user: otherUser } = await launchSignedInApp(api);
  await app.recordAndSaveRide(1);
  const user = await createTestUser(api);
  await app.signIn(user);
  const { tracking, journeys } = app.services;
  await tracking.setMode('off');
  await tracking.setMode('manual');
  await app.recordAndSaveRide(1);
  await app.recordAndSaveRide(1);
  await journeys.queueDeletion(user.id, (await app.listJourneys(user))[0].id);
  await tracking.startManualRide();
  await app.simulator.simulateRide({ distanceMeters: 1000 });

  await app.store.dispatch(deleteAccount());
  await expectAccountErased(app, user);
  expect(app.store.getState().tracking.ride.phase).toBe('idle');
  expect(await app.listJourneys(otherUser)).toHaveLength(1);
});

test('erases local data when the DELETE response is lost', async () => {
  const { app, user } = await launchSignedInApp(api);
  await app.recordAndSaveRide(1);
  api.switches.interceptRequest = (request, response, next) => {
    if (request.method !== 'DELETE') return next();
    api.switches.interceptRequest = null;
    dropResponse(request, response, next);
  };
  await app.store.dispatch(deleteAccount());
  await expectAccountErased(app, user);
});

test('erases local data at the next launch if the app did not see the deletion', async () => {
  const { app, user } = await launchSignedInApp(api);
  await app.recordAndSaveRide(1);
  await app.device.connectivity.waitUntilIdle();
  await user.delete('/me').expect(204);

  const { database, storage, secureStorage } = app.device;
  const relaunchedApp = await launchTestApp(api, { database, storage });
  await waitUntil(async () => (await secureStorage.readSecret()) === null);
  await expectAccountErased(relaunchedApp, user);
});

test.each([
  ['the server is unreachable', { isOffline: true }],
  ['the session has expired', { refusalStatus: 401 }],
])('keeps a pending journey when %s', async (_title, switches) => {
  const { app, user } = await launchSignedInApp(api);
  Object.assign(api.switches, switches);
  await app.recordAndSaveRide(1);
  await expect(app.store.dispatch(deleteAccount())).rejects.toThrow();
  expect(await app.listJourneys(user)).toMatchObject([{ status: 'pending_upload' }]);
});

test('a deletion made elsewhere does not announce the automatic ride that it ends', async () => {
  const { app, user } = await launchSignedInApp(api);
  await app.services.tracking.setMode('auto');
  await app.simulator.simulateRide({ distanceMeters: 2000 });
  expect(app.services.recorder.state.phase).toBe('recording');
  await user.delete('/me').expect(204);
  await app.resumeApp();
  await waitUntil(() => app.store.getState().session.user === null);
  expect(app.device.notifier.notifications).toEqual([]);
});
