import { type Month, type MonthStanding, TOP_DRAW_MAX_RANK } from '@goodspoke/core';
import type { SqlClient } from './SqlClient';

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

const WITH_DELTAS = `
  WITH deltas (user_id, team_id, period, meters, journey_count) AS (
    SELECT * FROM json_to_recordset($1)
      AS delta ("userId" uuid, "teamId" uuid, period text, meters bigint, "journeyCount" integer)
  )`;

/** Builds a statement that adds `deltas`, grouped and locked in key order, to `tableName`. */
function buildUpsert(tableName: string, keyColumns: string, columnPrefix = ''): string {
  const meters = `${columnPrefix}meters`;
  const journeyCount = `${columnPrefix}journey_count`;
  return `
    INSERT INTO ${tableName} AS total (${keyColumns}, ${meters}, ${journeyCount})
    SELECT ${keyColumns}, sum(meters), sum(journey_count) FROM deltas
    WHERE (${keyColumns}) IS NOT NULL GROUP BY ${keyColumns} ORDER BY ${keyColumns}
    ON CONFLICT (${keyColumns}) DO UPDATE SET
      ${meters} = total.${meters} + excluded.${meters},
      ${journeyCount} = total.${journeyCount} + excluded.${journeyCount}`;
}

const ADD_TO_USERS_AND_TEAMS = `${WITH_DELTAS},
  team_rows AS (${buildUpsert('team_totals', 'team_id, period')}),
  member_rows AS (${buildUpsert('member_totals', 'team_id, user_id, period')})
  ${buildUpsert('user_totals', 'user_id, period')}`;
const ADD_TO_COMMUNITY = `${WITH_DELTAS} ${buildUpsert('community_totals', 'period')}`;
const ADD_TO_ANONYMOUS = `${WITH_DELTAS} ${buildUpsert('community_totals', 'period', 'anonymous_')}`;

/** Only `updateTotals` in services/totals.ts calls the `addTo` methods. */
export class TotalRepository {
  constructor(private readonly sql: SqlClient) {}

  async addToUsersAndTeams(deltas: TotalDelta[]): Promise<void> {
    await this.sql.executeStatement(ADD_TO_USERS_AND_TEAMS, [JSON.stringify(deltas)]);
  }

  async addToCommunity(deltas: TotalDelta[]): Promise<void> {
    await this.sql.executeStatement(ADD_TO_COMMUNITY, [JSON.stringify(deltas)]);
  }

  async addToAnonymous(deltas: TotalDelta[]): Promise<void> {
    await this.sql.executeStatement(ADD_TO_ANONYMOUS, [JSON.stringify(deltas)]);
  }

  /** Returns the user's totals in period order. */
  listByUser(userId: string): Promise<PeriodTotal[]> {
    return this.sql.queryRows(
      `SELECT period, meters, journey_count AS "journeyCount" FROM user_totals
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
         CASE WHEN own.meters > 0 THEN
           (SELECT count(*) + 1 FROM user_totals WHERE period = $2 AND meters > own.meters)
         END AS rank,
         (SELECT meters FROM user_totals WHERE period = $2 AND meters > 0
          ORDER BY meters DESC OFFSET ${TOP_DRAW_MAX_RANK - 1} LIMIT 1) AS "cutoffMeters"
       FROM (SELECT coalesce(sum(meters), 0)::bigint AS meters FROM user_totals
             WHERE user_id = $1 AND period = $2) AS own`,
      [userId, month],
    );
  }
}
