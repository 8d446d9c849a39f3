import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createTeamsRouter(_dependencies: Dependencies): Router {
  return Router();
}
