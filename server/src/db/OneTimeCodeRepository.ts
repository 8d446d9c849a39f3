import { buildSelectList, type SqlClient } from './SqlClient';

export interface OneTimeCodeRecord {
  subjectHash: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: string;
}

const CODE_FIELDS = ['subjectHash', 'codeHash', 'attemptCount', 'expiresAt'] as const;
const CODE_COLUMNS = buildSelectList('one_time_codes', CODE_FIELDS);

export class OneTimeCodeRepository {
  constructor(private readonly sql: SqlClient) {}

  async upsertCode(record: OneTimeCodeRecord): Promise<void> {
    await this.sql.insertRecord(
      'one_time_codes',
      CODE_FIELDS,
      record,
      `ON CONFLICT (subject_hash) DO UPDATE SET code_hash = excluded.code_hash,
         attempt_count = excluded.attempt_count, expires_at = excluded.expires_at`,
    );
  }

  lockBySubjectHash(subjectHash: string): Promise<OneTimeCodeRecord | null> {
    return this.sql.queryFirstRow(
      `SELECT ${CODE_COLUMNS} FROM one_time_codes WHERE subject_hash = $1 FOR UPDATE`,
      [subjectHash],
    );
  }

  async deleteBySubjectHash(subjectHash: string): Promise<void> {
    await this.sql.executeStatement('DELETE FROM one_time_codes WHERE subject_hash = $1', [
      subjectHash,
    ]);
  }

  async deleteExpired(now: string): Promise<void> {
    await this.sql.executeStatement('DELETE FROM one_time_codes WHERE expires_at <= $1', [now]);
  }
}
