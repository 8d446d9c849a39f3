import { toIsoString } from '@goodspoke/core';
import type { JourneyCredit } from '../db/JourneyRepository';
import type { Repositories } from '../db/repositories';
import { ALL_TIME_PERIOD, type CommunityDelta, type TotalDelta } from '../db/TotalRepository';

/** `anonymize` removes journeys from user and team totals but leaves them in the community's. */
type TotalChange = 'add' | 'remove' | 'anonymize';

function listDeltas(journeys: JourneyCredit[], sign: 1 | -1): TotalDelta[] {
  return journeys
    .filter((journey) => journey.status === 'synced')
    .flatMap(({ userId, teamId, month, trailMeters, isLateUpload }) =>
      (isLateUpload ? [ALL_TIME_PERIOD] : [month, ALL_TIME_PERIOD]).map((period) => ({
        userId,
        teamId,
        period,
        meters: sign * trailMeters,
        journeyCount: sign,
      })),
    );
}

function toAnonymousDelta({ period, meters, journeyCount }: TotalDelta): CommunityDelta {
  return { period, anonymousMeters: -meters, anonymousJourneyCount: -journeyCount };
}

/**
 * Adds one user's `deltas` to the user and team totals. Returns the changes to the rider counts of
 * the months in which the user gained their first or lost their last distance.
 */
async function addToUserAndTeams(
  { totals }: Repositories,
  userId: string,
  deltas: TotalDelta[],
  sign: 1 | -1,
): Promise<CommunityDelta[]> {
  const sumDeltaMeters = (period: string): number =>
    deltas.reduce((sum, delta) => sum + (delta.period === period ? delta.meters : 0), 0);
  const changedMonths = (await totals.addToUsersAndTeams(deltas))
    .filter(({ period, meters }) => meters === 0 || meters === sumDeltaMeters(period))
    .flatMap(({ period }) => (period === ALL_TIME_PERIOD ? [] : period))
    .sort();
  const [firstChangedMonth] = changedMonths;
  if (!firstChangedMonth) return [];

  const countDeltas: CommunityDelta[] = changedMonths.map((period) => ({
    period,
    riderCount: sign,
  }));
  const firstUnchangedMonth = await totals.findFirstMonth(userId, changedMonths);
  if (firstUnchangedMonth === null || firstChangedMonth < firstUnchangedMonth) {
    countDeltas.push({ period: firstChangedMonth, newRiderCount: sign });
    if (firstUnchangedMonth) {
      countDeltas.push({ period: firstUnchangedMonth, newRiderCount: -sign });
    }
  }
  return countDeltas;
}

/**
 * The only writer of user, team and community totals. `journeys` belong to one user. The caller
 * holds the locks of that user and of the journeys' teams.
 */
export async function updateTotals(
  transaction: Repositories,
  change: TotalChange,
  journeys: JourneyCredit[],
  nowMs: number,
): Promise<void> {
  const { totals, challenges } = transaction;
  const sign = change === 'add' ? 1 : -1;
  const deltas = listDeltas(journeys, sign);
  if (!deltas[0]) return;
  const riderCountDeltas = await addToUserAndTeams(transaction, deltas[0].userId, deltas, sign);
  const distanceDeltas = change === 'anonymize' ? deltas.map(toAnonymousDelta) : deltas;
  const periods = [...new Set(deltas.map((delta) => delta.period))];
  await totals.addToCommunity([...distanceDeltas, ...riderCountDeltas]);
  if (change === 'add') await challenges.markReachedTargets(periods, toIsoString(nowMs));
}
