import type { SqlClient } from './SqlClient';

export class PrizeRepository {
  constructor(private readonly sql: SqlClient) {}
}
