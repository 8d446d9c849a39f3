import { type Month, type MonthStanding, TOP_DRAW_MAX_RANK } from '@goodspoke/core';
import { type SqlClient, toColumnName } from './SqlClient';
import { buildHigherUserCount, UPDATE_BUCKETS } from './totalBuckets';

export const ALL_TIME_PERIOD = 'all';

export interface PeriodTotal {
  /** A month or ALL_TIME_PERIOD. */
  period: string;
  meters: number;
  journeyCount: number;
}

/** A signed change to the totals of one user, one team and the community. */
export interface TotalDelta extends PeriodTotal {
  userId: string;
  teamId: string | null;
}

/** A signed change to one community row. An absent field is unchanged. */
export interface CommunityDelta extends Partial<PeriodTotal> {
  period: string;
  anonymousMeters?: number;
  anonymousJourneyCount?: number;
  riderCount?: number;
  newRiderCount?: number;
}

const TOTAL_FIELDS = ['meters', 'journeyCount'];
const COMMUNITY_FIELDS = [
  ...TOTAL_FIELDS,
  'anonymousMeters',
  'anonymousJourneyCount',
  'riderCount',
  'newRiderCount',
];
const PERIOD_TOTAL_COLUMNS = 'period, meters, journey_count AS "journeyCount"';

const WITH_DELTAS = `
  WITH deltas (user_id, team_id) AS (
    SELECT * FROM json_to_recordset($1) AS delta ("userId" uuid, "teamId" uuid, period text,
      ${COMMUNITY_FIELDS.map((name) => `"${name}" bigint`).join(', ')})
  )`;

/** Builds a statement that adds `deltas`, grouped and locked in key order, to `tableName`. */
function buildUpsert(tableName: string, keyColumns: string, fieldNames = TOTAL_FIELDS): string {
  const columns = fieldNames.map(toColumnName);
  return `
    INSERT INTO ${tableName} AS total (${keyColumns}, ${columns.join(', ')})
    SELECT ${keyColumns}, ${fieldNames.map((name) => `coalesce(sum("${name}"), 0)`).join(', ')}
    FROM deltas WHERE (${keyColumns}) IS NOT NULL GROUP BY ${keyColumns} ORDER BY ${keyColumns}
    ON CONFLICT (${keyColumns}) DO UPDATE SET
      ${columns.map((name) => `${name} = total.${name} + excluded.${name}`).join(', ')}`;
}

const ADD_TO_USERS_AND_TEAMS = `${WITH_DELTAS},
  team_rows AS (${buildUpsert('team_totals', 'team_id, period')}),
  member_rows AS (${buildUpsert('member_totals', 'team_id, user_id, period')})
  ${buildUpsert('user_totals', 'user_id, period')} RETURNING user_id AS "userId", ${PERIOD_TOTAL_COLUMNS}`;
const ADD_TO_COMMUNITY = `${WITH_DELTAS} ${buildUpsert('community_totals', 'period', COMMUNITY_FIELDS)}`;

/** Only `updateTotals` in services/totals.ts calls the `addTo` methods. */
export class TotalRepository {
  constructor(private readonly sql: SqlClient) {}

  /** Returns the new values of the changed user totals. */
  async addToUsersAndTeams(deltas: TotalDelta[]): Promise<PeriodTotal[]> {
    const deltasJson = JSON.stringify(deltas);
    const totals = await this.sql.queryRows<PeriodTotal>(ADD_TO_USERS_AND_TEAMS, [deltasJson]);
    await this.sql.executeAtCommit(UPDATE_BUCKETS, [deltasJson, JSON.stringify(totals)]);
    return totals;
  }

  /** Runs at commit, because every upload waits on these rows. */
  async addToCommunity(deltas: CommunityDelta[]): Promise<void> {
    await this.sql.executeAtCommit(ADD_TO_COMMUNITY, [JSON.stringify(deltas)]);
  }

  /** Returns the user's first month with distance, apart from `excludedMonths`. */
  async findFirstMonth(userId: string, excludedMonths: Month[]): Promise<Month | null> {
    const row = await this.sql.queryFirstRow<{ period: Month }>(
      `SELECT period FROM user_totals
       WHERE user_id = $1 AND period <> ALL($2) AND meters > 0 ORDER BY period LIMIT 1`,
      [userId, [...excludedMonths, ALL_TIME_PERIOD]],
    );
    return row?.period ?? null;
  }

  /** Returns the user's totals in period order. */
  listByUser(userId: string): Promise<PeriodTotal[]> {
    return this.sql.queryRows(
      `SELECT ${PERIOD_TOTAL_COLUMNS} FROM user_totals
       WHERE user_id = $1 AND journey_count > 0 ORDER BY period`,
      [userId],
    );
  }

  async getCommunityMeters(period: string): Promise<number> {
    const row = await this.sql.queryFirstRow<{ meters: number }>(
      'SELECT meters FROM community_totals WHERE period = $1',
      [period],
    );
    return row?.meters ?? 0;
  }

  /** Returns the month's community metres and blocks changes to them until the transaction ends. */
  async lockCommunityMeters(month: Month): Promise<number> {
    const row = await this.sql.queryRequiredRow<{ meters: number }>(
      `INSERT INTO community_totals AS total (period) VALUES ($1)
       ON CONFLICT (period) DO UPDATE SET meters = total.meters RETURNING meters`,
      [month],
    );
    return row.meters;
  }

  getMonthStanding(userId: string, month: Month): Promise<MonthStanding> {
    return this.sql.queryRequiredRow(
      `SELECT own.meters,
         CASE WHEN own.meters > 0 THEN ${buildHigherUserCount('$2', 'own.meters')} + 1 END AS rank,
         (SELECT meters FROM user_totals WHERE period = $2 AND meters > 0
          ORDER BY meters DESC OFFSET ${TOP_DRAW_MAX_RANK - 1} LIMIT 1) AS "cutoffMeters"
       FROM (SELECT coalesce(sum(meters), 0)::bigint AS meters FROM user_totals
             WHERE user_id = $1 AND period = $2) AS own`,
      [userId, month],
    );
  }
}
