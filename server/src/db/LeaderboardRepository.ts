import type { SqlClient } from './SqlClient';

export class LeaderboardRepository {
  constructor(private readonly sql: SqlClient) {}
}
