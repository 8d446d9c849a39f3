import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createLeaderboardRouter(_dependencies: Dependencies): Router {
  return Router();
}
