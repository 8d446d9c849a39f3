import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { SERVER_DIRECTORY } from '../paths';
import { connectClient } from './pool';

/** Applies pending migrations in one transaction. Concurrent callers wait on an advisory lock. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await runner({
      dbClient: client,
      dir: path.join(SERVER_DIRECTORY, 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    await client.end();
  }
}
