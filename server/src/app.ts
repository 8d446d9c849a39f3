import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { requireUser } from './middleware/authentication';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorResponses';
import { parseJsonBody } from './middleware/jsonBody';
import { createRequestLogger } from './middleware/requestLog';
import { createAuthRouter } from './routes/auth';
import { createChallengeRouter } from './routes/challenge';
import { createHealthRouter } from './routes/health';
import { createJourneysRouter } from './routes/journeys';
import { createMeRouter } from './routes/me';
import { createTrailRouter } from './routes/trail';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustProxy);
  // Responses are private by default; a cacheable route sets its own ETag and Cache-Control.
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger), helmet(), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.use('/health', createHealthRouter(dependencies));
  app.use('/auth', parseJsonBody, createAuthRouter(dependencies));

  const userMiddleware = [requireUser(dependencies), parseJsonBody];
  app.use('/me', userMiddleware, createMeRouter(dependencies));
  app.use('/journeys', userMiddleware, createJourneysRouter(dependencies));
  app.use('/challenge', userMiddleware, createChallengeRouter(dependencies));
  app.use('/trail', userMiddleware, createTrailRouter(dependencies));

  app.use(rejectUnknownRoute, createErrorHandler(dependencies.logger));
  return app;
}
