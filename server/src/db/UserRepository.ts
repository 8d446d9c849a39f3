import type { User } from '@goodspoke/core';
import { buildSelectList, type SqlClient } from './SqlClient';

const USER_FIELDS = [
  'id',
  'authSubject',
  'displayName',
  'email',
  'weightKg',
  'units',
  'trackingMode',
  'role',
  'createdAt',
] as const;
const SELECT_USERS = `
  SELECT ${buildSelectList('users', USER_FIELDS)},
    (SELECT team_id FROM memberships WHERE user_id = users.id AND left_at IS NULL) AS "teamId"
  FROM users`;

export class UserRepository {
  constructor(private readonly sql: SqlClient) {}

  findById(userId: string): Promise<User | null> {
    return this.sql.queryFirstRow(`${SELECT_USERS} WHERE id = $1`, [userId]);
  }

  findByAuthSubject(authSubject: string): Promise<User | null> {
    return this.sql.queryFirstRow(`${SELECT_USERS} WHERE auth_subject = $1`, [authSubject]);
  }

  /** Returns false if the user does not exist. */
  async lockById(userId: string): Promise<boolean> {
    return (
      (await this.sql.executeStatement('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [
        userId,
      ])) > 0
    );
  }

  /** Takes the lock that a foreign key to the user needs. Returns false if the user does not exist. */
  async lockAgainstDeletion(userId: string): Promise<boolean> {
    return (
      (await this.sql.executeStatement('SELECT FROM users WHERE id = $1 FOR KEY SHARE', [userId])) >
      0
    );
  }

  /** Takes the lock that `deleteById` needs. Upgrading a weaker lock later would break the lock order. */
  async lockForDeletion(userId: string): Promise<void> {
    // Deletions run one at a time: two that anonymise the same redraw or audit log row can deadlock.
    await this.sql.executeStatement("SELECT pg_advisory_xact_lock('users'::regclass::bigint)");
    await this.sql.executeStatement('SELECT FROM users WHERE id = $1 FOR UPDATE', [userId]);
  }

  /** Does nothing if `user.authSubject` already has an account. */
  async insertIfAbsent(user: User): Promise<void> {
    await this.sql.insertRecord(
      'users',
      USER_FIELDS,
      user,
      'ON CONFLICT (auth_subject) DO NOTHING',
    );
  }

  /** Writes every mutable field; the caller holds the user's lock. */
  async updateUser(user: User): Promise<void> {
    await this.sql.executeStatement(
      `UPDATE users
       SET display_name = $2, email = $3, weight_kg = $4, units = $5, tracking_mode = $6, role = $7
       WHERE id = $1`,
      [
        user.id,
        user.displayName,
        user.email,
        user.weightKg,
        user.units,
        user.trackingMode,
        user.role,
      ],
    );
  }

  /** Overwrites the reasons for redrawing the user's prizes: free text that can name them. */
  async redactRedrawReasons(userId: string, replacementText: string): Promise<void> {
    await this.sql.executeStatement(
      'UPDATE redraws SET reason = $2 WHERE previous_winner_id = $1',
      [userId, replacementText],
    );
  }

  /** Foreign keys delete or anonymise the user's other rows. */
  async deleteById(userId: string): Promise<void> {
    await this.sql.executeStatement('DELETE FROM users WHERE id = $1', [userId]);
  }
}
