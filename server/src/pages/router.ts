import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createPagesRouter(_dependencies: Dependencies): Router {
  return Router();
}
