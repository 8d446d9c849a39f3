import { idSchema, leaderboardFilterSchema } from '@goodspoke/core';
import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { getAuthenticatedUser } from '../middleware/authentication';
import { getLeaderboardPage } from '../services/leaderboards';
import { createCursorSchema, parseInput } from './input';

export const leaderboardQuerySchema = z.object({
  scope: leaderboardFilterSchema.shape.scope.default('user'),
  period: leaderboardFilterSchema.shape.period.default('month'),
  cursor: createCursorSchema(z.object({ meters: z.int().positive(), refId: idSchema })),
});

export function createLeaderboardRouter(dependencies: Dependencies): Router {
  return Router().get('/', async (request, response) => {
    const { cursor, ...filter } = parseInput(leaderboardQuerySchema, request.query);
    response.json(
      await getLeaderboardPage(dependencies, getAuthenticatedUser(request), filter, cursor),
    );
  });
}
