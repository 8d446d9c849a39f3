import { MINUTE_MS, SECOND_MS, userSchema } from '@goodspoke/core';
import { startApiForEachTest } from '../../test/contract/describeContract';
import { createFakeApi, dropResponse } from '../../test/fakeApi/createFakeApi';
import { createTestUser } from '../../test/support/testUsers';
import { waitUntil } from '../../test/support/waitUntil';
import { signOut } from '../src/store/sessionThunks';
import { downloadHistoryPage } from '../src/sync/downloadHistoryPage';
import { launchSignedInApp } from './support/testApp';

const api = startApiForEachTest(createFakeApi);
let app, user;
beforeEach(async () => {
  ({ app, user } = await launchSignedInApp(api));
});

const isUpload = (request) => request.method === 'POST' && request.path === '/journeys';
const isSessionExpired = () => app.store.getState().session.isExpired;
const readTokens = () => JSON.parse(app.device.storage.content.secret);
const requestUser = () =>
  app.services.apiClient.requestJson(user.id, { path: '/me', schema: userSchema });

function sendError(response, status) {
  response
    .status(status)
    .json({ error: { code: 'refused', message: `status ${status}`, userMessage: 'Refused.' } });
}

/** Oldest first. */
async function listStatuses() {
  return (await app.listJourneys(user)).map((journey) => journey.status).reverse();
}

async function queueRides(rideCount) {
  app.device.connectivity.setConnected(false);
  for (let index = 0; index < rideCount; index++) await app.recordAndSaveRide(0.6);
}

async function reconnectNetwork() {
  app.device.connectivity.setConnected(true);
  await app.services.uploadQueue.processQueue();
  await app.device.connectivity.waitUntilIdle();
}

async function processQueueAfter(delayMs) {
  await app.advanceTime(delayMs);
  await app.services.uploadQueue.processQueue();
}

/** Answers the next uploads with `handlers`, in order. */
function interceptUploads(...handlers) {
  api.switches.interceptRequest = (request, response, next) =>
    isUpload(request) && handlers.length > 0 ? handlers.shift()(request, response, next) : next();
}

async function expireSession() {
  api.switches.refusalStatus = 401;
  await expect(requestUser()).rejects.toMatchObject({ failure: { status: 401 } });
  api.switches.refusalStatus = null;
  expect(isSessionExpired()).toBe(true);
}

describe('upload queue', () => {
  test('R16: answers 400, 429, HTML with 200, and 201 give rejected, pending, pending, synced', async () => {
    await queueRides(4);
    interceptUploads(
      (_request, response) => sendError(response, 400),
      (_request, response) => sendError(response.set('Retry-After', '120'), 429),
      (_request, response) => response.send('<html>Wi-Fi login</html>'),
    );
    await reconnectNetwork();
    expect(await listStatuses()).toEqual([
      'rejected',
      'pending_upload',
      'pending_upload',
      'synced',
    ]);
    expect((await app.listJourneys(user)).at(-1).rejectReason).toBe('Refused.');

    await app.resumeApp();
    await processQueueAfter(119 * SECOND_MS);
    expect(await listStatuses()).toEqual(['rejected', 'pending_upload', 'synced', 'synced']);
    await processQueueAfter(SECOND_MS);
    expect(await listStatuses()).toEqual(['rejected', 'synced', 'synced', 'synced']);
  });

  test('an upload times out after 15 s without blocking the next', async () => {
    await queueRides(2);
    const holdRequest = jest.fn();
    interceptUploads(holdRequest);
    app.device.connectivity.setConnected(true);
    await waitUntil(() => holdRequest.mock.calls.length);
    api.clock.advanceTime(15 * SECOND_MS);
    await app.services.uploadQueue.processQueue();
    expect(await listStatuses()).toEqual(['pending_upload', 'synced']);
  });

  test('retries on a timer, with delays that double up to 15 minutes', async () => {
    const setTimer = jest.spyOn(api.clock, 'setTimeout');
    api.switches.refusalStatus = 503;
    await app.recordAndSaveRide(0.6);
    for (const maxDelaySeconds of [5, 10, 20, 40, 80, 160, 320, 640, 900, 900]) {
      const delayMs = setTimer.mock.lastCall[1];
      expect(delayMs).toBeGreaterThanOrEqual((maxDelaySeconds * SECOND_MS) / 2);
      expect(delayMs).toBeLessThanOrEqual(maxDelaySeconds * SECOND_MS);
      await processQueueAfter(Math.ceil(delayMs));
    }
    api.switches.refusalStatus = null;
    await app.advanceTime(15 * MINUTE_MS);
    await waitUntil(async () => (await listStatuses())[0] === 'synced');
  });

  test('a 410 deletes the journey locally', async () => {
    await queueRides(1);
    await user.delete(`/journeys/${(await app.listJourneys(user))[0].id}`).expect(204);
    await reconnectNetwork();
    expect(await listStatuses()).toEqual([]);
  });

  test('an offline deletion survives a relaunch and a sign-out', async () => {
    await app.recordAndSaveRide(1);
    app.device.connectivity.setConnected(false);
    await app.services.journeys.queueDeletion(user.id, (await app.listJourneys(user))[0].id);
    app = await app.relaunchApp();
    await app.store.dispatch(signOut());
    await reconnectNetwork();
    expect((await user.getJson('/journeys')).journeys).toHaveLength(1);

    await app.signIn(user);
    await app.services.uploadQueue.processQueue();
    expect((await user.getJson('/journeys')).journeys).toEqual([]);
  });
});

describe('tokens', () => {
  test('R17: five parallel 401s share one refresh, and its lost response signs nobody out', async () => {
    const { accessToken } = readTokens();
    api.clock.advanceTime(MINUTE_MS);
    const { connectivity } = app.device;
    const sendRequest = connectivity.sendRequest.bind(connectivity);
    let unauthorizedCount = 0;
    let refreshCount = 0;
    jest.spyOn(connectivity, 'sendRequest').mockImplementation(async (url, options) => {
      // Hold the refresh until the app has received every 401.
      if (url.endsWith('/auth/refresh')) await waitUntil(() => unauthorizedCount % 5 === 0);
      const response = await sendRequest(url, options);
      if (response.status === 401) unauthorizedCount++;
      return response;
    });
    api.switches.interceptRequest = (request, response, next) => {
      if (request.path === '/me' && request.get('Authorization') === `Bearer ${accessToken}`) {
        return sendError(response, 401);
      }
      const isFirstRefresh = request.path === '/auth/refresh' && ++refreshCount === 1;
      return isFirstRefresh ? dropResponse(request, response, next) : next();
    };
    const listOutcomes = async () =>
      (await Promise.allSettled(Array.from({ length: 5 }, requestUser))).map(
        ({ status }) => status,
      );

    expect(await listOutcomes()).toEqual(Array(5).fill('rejected'));
    expect(refreshCount).toBe(1);
    expect(await listOutcomes()).toEqual(Array(5).fill('fulfilled'));
    expect(refreshCount).toBe(2);
    expect(isSessionExpired()).toBe(false);
  });

  test('R18: a ride outlives a refused refresh and uploads only for its own user', async () => {
    await app.services.tracking.startManualRide();
    await app.simulator.simulateRide({ distanceMeters: 2000 });
    await expireSession();
    await app.simulator.simulateRide({ distanceMeters: 3000 });

    const otherUser = await createTestUser(api);
    await app.signIn(otherUser);
    await app.services.uploadQueue.processQueue();
    expect(await listStatuses()).toEqual(['pending_upload']);

    await app.signIn(user);
    await app.services.uploadQueue.processQueue();
    expect((await user.getJson('/me/stats')).monthTotals.km).toBeCloseTo(5, 1);
    expect((await otherUser.getJson('/journeys')).journeys).toEqual([]);
  });

  test('an upload queued before a session expiry is sent after the next sign-in', async () => {
    api.switches.refusalStatus = 503;
    await app.recordAndSaveRide(1);
    await expireSession();
    await processQueueAfter(MINUTE_MS);
    app = await app.relaunchApp();
    await app.services.uploadQueue.processQueue();
    expect(await listStatuses()).toEqual(['pending_upload']);

    await app.signIn(user);
    await waitUntil(async () => (await listStatuses())[0] === 'synced');
    expect(isSessionExpired()).toBe(false);
  });

  test('a 401 for a newly refreshed token expires the session', async () => {
    api.switches.interceptRequest = (request, response, next) =>
      request.path === '/me' ? sendError(response, 401) : next();
    await expect(requestUser()).rejects.toMatchObject({ failure: { status: 401 } });
    expect(isSessionExpired()).toBe(true);
  });

  test("a 401 without the API's error body keeps the session", async () => {
    api.clock.advanceTime(20 * MINUTE_MS);
    api.switches.interceptRequest = (_request, response) =>
      response.status(401).send('<html>Proxy</html>');
    await expect(requestUser()).rejects.toMatchObject({ failure: { code: 'unreachable' } });
    expect(isSessionExpired()).toBe(false);
  });
});

describe('History', () => {
  const downloadHistory = () => downloadHistoryPage(app.services, user.id, null);

  /** Runs `operation` after the server has handled the next /journeys request and before it answers. */
  function runBeforeResponse(operation) {
    api.switches.interceptRequest = (request, response, next) => {
      if (request.path === '/journeys') {
        api.switches.interceptRequest = null;
        const sendJson = response.json.bind(response);
        response.json = (body) => operation().then(() => sendJson(body));
      }
      next();
    };
  }

  test('reflects a deletion and a rejection made elsewhere, and keeps local journeys', async () => {
    for (const km of [0.6, 0.6, 0.2]) await app.recordAndSaveRide(km);
    const [, rejectedJourney, deletedJourney] = await app.listJourneys(user);
    const admin = await createTestUser(api, { role: 'admin' });
    await user.delete(`/journeys/${deletedJourney.id}`).expect(204);
    expect(
      (
        await admin.post(`/admin/journeys/${rejectedJourney.id}/reject`, {
          reason: 'Recorded in a car',
        })
      ).ok,
    ).toBe(true);

    await downloadHistory();
    expect(await app.listJourneys(user)).toMatchObject([
      { rejectReason: 'Not on the trail' },
      {
        rejectReason: expect.stringContaining('Recorded in a car'),
        localDetail: rejectedJourney.localDetail,
      },
    ]);
  });

  test('does not restore a journey whose deletion is queued', async () => {
    await app.recordAndSaveRide(0.6);
    await app.services.journeys.queueDeletion(user.id, (await app.listJourneys(user))[0].id);
    await downloadHistory();
    expect(await listStatuses()).toEqual([]);
  });

  test('a page that predates an upload does not remove the uploaded journey', async () => {
    interceptUploads((_request, response) => sendError(response, 503));
    await app.recordAndSaveRide(0.6);
    runBeforeResponse(() => app.services.uploadQueue.retryNow());
    await downloadHistory();
    expect(await listStatuses()).toEqual(['synced']);
  });

  test.each([
    ['a page', downloadHistory],
    ['an upload response', () => app.recordAndSaveRide(0.6)],
  ])(
    "%s that arrives after the user's local data was erased stores nothing",
    async (_title, sendRequest) => {
      await app.recordAndSaveRide(0.6);
      runBeforeResponse(async () => {
        await app.store.dispatch(signOut());
        await app.services.journeys.deleteByUser(user.id);
      });
      await sendRequest();
      expect(await listStatuses()).toEqual([]);
    },
  );
});
