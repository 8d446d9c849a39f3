import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { requireAdmin } from './middleware/adminGuard';
import { requireUser } from './middleware/authentication';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorResponses';
import { parseJsonBody } from './middleware/jsonBody';
import { createRequestLogger } from './middleware/requestLog';
import { createPagesRouter } from './pages/router';
import { createAccountRouter } from './routes/account';
import { createAdminRouter } from './routes/admin';
import { createAuthRouter } from './routes/auth';
import { createChallengeRouter } from './routes/challenge';
import { createGuideRouter } from './routes/guide';
import { createHealthRouter } from './routes/health';
import { createImagesRouter } from './routes/images';
import { createJourneysRouter } from './routes/journeys';
import { createLeaderboardRouter } from './routes/leaderboard';
import { createMeRouter } from './routes/me';
import { createOrganiserRouter } from './routes/organiser';
import { createPrizesRouter } from './routes/prizes';
import { createTeamsRouter } from './routes/teams';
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
  app.use('/images', createImagesRouter(dependencies));

  const userMiddleware = [requireUser(dependencies), parseJsonBody];
  app.use('/me', userMiddleware, createMeRouter(dependencies), createAccountRouter(dependencies));
  app.use('/journeys', userMiddleware, createJourneysRouter(dependencies));
  app.use('/challenge', userMiddleware, createChallengeRouter(dependencies));
  app.use('/trail', userMiddleware, createTrailRouter(dependencies));
  app.use('/leaderboard', userMiddleware, createLeaderboardRouter(dependencies));
  app.use('/teams', userMiddleware, createTeamsRouter(dependencies));
  app.use('/prizes', userMiddleware, createPrizesRouter(dependencies));
  app.use('/guide', userMiddleware, createGuideRouter(dependencies));
  app.use('/organiser', userMiddleware, createOrganiserRouter(dependencies));
  app.use(
    '/admin',
    requireUser(dependencies),
    requireAdmin,
    parseJsonBody,
    createAdminRouter(dependencies),
  );

  app.use(createPagesRouter(dependencies));

  app.use(rejectUnknownRoute, createErrorHandler(dependencies.logger));
  return app;
}
