import type { AuditLogPage } from '@goodspoke/core';
import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { listAuditEntries } from '../../services/auditLog';
import { createCursorSchema, parseInput } from '../input';

export const auditLogQuerySchema = z.object({ cursor: createCursorSchema(z.int()) });

export function createAdminAuditLogRouter(dependencies: Dependencies): Router {
  return Router().get('/audit-log', async (request, response) => {
    const { cursor } = parseInput(auditLogQuerySchema, request.query);
    const { items, nextCursor } = await listAuditEntries(dependencies, cursor);
    response.json({ entries: items, nextCursor } satisfies AuditLogPage);
  });
}
