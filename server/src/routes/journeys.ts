import { type JourneyPage, journeyUploadSchema } from '@goodspoke/core';
import { Router } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { getAuthenticatedUser } from '../middleware/authentication';
import { deleteJourney, listJourneys, uploadJourney } from '../services/journeys';
import { createCursorSchema, parseIdParameter, parseInput } from './input';

export const journeyListQuerySchema = z.object({
  // PostgreSQL rejects year 0, which ISO 8601 allows.
  cursor: createCursorSchema(
    z.object({
      startedAt: z.iso.datetime({ precision: 3 }).regex(/^[1-9]/),
      id: journeyUploadSchema.shape.id,
    }),
  ),
});

export function createJourneysRouter(dependencies: Dependencies): Router {
  return Router()
    .post('/', async (request, response) => {
      const upload = parseInput(journeyUploadSchema, request.body);
      const { journey, isCreated } = await uploadJourney(
        dependencies,
        getAuthenticatedUser(request).id,
        upload,
      );
      response.status(isCreated ? 201 : 200).json(journey);
    })
    .get('/', async (request, response) => {
      const { cursor } = parseInput(journeyListQuerySchema, request.query);
      const { items, nextCursor } = await listJourneys(
        dependencies,
        getAuthenticatedUser(request).id,
        cursor,
      );
      response.json({ journeys: items, nextCursor } satisfies JourneyPage);
    })
    .delete('/:id', async (request, response) => {
      await deleteJourney(
        dependencies,
        getAuthenticatedUser(request).id,
        parseIdParameter(request),
      );
      response.sendStatus(204);
    });
}
