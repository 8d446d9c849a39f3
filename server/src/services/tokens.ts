import { createSecretKey, type KeyObject, randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import type { AppConfig } from '../config';
import type { Dependencies } from '../dependencies';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

type TokenKind = 'access' | 'refresh';

export interface TokenClaims {
  userId: string;
  familyId: string;
}

// Given a string, jsonwebtoken first tries to parse it as an asymmetric key on every call.
function getSigningKey(config: AppConfig): KeyObject {
  return createSecretKey(config.jwtSecret, 'utf8');
}

/** A refresh token has no `exp` claim: its idle expiry is stored with its hash. */
export function signToken(
  { config, clock }: Pick<Dependencies, 'config' | 'clock'>,
  kind: TokenKind,
  { userId, familyId }: TokenClaims,
): string {
  return jwt.sign(
    { sid: familyId, iat: Math.floor(clock.getTimeMs() / 1000) },
    getSigningKey(config),
    {
      subject: userId,
      audience: kind,
      jwtid: randomUUID(),
      ...(kind === 'access' && { expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS }),
    },
  );
}

/** Returns null if `token` is malformed, forged, expired or of another kind. */
export function verifyToken(
  { config, clock }: Dependencies,
  kind: TokenKind,
  token: string,
): TokenClaims | null {
  try {
    const payload = jwt.verify(token, getSigningKey(config), {
      algorithms: ['HS256'],
      audience: kind,
      clockTimestamp: Math.floor(clock.getTimeMs() / 1000),
    }) as { sub: string; sid: string };
    return { userId: payload.sub, familyId: payload.sid };
  } catch {
    return null;
  }
}
