import { leaderboardPageSchema } from '@goodspoke/core';
import supertest from 'supertest';
import { createRankedUsers } from '../support/testTotals';
import { createTestUser } from '../support/testUsers';
import { describeContract } from './describeContract';

async function getPage(user, { scope = 'user', period = 'month', cursor = '' } = {}) {
  const page = await user.getJson(`/leaderboard?scope=${scope}&period=${period}&cursor=${cursor}`);
  expect(leaderboardPageSchema.parse(page)).toEqual(page);
  return page;
}

const summarizeRows = ({ rows }) => rows.map(({ rank, name, km }) => [rank, name, km]);

describeContract('/leaderboard', (api) => {
  test('shares ranks across pages, including a tie that fills a whole page', async () => {
    const meterValues = [9001, 9000, 9000, ...Array(100).fill(5000), 4999, 700, 700, 600];
    const users = await createRankedUsers(api, meterValues);
    const pages = [await getPage(users.at(-2))];
    while (pages.at(-1).nextCursor) {
      pages.push(await getPage(users.at(-2), { cursor: pages.at(-1).nextCursor }));
    }

    const rows = pages.flatMap((page) => page.rows);
    expect(pages.map((page) => page.rows.length)).toEqual([50, 50, 7]);
    expect(rows.map((row) => row.rank)).toEqual([
      1,
      2,
      2,
      ...Array(100).fill(4),
      104,
      105,
      105,
      107,
    ]);
    expect(rows.map((row) => row.refId).sort()).toEqual(users.map((user) => user.id).sort());
    for (const page of pages) {
      expect(page.currentUserRow).toMatchObject({ refId: users.at(-2).id, rank: 105, km: 0.7 });
    }
  });

  test('repeats no row when a higher total appears between two pages', async () => {
    const [user] = await createRankedUsers(
      api,
      Array.from({ length: 51 }, (_value, index) => 1000 - index),
    );
    const { nextCursor: cursor } = await getPage(user);
    await (await createTestUser(api)).uploadJourney(2);
    expect(summarizeRows(await getPage(user, { cursor }))).toEqual([[52, 'Rider 51', 0.95]]);
  });

  test('separates the UK month from all time, and omits users without distance', async () => {
    const user = await createTestUser(api);
    await user.uploadJourney(5);
    api.clock.setTime('2027-06-30T23:00:00Z');
    await (await createTestUser(api, { displayName: null })).uploadJourney(2);
    await user.delete(`/journeys/${(await user.uploadJourney(1)).id}`).expect(204);

    const monthPage = await getPage(user);
    expect(monthPage).toMatchObject({ month: '2027-07', currentUserRow: null, nextCursor: null });
    expect(summarizeRows(monthPage)).toEqual([[1, 'New rider', 2]]);
    const allTimePage = await getPage(user, { period: 'all' });
    expect(allTimePage).toMatchObject({ month: null, currentUserRow: allTimePage.rows[0] });
    expect(summarizeRows(allTimePage)).toEqual([
      [1, 'Robin', 5],
      [2, 'New rider', 2],
    ]);
  });

  test("ranks teams, and returns the user's team as currentUserRow", async () => {
    const [user, otherUser] = [await createTestUser(api), await createTestUser(api)];
    await user.uploadJourney(9);
    expect(await getPage(user, { scope: 'team' })).toMatchObject({
      rows: [],
      currentRefId: null,
      currentUserRow: null,
    });

    const { body: team } = await user.post('/teams', { name: 'Harbour Riders' });
    await otherUser.post('/teams', { name: 'Chain Gang' });
    await user.uploadJourney(1);
    await otherUser.uploadJourney(3);
    const page = await getPage(user, { scope: 'team' });
    expect(summarizeRows(page)).toEqual([
      [1, 'Chain Gang', 3],
      [2, 'Harbour Riders', 1],
    ]);
    expect(page.currentUserRow).toEqual({
      ...page.rows[1],
      scope: 'team',
      period: 'month',
      refId: team.id,
    });
  });

  test('rejects invalid parameters and a missing token', async () => {
    const user = await createTestUser(api);
    const oversizedCursor = Buffer.from(JSON.stringify({ meters: 1e30, refId: user.id })).toString(
      'base64url',
    );
    for (const query of [
      'scope=users',
      'period=2027-05',
      'cursor=x',
      `cursor=${oversizedCursor}`,
    ]) {
      const { body } = await user.get(`/leaderboard?${query}`).expect(400);
      expect(body.error.message).toContain(query.split('=')[0]);
    }
    await supertest(api.baseUrl).get('/leaderboard').expect(401);
  });
});
