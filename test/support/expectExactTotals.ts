import assert from 'node:assert/strict';
import { expectExactUserCounts } from './expectExactUserCounts';

const WITH_CREDITS = `
  WITH credits AS (
    SELECT user_id, team_id, period, trail_meters
    FROM journeys, LATERAL (VALUES ('all'), (CASE WHEN NOT is_late_upload THEN month END)) AS periods (period)
    WHERE status = 'synced'
  )`;

const TOTAL_TABLES = [
  { tableName: 'user_totals', keyColumns: 'user_id, period' },
  { tableName: 'team_totals', keyColumns: 'team_id, period' },
  { tableName: 'member_totals', keyColumns: 'team_id, user_id, period' },
  {
    tableName: 'community_totals',
    keyColumns: 'period',
    // The journeys behind the anonymous part no longer exist.
    valueColumns: 'meters - anonymous_meters, journey_count - anonymous_journey_count',
  },
];
const MAX_REPORTED_ROW_COUNT = 10;

/**
 * Asserts that every total table equals a recomputation from `journeys`. Each table is compared in
 * one statement, so the result is valid during concurrent writes. `pool` is a pg Pool or Client.
 */
export async function expectExactTotals(pool) {
  await expectExactUserCounts(pool);
  for (const { tableName, keyColumns, valueColumns = 'meters, journey_count' } of TOTAL_TABLES) {
    const { rows } = await pool.query(
      `${WITH_CREDITS},
         expected (${keyColumns}, expected_meters, expected_count) AS (
           SELECT ${keyColumns}, sum(trail_meters), count(*) FROM credits
           WHERE (${keyColumns}) IS NOT NULL GROUP BY ${keyColumns}),
         actual (${keyColumns}, actual_meters, actual_count) AS (
           SELECT ${keyColumns}, ${valueColumns} FROM ${tableName})
       SELECT * FROM expected FULL JOIN actual USING (${keyColumns})
       WHERE coalesce(expected_meters, 0) <> coalesce(actual_meters, 0)
         OR coalesce(expected_count, 0) <> coalesce(actual_count, 0)
       LIMIT ${MAX_REPORTED_ROW_COUNT}`,
    );
    assert.equal(
      rows.length,
      0,
      `${tableName} differs from its recomputation: ${JSON.stringify(rows)}`,
    );
  }
}
