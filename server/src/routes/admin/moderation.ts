import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createAdminModerationRouter(_dependencies: Dependencies): Router {
  return Router();
}
