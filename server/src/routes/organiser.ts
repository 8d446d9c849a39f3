import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createOrganiserRouter(_dependencies: Dependencies): Router {
  return Router();
}
