import { Mutex } from '@goodspoke/mobile/src/utils/Mutex';
import { MemoryTables } from './MemoryTables';
import { createChallengeRepository } from './repositories/challenges';
import { createJourneyRepository } from './repositories/journeys';
import { createMembershipRepository } from './repositories/memberships';
import { createOneTimeCodeRepository } from './repositories/oneTimeCodes';
import { createRefreshTokenRepository } from './repositories/refreshTokens';
import { createTeamRepository } from './repositories/teams';
import { createTotalRepository } from './repositories/totals';
import { createTrailRepository } from './repositories/trails';
import { createUserRepository } from './repositories/users';

function mapValues(object, convertValue) {
  return Object.fromEntries(
    Object.entries(object).map(([name, value]) => [name, convertValue(value)]),
  );
}

/** Implements the server's Database. Transactions run one at a time, so locks are no-ops. */
export function createMemoryDatabase() {
  const tables = new MemoryTables();
  const mutex = new Mutex();
  const repositories = {
    challenges: createChallengeRepository(tables),
    journeys: createJourneyRepository(tables),
    memberships: createMembershipRepository(tables),
    oneTimeCodes: createOneTimeCodeRepository(tables),
    refreshTokens: createRefreshTokenRepository(tables),
    teams: createTeamRepository(tables),
    totals: createTotalRepository(tables),
    trails: createTrailRepository(tables),
    users: createUserRepository(tables),
  };

  function runTransaction(operation) {
    return mutex.runExclusive(async () => {
      const snapshot = tables.rowsByTable;
      try {
        return await operation(repositories);
      } catch (error) {
        tables.rowsByTable = snapshot;
        throw error;
      }
    });
  }

  return {
    ...mapValues(repositories, (repository) =>
      mapValues(
        repository,
        (method) =>
          (...values) =>
            runTransaction(() => method(...values)),
      ),
    ),
    runTransaction,
    checkConnection: async () => {},
  };
}
