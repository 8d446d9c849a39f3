import { connectClient } from '@goodspoke/server/src/db/pool';
import { escapeIdentifier, type QueryResult } from 'pg';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || 'postgres://localhost/goodspoke_dev';
}

/** Returns the URL of another database on the DATABASE_URL server. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

export async function runQuery(
  databaseUrl: string,
  text: string,
  values?: unknown[],
): Promise<QueryResult> {
  const client = await connectClient(databaseUrl);
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

export function runMaintenanceQuery(text: string, values?: unknown[]): Promise<QueryResult> {
  return runQuery(buildDatabaseUrl('postgres'), text, values);
}

export async function createDatabaseIfAbsent(databaseName: string): Promise<void> {
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}
