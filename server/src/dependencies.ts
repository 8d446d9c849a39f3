import type { Clock } from '@goodspoke/core';
import type { Logger } from 'pino';
import type { AppConfig } from './config';
import type { Database } from './db/database';
import type { Mailer } from './mail/mailer';
import type { RateLimiters } from './rateLimiters';

export interface Dependencies {
  database: Database;
  mailer: Mailer;
  rateLimiters: RateLimiters;
  clock: Clock;
  config: AppConfig;
  logger: Logger;
}
