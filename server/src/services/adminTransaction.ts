import { type AuditAction, type AuditDetails, toIsoString } from '@goodspoke/core';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';
import { createUnauthorizedError } from '../errors';

export interface AdminTransaction extends Repositories {
  /** Adds an audit log entry. `subjectUserId` is the user whom the action concerns. */
  recordAction: <Action extends AuditAction>(
    action: Action,
    details: AuditDetails[Action],
    subjectUserId?: string | null,
  ) => Promise<void>;
}

/** Runs an admin write, whose audit log entry commits or rolls back with it. */
export function runAdminTransaction<Result>(
  { database, clock }: Dependencies,
  actorId: string,
  operation: (transaction: AdminTransaction) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async (transaction) => {
    // The audit log's foreign key would otherwise take this lock last, against the lock order.
    if (!(await transaction.users.lockAgainstDeletion(actorId))) {
      throw createUnauthorizedError('the authenticated account was deleted');
    }
    return operation({
      ...transaction,
      recordAction: (action, details, subjectUserId = null) =>
        transaction.auditLog.insertEntry({
          actorId,
          subjectUserId,
          action,
          details,
          createdAt: toIsoString(clock.getTimeMs()),
        }),
    });
  });
}
