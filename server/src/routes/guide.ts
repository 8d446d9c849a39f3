import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createGuideRouter(_dependencies: Dependencies): Router {
  return Router();
}
