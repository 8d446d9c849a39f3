import { readdirSync } from 'node:fs';
import { addMonths, BUNDLED_TRAIL, DAY_MS, getMonth, MINUTE_MS } from '@goodspoke/core';
import { buildJourneyUpload } from '@goodspoke/dev/demo/journeyUpload';
import { SmtpInbox } from '@goodspoke/dev/server/SmtpInbox';
import supertest from 'supertest';
import { DatabaseProxy } from '../../test/support/DatabaseProxy';
import { expectExactTotals } from '../../test/support/expectExactTotals';
import { runScript } from '../../test/support/runScript';
import {
  SERVER_ENVIRONMENT,
  SERVER_SCRIPT_PATH,
  startServerProcess,
} from '../../test/support/serverProcess';
import { createTestDatabase } from '../../test/support/testDatabase';
import { buildDrawPath, TEST_PRIZE } from '../../test/support/testPrizes';
import { createRankedUsers } from '../../test/support/testTotals';
import { createTestUser, requestCode } from '../../test/support/testUsers';
import { waitUntil } from '../../test/support/waitUntil';
import { createDatabase } from '../src/db/database';
import { createPool } from '../src/db/pool';
import { createLogger } from '../src/logger';

jest.setTimeout(120_000);

/** A database and an SMTP server for production server processes, which keep real time. */
async function createDeployment(databaseOptions) {
  const { databaseUrl, dropDatabase } = await createTestDatabase(databaseOptions);
  const pool = createPool(databaseUrl, createLogger('silent'));
  const inbox = new SmtpInbox();
  await inbox.startServer();
  const proxy = new DatabaseProxy();
  const environment = {
    ...SERVER_ENVIRONMENT,
    DATABASE_URL: await proxy.startProxy(databaseUrl),
    SMTP_URL: inbox.url,
  };
  const clock = { getTimeMs: Date.now };
  const database = createDatabase(pool);
  const dependencies = { database, clock, config: { jwtSecret: environment.JWT_SECRET } };
  const servers = [];
  return {
    pool,
    inbox,
    proxy,
    environment,
    database,
    startServer: async () => {
      const server = { ...(await startServerProcess(environment)), dependencies, clock, inbox };
      servers.push(server);
      return { ...server };
    },
    stopDeployment: async () => {
      await Promise.all(servers.map((server) => server.stopProcess('SIGKILL')));
      proxy.stopProxy();
      await Promise.all([inbox.stopServer(), pool.end()]);
      await dropDatabase();
    },
  };
}

const postAuth = (server, action, body) =>
  supertest(server.baseUrl).post(`/auth/${action}`).send(body);
const listSortedStatuses = (responses) => responses.map(({ status }) => status).sort();

describe('one server process', () => {
  let deployment;
  let server;
  beforeAll(async () => {
    deployment = await createDeployment();
    await deployment.database.trails.publishTrail(BUNDLED_TRAIL);
    server = await deployment.startServer();
  });
  afterAll(() => deployment.stopDeployment());

  /** Each rider has `uploadCount` journeys of 1 km that are not uploaded yet. */
  function createRiders(riderCount, uploadCount) {
    return Promise.all(
      Array.from({ length: riderCount }, async () => ({
        ...(await createTestUser(server)),
        uploads: Array.from({ length: uploadCount }, (_value, index) =>
          buildJourneyUpload(Date.now() - DAY_MS + index * 10 * MINUTE_MS, {
            distanceMeters: 1000,
          }),
        ),
      })),
    );
  }

  /** Uploads concurrently, injects the fault after ten responses, and returns the failures' statuses. */
  async function uploadDuringFault(injectFault, removeFault) {
    const riders = await createRiders(6, 6);
    const results = [];
    await Promise.all(
      riders.map(async (rider) => {
        for (const upload of rider.uploads) {
          const { status } = await rider
            .post('/journeys', upload)
            .catch(() => ({ status: 'network_error' }));
          if (results.push({ rider, upload, status }) === 10) await injectFault();
        }
      }),
    );
    await removeFault();
    await expectExactTotals(deployment.pool);

    for (const { rider, upload, status } of results) {
      const retryResponse = await rider.post('/journeys', upload);
      // 200 shows that the journey was already stored.
      expect(status === 201 ? [200] : [200, 201]).toContain(retryResponse.status);
    }
    for (const rider of riders) {
      expect((await rider.getJson('/me/stats')).allTimeTotals).toMatchObject({
        km: 6,
        journeyCount: 6,
      });
    }
    await expectExactTotals(deployment.pool);
    return [...new Set(results.map(({ status }) => status).filter((status) => status !== 201))];
  }

  test('SIGKILL during uploads loses and doubles no journey', async () => {
    const failureStatuses = await uploadDuringFault(
      () => server.stopProcess('SIGKILL'),
      async () => Object.assign(server, await deployment.startServer()),
    );
    expect(failureStatuses).toEqual(['network_error']);
  });

  test('a database outage during uploads returns 503 and needs no restart', async () => {
    const { proxy } = deployment;
    const failureStatuses = await uploadDuringFault(
      () => proxy.cutConnections(),
      async () => {
        await supertest(server.baseUrl).get('/health').expect(503);
        await supertest(server.baseUrl).get('/').expect(503).expect('Content-Type', /html/);
        await postAuth(server, 'request', { email: 'rider@example.org' }).expect(503);
        proxy.restoreConnections();
      },
    );
    expect(failureStatuses).toEqual([503]);
  });

  test.each([
    ['INSERT INTO journeys', 201],
    // The NUL terminator excludes the mail queue's multi-statement queries.
    ['COMMIT\0', 200],
  ])(
    'a connection lost after %j returns 503, and the retry returns %i',
    async (sqlText, expectedStatus) => {
      const [rider] = await createRiders(1, 1);
      deployment.proxy.cutAfterStatement(sqlText);
      await rider.post('/journeys', rider.uploads[0]).expect(503);
      deployment.proxy.restoreConnections();
      await rider.post('/journeys', rider.uploads[0]).expect(expectedStatus);
      expect((await rider.getJson('/me/stats')).allTimeTotals.km).toBe(1);
      await expectExactTotals(deployment.pool);
    },
  );

  test('an SMTP outage returns 503, keeps the delivered code and needs no restart', async () => {
    const { inbox } = deployment;
    const email = 'outage@example.org';
    const code = await requestCode(server, email);
    const failureStatuses = await uploadDuringFault(
      () => inbox.stopServer(),
      async () => {
        // More attempts than the rate limit allows, because failed ones must not count.
        for (let index = 0; index < 6; index++) {
          await postAuth(server, 'request', { email }).expect(503);
        }
        await inbox.startServer();
      },
    );
    expect(failureStatuses).toEqual([]);
    await postAuth(server, 'verify', { email, code }).expect(200);
    await postAuth(server, 'verify', { email, code: await requestCode(server, email) }).expect(200);
  });
});

describe('two server processes that start together on an empty database', () => {
  let deployment;
  let firstStartResults;
  let servers;
  beforeAll(async () => {
    deployment = await createDeployment({ isMigrated: false });
    const runServer = () => runScript(SERVER_SCRIPT_PATH, [], deployment.environment);
    firstStartResults = await Promise.all([runServer(), runServer()]);
    await deployment.database.trails.publishTrail(BUNDLED_TRAIL);
    servers = await Promise.all([deployment.startServer(), deployment.startServer()]);
  });
  afterAll(() => deployment.stopDeployment());
  beforeEach(() => void deployment.inbox.messages.splice(0));

  const sendAlternately = (requestCount, targets, sendRequest) =>
    Promise.all(
      Array.from({ length: requestCount }, (_value, index) => sendRequest(targets[index % 2])),
    );
  const createUserOnBoth = (fields) =>
    Promise.all(servers.map((server) => createTestUser(server, fields)));

  async function listRecipientsAfterDelivery() {
    await waitUntil(
      async () => (await deployment.pool.query('SELECT FROM pgboss.job')).rowCount === 0,
    );
    return deployment.inbox.messages.map(({ to }) => to);
  }

  test('apply each migration and the starter guide once', async () => {
    for (const result of firstStartResults) {
      expect(result).toMatchObject({
        exitCode: 1,
        stderr: expect.stringMatching(/^No trail is published.*trail:import/),
      });
    }
    expect((await deployment.pool.query('SELECT FROM migrations')).rowCount).toBe(
      readdirSync('server/migrations').length,
    );
    const { entries } = await (await createTestUser(servers[0])).getJson('/guide');
    expect(entries.length).toBeGreaterThan(0);
    expect(new Set(entries.map(({ title }) => title)).size).toBe(entries.length);
  });

  test('share rate limits and code attempts', async () => {
    const email = 'shared@example.org';
    const requests = await sendAlternately(8, servers, (server) =>
      postAuth(server, 'request', { email }),
    );
    expect(listSortedStatuses(requests)).toEqual([204, 204, 204, 204, 204, 429, 429, 429]);

    const otherEmail = 'attempts@example.org';
    const code = (await requestCode(servers[0], otherEmail)) === '000000' ? '111111' : '000000';
    const attempts = await sendAlternately(8, servers, (server) =>
      postAuth(server, 'verify', { email: otherEmail, code }),
    );
    expect(attempts.filter(({ body }) => body.error.code === 'code_incorrect')).toHaveLength(5);
  });

  test('deliver each queued export once', async () => {
    const email = 'export@example.org';
    await sendAlternately(4, await createUserOnBoth({ email }), (rider) =>
      rider.post('/me/export').expect(202),
    );
    expect(await listRecipientsAfterDelivery()).toEqual(Array(4).fill(email));
  });

  test('run a draw once and e-mail its winner once', async () => {
    const month = addMonths(getMonth(Date.now()), -2);
    const riders = await createRankedUsers(servers[0], [3000, 2000, 1000], month);
    const organisers = await createUserOnBoth({ email: 'organiser@example.org', role: 'admin' });
    await organisers[0].post('/admin/prizes', { ...TEST_PRIZE, month }).expect(201);
    const drawPath = buildDrawPath('top20', month);
    const responses = await sendAlternately(4, organisers, (organiser) => organiser.post(drawPath));
    expect(listSortedStatuses(responses)).toEqual([200, 409, 409, 409]);

    const { prizes } = await organisers[1].getJson(drawPath);
    const winner = riders.find(({ id }) => id === prizes[0].winnerUserId);
    expect(await listRecipientsAfterDelivery()).toEqual([winner.email]);
  });
});
