import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@goodspoke/core';
import { startApiForEachTest } from '../../test/contract/describeContract';
import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { createTestUser } from '../../test/support/testUsers';
import { waitUntil } from '../../test/support/waitUntil';
import { signOut } from '../src/store/sessionThunks';
import { userReceived } from '../src/store/slices/sessionSlice';
import { launchSignedInApp, launchTestApp } from './support/testApp';

/** The distance from a standstill to the switch to high accuracy: 2 × accuracyM, and one more fix. */
const DETECTION_KM = 0.22;

const api = startApiForEachTest(createFakeApi);
let app, user, device, tracking;
beforeEach(async () => {
  ({ app, user } = await launchSignedInApp(api));
  ({ device } = app);
  ({ tracking } = app.services);
});

const getStatus = () => app.store.getState().tracking.status;
const getRide = () => app.store.getState().tracking.ride;
const simulateRide = (km) =>
  app.simulator.simulateRide({ distanceMeters: km * 1000, intervalMs: 3 * SECOND_MS });

async function startAutomaticRide(km) {
  await tracking.setMode('auto');
  await simulateRide(km);
  expect(getRide()).toMatchObject({ phase: 'recording', source: 'auto' });
}

describe('automatic rides', () => {
  test('R19: a ride that stops at 08:50 with no more fixes is saved at 08:55', async () => {
    api.clock.setTime('2027-06-15T08:40:00Z');
    await startAutomaticRide(3);
    await app.advanceTime(5 * MINUTE_MS - 1);
    expect(await app.listJourneys(user)).toEqual([]);

    await app.advanceTime(1);
    await waitUntil(() => device.notifier.notifications.length);
    expect(await app.listJourneys(user)).toMatchObject([
      { status: 'synced', source: 'auto', endedAt: '2027-06-15T08:50:00.000Z' },
    ]);
    expect(device.notifier.notifications).toMatchObject([
      { title: 'Ride saved: 2.8\u00A0km on the trail' },
    ]);
    expect(device.location.accuracy).toBe('balanced');
  });

  test('two rides need no watch or service start from the background', async () => {
    await tracking.setMode('auto');
    await device.connectivity.waitUntilIdle();
    const startWatch = jest.spyOn(device.location, 'startWatch');
    const startService = jest.spyOn(device.notifier, 'startService');
    for (const km of [1, 2]) {
      await simulateRide(km);
      await app.simulator.simulateStop(6 * MINUTE_MS);
    }
    await waitUntil(() => device.notifier.notifications.length === 2);
    expect((await user.getJson('/me/stats')).monthTotals).toMatchObject({
      journeyCount: 2,
      km: expect.closeTo(3 - 2 * DETECTION_KM, 1),
    });
    expect(startWatch).not.toHaveBeenCalled();
    expect(startService).not.toHaveBeenCalled();
  });

  test('a ride under 0.5 km is saved as rejected without a notification', async () => {
    await startAutomaticRide(0.5);
    await app.advanceTime(5 * MINUTE_MS);
    expect(await app.listJourneys(user)).toMatchObject([{ status: 'rejected' }]);
    expect(device.notifier.notifications).toEqual([]);
  });

  test('a resume ends the ride when the timer has stalled', async () => {
    await startAutomaticRide(1);
    api.clock.setTime(api.clock.getTimeMs() + 6 * MINUTE_MS);
    await app.resumeApp();
    expect(await app.listJourneys(user)).toHaveLength(1);
  });

  test.each([
    ['a change to Off', () => tracking.setMode('off')],
    ['a change to Manual', () => tracking.setMode('manual')],
    ['signing out', () => app.store.dispatch(signOut())],
  ])('%s saves the ride and stops the watch and the service', async (_title, stopTracking) => {
    await startAutomaticRide(2);
    await stopTracking();
    expect(await app.listJourneys(user)).toMatchObject([
      { trailKm: expect.closeTo(2 - DETECTION_KM, 1) },
    ]);
    expect(device.location.accuracy).toBeNull();
    await waitUntil(() => device.notifier.serviceText === null);
  });

  test('an automatic start saves a manual ride whose summary is unanswered', async () => {
    await tracking.startManualRide();
    await simulateRide(1);
    await tracking.setMode('auto');
    expect(getRide().phase).toBe('stopped');
    await simulateRide(2);
    await tracking.stopRide();
    await app.services.uploadQueue.processQueue();
    expect(await app.listJourneys(user)).toMatchObject([
      { source: 'auto', status: 'synced' },
      { source: 'manual', status: 'synced' },
    ]);
  });

  test('a failed save is shown, blocks signing out and is retried', async () => {
    await startAutomaticRide(1);
    device.database.isDiskFull = true;
    await app.advanceTime(5 * MINUTE_MS);
    expect(getStatus().hasSaveError).toBe(true);
    await expect(app.store.dispatch(signOut())).rejects.toThrow('disk is full');

    device.database.isDiskFull = false;
    await app.advanceTime(5 * SECOND_MS);
    expect(getStatus()).toMatchObject({ mode: 'auto', hasSaveError: false });
    expect(await app.listJourneys(user)).toHaveLength(1);
  });

  test.each([
    [MINUTE_MS, [3]],
    [HOUR_MS, [1, 2]],
  ])('a relaunch %i ms after a kill records rides of %j km', async (delayMs, expectedKm) => {
    await startAutomaticRide(2);
    app = await app.relaunchApp({ delayMs });
    await simulateRide(1);
    await app.advanceTime(5 * MINUTE_MS);
    expect(await app.listJourneys(user)).toMatchObject(
      expectedKm.map((km) => ({ trailKm: expect.closeTo(km - DETECTION_KM, 1) })),
    );
  });

  test('a headless launch starts neither the watch nor the service until the app is opened', async () => {
    await tracking.setMode('auto');
    app = await app.relaunchApp({ isHeadless: true });
    await device.connectivity.waitUntilIdle();
    expect([device.location.accuracy, device.notifier.serviceText]).toEqual([null, null]);
    await app.resumeApp();
    expect(device.location.accuracy).toBe('balanced');
    expect(device.notifier.serviceText.title).toBe('Automatic tracking is on');
  });

  test('a permission granted while the app is in the background starts tracking on resume', async () => {
    const modeChange = tracking.setMode('auto');
    tracking.leaveForeground();
    await modeChange;
    expect([device.location.accuracy, device.notifier.serviceText]).toEqual([null, null]);
    await app.resumeApp();
    expect(device.location.accuracy).toBe('balanced');
  });

  test('the mode is mirrored to the server but starts as Manual on another phone', async () => {
    await tracking.setMode('auto');
    await waitUntil(async () => (await user.getJson('/me')).trackingMode === 'auto');
    app = await launchTestApp(api);
    await app.signIn(user);
    expect(getStatus().mode).toBe('manual');
    expect(app.device.location.accuracy).toBeNull();
  });
});

describe('permissions', () => {
  test.each(['denied', 'approximate', 'services_disabled'])(
    'location %s starts no tracking',
    async (answer) => {
      device.permissions.locationAnswer = answer;
      expect(await tracking.startManualRide()).toBe(false);
      await tracking.setMode('auto');
      expect(getStatus()).toMatchObject({ mode: 'manual', locationProblem: answer });
      expect(device.permissions.requests).not.toContain('background location');
      expect(device.location.accuracy).toBeNull();

      device.permissions.locationAnswer = 'background';
      await app.resumeApp();
      expect(getStatus()).toMatchObject({ locationProblem: null, isAutomaticDenied: false });
    },
  );

  test('a denied change to Automatic leaves a manual ride recording', async () => {
    device.permissions.locationAnswer = 'foreground';
    await tracking.startManualRide();
    await tracking.setMode('auto');
    await simulateRide(1);
    expect(getRide()).toMatchObject({ phase: 'recording', trailMeters: expect.closeTo(1000, -2) });
  });

  test('revoking background location falls back to Manual on resume and saves the ride', async () => {
    await startAutomaticRide(1);
    device.permissions.locationAnswer = 'foreground';
    await app.resumeApp();
    expect(getStatus()).toMatchObject({ mode: 'manual', isAutomaticDenied: true });
    expect(device.location.accuracy).toBeNull();
    expect(await app.listJourneys(user)).toHaveLength(1);
  });

  test('Automatic stays selected while location is switched off, and restarts its failed watch', async () => {
    await tracking.setMode('auto');
    const startWatch = jest.spyOn(device.location, 'startWatch');
    device.permissions.locationAnswer = 'services_disabled';
    device.location.emitError('services_disabled');
    await app.resumeApp();
    expect(getStatus()).toMatchObject({ mode: 'auto', locationProblem: 'services_disabled' });

    device.permissions.locationAnswer = 'background';
    await app.resumeApp();
    expect(getStatus()).toMatchObject({ mode: 'auto', locationProblem: null });
    expect(startWatch).toHaveBeenCalledTimes(1);
  });

  test('notification permission is requested once, after Profile setup', async () => {
    app = await launchTestApp(api);
    const { permissions } = app.device;
    permissions.areNotificationsAllowed = false;
    await app.signIn(await createTestUser(api, { displayName: null }));
    expect(permissions.requests).toEqual([]);

    app.store.dispatch(
      userReceived({ ...app.store.getState().session.user, displayName: 'Robin' }),
    );
    await app.device.connectivity.waitUntilIdle();
    expect(permissions.requests).toEqual(['notifications']);
    app = await app.relaunchApp();
    await app.signIn(user);
    expect(permissions.requests).toEqual(['notifications']);
  });
});

describe('background service', () => {
  test('runs until the upload of a saved ride has been answered', async () => {
    const textsDuringUpload = [];
    api.switches.interceptRequest = (request, _response, next) => {
      if (request.path === '/journeys') textsDuringUpload.push(device.notifier.serviceText);
      next();
    };
    await app.recordAndSaveRide(1);
    expect(textsDuringUpload).toMatchObject([{ title: 'Finishing up' }]);
    await waitUntil(() => device.notifier.serviceText === null);
  });

  test('a failed start is shown, loses no distance and is repeated on resume', async () => {
    jest
      .spyOn(device.notifier, 'startService')
      .mockRejectedValueOnce(new Error('start not allowed'));
    expect(await tracking.startManualRide()).toBe(true);
    await simulateRide(1);
    expect(getStatus().hasServiceError).toBe(true);
    expect(getRide().trailMeters).toBeCloseTo(1000, -2);

    await app.resumeApp();
    expect(getStatus().hasServiceError).toBe(false);
    expect(device.notifier.serviceText.title).toBe('Recording your ride');
  });

  test('a start that never settles does not block the ride', async () => {
    jest.spyOn(device.notifier, 'startService').mockReturnValue(new Promise(() => {}));
    await app.recordAndSaveRide(1);
    expect(await app.listJourneys(user)).toMatchObject([{ status: 'synced' }]);
  });
});
