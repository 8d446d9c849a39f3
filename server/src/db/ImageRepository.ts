import type { SqlClient } from './SqlClient';

export class ImageRepository {
  constructor(private readonly sql: SqlClient) {}
}
