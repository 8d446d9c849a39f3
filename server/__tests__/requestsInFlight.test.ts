import { getMonthCloseMs } from '@goodspoke/core';
import { buildJourneyUpload } from '@goodspoke/dev/demo/journeyUpload';
import { startApiForEachTest } from '../../test/contract/describeContract';
import { createRealApi } from '../../test/support/realApi';
import { createDrawOrganiser, createEntrants } from '../../test/support/testPrizes';
import { createTestTeam } from '../../test/support/testTeams';
import { TEST_MONTH } from '../../test/support/testTime';
import { createTestUser } from '../../test/support/testUsers';
import { waitUntil } from '../../test/support/waitUntil';
import { getCurrentTeam } from '../src/services/teams';

const api = startApiForEachTest(createRealApi);

async function countBlockedSessions() {
  const { rowCount } = await api.pool.query(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rowCount;
}

test('a member removed after authentication does not receive the new joinCode', async () => {
  const [captain, member] = [await createTestUser(api), await createTestUser(api)];
  await createTestTeam([captain, member]);
  const authenticatedMember = await member.getJson('/me');
  await captain.delete(`/teams/current/members/${member.id}`).expect(204);
  await expect(getCurrentTeam(api.dependencies, authenticatedMember)).rejects.toMatchObject({
    status: 404,
    code: 'not_in_team',
  });
});

test('a draw waits for an upload that was accepted before the month closed', async () => {
  const organiser = await createDrawOrganiser(api);
  await organiser.createPrize();
  const user = await createTestUser(api);
  const team = await createTestTeam([user]);
  const upload = buildJourneyUpload(api.clock.getTimeMs(), { distanceMeters: 1000 });
  api.clock.setTime(getMonthCloseMs(TEST_MONTH) - 1);

  let journeyPromise;
  let drawPromise;
  await api.dependencies.database.runTransaction(async ({ teams }) => {
    await teams.lockById(team.id);
    journeyPromise = user.post('/journeys', upload).then(({ body }) => body);
    await waitUntil(countBlockedSessions);
    let isDrawn = false;
    drawPromise = organiser.closeMonthAndDraw().finally(() => (isDrawn = true));
    await waitUntil(async () => isDrawn || (await countBlockedSessions()) === 2);
  });
  expect(await journeyPromise).toMatchObject({ status: 'synced', isLateUpload: false });
  expect((await drawPromise).pool).toMatchObject([{ userId: user.id }]);
});

test("concurrent deletions of a redraw's organiser and previous winner do not deadlock", async () => {
  const organiser = await createDrawOrganiser(api);
  await organiser.uploadJourney(1);
  const entrants = await createEntrants(api, [10, 10]);
  await organiser.createPrize({ draw: 'min10km' });
  const [prize] = (await organiser.closeMonthAndDraw('min10km')).prizes;
  await organiser.redrawPrize(prize).expect(200);

  const statusPromises = [];
  await api.dependencies.database.runTransaction(async ({ totals }) => {
    await totals.lockCommunityMeters(TEST_MONTH);
    for (const user of [entrants.find(({ id }) => id === prize.winnerUserId), organiser]) {
      statusPromises.push(user.delete('/me').then(({ status }) => status));
      await waitUntil(async () => (await countBlockedSessions()) === statusPromises.length);
    }
  });
  expect(await Promise.all(statusPromises)).toEqual([204, 204]);
});
