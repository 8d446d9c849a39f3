import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createHealthRouter({ database }: Dependencies): Router {
  return Router().get('/', async (_request, response) => {
    await database.checkConnection();
    response.sendStatus(204);
  });
}
