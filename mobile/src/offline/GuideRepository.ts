import type { Guide, GuideEntry } from '@goodspoke/core';
import type { SqlDatabase, SqlStatement } from '../platform/storage';
import { Mutex } from '../utils/Mutex';

/** The phone's copy of the guide, shared by all users. One row per entry or image keeps rows below Android's 2 MB limit. */
export class GuideRepository {
  private readonly updateMutex = new Mutex();

  constructor(private readonly database: SqlDatabase) {}

  /** Returns null if the guide has never been downloaded. */
  async listEntries(): Promise<GuideEntry[] | null> {
    if ((await this.findVersion()) === null) return null;
    const rows = await this.database.queryRows<{ entry_json: string }>(
      'SELECT entry_json FROM guide_entries ORDER BY entry_index',
    );
    return rows.map((row) => JSON.parse(row.entry_json) as GuideEntry);
  }

  /**
   * Stores the result of `fetchGuide`, unless it is null. Calls run one at a time, so a slow
   * response cannot overwrite a newer one.
   */
  updateGuide(fetchGuide: (storedVersion: string | null) => Promise<Guide | null>): Promise<void> {
    return this.updateMutex.runExclusive(async () => {
      const guide = await fetchGuide(await this.findVersion());
      if (!guide) return;
      await this.database.executeBatch([
        ['INSERT OR REPLACE INTO guide_version VALUES (1, ?)', [guide.version]],
        ['DELETE FROM guide_entries'],
        ...guide.entries.map((entry, index): SqlStatement => [
          'INSERT INTO guide_entries VALUES (?, ?, ?)',
          [index, entry.imageUrl, JSON.stringify(entry)],
        ]),
        [
          `DELETE FROM guide_images WHERE NOT EXISTS
             (SELECT 1 FROM guide_entries WHERE image_url = guide_images.url)`,
        ],
      ]);
    });
  }

  async listMissingImageUrls(): Promise<string[]> {
    const rows = await this.database.queryRows<{ image_url: string }>(
      `SELECT image_url FROM guide_entries
       WHERE image_url IS NOT NULL AND image_url NOT IN (SELECT url FROM guide_images)
       GROUP BY image_url ORDER BY min(entry_index)`,
    );
    return rows.map((row) => row.image_url);
  }

  async findImageDataUri(imageUrl: string): Promise<string | null> {
    const [row] = await this.database.queryRows<{ data_uri: string }>(
      'SELECT data_uri FROM guide_images WHERE url = ?',
      [imageUrl],
    );
    return row?.data_uri ?? null;
  }

  insertImage(imageUrl: string, dataUri: string): Promise<void> {
    return this.database.executeBatch([
      ['INSERT OR REPLACE INTO guide_images VALUES (?, ?)', [imageUrl, dataUri]],
    ]);
  }

  private async findVersion(): Promise<string | null> {
    const [row] = await this.database.queryRows<{ version: string }>(
      'SELECT version FROM guide_version',
    );
    return row?.version ?? null;
  }
}
