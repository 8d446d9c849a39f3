import { gzipSync } from 'node:zlib';
import { encodePolyline, HOUR_MS, offsetCoordinate, toIsoString } from '@goodspoke/core';
import { buildJourneyUpload } from '@goodspoke/dev/demo/journeyUpload';
import { consumeRateLimit } from '@goodspoke/server/src/services/rateLimits';
import supertest from 'supertest';
import { createRealApi } from '../support/realApi';
import { createPlainImage, postImage } from '../support/testImages';
import { createTestUser } from '../support/testUsers';
import { encodeRequest, sendRequest } from './routeRequests';

let api;
let user;

beforeAll(async () => {
  api = await createRealApi();
});
beforeEach(async () => {
  user = await createTestUser(api, { role: 'admin' });
});
afterAll(() => api.stopServer());

function postJourney(fields = {}, uploader = user) {
  const upload = buildJourneyUpload(api.clock.getTimeMs(), { distanceMeters: 1000 });
  return uploader.post('/journeys', { ...upload, ...fields });
}

describe('size limits', () => {
  test.each([
    ['identity', Buffer.from],
    ['gzip', gzipSync],
  ])('a JSON body in %s encoding can have 256 kB', async (encoding, encodeText) => {
    const request = encodeRequest(api, 'PUT /me', { user, body: {} });
    request.headers['Content-Encoding'] = encoding;
    const sendBody = (byteCount) =>
      sendRequest({ ...request, body: encodeText('{}'.padEnd(byteCount)) });
    expect((await sendBody(256 * 1024)).status).toBe(200);
    expect((await sendBody(256 * 1024 + 1)).status).toBe(413);
  });

  test('a polyline can have 20,000 vertices', async () => {
    await postJourney({ polyline: '??'.repeat(20_000) }).expect(201);
    await postJourney({ polyline: '??'.repeat(20_001) }).expect(413, /vertexCount 20001/);
  });

  test('a polyline can be 1,000 km long', async () => {
    const origin = { lat: 0, lon: 0 };
    const buildPolyline = (meters) => encodePolyline([origin, offsetCoordinate(origin, meters, 0)]);
    await postJourney({ polyline: buildPolyline(999_999) }).expect(201);
    await postJourney({ polyline: buildPolyline(1_000_002) }).expect(413, /lengthMeters/);
  });

  test('a journey can last 6 hours', async () => {
    const latestEndMs = api.clock.getTimeMs() + 6 * HOUR_MS;
    await postJourney({ endedAt: toIsoString(latestEndMs) }).expect(201, /"synced"/);
    await postJourney({ endedAt: toIsoString(latestEndMs + 1) }).expect(400, /6 hours/);
  });

  test('a journey can start in the years 1970 to 2999', async () => {
    const postJourneyAt = (date, offset) =>
      postJourney({ startedAt: `${date}T12:00:00${offset}`, endedAt: `${date}T13:00:00${offset}` });
    await postJourneyAt('1969-12-31', 'Z').expect(400, /Check the date/);
    await postJourneyAt('1970-01-01', '+23:59').expect(201, /"isLateUpload":true/);
    await postJourneyAt('2999-12-31', '-23:59').expect(201, /in the future/);
    await postJourneyAt('3000-01-01', 'Z').expect(400, /Check the date/);
  });

  test('an image file can have 15 MB', async () => {
    const image = await createPlainImage(8, 8).jpeg().toBuffer();
    await postImage(user, Buffer.concat([image], 15 * 2 ** 20)).expect(201);
    await postImage(user, Buffer.concat([image], 15 * 2 ** 20 + 1)).expect(413, /15 MB/);
  });

  test('an image can have 64 megapixels', async () => {
    const createFile = (width) =>
      createPlainImage(width, 8000).jpeg({ optimiseCoding: false }).toBuffer();
    await postImage(user, await createFile(8000)).expect(201);
    await postImage(user, await createFile(8001)).expect(413, /64 megapixels/);
  });

  test.each([
    [2, 400],
    [3, 201],
    [40, 201],
    [41, 400],
  ])('a team name of %i code points returns %i', async (length, expectedStatus) => {
    await user.post('/teams', { name: '🚲'.repeat(length) }).expect(expectedStatus);
  });
});

describe('rate limits', () => {
  const postPublicJson = (path, body) => supertest(api.baseUrl).post(path).send(body);
  // The first 32 bits of a user's id give each user a distinct documentation address.
  const getIpAddress = ({ id }) => `2001:db8:${id.slice(0, 4)}:${id.slice(4, 8)}::1`;

  test.each([
    {
      name: 'codeRequestsPerAddress',
      limit: 5,
      windowSeconds: 900,
      getKey: ({ email }) => email,
      sendAs: ({ email }) => postPublicJson('/auth/request', { email: email.toUpperCase() }),
      allowedStatus: 204,
    },
    {
      name: 'codeRequestsPerIp',
      limit: 300,
      windowSeconds: 3600,
      getKey: getIpAddress,
      sendAs: (sender) =>
        postPublicJson('/auth/request', { email: sender.email }).set(
          'X-Forwarded-For',
          getIpAddress(sender),
        ),
      allowedStatus: 204,
    },
    {
      name: 'uploadsPerUser',
      limit: 600,
      windowSeconds: 3600,
      getKey: ({ id }) => id,
      sendAs: (sender) => postJourney({}, sender),
      allowedStatus: 201,
    },
    {
      name: 'wrongJoinCodesPerUser',
      limit: 20,
      windowSeconds: 3600,
      getKey: ({ id }) => id,
      sendAs: (sender) => sender.post('/teams/join', { joinCode: '000000' }),
      allowedStatus: 404,
    },
  ])(
    '$name allows $limit in $windowSeconds s, for each key',
    async ({ name, limit, windowSeconds, getKey, sendAs, allowedStatus }) => {
      for (let count = 1; count < limit; count++) {
        await consumeRateLimit(api.dependencies, name, getKey(user));
      }
      await sendAs(user).expect(allowedStatus);
      const { headers } = await sendAs(user).expect(429);
      // The limiters use real time, of which up to the test timeout has passed.
      expect(Number(headers['retry-after'])).toBeGreaterThanOrEqual(windowSeconds - 60);
      expect(Number(headers['retry-after'])).toBeLessThanOrEqual(windowSeconds);
      await sendAs(await createTestUser(api)).expect(allowedStatus);
    },
  );
});
