import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createImagesRouter(_dependencies: Dependencies): Router {
  return Router();
}
