import { Mutex } from '@goodspoke/mobile/src/utils/Mutex';
import { MemoryTables } from './MemoryTables';
import { createAuditLogRepository } from './repositories/auditLog';
import { createChallengeRepository } from './repositories/challenges';
import { createDataExportRepository } from './repositories/dataExports';
import { createDonationRepository } from './repositories/donations';
import { createDrawRepository } from './repositories/draws';
import { createGuideRepository } from './repositories/guide';
import { createImageRepository } from './repositories/images';
import { createJourneyRepository } from './repositories/journeys';
import { createLeaderboardRepository } from './repositories/leaderboards';
import { createMailJobRepository } from './repositories/mailJobs';
import { createMembershipRepository } from './repositories/memberships';
import { createModerationRepository } from './repositories/moderation';
import { createOneTimeCodeRepository } from './repositories/oneTimeCodes';
import { createPrizeRepository } from './repositories/prizes';
import { createRefreshTokenRepository } from './repositories/refreshTokens';
import { createReportRepository } from './repositories/reports';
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
    auditLog: createAuditLogRepository(tables),
    challenges: createChallengeRepository(tables),
    dataExports: createDataExportRepository(tables),
    donations: createDonationRepository(tables),
    draws: createDrawRepository(tables),
    guide: createGuideRepository(tables),
    images: createImageRepository(tables),
    journeys: createJourneyRepository(tables),
    leaderboards: createLeaderboardRepository(tables),
    mailJobs: createMailJobRepository(tables),
    memberships: createMembershipRepository(tables),
    moderation: createModerationRepository(tables),
    oneTimeCodes: createOneTimeCodeRepository(tables),
    prizes: createPrizeRepository(tables),
    refreshTokens: createRefreshTokenRepository(tables),
    reports: createReportRepository(tables),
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
