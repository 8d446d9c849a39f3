import { BUNDLED_TRAIL } from '@goodspoke/core';
import { FakeClock } from '@goodspoke/dev/fakes/FakeClock';
import { startDevServer } from '@goodspoke/dev/server/devServer';
import { createLogger } from '@goodspoke/server/src/logger';
import { createPostgresRateLimiters } from '@goodspoke/server/src/rateLimiters';
import { createTestDatabase } from './testDatabase';
import { TEST_START_TIME_MS } from './testTime';

/** Starts the real API on its own PostgreSQL database and SMTP server. Set LOG_LEVEL to see its log. */
export async function createRealApi(serverOptions = {}) {
  const { databaseUrl, dropDatabase } = await createTestDatabase();
  const server = await startDevServer({
    databaseUrl,
    clock: new FakeClock(TEST_START_TIME_MS),
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    createLimiters: createPostgresRateLimiters,
    ...serverOptions,
  });
  await server.dependencies.database.trails.publishTrail(BUNDLED_TRAIL);
  return {
    ...server,
    databaseUrl,
    stopServer: async () => {
      await server.stopServer();
      await dropDatabase();
    },
  };
}
