import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createAdminReportRouter(_dependencies: Dependencies): Router {
  return Router();
}
