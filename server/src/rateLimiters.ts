import type { Pool } from 'pg';
import { type RateLimiterAbstract, RateLimiterPostgres } from 'rate-limiter-flexible';

const HOUR_SECONDS = 3600;

/** `points` operations are allowed per `duration` seconds. */
const RATE_LIMITS = {
  codeRequestsPerAddress: { points: 5, duration: HOUR_SECONDS / 4 },
  codeRequestsPerIp: { points: 300, duration: HOUR_SECONDS },
  wrongCodesPerAddress: { points: 20, duration: 24 * HOUR_SECONDS },
  uploadsPerUser: { points: 600, duration: HOUR_SECONDS },
  deletionsPerUser: { points: 600, duration: HOUR_SECONDS },
  wrongJoinCodesPerUser: { points: 20, duration: HOUR_SECONDS },
  exportsPerUser: { points: 5, duration: HOUR_SECONDS },
};

export type RateLimitName = keyof typeof RATE_LIMITS;
export type RateLimiters = Record<RateLimitName, RateLimiterAbstract>;

interface RateLimiterOptions {
  keyPrefix: string;
  points: number;
  duration: number;
}

export function createRateLimiters(
  createLimiter: (options: RateLimiterOptions) => RateLimiterAbstract,
): RateLimiters {
  return Object.fromEntries(
    Object.entries(RATE_LIMITS).map(([name, limit]) => [
      name,
      createLimiter({ keyPrefix: name, ...limit }),
    ]),
  ) as RateLimiters;
}

export function createPostgresRateLimiters(pool: Pool): RateLimiters {
  return createRateLimiters(
    (options) =>
      new RateLimiterPostgres({
        ...options,
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
      }),
  );
}
