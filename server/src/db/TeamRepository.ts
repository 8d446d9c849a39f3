import type { SqlClient } from './SqlClient';

export class TeamRepository {
  constructor(private readonly sql: SqlClient) {}

  /** Locks in id order, because concurrent transactions deadlock otherwise. Returns the ids that exist. */
  async lockByIds(teamIds: string[]): Promise<string[]> {
    const rows = await this.sql.queryRows<{ id: string }>(
      'SELECT id FROM teams WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
      [teamIds],
    );
    return rows.map((row) => row.id);
  }
}
