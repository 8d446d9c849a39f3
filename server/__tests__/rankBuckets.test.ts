import { HOUR_MS } from '@goodspoke/core';
import { buildJourneyUpload } from '@goodspoke/dev/demo/journeyUpload';
import { expectExactUserCounts } from '../../test/support/expectExactUserCounts';
import { createRealApi } from '../../test/support/realApi';
import { createRankedUsers } from '../../test/support/testTotals';
import { createTestUser } from '../../test/support/testUsers';

let api;
beforeEach(async () => {
  api = await createRealApi();
});
afterEach(() => api.stopServer());

test('ranks are exact within a bucket, on both sides of its bounds and across ties', async () => {
  const meterValues = [110_500, 110_000, 109_999, 100_000, 100_000, 99_999, 99_000, 1000, 999];
  const expectedRanks = [1, 2, 3, 4, 4, 6, 7, 8, 9];
  for (const [index, rider] of (await createRankedUsers(api, meterValues)).entries()) {
    const { currentUserRow } = await rider.getJson('/leaderboard?period=all');
    const { entryStatus } = await rider.getJson('/challenge/current');
    expect(currentUserRow.rank).toBe(expectedRanks[index]);
    expect(entryStatus.rank).toBe(expectedRanks[index]);
  }
});

test('user counts stay exact under concurrent uploads, deletions and account deletions', async () => {
  const riders = await Promise.all(Array.from({ length: 8 }, () => createTestUser(api)));
  const uploadsByRider = riders.map((_rider, riderIndex) =>
    [1, 2, 1 + (riderIndex % 4)].map((km, index) =>
      buildJourneyUpload(api.clock.getTimeMs() - index * HOUR_MS, { distanceMeters: km * 1000 }),
    ),
  );
  await Promise.all(
    riders.flatMap((rider, index) =>
      uploadsByRider[index].map((upload) => rider.post('/journeys', upload).expect(201)),
    ),
  );
  await expectExactUserCounts(api.pool);
  await Promise.all(
    riders.map((rider, index) =>
      rider.delete(index < 3 ? '/me' : `/journeys/${uploadsByRider[index][0].id}`).expect(204),
    ),
  );
  await expectExactUserCounts(api.pool);
  expect((await riders[4].getJson('/leaderboard')).currentUserRow).toMatchObject({
    km: 3,
    rank: 5,
  });
});
