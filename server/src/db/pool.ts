import os from 'node:os';
import pg, { type Pool } from 'pg';
import type { Logger } from 'pino';
import { OperatorError } from '../errors';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
/** Below the app's 15 s request timeout, so that callers receive the 503. */
const QUERY_TIMEOUT_MS = 10_000;

// pg reads the default user from $USER, which containers often lack; libpq asks the OS.
pg.defaults.user ??= os.userInfo().username;

const { DATE, INT8, NUMERIC, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;

/** Rows hold numbers for bigint and numeric, and ISO 8601 strings for date and timestamptz. */
const typeOverrides = new pg.TypeOverrides();
typeOverrides.setTypeParser(DATE, String);
typeOverrides.setTypeParser(INT8, Number);
typeOverrides.setTypeParser(NUMERIC, Number);
typeOverrides.setTypeParser(TIMESTAMPTZ, (text: string) => parseTimestamp(text).toISOString());

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    idle_in_transaction_session_timeout: 3 * QUERY_TIMEOUT_MS,
    keepAlive: true,
    pipeline: true,
    types: typeOverrides,
  });
  // An 'error' event without a listener terminates the process. The pool listens to idle clients only.
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.warn({ error }, 'database connection lost')),
  );
  pool.on('error', (error) => logger.debug({ error }, 'idle database connection removed'));
  return pool;
}

/** Opens a connection outside the pool, without a query timeout. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} (${message || code}); check DATABASE_URL`,
    );
  }
}
