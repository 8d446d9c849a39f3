import type { SqlDatabase, SqlStatement } from '../platform/storage';

/** Append only: released entries have already run on riders' phones. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE recordings (
       id TEXT PRIMARY KEY, user_id TEXT NOT NULL, source TEXT NOT NULL,
       started_at_ms INTEGER NOT NULL, is_stopped INTEGER NOT NULL)`,
    `CREATE TABLE track_points (
       recording_id TEXT NOT NULL, t INTEGER NOT NULL, lat REAL NOT NULL, lon REAL NOT NULL,
       accuracy_m REAL NOT NULL, speed_ms REAL, PRIMARY KEY (recording_id, t)) WITHOUT ROWID`,
    `CREATE TABLE journeys (
       id TEXT PRIMARY KEY, user_id TEXT NOT NULL, started_at_ms INTEGER NOT NULL,
       status TEXT NOT NULL, is_on_server INTEGER NOT NULL,
       journey_json TEXT NOT NULL, local_detail_json TEXT)`,
    'CREATE INDEX journeys_by_start ON journeys (user_id, started_at_ms, id)',
    'CREATE INDEX journeys_by_status ON journeys (user_id, status, started_at_ms)',
    'CREATE TABLE queued_deletions (journey_id TEXT PRIMARY KEY, user_id TEXT NOT NULL)',
    'CREATE TABLE trail (id INTEGER PRIMARY KEY CHECK (id = 1), trail_json TEXT NOT NULL)',
  ],
  [
    'CREATE TABLE guide_version (id INTEGER PRIMARY KEY CHECK (id = 1), version TEXT NOT NULL)',
    `CREATE TABLE guide_entries (
       entry_index INTEGER PRIMARY KEY, image_url TEXT, entry_json TEXT NOT NULL)`,
    'CREATE TABLE guide_images (url TEXT PRIMARY KEY NOT NULL, data_uri TEXT NOT NULL)',
  ],
];

/** Applies each pending migration in one transaction with its version row. */
export async function migrateDatabase(database: SqlDatabase): Promise<void> {
  await database.executeBatch([
    ['CREATE TABLE IF NOT EXISTS migrations (version INTEGER PRIMARY KEY)'],
  ]);
  const appliedCount = (await database.queryRows('SELECT version FROM migrations')).length;
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < appliedCount) continue;
    await database.executeBatch([
      ...statements.map((text): SqlStatement => [text]),
      ['INSERT INTO migrations VALUES (?)', [index + 1]],
    ]);
  }
}
