import {
  convertMetersToKm,
  type DrawDetail,
  type DrawKey,
  type DrawPrize,
  getMonthCloseMs,
  isMonthClosed,
  type PoolEntry,
  toIsoString,
} from '@goodspoke/core';
import type { Repositories } from '../db/repositories';
import type { Dependencies } from '../dependencies';
import { getParticipantName } from './participantNames';

async function listPoolEntries(
  { draws }: Repositories,
  key: DrawKey,
  isDrawn: boolean,
): Promise<PoolEntry[]> {
  const entries = await (isDrawn ? draws.listStoredEntries(key) : draws.listLiveEntries(key));
  const flaggedUserIds = new Set<string | null>(await draws.listUnusualSpeedUserIds(key.month));
  return entries.map(({ userId, displayName, meters }) => ({
    userId,
    displayName: getParticipantName('rider', userId, displayName),
    km: convertMetersToKm(meters),
    hasUnusualSpeed: flaggedUserIds.has(userId),
  }));
}

async function listDrawPrizes({ prizes, draws }: Repositories, key: DrawKey): Promise<DrawPrize[]> {
  const redraws = await draws.listRedraws(key);
  return (await prizes.listByMonth(key.month))
    .filter((prize) => prize.draw === key.draw)
    .map(({ winnerName, winnerEmail, ...prize }) => ({
      ...prize,
      winner:
        prize.awardedAt === null
          ? null
          : {
              displayName: getParticipantName('rider', prize.winnerUserId, winnerName),
              email: winnerEmail,
            },
      redraws: redraws
        .filter((redraw) => redraw.prizeId === prize.id)
        .map(({ previousWinnerId, previousWinnerName, organiserId, organiserName, ...redraw }) => ({
          previousWinnerName: getParticipantName('rider', previousWinnerId, previousWinnerName),
          organiserName: getParticipantName('organiser', organiserId, organiserName),
          reason: redraw.reason,
          redrawnAt: redraw.redrawnAt,
        })),
    }));
}

export async function getDrawDetail(
  { database, clock }: Dependencies,
  key: DrawKey,
): Promise<DrawDetail> {
  const record = await database.draws.findDraw(key);
  const [pool, prizes] = await Promise.all([
    listPoolEntries(database, key, record !== null),
    listDrawPrizes(database, key),
  ]);
  return {
    ...key,
    pool,
    prizes,
    closesAt: toIsoString(getMonthCloseMs(key.month)),
    isClosed: isMonthClosed(key.month, clock.getTimeMs()),
    drawnAt: record?.drawnAt ?? null,
    organiserName:
      record && getParticipantName('organiser', record.organiserId, record.organiserName),
  };
}
