import { createTestChallenge } from '../support/testChallenge';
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
});
