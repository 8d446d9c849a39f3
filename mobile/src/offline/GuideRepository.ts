import type { SqlDatabase } from '../platform/storage';

export class GuideRepository {
  constructor(private readonly database: SqlDatabase) {}
}
