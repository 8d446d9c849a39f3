import { RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies';
import { ApiError, createDatabaseUnavailableError } from '../errors';
import type { RateLimitName } from '../rateLimiters';
import { computeKeyedHash } from './keyedHash';

function formatDelay(delaySeconds: number): string {
  const minuteCount = Math.ceil(delaySeconds / 60);
  if (minuteCount > 90) return `${Math.ceil(minuteCount / 60)} hours`;
  return minuteCount === 1 ? 'a minute' : `${minuteCount} minutes`;
}

/** Counts one operation for `key`, and throws a 429 error above the limit. */
export async function consumeRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  key: string,
): Promise<void> {
  const { rateLimiters, config } = dependencies;
  try {
    await rateLimiters[name].consume(computeKeyedHash(config, name, key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw createDatabaseUnavailableError(rejection);
    // The limiter also counts refused operations, so a burst would outlast the others' refunds.
    await refundRateLimit(dependencies, name, key);
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ApiError(429, {
      code: 'rate_limited',
      message: `${name} exceeds its limit (${rateLimiters[name].points})`,
      userMessage: `That’s too many tries for now. Please try again in ${formatDelay(retryAfterSeconds)}.`,
      retryAfterSeconds,
    });
  }
}

/**
 * Reverts one `consumeRateLimit`. A limit on failures consumes first and refunds on success, so
 * parallel attempts cannot exceed it. A failed refund is logged and does not fail the operation.
 */
export async function refundRateLimit(
  { rateLimiters, config, logger }: Dependencies,
  name: RateLimitName,
  key: string,
): Promise<void> {
  await rateLimiters[name]
    .reward(computeKeyedHash(config, name, key))
    .catch((error: unknown) => logger.warn({ error, name }, 'rate limit refund failed'));
}
