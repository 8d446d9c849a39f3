import type { SqlClient } from './SqlClient';

export class GuideRepository {
  constructor(private readonly sql: SqlClient) {}
}
