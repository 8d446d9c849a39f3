import { toIsoString, type User } from '@goodspoke/core';
import type { Database } from '../db/database';
import { OperatorError } from '../errors';
import { findOrCreateUser, lockAndReadUser } from './users';

/**
 * Sets the role of the account that signs in as `authSubject`; granting `admin` creates it if
 * needed. Returns false if the account already had `role`.
 */
export function setUserRole(
  database: Database,
  authSubject: string,
  role: User['role'],
  nowMs: number,
): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const account = await (role === 'admin'
      ? findOrCreateUser(transaction, authSubject, nowMs)
      : transaction.users.findByAuthSubject(authSubject));
    if (!account) throw new OperatorError(`No account has the sign-in address ${authSubject}`);
    const user = await lockAndReadUser(transaction, account.id);
    if (user.role === role) return false;
    await transaction.users.updateUser({ ...user, role });
    await transaction.auditLog.insertEntry({
      actorId: null,
      subjectUserId: user.id,
      action: role === 'admin' ? 'admin_granted' : 'admin_revoked',
      details: {},
      createdAt: toIsoString(nowMs),
    });
    return true;
  });
}
