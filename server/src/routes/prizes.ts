import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createPrizesRouter(_dependencies: Dependencies): Router {
  return Router();
}
