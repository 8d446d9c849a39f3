import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getAuthenticatedUser } from '../middleware/authentication';
import { getPrizeOverview } from '../services/prizeOverview';

export function createPrizesRouter(dependencies: Dependencies): Router {
  return Router().get('/', async (request, response) => {
    response.json(await getPrizeOverview(dependencies, getAuthenticatedUser(request).id));
  });
}
