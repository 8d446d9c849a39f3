import type { Request, Response } from 'express';

/**
 * Sends `body` with `version` as its ETag, or 304 if the client has that version. `request.fresh`
 * is unsuitable: `fetch` adds `Cache-Control: no-cache` to conditional requests, which disables it.
 */
export function sendVersionedJson(
  request: Request,
  response: Response,
  version: string,
  body: unknown,
): void {
  const entityTag = `"${version}"`;
  response.set('ETag', entityTag);
  if (request.get('If-None-Match')?.includes(entityTag)) response.status(304).end();
  else response.json(body);
}
