import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getAuthenticatedUser } from '../middleware/authentication';
import { getCurrentChallenge } from '../services/challenges';

export function createChallengeRouter(dependencies: Dependencies): Router {
  return Router().get('/current', async (request, response) => {
    response.json(await getCurrentChallenge(dependencies, getAuthenticatedUser(request).id));
  });
}
