import { userUpdateSchema } from '@goodspoke/core';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getAuthenticatedUser } from '../middleware/authentication';
import { getUserStats } from '../services/stats';
import { updateProfile } from '../services/users';
import { parseInput } from './input';

export function createMeRouter(dependencies: Dependencies): Router {
  return Router()
    .get('/', (request, response) => {
      response.json(getAuthenticatedUser(request));
    })
    .put('/', async (request, response) => {
      const update = parseInput(userUpdateSchema, request.body);
      response.json(await updateProfile(dependencies, getAuthenticatedUser(request).id, update));
    })
    .get('/stats', async (request, response) => {
      response.json(await getUserStats(dependencies, getAuthenticatedUser(request)));
    });
}
