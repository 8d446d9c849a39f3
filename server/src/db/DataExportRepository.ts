import type { SqlClient } from './SqlClient';

export class DataExportRepository {
  constructor(private readonly sql: SqlClient) {}
}
