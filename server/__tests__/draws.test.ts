import { getMonthCloseMs } from '@goodspoke/core';
import { startApiForEachTest } from '../../test/contract/describeContract';
import { createRealApi } from '../../test/support/realApi';
import { buildDrawPath, createDrawOrganiser, createEntrants } from '../../test/support/testPrizes';
import { TEST_MONTH } from '../../test/support/testTime';
import { waitUntil } from '../../test/support/waitUntil';
import { DrawRepository } from '../src/db/DrawRepository';

const api = startApiForEachTest(createRealApi);
let organiser;
beforeEach(async () => {
  organiser = await createDrawOrganiser(api);
});

const countRows = async (source) => (await api.pool.query(`SELECT FROM ${source}`)).rowCount;

/** Restarts SMTP, cancels the retry delay and waits until the queue is empty. */
async function drainMailQueue() {
  await api.inbox.startServer();
  await waitUntil(async () => {
    await api.pool.query('UPDATE pgboss.job SET start_after = now()');
    return (await countRows('pgboss.job')) === 0;
  });
}

/** Sends `request` while a deletion of `userIds` is uncommitted, and commits once it blocks. */
async function sendDuringDeletion(userIds, request) {
  let pendingResponse;
  await api.dependencies.database.runTransaction(async ({ users }) => {
    for (const userId of userIds) await users.deleteById(userId);
    pendingResponse = Promise.resolve(request.expect(200));
    await waitUntil(() =>
      countRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"),
    );
  });
  return (await pendingResponse).body;
}

test('R24: two simultaneous draws give one result, e-mailed when SMTP returns', async () => {
  await createEntrants(api, [1, 2, 3]);
  await organiser.createPrize();
  await organiser.createPrize();
  const organisers = [organiser, await createDrawOrganiser(api)];
  api.clock.setTime(getMonthCloseMs(TEST_MONTH));
  await api.inbox.stopServer();

  const responses = await Promise.all(organisers.map(({ post }) => post(buildDrawPath())));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  const result = responses.find(({ ok }) => ok).body;
  expect(await organiser.getJson(buildDrawPath())).toEqual(result);
  expect(await countRows("audit_log WHERE action = 'draw_run'")).toBe(1);

  await waitUntil(async () => (await countRows("pgboss.job WHERE state = 'retry'")) === 2);
  await drainMailQueue();
  expect(api.inbox.messages.map(({ to }) => to).sort()).toEqual(
    result.prizes.map(({ winner }) => winner.email).sort(),
  );
});

test('a winner who is replaced while their e-mail is queued does not receive it', async () => {
  const riders = await createEntrants(api, [1, 2]);
  const prize = await organiser.createPrize();
  await api.inbox.stopServer();
  await organiser.closeMonthAndDraw();
  await waitUntil(() => countRows("pgboss.job WHERE state = 'retry'"));
  const { winnerUserId } = (await organiser.redrawPrize(prize).expect(200)).body;
  await drainMailQueue();
  expect(api.inbox.messages).toMatchObject([
    { to: riders.find(({ id }) => id === winnerUserId).email },
  ]);
});

test('a deletion that commits during a draw moves rank 21 into the pool', async () => {
  const riders = await createEntrants(api, [...Array(20).fill(1), 0.9]);
  await organiser.createPrize();
  api.clock.setTime(getMonthCloseMs(TEST_MONTH));
  const [deletedId, ...expectedIds] = riders.map(({ id }) => id);
  const { pool } = await sendDuringDeletion([deletedId], organiser.post(buildDrawPath()));
  expect(pool.map(({ userId }) => userId).sort()).toEqual(expectedIds.sort());
});

test('deletions that commit during a redraw leave the remaining entrant as the winner', async () => {
  const riderIds = (await createEntrants(api, Array(6).fill(1))).map(({ id }) => id);
  await organiser.createPrize();
  const [prize] = (await organiser.closeMonthAndDraw()).prizes;
  const remainingId = riderIds.find((id) => id !== prize.winnerUserId);
  const deletedIds = riderIds.filter((id) => id !== remainingId);
  const { winnerUserId } = await sendDuringDeletion(deletedIds, organiser.redrawPrize(prize));
  expect(winnerUserId).toBe(remainingId);
});

test('draws concurrent with account deletions do not deadlock', async () => {
  const riders = await createEntrants(api, Array(12).fill(10));
  for (const draw of ['top20', 'min10km']) await organiser.createPrize({ draw });
  api.clock.setTime(getMonthCloseMs(TEST_MONTH));
  const deleteAccounts = (users) => users.map((user) => user.delete('/me').expect(204));
  await Promise.all([
    ...deleteAccounts(riders.slice(0, 4)),
    organiser.post(buildDrawPath('top20')).expect(200),
    organiser.post(buildDrawPath('min10km')).expect(200),
    ...deleteAccounts(riders.slice(4, 11)),
  ]);
  const { pastWinners } = await organiser.getJson('/prizes');
  const expectedWinner = { displayName: expect.stringMatching(/^(Rider 12|Former rider)$/) };
  expect(pastWinners).toMatchObject([expectedWinner, expectedWinner]);
});

test('the unusual-speed query matches its partial index', async () => {
  const queryRows = jest.fn().mockResolvedValue([]);
  await new DrawRepository({ queryRows }).listUnusualSpeedUserIds(TEST_MONTH);
  const [text, values] = queryRows.mock.lastCall;
  const connection = await api.pool.connect();
  await connection.query('SET enable_seqscan = off');
  const { rows } = await connection.query(`EXPLAIN ${text}`, values);
  connection.release(true);
  expect(JSON.stringify(rows)).toContain('journeys_unusual_speed_idx');
});
