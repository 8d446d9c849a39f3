import type { Dependencies } from '../dependencies';
import { endMembership } from './memberships';
import { updateTotals } from './totals';

const REDACTED_REASON = 'Removed when the rider deleted their account.';

/** Deletes the user's rows. Their distance stays in the community totals as an anonymous sum. Idempotent. */
export function deleteAccount({ database, clock }: Dependencies, userId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const { users, teams, memberships, journeys } = transaction;
    await users.lockForDeletion(userId);
    const user = await users.findById(userId);
    if (!user) return;
    await teams.lockByIds(await memberships.listTeamIds(userId));
    const nowMs = clock.getTimeMs();
    // Ending the membership can delete the team and detach its journeys, so credits are read after it.
    await endMembership(transaction, user, nowMs);
    await updateTotals(transaction, 'anonymize', await journeys.listCreditsByUser(userId), nowMs);
    await users.redactRedrawReasons(userId, REDACTED_REASON);
    await users.deleteById(userId);
  });
}
