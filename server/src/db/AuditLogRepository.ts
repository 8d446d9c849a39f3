import type { AuditAction, AuditDetails, AuditEntry } from '@goodspoke/core';
import type { SqlClient } from './SqlClient';

export interface AuditRecord {
  actorId: string | null;
  subjectUserId: string | null;
  action: AuditAction;
  details: AuditDetails[AuditAction];
  createdAt: string;
}

const AUDIT_FIELDS = ['actorId', 'subjectUserId', 'action', 'details', 'createdAt'] as const;

export class AuditLogRepository {
  constructor(private readonly sql: SqlClient) {}

  async insertEntry(record: AuditRecord): Promise<void> {
    await this.sql.insertRecord('audit_log', AUDIT_FIELDS, record);
  }

  /** Returns up to `limit` entries older than `beforeId`, newest first. */
  listEntries(beforeId: number | null, limit: number): Promise<AuditEntry[]> {
    return this.sql.queryRows(
      `SELECT entry.id, action, details, entry.created_at AS "createdAt", subject_user_id AS "subjectUserId",
         coalesce(actor.display_name, actor.auth_subject) AS "actorName",
         coalesce(subject.display_name, subject.auth_subject, teams.name) AS "subjectName"
       FROM audit_log AS entry
       LEFT JOIN users AS actor ON actor.id = actor_id
       LEFT JOIN users AS subject ON subject.id = subject_user_id
       LEFT JOIN teams ON teams.id = (details ->> 'teamId')::uuid
       WHERE $1::bigint IS NULL OR entry.id < $1
       ORDER BY entry.id DESC LIMIT $2`,
      [beforeId, limit],
    );
  }
}
