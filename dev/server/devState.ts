import { randomBytes } from 'node:crypto';
import { applyMigrations } from '@goodspoke/server/src/db/migrations';
import { OperatorError } from '@goodspoke/server/src/errors';
import { seedDemoData } from '../demo/seedDemoData';
import { createDatabaseIfAbsent, runQuery } from './databases';
import { startDevServer } from './devServer';

/** The `dev_state` table also marks a database as created by the dev environment. */
interface DevState {
  jwtSecret: string;
  clockOffsetMs: number;
  isSeeded: boolean;
}

async function listTableNames(databaseUrl: string): Promise<string[]> {
  const { rows } = await runQuery(
    databaseUrl,
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  return (rows as { tablename: string }[]).map((row) => row.tablename);
}

async function readDevState(databaseUrl: string): Promise<DevState | null> {
  const { rows } = await runQuery(
    databaseUrl,
    'SELECT jwt_secret AS "jwtSecret", clock_offset_ms AS "clockOffsetMs", is_seeded AS "isSeeded" FROM dev_state',
  );
  return (rows[0] as DevState | undefined) ?? null;
}

/** Accepts an empty database, or a Goodspoke one without accounts, as `trail:import` leaves it. */
async function assertUnused(
  databaseUrl: string,
  databaseName: string,
  tableNames: string[],
): Promise<void> {
  if (tableNames.length === 0) return;
  if (
    tableNames.includes('trail_versions') &&
    (await runQuery(databaseUrl, 'SELECT FROM users LIMIT 1')).rowCount === 0
  ) {
    return;
  }
  throw new OperatorError(
    `Database ${databaseName} holds accounts or tables that the dev environment did not create; set DATABASE_URL to another database`,
  );
}

/** Creates, migrates and seeds the database as needed. `shouldReset` discards earlier dev data. */
export async function prepareDevDatabase(
  databaseUrl: string,
  shouldReset: boolean,
): Promise<DevState> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  if (!databaseName) throw new OperatorError('DATABASE_URL names no database');
  await createDatabaseIfAbsent(databaseName);
  const tableNames = await listTableNames(databaseUrl);
  const storedState = tableNames.includes('dev_state') ? await readDevState(databaseUrl) : null;
  const canReuseData = storedState?.isSeeded && !shouldReset;
  if (!storedState) await assertUnused(databaseUrl, databaseName, tableNames);
  else if (!canReuseData) {
    await runQuery(
      databaseUrl,
      'DROP SCHEMA IF EXISTS public, pgboss CASCADE; CREATE SCHEMA public',
    );
  }
  await applyMigrations(databaseUrl);
  if (canReuseData) return storedState;

  console.log('Creating demo data…');
  const jwtSecret = randomBytes(32).toString('hex');
  await runQuery(
    databaseUrl,
    'CREATE TABLE dev_state AS SELECT $1::text AS jwt_secret, 0::float8 AS clock_offset_ms, false AS is_seeded',
    [jwtSecret],
  );
  const server = await startDevServer({ databaseUrl, jwtSecret });
  await seedDemoData(server.dependencies);
  await server.stopServer();
  await runQuery(databaseUrl, 'UPDATE dev_state SET is_seeded = true');
  return { jwtSecret, clockOffsetMs: 0, isSeeded: true };
}

export async function storeClockOffset(databaseUrl: string, clockOffsetMs: number): Promise<void> {
  await runQuery(
    databaseUrl,
    'UPDATE dev_state SET clock_offset_ms = greatest(clock_offset_ms, $1)',
    [clockOffsetMs],
  );
}
