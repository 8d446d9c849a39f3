import type { SqlClient } from './SqlClient';

export interface RefreshTokenRecord {
  tokenHash: string;
  /** The hash of the token that was exchanged for this one. */
  parentHash: string | null;
  /** Shared by every token that descends from one sign-in. */
  familyId: string;
  userId: string;
  expiresAt: string;
}

const TOKEN_FIELDS = ['tokenHash', 'parentHash', 'familyId', 'userId', 'expiresAt'] as const;

export class RefreshTokenRepository {
  constructor(private readonly sql: SqlClient) {}

  async insertToken(record: RefreshTokenRecord): Promise<void> {
    await this.sql.insertRecord('refresh_tokens', TOKEN_FIELDS, record);
  }

  /** Returns false if the token is unknown or has expired at `now`. */
  async extendExpiry(tokenHash: string, now: string, expiresAt: string): Promise<boolean> {
    const rowCount = await this.sql.executeStatement(
      'UPDATE refresh_tokens SET expires_at = $3 WHERE token_hash = $1 AND expires_at > $2',
      [tokenHash, now, expiresAt],
    );
    return rowCount > 0;
  }

  /** Deletes the family's tokens except `usedTokenHash` and its direct successors. */
  async deleteSuperseded(familyId: string, usedTokenHash: string): Promise<void> {
    await this.sql.executeStatement(
      `DELETE FROM refresh_tokens
       WHERE family_id = $1 AND token_hash <> $2 AND parent_hash IS DISTINCT FROM $2`,
      [familyId, usedTokenHash],
    );
  }

  async deleteFamily(familyId: string): Promise<void> {
    await this.sql.executeStatement('DELETE FROM refresh_tokens WHERE family_id = $1', [familyId]);
  }

  async deleteExpired(userId: string, now: string): Promise<void> {
    await this.sql.executeStatement(
      'DELETE FROM refresh_tokens WHERE user_id = $1 AND expires_at <= $2',
      [userId, now],
    );
  }
}
