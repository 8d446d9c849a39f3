import type { SqlClient } from './SqlClient';

interface ImageRecord {
  id: string;
  content: Buffer;
  createdAt: string;
}

export class ImageRepository {
  constructor(private readonly sql: SqlClient) {}

  async insertImage(record: ImageRecord): Promise<void> {
    await this.sql.insertRecord('images', ['id', 'content', 'createdAt'], record);
  }

  async hasImage(id: string): Promise<boolean> {
    return (await this.sql.queryFirstRow('SELECT 1 FROM images WHERE id = $1', [id])) !== null;
  }

  async findContent(id: string): Promise<Buffer | null> {
    const row = await this.sql.queryFirstRow<{ content: Buffer }>(
      'SELECT content FROM images WHERE id = $1',
      [id],
    );
    return row?.content ?? null;
  }

  /** Among the images that no entry references, deletes `detachedImageId` and those created before `createdBefore`. */
  async deleteUnreferenced(createdBefore: string, detachedImageId: string | null): Promise<void> {
    await this.sql.executeStatement(
      `DELETE FROM images WHERE (created_at < $1 OR id = $2)
       AND NOT EXISTS (SELECT 1 FROM guide_entries WHERE image_id = images.id)`,
      [createdBefore, detachedImageId],
    );
  }
}
