import type { SqlClient } from './SqlClient';

export class ReportRepository {
  constructor(private readonly sql: SqlClient) {}
}
