import { createApp } from '@goodspoke/server/src/app';
import { createDatabase } from '@goodspoke/server/src/db/database';
import { createPool } from '@goodspoke/server/src/db/pool';
import type { Dependencies } from '@goodspoke/server/src/dependencies';
import { createLogger } from '@goodspoke/server/src/logger';
import { createSmtpMailer } from '@goodspoke/server/src/mail/mailer';
import type { RateLimiters } from '@goodspoke/server/src/rateLimiters';
import { startMailWorker } from '@goodspoke/server/src/services/mailQueue';
import express, { type RequestHandler } from 'express';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { FakeClock } from '../fakes/FakeClock';
import { PREVIEW_PATH } from '../protocol';
import { createDevConfig, createMemoryRateLimiters } from './devConfig';
import { createDevRouter } from './devRoutes';
import { listenOnLoopback } from './listenOnLoopback';
import { SmtpInbox } from './SmtpInbox';

/** Rate limiters keep real time while the simulator compresses hours into seconds. */
const RATE_LIMIT_MULTIPLIER = 100;

export interface DevServerOptions {
  databaseUrl: string;
  jwtSecret?: string;
  port?: number;
  clock?: FakeClock;
  logger?: Logger;
  createLimiters?: (pool: Pool) => RateLimiters;
  onClockChange?: (offsetMs: number) => Promise<void>;
  servePreview?: RequestHandler;
}

export interface DevServer {
  baseUrl: string;
  dependencies: Dependencies;
  clock: FakeClock;
  inbox: SmtpInbox;
  pool: Pool;
  stopServer: () => Promise<void>;
}

/** Serves the real API on a migrated database, with an SMTP inbox and the dev routes. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { clock = new FakeClock(), logger = createLogger('error') } = options;
  const inbox = new SmtpInbox();
  await inbox.startServer();
  const pool = createPool(options.databaseUrl, logger);
  const config = createDevConfig(options.jwtSecret);
  const dependencies: Dependencies = {
    database: createDatabase(pool),
    mailer: createSmtpMailer(inbox.url, config.organiser),
    rateLimiters: options.createLimiters?.(pool) ?? createMemoryRateLimiters(RATE_LIMIT_MULTIPLIER),
    clock,
    config,
    logger,
  };

  const app = express().use(createDevRouter(clock, inbox, options.onClockChange));
  if (options.servePreview) app.use(PREVIEW_PATH, options.servePreview);
  const { baseUrl, closeListener } = await listenOnLoopback(
    app.use(createApp(dependencies)),
    options.port,
  );
  const stopMailWorker = startMailWorker(dependencies);
  return {
    baseUrl,
    dependencies,
    clock,
    inbox,
    pool,
    stopServer: async () => {
      closeListener();
      await stopMailWorker();
      await Promise.all([inbox.stopServer(), pool.end()]);
    },
  };
}
