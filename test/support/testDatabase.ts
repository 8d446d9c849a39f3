import { randomBytes } from 'node:crypto';
import { buildDatabaseUrl, runMaintenanceQuery } from '@goodspoke/dev/server/databases';

export function buildTestDatabaseName(suffix) {
  if (!process.env.TEST_DATABASE_PREFIX) {
    throw new Error('TEST_DATABASE_PREFIX is not set; globalSetup did not run');
  }
  return process.env.TEST_DATABASE_PREFIX + suffix;
}

export function dropDatabase(databaseName) {
  return runMaintenanceQuery(`DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
}

/** Creates a temporary database, by default as a copy of the migrated template. */
export async function createTestDatabase({ isMigrated = true } = {}) {
  const databaseName = buildTestDatabaseName(randomBytes(6).toString('hex'));
  await runMaintenanceQuery(
    `CREATE DATABASE ${databaseName} ENCODING 'UTF8' TEMPLATE ${isMigrated ? buildTestDatabaseName('template') : 'template0'}`,
  );
  return {
    databaseUrl: buildDatabaseUrl(databaseName),
    dropDatabase: () => dropDatabase(databaseName),
  };
}
