import type { AuditAction, AuditDetails } from '@goodspoke/core';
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
}
