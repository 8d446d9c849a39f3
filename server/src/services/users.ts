import { randomUUID } from 'node:crypto';
import { toIsoString, type User, type UserUpdate } from '@goodspoke/core';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';

/** When a token refresh returns this code, the app erases the user's local data. */
function throwAccountDeleted(): never {
  throw new ApiError(401, {
    code: 'account_deleted',
    message: 'the authenticated account was deleted',
    userMessage: 'This account has been deleted.',
  });
}

/** Takes the first lock of every transaction that changes the authenticated user's data. */
export async function lockUser(transaction: Repositories, userId: string): Promise<void> {
  if (!(await transaction.users.lockById(userId))) throwAccountDeleted();
}

/** Locks the user, then reads them in a new statement, which sees what the previous lock holder wrote. */
export async function lockAndReadUser(transaction: Repositories, userId: string): Promise<User> {
  await lockUser(transaction, userId);
  return (await transaction.users.findById(userId)) ?? throwAccountDeleted();
}

export async function findOrCreateUser(
  { users }: Repositories,
  authSubject: string,
  nowMs: number,
): Promise<User> {
  await users.insertIfAbsent({
    id: randomUUID(),
    authSubject,
    displayName: null,
    email: authSubject,
    weightKg: null,
    units: 'km',
    trackingMode: 'manual',
    teamId: null,
    role: 'rider',
    createdAt: toIsoString(nowMs),
  });
  return (await users.findByAuthSubject(authSubject)) ?? throwAccountDeleted();
}

export function updateProfile(
  { database }: Dependencies,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  return database.runTransaction(async (transaction) => {
    const user = { ...(await lockAndReadUser(transaction, userId)), ...update };
    await transaction.users.updateUser(user);
    return user;
  });
}
