import type { Month, Team } from '@goodspoke/core';
import { buildSelectList, type SqlClient } from './SqlClient';
import { ALL_TIME_PERIOD } from './TotalRepository';

export interface TeamRecord extends Pick<
  Team,
  'id' | 'name' | 'joinCode' | 'captainId' | 'createdAt'
> {
  /** `name` in the form that is compared for uniqueness. */
  nameKey: string;
}

export interface TeamDistances {
  monthMeters: number;
  allTimeMeters: number;
}

const TEAM_FIELDS = ['id', 'name', 'nameKey', 'joinCode', 'captainId', 'createdAt'] as const;
const SELECT_TEAMS = `SELECT ${buildSelectList('teams', TEAM_FIELDS)} FROM teams`;

export class TeamRepository {
  constructor(private readonly sql: SqlClient) {}

  findById(teamId: string): Promise<TeamRecord | null> {
    return this.sql.queryFirstRow(`${SELECT_TEAMS} WHERE id = $1`, [teamId]);
  }

  findByNameKey(nameKey: string): Promise<TeamRecord | null> {
    return this.sql.queryFirstRow(`${SELECT_TEAMS} WHERE name_key = $1`, [nameKey]);
  }

  findByJoinCode(joinCode: string): Promise<TeamRecord | null> {
    return this.sql.queryFirstRow(`${SELECT_TEAMS} WHERE join_code = $1`, [joinCode]);
  }

  lockById(teamId: string): Promise<TeamRecord | null> {
    return this.sql.queryFirstRow(`${SELECT_TEAMS} WHERE id = $1 FOR NO KEY UPDATE`, [teamId]);
  }

  /** Returns null also if the previous lock holder replaced the code. */
  lockByJoinCode(joinCode: string): Promise<TeamRecord | null> {
    return this.sql.queryFirstRow(`${SELECT_TEAMS} WHERE join_code = $1 FOR NO KEY UPDATE`, [
      joinCode,
    ]);
  }

  /** Locks in id order, because concurrent transactions deadlock otherwise. Returns the ids that exist. */
  async lockByIds(teamIds: string[]): Promise<string[]> {
    const rows = await this.sql.queryRows<{ id: string }>(
      'SELECT id FROM teams WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
      [teamIds],
    );
    return rows.map((row) => row.id);
  }

  /** Serialises transactions that claim `nameKey`, whether or not a team has it yet. */
  async lockNameKey(nameKey: string): Promise<void> {
    await this.sql.executeStatement(
      "SELECT pg_advisory_xact_lock(hashtext('teams.name_key'), hashtext($1))",
      [nameKey],
    );
  }

  async insertTeam(record: TeamRecord): Promise<void> {
    await this.sql.insertRecord('teams', TEAM_FIELDS, record);
  }

  /** Writes every mutable field; the caller holds the team's lock. */
  async updateTeam({ id, name, nameKey, joinCode, captainId }: TeamRecord): Promise<void> {
    await this.sql.executeStatement(
      'UPDATE teams SET name = $2, name_key = $3, join_code = $4, captain_id = $5 WHERE id = $1',
      [id, name, nameKey, joinCode, captainId],
    );
  }

  /** Foreign keys delete the team's memberships and totals, and detach its journeys. */
  async deleteById(teamId: string): Promise<void> {
    await this.sql.executeStatement('DELETE FROM teams WHERE id = $1', [teamId]);
  }

  getDistances(teamId: string, month: Month): Promise<TeamDistances> {
    return this.sql.queryRequiredRow(
      `SELECT coalesce(max(meters) FILTER (WHERE period = $2), 0) AS "monthMeters",
         coalesce(max(meters) FILTER (WHERE period = $3), 0) AS "allTimeMeters"
       FROM team_totals WHERE team_id = $1 AND period IN ($2, $3)`,
      [teamId, month, ALL_TIME_PERIOD],
    );
  }
}
