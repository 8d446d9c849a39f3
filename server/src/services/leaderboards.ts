import {
  assignRanks,
  convertMetersToKm,
  DEFAULT_DISPLAY_NAME,
  getMonth,
  LEADERBOARD_PAGE_SIZE,
  type LeaderboardFilter,
  type LeaderboardPage,
  type LeaderboardRow,
  toIsoString,
  type User,
} from '@goodspoke/core';
import type { LeaderboardSortKey, RankedEntry } from '../db/LeaderboardRepository';
import { ALL_TIME_PERIOD } from '../db/TotalRepository';
import type { Dependencies } from '../dependencies';
import { buildPage } from './pagination';

function toLeaderboardRow(
  filter: LeaderboardFilter,
  { refId, name, meters, rank }: RankedEntry,
): LeaderboardRow {
  return {
    ...filter,
    refId,
    name: name ?? DEFAULT_DISPLAY_NAME,
    km: convertMetersToKm(meters),
    rank,
  };
}

export async function getLeaderboardPage(
  { database, clock }: Dependencies,
  user: User,
  filter: LeaderboardFilter,
  after: LeaderboardSortKey | null,
): Promise<LeaderboardPage> {
  const nowMs = clock.getTimeMs();
  const month = filter.period === 'month' ? getMonth(nowMs) : null;
  const currentRefId = filter.scope === 'user' ? user.id : user.teamId;
  const { entries, currentEntry, ...rankOffset } = await database.leaderboards.getEntryPage({
    scope: filter.scope,
    period: month ?? ALL_TIME_PERIOD,
    after,
    limit: LEADERBOARD_PAGE_SIZE + 1,
    currentRefId,
  });
  const { items, nextCursor } = buildPage(entries, LEADERBOARD_PAGE_SIZE, ({ meters, refId }) => ({
    meters,
    refId,
  }));
  return {
    month,
    rows: assignRanks(items, rankOffset).map((entry) => toLeaderboardRow(filter, entry)),
    currentRefId,
    currentUserRow: currentEntry && toLeaderboardRow(filter, currentEntry),
    nextCursor,
    generatedAt: toIsoString(nowMs),
  };
}
