import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { SERVER_DIRECTORY } from '../paths';
import { MailJobRepository } from './MailJobRepository';
import { connectClient } from './pool';
import { SqlClient } from './SqlClient';

/** Applies pending migrations in one transaction. Concurrent callers wait on an advisory lock. */
export async function applyMigrations(databaseUrl: string): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    // Held until the client disconnects, so it also covers pg-boss's own migrations.
    await client.query("SELECT pg_advisory_lock(hashtext('goodspoke_migrations'))");
    await runner({
      dbClient: client,
      dir: path.join(SERVER_DIRECTORY, 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: () => undefined,
    });
    await new MailJobRepository(new SqlClient(client)).installQueue();
  } finally {
    await client.end();
  }
}
