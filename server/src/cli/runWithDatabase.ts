import { databaseEnvironmentSchema, parseEnvironment } from '../config';
import { createDatabase, type Database } from '../db/database';
import { applyMigrations } from '../db/migrations';
import { createPool } from '../db/pool';
import { createLogger } from '../logger';

/** Migrates the database at DATABASE_URL, runs `operation` on it and disconnects. */
export async function runWithDatabase<Result>(
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema);
  await applyMigrations(DATABASE_URL);
  const pool = createPool(DATABASE_URL, createLogger('warn'));
  try {
    return await operation(createDatabase(pool));
  } finally {
    await pool.end();
  }
}
