import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { loadGuide } from '../services/guide';
import { sendVersionedJson } from './versionedJson';

export function createGuideRouter(dependencies: Dependencies): Router {
  return Router().get('/', async (request, response) => {
    const guide = await loadGuide(dependencies);
    sendVersionedJson(request, response, guide.version, guide);
  });
}
