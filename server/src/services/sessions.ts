import { randomUUID } from 'node:crypto';
import {
  type CodeVerification,
  DAY_MS,
  type SignInResponse,
  toIsoString,
  type TokenPair,
  type User,
} from '@goodspoke/core';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';
import { createUnauthorizedError } from '../errors';
import { computeKeyedHash } from './keyedHash';
import { redeemOneTimeCode } from './oneTimeCodes';
import { signToken, type TokenClaims, verifyToken } from './tokens';
import { findOrCreateUser, lockUser } from './users';

const REFRESH_TOKEN_IDLE_TIMEOUT_MS = 180 * DAY_MS;

async function issueTokenPair(
  dependencies: Dependencies,
  transaction: Repositories,
  claims: TokenClaims,
  parentHash: string | null,
): Promise<TokenPair> {
  const refreshToken = signToken(dependencies, 'refresh', claims);
  await transaction.refreshTokens.insertToken({
    ...claims,
    tokenHash: computeKeyedHash(dependencies.config, refreshToken),
    parentHash,
    expiresAt: toIsoString(dependencies.clock.getTimeMs() + REFRESH_TOKEN_IDLE_TIMEOUT_MS),
  });
  return { accessToken: signToken(dependencies, 'access', claims), refreshToken };
}

export async function signIn(
  dependencies: Dependencies,
  verification: CodeVerification,
): Promise<SignInResponse> {
  await redeemOneTimeCode(dependencies, 'sign_in', verification);
  const nowMs = dependencies.clock.getTimeMs();
  return dependencies.database.runTransaction(async (transaction) => {
    const user = await findOrCreateUser(transaction, verification.email, nowMs);
    await lockUser(transaction, user.id);
    await transaction.refreshTokens.deleteExpired(user.id, toIsoString(nowMs));
    const tokenPair = await issueTokenPair(
      dependencies,
      transaction,
      { userId: user.id, familyId: randomUUID() },
      null,
    );
    return { ...tokenPair, user };
  });
}

/**
 * Rotates a refresh token. It and its successors stay valid until one successor is used, so a lost
 * response signs nobody out. A genuine token that is no longer stored is a replay and revokes its family.
 */
export async function refreshSession(
  dependencies: Dependencies,
  refreshToken: string,
): Promise<TokenPair> {
  const { database, clock, config } = dependencies;
  const claims = verifyToken(dependencies, 'refresh', refreshToken);
  if (!claims) throw createUnauthorizedError('refreshToken is invalid');
  const tokenHash = computeKeyedHash(config, refreshToken);
  const nowMs = clock.getTimeMs();

  const tokenPair = await database.runTransaction(async (transaction) => {
    const { refreshTokens } = transaction;
    await lockUser(transaction, claims.userId);
    if (
      !(await refreshTokens.extendExpiry(
        tokenHash,
        toIsoString(nowMs),
        toIsoString(nowMs + REFRESH_TOKEN_IDLE_TIMEOUT_MS),
      ))
    ) {
      await refreshTokens.deleteFamily(claims.familyId);
      return null;
    }
    await refreshTokens.deleteSuperseded(claims.familyId, tokenHash);
    return issueTokenPair(dependencies, transaction, claims, tokenHash);
  });
  if (!tokenPair) throw createUnauthorizedError('refreshToken is expired or revoked');
  return tokenPair;
}

/** Revokes the token's family. An invalid token has nothing to revoke and is not an error. */
export async function signOut(dependencies: Dependencies, refreshToken: string): Promise<void> {
  const claims = verifyToken(dependencies, 'refresh', refreshToken);
  if (!claims) return;
  await dependencies.database.runTransaction(async ({ users, refreshTokens }) => {
    await users.lockById(claims.userId);
    await refreshTokens.deleteFamily(claims.familyId);
  });
}

/** Reads the user on every request, so that a deletion or role change applies at once. */
export async function authenticateUser(
  dependencies: Dependencies,
  accessToken: string,
): Promise<User> {
  const claims = verifyToken(dependencies, 'access', accessToken);
  const user = claims && (await dependencies.database.users.findById(claims.userId));
  if (!user) throw createUnauthorizedError('Authorization header has no valid bearer token');
  return user;
}
