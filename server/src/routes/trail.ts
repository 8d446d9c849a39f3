import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { loadTrail } from '../services/trails';
import { sendVersionedJson } from './versionedJson';

export function createTrailRouter(dependencies: Dependencies): Router {
  return Router().get('/', async (request, response) => {
    const { trail } = await loadTrail(dependencies);
    sendVersionedJson(request, response, trail.version, trail);
  });
}
