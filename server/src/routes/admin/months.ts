import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createAdminMonthsRouter(_dependencies: Dependencies): Router {
  return Router();
}
