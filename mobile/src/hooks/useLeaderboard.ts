import type { LeaderboardFilter, LeaderboardPage } from '@goodspoke/core';
import { useMemo } from 'react';
import type { Persisted } from '../store/endpoints/baseApi';
import { useGetLeaderboardInfiniteQuery } from '../store/endpoints/leaderboardApi';
import {
  addDistanceTexts,
  type DisplayedRow,
  mergeLeaderboardPages,
} from '../utils/leaderboardRows';
import { useCurrentMonthData } from './useCurrentMonthData';
import { useDistanceUnit } from './useDistanceUnit';
import { type ServerData, useServerData } from './useServerData';

/** The first page's fields, with the rows of every loaded page. */
export interface Leaderboard extends Persisted<LeaderboardPage> {
  rows: DisplayedRow[];
}

export interface LeaderboardQuery extends ServerData<Leaderboard> {
  hasNextPage: boolean;
  loadNextPage: () => void;
}

export function useLeaderboard({ scope, period }: LeaderboardFilter): LeaderboardQuery {
  const unit = useDistanceUnit();
  const infiniteQuery = useGetLeaderboardInfiniteQuery({ scope, period });
  const query = useServerData(infiniteQuery);
  const pages = query.data?.pages;
  const data = useMemo(
    () => pages?.[0] && { ...pages[0], rows: addDistanceTexts(mergeLeaderboardPages(pages), unit) },
    [pages, unit],
  );
  return {
    ...useCurrentMonthData({ ...query, data }),
    hasNextPage: infiniteQuery.hasNextPage,
    loadNextPage: () => {
      if (infiniteQuery.hasNextPage) void infiniteQuery.fetchNextPage();
    },
  };
}
