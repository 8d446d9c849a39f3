import { guideEntryCreationSchema, guideEntryInputSchema, guideOrderSchema } from '@goodspoke/core';
import { Router } from 'express';
import type { Dependencies } from '../../dependencies';
import { getAuthenticatedUser } from '../../middleware/authentication';
import { readUploadedFile } from '../../middleware/imageUpload';
import {
  createGuideEntry,
  deleteGuideEntry,
  reorderGuideSection,
  updateGuideEntry,
} from '../../services/guide';
import { uploadImage } from '../../services/images';
import { parseIdParameter, parseInput } from '../input';

export function createAdminGuideRouter(dependencies: Dependencies): Router {
  return Router()
    .post('/guide', async (request, response) => {
      const input = parseInput(guideEntryCreationSchema, request.body);
      const actorId = getAuthenticatedUser(request).id;
      response.status(201).json(await createGuideEntry(dependencies, actorId, input));
    })
    .put('/guide/order', async (request, response) => {
      const order = parseInput(guideOrderSchema, request.body);
      await reorderGuideSection(dependencies, getAuthenticatedUser(request).id, order);
      response.sendStatus(204);
    })
    .put('/guide/:id', async (request, response) => {
      const entryId = parseIdParameter(request);
      const input = parseInput(guideEntryInputSchema, request.body);
      const actorId = getAuthenticatedUser(request).id;
      response.json(await updateGuideEntry(dependencies, actorId, entryId, input));
    })
    .delete('/guide/:id', async (request, response) => {
      const entryId = parseIdParameter(request);
      await deleteGuideEntry(dependencies, getAuthenticatedUser(request).id, entryId);
      response.sendStatus(204);
    })
    .post('/images', async (request, response) => {
      const file = await readUploadedFile(request, response);
      const actorId = getAuthenticatedUser(request).id;
      response.status(201).json(await uploadImage(dependencies, actorId, file));
    });
}
