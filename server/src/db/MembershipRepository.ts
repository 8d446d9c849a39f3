import type { SqlClient } from './SqlClient';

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
}
