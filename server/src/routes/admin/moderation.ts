import {
  idSchema,
  type JourneyPage,
  journeyRejectionSchema,
  type ModeratedTeamPage,
  type ModeratedUserPage,
  searchQuerySchema,
  teamNameRequestSchema,
  userRenameSchema,
} from '@goodspoke/core';
import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { getAuthenticatedUser } from '../../middleware/authentication';
import { getJourneyAsAdmin, rejectJourney } from '../../services/journeyRejection';
import { listJourneys } from '../../services/journeys';
import {
  getModeratedUser,
  renameTeamAsAdmin,
  renameUserAsAdmin,
  searchTeams,
  searchUsers,
} from '../../services/moderation';
import { createCursorSchema, parseIdParameter, parseInput } from '../input';
import { journeyListQuerySchema } from '../journeys';

export const searchOptionsSchema = z.object({
  query: searchQuerySchema.default(''),
  cursor: createCursorSchema(
    z.object({
      isInfixMatch: z.boolean(),
      // PostgreSQL rejects NUL in text.
      searchText: z.string().refine((text) => !text.includes('\0')),
      id: idSchema,
    }),
  ),
});

export function createAdminModerationRouter(dependencies: Dependencies): Router {
  return Router()
    .get('/users', async (request, response) => {
      const options = parseInput(searchOptionsSchema, request.query);
      const { items, nextCursor } = await searchUsers(dependencies, options);
      response.json({ users: items, nextCursor } satisfies ModeratedUserPage);
    })
    .get('/users/:id', async (request, response) => {
      response.json(await getModeratedUser(dependencies, parseIdParameter(request)));
    })
    .put('/users/:id', async (request, response) => {
      const userId = parseIdParameter(request);
      const { displayName } = parseInput(userRenameSchema, request.body);
      const actorId = getAuthenticatedUser(request).id;
      response.json(await renameUserAsAdmin(dependencies, actorId, userId, displayName));
    })
    .get('/users/:id/journeys', async (request, response) => {
      const { cursor } = parseInput(journeyListQuerySchema, request.query);
      const user = await getModeratedUser(dependencies, parseIdParameter(request));
      const { items, nextCursor } = await listJourneys(dependencies, user.id, cursor);
      response.json({ journeys: items, nextCursor } satisfies JourneyPage);
    })
    .get('/journeys/:id', async (request, response) => {
      response.json(await getJourneyAsAdmin(dependencies, parseIdParameter(request)));
    })
    .post('/journeys/:id/reject', async (request, response) => {
      const journeyId = parseIdParameter(request);
      const { reason } = parseInput(journeyRejectionSchema, request.body);
      const actorId = getAuthenticatedUser(request).id;
      response.json(await rejectJourney(dependencies, actorId, journeyId, reason));
    })
    .get('/teams', async (request, response) => {
      const options = parseInput(searchOptionsSchema, request.query);
      const { items, nextCursor } = await searchTeams(dependencies, options);
      response.json({ teams: items, nextCursor } satisfies ModeratedTeamPage);
    })
    .put('/teams/:id', async (request, response) => {
      const teamId = parseIdParameter(request);
      const { name } = parseInput(teamNameRequestSchema, request.body);
      const actorId = getAuthenticatedUser(request).id;
      response.json(await renameTeamAsAdmin(dependencies, actorId, teamId, name));
    });
}
