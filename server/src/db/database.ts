import type { Pool } from 'pg';
import { ApiError, createDatabaseUnavailableError } from '../errors';
import { createRepositories, type Repositories } from './repositories';
import { SqlClient } from './SqlClient';

/** Repositories accessed directly run each statement on its own. */
export interface Database extends Repositories {
  /**
   * Commits if `operation` resolves and rolls back if it rejects. Inside, use only `transaction`:
   * waiting for a second connection, a rate limiter's included, can exhaust the pool.
   *
   * Statements started together, as with `Promise.all`, share one round trip. They still run in
   * call order, each on a new snapshot. Combine only calls that issue exactly one statement.
   *
   * Lock in this order, or transactions deadlock: the user; every affected team, by id;
   * memberships, journeys and totals; rank buckets, then community totals, by period.
   * Prize writes lock the admin, then `lockDraws`, then entrants, then prizes.
   */
  runTransaction<Result>(
    operation: (transaction: Repositories) => Promise<Result>,
  ): Promise<Result>;
  checkConnection(): Promise<void>;
}

async function runTransaction<Result>(
  pool: Pool,
  operation: (transaction: Repositories) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.connect().catch((error: unknown) => {
    throw createDatabaseUnavailableError(error);
  });
  const sql = new SqlClient(connection);
  let isConnectionBroken = false;
  try {
    await sql.beginTransaction();
    const result = await operation(createRepositories(sql));
    await sql.commitTransaction();
    return result;
  } catch (error) {
    // Closing a broken connection rolls back without waiting for another query timeout.
    isConnectionBroken = error instanceof ApiError && error.status === 503;
    if (!isConnectionBroken) {
      await sql.executeStatement('ROLLBACK').catch(() => (isConnectionBroken = true));
    }
    throw error;
  } finally {
    connection.release(isConnectionBroken);
  }
}

export function createDatabase(pool: Pool): Database {
  const sql = new SqlClient(pool);
  return {
    ...createRepositories(sql),
    runTransaction: (operation) => runTransaction(pool, operation),
    checkConnection: async () => {
      await sql.executeStatement('SELECT 1');
    },
  };
}
