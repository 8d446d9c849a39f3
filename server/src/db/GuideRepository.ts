import type { GuideSection } from '@goodspoke/core';
import { buildSelectList, type SqlClient } from './SqlClient';

export interface GuideEntryRecord {
  id: string;
  section: GuideSection;
  title: string;
  body: string;
  imageId: string | null;
  sortOrder: number;
  updatedAt: string;
}

const FIELD_NAMES = [
  'id',
  'section',
  'title',
  'body',
  'imageId',
  'sortOrder',
  'updatedAt',
] as const;
const SELECT_LIST = buildSelectList('guide_entries', FIELD_NAMES);

export class GuideRepository {
  constructor(private readonly sql: SqlClient) {}

  /** Serialises writes to entries and images until the transaction ends. */
  async lockGuide(): Promise<void> {
    await this.sql.executeStatement("SELECT pg_advisory_xact_lock(hashtext('goodspoke_guide'))");
  }

  listEntries(): Promise<GuideEntryRecord[]> {
    return this.sql.queryRows(`SELECT ${SELECT_LIST} FROM guide_entries ORDER BY sort_order, id`);
  }

  findById(id: string): Promise<GuideEntryRecord | null> {
    return this.sql.queryFirstRow(`SELECT ${SELECT_LIST} FROM guide_entries WHERE id = $1`, [id]);
  }

  async upsertEntry(record: GuideEntryRecord): Promise<void> {
    await this.sql.insertRecord(
      'guide_entries',
      FIELD_NAMES,
      record,
      `ON CONFLICT (id) DO UPDATE SET
         section = excluded.section, title = excluded.title, body = excluded.body,
         image_id = excluded.image_id, sort_order = excluded.sort_order,
         updated_at = excluded.updated_at`,
    );
  }

  /** Sets each entry's `sortOrder` to its index in `entryIds`. */
  async updateSortOrders(entryIds: string[]): Promise<void> {
    await this.sql.executeStatement(
      'UPDATE guide_entries SET sort_order = array_position($1::uuid[], id) - 1 WHERE id = ANY($1)',
      [entryIds],
    );
  }

  async deleteEntry(id: string): Promise<void> {
    await this.sql.executeStatement('DELETE FROM guide_entries WHERE id = $1', [id]);
  }

  async isStarterInstalled(): Promise<boolean> {
    return (await this.sql.queryFirstRow('SELECT 1 FROM starter_guide_installation')) !== null;
  }

  async markStarterInstalled(): Promise<void> {
    await this.sql.executeStatement('INSERT INTO starter_guide_installation VALUES (true)');
  }
}
