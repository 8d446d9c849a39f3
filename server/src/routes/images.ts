import { IMAGE_MEDIA_TYPE } from '@goodspoke/core';
import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { loadImage } from '../services/images';
import { parseIdParameter } from './input';

export function createImagesRouter(dependencies: Dependencies): Router {
  return Router().get('/:id', async (request, response) => {
    const content = await loadImage(dependencies, parseIdParameter(request));
    response
      .set('Cache-Control', 'public, max-age=86400, immutable, no-transform')
      .type(IMAGE_MEDIA_TYPE)
      .send(content);
  });
}
