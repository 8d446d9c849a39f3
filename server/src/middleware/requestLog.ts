import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route pattern, never the URL, headers or body, which can hold personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAtMs = performance.now();
    const resource = /^\/[a-z-]*(?=\/|$)/.exec(request.path)?.[0];
    response.on('close', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const durationMs = Math.round(performance.now() - startedAtMs);
      logger.info(
        { method: request.method, resource, route, status: response.statusCode, durationMs },
        response.writableFinished ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
