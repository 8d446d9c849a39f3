import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createAdminGuideRouter(_dependencies: Dependencies): Router {
  return Router();
}
