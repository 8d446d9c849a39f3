import type { SqlClient } from './SqlClient';

export class ModerationRepository {
  constructor(private readonly sql: SqlClient) {}
}
