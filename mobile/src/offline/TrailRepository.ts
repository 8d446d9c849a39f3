import type { Trail } from '@goodspoke/core';
import type { SqlDatabase } from '../platform/storage';

/** Holds the latest line that the server has confirmed. */
export class TrailRepository {
  constructor(private readonly database: SqlDatabase) {}

  async findTrail(): Promise<Trail | null> {
    const [row] = await this.database.queryRows<{ trail_json: string }>(
      'SELECT trail_json FROM trail',
    );
    return row ? (JSON.parse(row.trail_json) as Trail) : null;
  }

  replaceTrail(trail: Trail): Promise<void> {
    return this.database.executeBatch([
      ['INSERT OR REPLACE INTO trail VALUES (1, ?)', [JSON.stringify(trail)]],
    ]);
  }
}
