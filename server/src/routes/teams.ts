import { idSchema, teamJoinRequestSchema, teamNameRequestSchema } from '@goodspoke/core';
import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { getAuthenticatedUser } from '../middleware/authentication';
import { joinTeam, leaveTeam, removeMember } from '../services/memberships';
import { createTeam, getCurrentTeam, renameCurrentTeam } from '../services/teams';
import { parseInput } from './input';

const memberParameterSchema = z.object({ userId: idSchema });

export function createTeamsRouter(dependencies: Dependencies): Router {
  return Router()
    .post('/', async (request, response) => {
      const { name } = parseInput(teamNameRequestSchema, request.body);
      response
        .status(201)
        .json(await createTeam(dependencies, getAuthenticatedUser(request).id, name));
    })
    .post('/join', async (request, response) => {
      const { joinCode } = parseInput(teamJoinRequestSchema, request.body);
      response.json(await joinTeam(dependencies, getAuthenticatedUser(request).id, joinCode));
    })
    .post('/leave', async (request, response) => {
      await leaveTeam(dependencies, getAuthenticatedUser(request).id);
      response.sendStatus(204);
    })
    .get('/current', async (request, response) => {
      response.json(await getCurrentTeam(dependencies, getAuthenticatedUser(request)));
    })
    .put('/current', async (request, response) => {
      const { name } = parseInput(teamNameRequestSchema, request.body);
      response.json(await renameCurrentTeam(dependencies, getAuthenticatedUser(request), name));
    })
    .delete('/current/members/:userId', async (request, response) => {
      const { userId } = parseInput(memberParameterSchema, request.params);
      await removeMember(dependencies, getAuthenticatedUser(request), userId);
      response.sendStatus(204);
    });
}
