import type { Trail } from '@goodspoke/core';
import type { SqlClient } from './SqlClient';

export class TrailRepository {
  constructor(private readonly sql: SqlClient) {}

  /** Makes `trail` current, also when that version was published before. */
  async publishTrail(trail: Trail): Promise<void> {
    await this.sql.executeStatement(
      `INSERT INTO trail_versions (version, segments) VALUES ($1, $2)
       ON CONFLICT (version) DO UPDATE SET publication_order = excluded.publication_order`,
      [trail.version, JSON.stringify(trail.segments)],
    );
  }

  async findCurrentVersion(): Promise<string | null> {
    const row = await this.sql.queryFirstRow<{ version: string }>(
      'SELECT version FROM trail_versions ORDER BY publication_order DESC LIMIT 1',
    );
    return row?.version ?? null;
  }

  findByVersion(version: string): Promise<Trail | null> {
    return this.sql.queryFirstRow(
      'SELECT version, segments FROM trail_versions WHERE version = $1',
      [version],
    );
  }
}
