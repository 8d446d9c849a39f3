import { randomBytes } from 'node:crypto';
import type { AppConfig } from '@goodspoke/server/src/config';
import { createRateLimiters, type RateLimiters } from '@goodspoke/server/src/rateLimiters';
import { RateLimiterMemory } from 'rate-limiter-flexible';

export function createDevConfig(jwtSecret: string = randomBytes(32).toString('hex')): AppConfig {
  return {
    jwtSecret,
    organiser: { name: 'Island Cycling Team', address: 'hello@goodspoke.test' },
    trustProxy: 'loopback',
  };
}

export function createMemoryRateLimiters(limitMultiplier = 1): RateLimiters {
  return createRateLimiters(
    (options) => new RateLimiterMemory({ ...options, points: options.points * limitMultiplier }),
  );
}
