import { getMonth, monthSchema, prizeInputSchema, type PrizeList } from '@goodspoke/core';
import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getAuthenticatedUser } from '../../middleware/authentication';
import { createPrize, deletePrize, listPrizes, updatePrize } from '../../services/prizes';
import { parseIdParameter, parseInput } from '../input';

export const prizeListQuerySchema = z.object({ month: monthSchema.optional() });

export function createAdminPrizesRouter(dependencies: Dependencies): Router {
  const { database, clock } = dependencies;
  return Router()
    .get('/prizes', async (request, response) => {
      const { month } = parseInput(prizeListQuerySchema, request.query);
      const prizes = await listPrizes(database, month ?? getMonth(clock.getTimeMs()));
      response.json({ prizes } satisfies PrizeList);
    })
    .post('/prizes', async (request, response) => {
      const actorId = getAuthenticatedUser(request).id;
      const input = parseInput(prizeInputSchema, request.body);
      response.status(201).json(await createPrize(dependencies, actorId, input));
    })
    .put('/prizes/:id', async (request, response) => {
      const actorId = getAuthenticatedUser(request).id;
      const input = parseInput(prizeInputSchema, request.body);
      response.json(await updatePrize(dependencies, actorId, parseIdParameter(request), input));
    })
    .delete('/prizes/:id', async (request, response) => {
      await deletePrize(dependencies, getAuthenticatedUser(request).id, parseIdParameter(request));
      response.sendStatus(204);
    });
}
