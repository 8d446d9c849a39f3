import { TEST_MONTH } from './testTime';
import { createTestUser } from './testUsers';

/** Creates "Rider 1", "Rider 2" and so on, with totals but no journeys, which is faster than uploading. */
export async function createRankedUsers(api, meterValues, month = TEST_MONTH) {
  const users = [];
  for (const index of meterValues.keys()) {
    users.push(await createTestUser(api, { displayName: `Rider ${index + 1}` }));
  }
  await api.dependencies.database.totals.addToUsersAndTeams(
    users.flatMap(({ id: userId }, index) =>
      [month, 'all'].map((period) => ({
        userId,
        teamId: null,
        period,
        meters: meterValues[index],
        journeyCount: 1,
      })),
    ),
  );
  return users;
}
