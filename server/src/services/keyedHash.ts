import { createHmac } from 'node:crypto';
import type { AppConfig } from '../config';

/** HMAC under the server secret, so that a database dump cannot be searched for short inputs. */
export function computeKeyedHash(config: AppConfig, ...parts: string[]): string {
  return createHmac('sha256', config.jwtSecret).update(JSON.stringify(parts)).digest('base64url');
}
