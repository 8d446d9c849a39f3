import {
  addMonths,
  computeEntryStatus,
  getMonth,
  getMonthCloseMs,
  type Month,
  type PrizeOverview,
  toIsoString,
} from '@goodspoke/core';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';
import { getParticipantName } from './participantNames';
import { listPrizes } from './prizes';

const PAST_WINNER_MONTH_COUNT = 12;

async function hasPendingDraw({ prizes, draws }: Repositories, month: Month): Promise<boolean> {
  for (const prize of await prizes.listByMonth(month)) {
    // A draw with an empty pool has run and yet left its prizes unawarded.
    if (prize.awardedAt === null && !(await draws.findDraw(prize))) return true;
  }
  return false;
}

export async function getPrizeOverview(
  { database, clock }: Dependencies,
  userId: string,
): Promise<PrizeOverview> {
  const month = getMonth(clock.getTimeMs());
  const previousMonth = addMonths(month, -1);
  const [prizes, standing, awardedPrizes, isDrawPending] = await Promise.all([
    listPrizes(database, month),
    database.totals.getMonthStanding(userId, month),
    database.prizes.listAwarded(addMonths(month, -PAST_WINNER_MONTH_COUNT), userId),
    hasPendingDraw(database, previousMonth),
  ]);
  return {
    month,
    closesAt: toIsoString(getMonthCloseMs(month)),
    prizes,
    entryStatus: computeEntryStatus(standing),
    pendingDrawMonth: isDrawPending ? previousMonth : null,
    pastWinners: awardedPrizes.map((prize) => ({
      prizeId: prize.id,
      month: prize.month,
      draw: prize.draw,
      title: prize.title,
      awardedAt: prize.awardedAt,
      displayName: getParticipantName('rider', prize.winnerUserId, prize.winnerName),
      isCurrentUser: prize.winnerUserId === userId,
    })),
  };
}
