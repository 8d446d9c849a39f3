import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { getAuthenticatedUser } from '../middleware/authentication';
import { deleteAccount } from '../services/accountDeletion';
import { requestDataExport } from '../services/dataExport';

export function createAccountRouter(dependencies: Dependencies): Router {
  return Router()
    .delete('/', async (request, response) => {
      await deleteAccount(dependencies, getAuthenticatedUser(request).id);
      response.sendStatus(204);
    })
    .post('/export', async (request, response) => {
      await requestDataExport(dependencies, getAuthenticatedUser(request).id);
      response.status(202).end();
    });
}
