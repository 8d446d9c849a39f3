import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createAdminAuditLogRouter(_dependencies: Dependencies): Router {
  return Router();
}
