import { drawKeySchema, redrawRequestSchema } from '@goodspoke/core';
import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { getAuthenticatedUser } from '../../middleware/authentication';
import { getDrawDetail } from '../../services/drawDetail';
import { runDraw } from '../../services/draws';
import { redrawPrize } from '../../services/redraws';
import { parseIdParameter, parseInput } from '../input';

export function createAdminDrawsRouter(dependencies: Dependencies): Router {
  return Router()
    .get('/months/:month/draws/:draw', async (request, response) => {
      response.json(await getDrawDetail(dependencies, parseInput(drawKeySchema, request.params)));
    })
    .post('/months/:month/draws/:draw', async (request, response) => {
      const key = parseInput(drawKeySchema, request.params);
      await runDraw(dependencies, getAuthenticatedUser(request).id, key);
      response.json(await getDrawDetail(dependencies, key));
    })
    .post('/prizes/:id/redraw', async (request, response) => {
      const actorId = getAuthenticatedUser(request).id;
      const input = parseInput(redrawRequestSchema, request.body);
      response.json(await redrawPrize(dependencies, actorId, parseIdParameter(request), input));
    });
}
