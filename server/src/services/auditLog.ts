import { AUDIT_LOG_PAGE_SIZE, type AuditEntry } from '@goodspoke/core';
import type { Dependencies } from '../dependencies';
import { buildPage, type Page } from './pagination';

export async function listAuditEntries(
  { database }: Dependencies,
  beforeId: number | null,
): Promise<Page<AuditEntry>> {
  const entries = await database.auditLog.listEntries(beforeId, AUDIT_LOG_PAGE_SIZE + 1);
  return buildPage(entries, AUDIT_LOG_PAGE_SIZE, (entry) => entry.id);
}
