import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@goodspoke/core';
import { generateTrackPoints } from '@goodspoke/dev/simulator/trackPoints';
import { startApiForEachTest } from '../../test/contract/describeContract';
import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { launchSignedInApp } from './support/testApp';

const api = startApiForEachTest(createFakeApi);
let app, user;
beforeEach(async () => {
  ({ app, user } = await launchSignedInApp(api));
  await app.services.tracking.startManualRide();
  await app.simulator.simulateRide({ distanceMeters: 2000 });
});

const getRide = () => app.store.getState().tracking.ride;

async function saveAndListServerKm() {
  await app.services.tracking.stopRide();
  await app.services.tracking.saveRide();
  await app.services.uploadQueue.processQueue();
  return (await user.getJson('/journeys')).journeys.map(({ trailKm }) =>
    Number(trailKm.toFixed(1)),
  );
}

test('R14: 2 km, a process kill, a relaunch and 1 km make one 3.0 km journey', async () => {
  app = await app.relaunchApp({ delayMs: 29 * MINUTE_MS });
  await app.simulator.simulateRide({ distanceMeters: 1000 });
  expect(app.device.notifier.serviceText).not.toBeNull();
  expect(await saveAndListServerKm()).toEqual([3]);
});

test('R15: the summary returns after a process kill', async () => {
  await app.services.tracking.stopRide();
  const summary = getRide();
  app = await app.relaunchApp();
  expect(getRide()).toEqual(summary);
  expect(app.device.location.accuracy).toBeNull();
  expect(await saveAndListServerKm()).toEqual([2]);
});

test.each([
  ['after 30 minutes', 30 * MINUTE_MS, 'background'],
  ['without location permission', 0, 'denied'],
])('a relaunch %s opens the summary', async (_title, delayMs, locationAnswer) => {
  app.device.permissions.locationAnswer = locationAnswer;
  app = await app.relaunchApp({ delayMs });
  expect(getRide().phase).toBe('stopped');
  expect(await saveAndListServerKm()).toEqual([2]);
});

test('a process kill while the server handles the upload stores one journey', async () => {
  api.switches.interceptRequest = (request, _response, next) => {
    if (request.path === '/journeys') app.appProcess.killProcess();
    next();
  };
  await app.services.tracking.stopRide();
  await app.services.tracking.saveRide();
  await app.device.connectivity.waitUntilIdle();
  expect(app.appProcess.isKilled).toBe(true);

  api.switches.interceptRequest = null;
  app = await app.relaunchApp();
  expect(await saveAndListServerKm()).toEqual([2]);
  expect(await app.listJourneys(user)).toMatchObject([{ status: 'synced' }]);
});

test('a failed point write is shown, and its retry survives a process kill', async () => {
  app.device.database.isDiskFull = true;
  await app.simulator.simulateRide({ distanceMeters: 1000 });
  expect(getRide().hasWriteError).toBe(true);
  app.device.database.isDiskFull = false;
  await app.advanceTime(5 * SECOND_MS);
  expect(getRide().hasWriteError).toBe(false);

  app = await app.relaunchApp();
  expect(await saveAndListServerKm()).toEqual([3]);
});

test('a killed process does not retry its buffered writes', async () => {
  const { database } = app.device;
  const storedRows = await database.queryRows('SELECT t FROM track_points');
  database.isDiskFull = true;
  await app.simulator.simulateRide({ distanceMeters: 100 });
  app.appProcess.killProcess();
  database.isDiskFull = false;
  await app.advanceTime(MINUTE_MS);
  expect(await database.queryRows('SELECT t FROM track_points')).toEqual(storedRows);
});

test('an older unfinished recording is saved while the newest resumes', async () => {
  const startedAtMs = api.clock.getTimeMs() - 2 * HOUR_MS;
  await app.services.recordings.writeRecording(
    { id: randomUUID(), userId: user.id, source: 'auto', startedAtMs, isStopped: false },
    generateTrackPoints(startedAtMs, { distanceMeters: 1000 }),
  );
  app = await app.relaunchApp();
  expect(getRide()).toMatchObject({ phase: 'recording', source: 'manual' });
  expect(await saveAndListServerKm()).toEqual([2, 1]);
  expect(await app.services.recordings.listByUser(user.id)).toEqual([]);
});
