import { toIsoString } from '@goodspoke/core';
import type { JourneyCredit } from '../db/JourneyRepository';
import type { Repositories } from '../db/repositories';
import { ALL_TIME_PERIOD, type TotalDelta } from '../db/TotalRepository';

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

/**
 * The only writer of user, team and community totals. The caller holds the locks of the journeys'
 * users and teams. Call it last: every upload waits on the community rows that it locks.
 */
export async function updateTotals(
  { totals, challenges }: Repositories,
  change: TotalChange,
  journeys: JourneyCredit[],
  nowMs: number,
): Promise<void> {
  const deltas = listDeltas(journeys, change === 'add' ? 1 : -1);
  if (deltas.length === 0) return;
  await totals.addToUsersAndTeams(deltas);
  await (change === 'anonymize'
    ? totals.addToAnonymous(listDeltas(journeys, 1))
    : totals.addToCommunity(deltas));
  if (change === 'add')
    await challenges.markReachedTargets(
      [...new Set(deltas.map((delta) => delta.period))],
      toIsoString(nowMs),
    );
}
