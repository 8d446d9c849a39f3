import type { Month } from '@goodspoke/core';
import { buildSelectList, type SqlClient } from './SqlClient';
import { ALL_TIME_PERIOD } from './TotalRepository';

export interface ChallengeRecord {
  month: Month;
  targetMeters: number;
  charityName: string;
  charityBlurb: string;
  ratePerKm: number;
  targetReachedAt: string | null;
}

const CHALLENGE_FIELDS = [
  'month',
  'targetMeters',
  'charityName',
  'charityBlurb',
  'ratePerKm',
  'targetReachedAt',
] as const;
const CHALLENGE_COLUMNS = buildSelectList('month_challenges', CHALLENGE_FIELDS);

export class ChallengeRepository {
  constructor(private readonly sql: SqlClient) {}

  findByMonth(month: Month): Promise<ChallengeRecord | null> {
    return this.sql.queryFirstRow(
      `SELECT ${CHALLENGE_COLUMNS} FROM month_challenges WHERE month = $1`,
      [month],
    );
  }

  listChallenges(): Promise<ChallengeRecord[]> {
    return this.sql.queryRows(`SELECT ${CHALLENGE_COLUMNS} FROM month_challenges`);
  }

  /** Returns every month that has distance, with or without a challenge. */
  listCommunityTotals(): Promise<{ month: Month; meters: number }[]> {
    return this.sql.queryRows(
      'SELECT period AS month, meters FROM community_totals WHERE period <> $1 AND meters > 0',
      [ALL_TIME_PERIOD],
    );
  }

  async upsertChallenge(record: ChallengeRecord): Promise<void> {
    await this.sql.insertRecord(
      'month_challenges',
      CHALLENGE_FIELDS,
      record,
      `ON CONFLICT (month) DO UPDATE SET target_meters = excluded.target_meters,
         charity_name = excluded.charity_name, charity_blurb = excluded.charity_blurb,
         rate_per_km = excluded.rate_per_km, target_reached_at = excluded.target_reached_at`,
    );
  }

  /** At commit, sets `targetReachedAt` once for each of `months` whose community total meets its target. */
  async markReachedTargets(months: Month[], now: string): Promise<void> {
    await this.sql.executeAtCommit(
      `UPDATE month_challenges SET target_reached_at = $2 FROM community_totals
       WHERE month = ANY($1) AND period = month AND target_reached_at IS NULL AND meters >= target_meters`,
      [months, now],
    );
  }
}
