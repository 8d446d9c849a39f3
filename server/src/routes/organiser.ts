import { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function createOrganiserRouter({ config }: Dependencies): Router {
  return Router().get('/', (_request, response) => {
    response.json(config.organiser);
  });
}
