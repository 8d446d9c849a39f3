import type { Month } from '@goodspoke/core';
import type { SqlClient } from './SqlClient';
import type { TeamDistances } from './TeamRepository';
import { ALL_TIME_PERIOD } from './TotalRepository';

export interface MemberRecord extends TeamDistances {
  userId: string;
  displayName: string | null;
}

export class MembershipRepository {
  constructor(private readonly sql: SqlClient) {}

  /** Returns the team that the user belonged to at `time`. */
  async findTeamIdAt(userId: string, time: string): Promise<string | null> {
    const row = await this.sql.queryFirstRow<{ teamId: string }>(
      `SELECT team_id AS "teamId" FROM memberships
       WHERE user_id = $1 AND joined_at <= $2 AND (left_at IS NULL OR left_at > $2)`,
      [userId, time],
    );
    return row?.teamId ?? null;
  }

  /** Returns the user's current and former teams. */
  async listTeamIds(userId: string): Promise<string[]> {
    const rows = await this.sql.queryRows<{ teamId: string }>(
      'SELECT DISTINCT team_id AS "teamId" FROM memberships WHERE user_id = $1',
      [userId],
    );
    return rows.map((row) => row.teamId);
  }

  /** Returns the current members and their contributions, longest-standing first. */
  listMembers(teamId: string, month: Month): Promise<MemberRecord[]> {
    return this.sql.queryRows(
      `SELECT users.id AS "userId", users.display_name AS "displayName",
         coalesce(monthly.meters, 0) AS "monthMeters", coalesce(all_time.meters, 0) AS "allTimeMeters"
       FROM memberships
       JOIN users ON users.id = memberships.user_id
       LEFT JOIN member_totals AS monthly
         ON (monthly.team_id, monthly.user_id, monthly.period) = ($1, users.id, $2)
       LEFT JOIN member_totals AS all_time
         ON (all_time.team_id, all_time.user_id, all_time.period) = ($1, users.id, $3)
       WHERE memberships.team_id = $1 AND left_at IS NULL
       ORDER BY joined_at, memberships.id`,
      [teamId, month, ALL_TIME_PERIOD],
    );
  }

  async openMembership(teamId: string, userId: string, joinedAt: string): Promise<void> {
    await this.sql.executeStatement(
      'INSERT INTO memberships (team_id, user_id, joined_at) VALUES ($1, $2, $3)',
      [teamId, userId, joinedAt],
    );
  }

  async closeMembership(userId: string, leftAt: string): Promise<void> {
    await this.sql.executeStatement(
      'UPDATE memberships SET left_at = $2 WHERE user_id = $1 AND left_at IS NULL',
      [userId, leftAt],
    );
  }
}
