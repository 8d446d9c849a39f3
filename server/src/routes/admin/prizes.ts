import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createAdminPrizesRouter(_dependencies: Dependencies): Router {
  return Router();
}
