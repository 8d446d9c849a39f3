import { convertMetersToKm, type Journey, toUkMoment } from '@goodspoke/core';
import type { JourneyRecord } from '../db/JourneyRepository';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { runAdminTransaction } from './adminTransaction';
import { createJourneyNotFoundError, lockCreditedTeam, toJourney } from './journeys';
import { updateTotals } from './totals';

async function getJourneyRecord(
  { journeys }: Repositories,
  journeyId: string,
): Promise<JourneyRecord> {
  const record = await journeys.findById(journeyId);
  if (!record) throw createJourneyNotFoundError(journeyId);
  return record;
}

export async function getJourneyAsAdmin(
  { database }: Dependencies,
  journeyId: string,
): Promise<Journey> {
  return toJourney(await getJourneyRecord(database, journeyId));
}

/** Removes a journey from all totals. Idempotent on `journeyId` and `reason`. */
export function rejectJourney(
  dependencies: Dependencies,
  actorId: string,
  journeyId: string,
  reason: string,
): Promise<Journey> {
  return runAdminTransaction(dependencies, actorId, async (transaction) => {
    const { userId } = await getJourneyRecord(transaction, journeyId);
    await transaction.users.lockById(userId);
    // The previous holder of the user's lock may have deleted or rejected the journey.
    const record = await getJourneyRecord(transaction, journeyId);
    if (record.rejectReason === reason) return toJourney(record);
    if (record.status === 'rejected') {
      throw new ApiError(409, {
        code: 'journey_already_rejected',
        message: `journeyId ${journeyId} has status "rejected", expected "synced"`,
        userMessage: 'This ride has already been rejected.',
      });
    }

    const teamId = await lockCreditedTeam(transaction, record.teamId);
    await transaction.journeys.markRejected(journeyId, reason);
    await transaction.recordAction(
      'journey_rejected',
      {
        journeyDate: toUkMoment(record.startedAt).format('YYYY-MM-DD'),
        trailKm: convertMetersToKm(record.trailMeters),
      },
      userId,
    );
    const nowMs = dependencies.clock.getTimeMs();
    await updateTotals(transaction, 'remove', [{ ...record, teamId }], nowMs);
    return toJourney({ ...record, status: 'rejected', rejectReason: reason });
  });
}
