import {
  type LeaderboardFilter,
  type LeaderboardPage,
  leaderboardPageSchema,
} from '@goodspoke/core';
import { baseApi, type Persisted } from './baseApi';

const leaderboardApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getLeaderboard: builder.infiniteQuery<
      Persisted<LeaderboardPage>,
      LeaderboardFilter,
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        refetchCachedPages: false,
      },
      query: ({ queryArg, pageParam }) => ({
        path: '/leaderboard',
        query: { ...queryArg, cursor: pageParam },
        schema: leaderboardPageSchema,
        isPersisted: true,
      }),
      providesTags: ['Leaderboard'],
    }),
  }),
});

export const { useGetLeaderboardInfiniteQuery } = leaderboardApi;
