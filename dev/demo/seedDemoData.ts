import { BUNDLED_TRAIL } from '@goodspoke/core';
import type { Dependencies } from '@goodspoke/server/src/dependencies';
import { installStarterGuide } from '@goodspoke/server/src/services/starterGuide';
import { seedChallenges } from './seedChallenges';
import { seedJourneys } from './seedJourneys';
import { seedPrizes } from './seedPrizes';
import { seedTeams } from './seedTeams';
import { seedUsers } from './seedUsers';

/**
 * Creates invented data relative to the current date. Journeys take most of the time, so tests
 * limit the riders who have any with `maxActiveRiderCount`.
 */
export async function seedDemoData(
  dependencies: Dependencies,
  { maxActiveRiderCount = Infinity } = {},
): Promise<void> {
  const { trails } = dependencies.database;
  if (!(await trails.findCurrentVersion())) await trails.publishTrail(BUNDLED_TRAIL);
  const users = await seedUsers(dependencies);
  await seedTeams(dependencies, users);
  await seedChallenges(dependencies);
  const activeRiders = users.riders.slice(0, maxActiveRiderCount);
  await seedJourneys(dependencies, [...activeRiders, users.organiser, users.captain]);
  await seedPrizes(dependencies, users);
  await installStarterGuide(dependencies);
}
