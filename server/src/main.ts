import { once } from 'node:events';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import { createApp } from './app';
import { runCommand } from './cli/runCommand';
import { parseEnvironment, serverEnvironmentSchema } from './config';
import { createDatabase } from './db/database';
import { applyMigrations } from './db/migrations';
import { createPool } from './db/pool';
import type { Dependencies } from './dependencies';
import { OperatorError } from './errors';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { createPostgresRateLimiters } from './rateLimiters';
import { startMailWorker } from './services/mailQueue';
import { installStarterGuide } from './services/starterGuide';

const SHUTDOWN_TIMEOUT_MS = 20_000;

runCommand(async () => {
  const environment = parseEnvironment(serverEnvironmentSchema);
  const logger = createLogger(environment.LOG_LEVEL);
  await applyMigrations(environment.DATABASE_URL);

  const pool = createPool(environment.DATABASE_URL, logger);
  const dependencies: Dependencies = {
    database: createDatabase(pool),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    rateLimiters: createPostgresRateLimiters(pool),
    clock: { getTimeMs: Date.now },
    config: {
      jwtSecret: environment.JWT_SECRET,
      organiser: environment.MAIL_FROM,
      trustProxy: environment.TRUST_PROXY,
    },
    logger,
  };
  if (!(await dependencies.database.trails.findCurrentVersion())) {
    throw new OperatorError('No trail is published. Run: npm run trail:import -- FILE');
  }
  await installStarterGuide(dependencies);

  const stopMailWorker = startMailWorker(dependencies);
  const server = createServer(createApp(dependencies)).listen(environment.PORT, environment.HOST);
  await once(server, 'listening');
  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ address: server.address() }, 'listening');

  await shutdownSignal;
  logger.info('shutting down');
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await promisify(server.close.bind(server))();
  await stopMailWorker();
  await pool.end();
});
