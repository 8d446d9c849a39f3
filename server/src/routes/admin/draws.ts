import { Router } from 'express';
import type { Dependencies } from '../../dependencies';

export function createAdminDrawsRouter(_dependencies: Dependencies): Router {
  return Router();
}
