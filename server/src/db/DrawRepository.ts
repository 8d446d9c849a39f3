import type { SqlClient } from './SqlClient';

export class DrawRepository {
  constructor(private readonly sql: SqlClient) {}
}
