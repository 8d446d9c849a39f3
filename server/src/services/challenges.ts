import {
  addMonths,
  computeDonationGbp,
  computeEntryStatus,
  convertMetersToKm,
  type CurrentChallenge,
  getMonth,
  type Month,
  type MonthChallenge,
} from '@goodspoke/core';
import type { ChallengeRecord } from '../db/ChallengeRepository';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';

export function toMonthChallenge(
  month: Month,
  record: ChallengeRecord | null,
  communityMeters: number,
): MonthChallenge {
  return {
    month,
    targetKm: record && convertMetersToKm(record.targetMeters),
    charityName: record?.charityName ?? null,
    charityBlurb: record?.charityBlurb ?? null,
    ratePerKm: record?.ratePerKm ?? null,
    donationGbp:
      record && computeDonationGbp(convertMetersToKm(record.targetMeters), record.ratePerKm),
    communityKm: convertMetersToKm(communityMeters),
    targetReachedAt: record?.targetReachedAt ?? null,
  };
}

export async function getMonthChallenge(
  { challenges, totals }: Repositories,
  month: Month,
): Promise<MonthChallenge> {
  return toMonthChallenge(
    month,
    await challenges.findByMonth(month),
    await totals.getCommunityMeters(month),
  );
}

export async function getCurrentChallenge(
  { database, clock }: Dependencies,
  userId: string,
): Promise<CurrentChallenge> {
  const month = getMonth(clock.getTimeMs());
  const [challenge, previousChallenge, standing] = await Promise.all([
    getMonthChallenge(database, month),
    getMonthChallenge(database, addMonths(month, -1)),
    database.totals.getMonthStanding(userId, month),
  ]);
  return {
    ...challenge,
    previousChallenge: previousChallenge.targetKm === null ? null : previousChallenge,
    entryStatus: computeEntryStatus(standing),
  };
}
