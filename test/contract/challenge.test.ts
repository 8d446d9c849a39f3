import { createTestChallenge } from '../support/testChallenge';
import { createRankedUsers } from '../support/testTotals';
import { createTestUser } from '../support/testUsers';
import { describeContract } from './describeContract';

describeContract('/challenge/current', (api) => {
  test('counts journeys in a month that has no target', async () => {
    const user = await createTestUser(api);
    await (await createTestUser(api)).uploadJourney(4);
    expect(await user.getJson('/challenge/current')).toMatchObject({
      month: '2027-06',
      targetKm: null,
      donationGbp: null,
      communityKm: 4,
      entryStatus: { monthKm: 0, rank: null, isInTop20: false },
    });
  });

  test('sets targetReachedAt once, and keeps it after a deletion', async () => {
    await createTestChallenge(api, { targetKm: 10 });
    const user = await createTestUser(api);
    await user.uploadJourney(9);
    expect((await user.getJson('/challenge/current')).targetReachedAt).toBeNull();
    const journey = await user.uploadJourney(1);
    await user.uploadJourney(0.5);
    await user.delete(`/journeys/${journey.id}`);
    expect(await user.getJson('/challenge/current')).toMatchObject({
      communityKm: 9.5,
      donationGbp: 1,
      targetReachedAt: journey.endedAt,
    });
  });

  test('R21: journeys of 3.8, 4.6 and 1.6 km total exactly 10 km and earn the entry', async () => {
    const user = await createTestUser(api);
    await user.uploadJourney(3.8);
    await user.uploadJourney(4.6);
    expect((await user.getJson('/challenge/current')).entryStatus.hasMin10kmEntry).toBe(false);
    await user.uploadJourney(1.6);
    expect((await user.getJson('/challenge/current')).entryStatus).toMatchObject({
      monthKm: 10,
      hasMin10kmEntry: true,
    });
    expect((await user.getJson('/me/stats')).monthTotals).toEqual({
      km: 10,
      moneySavedGbp: 3,
      co2SavedKg: 1.7,
      calories: 200,
      journeyCount: 3,
    });
  });

  test('kmToTop20 is the distance that ties with rank 20', async () => {
    await createRankedUsers(
      api,
      Array.from({ length: 20 }, (_value, index) => 3000 + index),
    );
    const user = await createTestUser(api);
    await user.uploadJourney(1);
    expect((await user.getJson('/challenge/current')).entryStatus).toMatchObject({
      rank: 21,
      isInTop20: false,
      kmToTop20: 2,
    });
    await user.uploadJourney(2);
    expect((await user.getJson('/challenge/current')).entryStatus).toMatchObject({
      rank: 20,
      isInTop20: true,
      kmToTop20: 0,
    });
  });
});
