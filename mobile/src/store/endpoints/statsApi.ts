import { type UserStats, userStatsSchema } from '@goodspoke/core';
import { baseApi, type Persisted } from './baseApi';

const statsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getUserStats: builder.query<Persisted<UserStats>, void>({
      query: () => ({ path: '/me/stats', schema: userStatsSchema, isPersisted: true }),
      providesTags: ['Stats'],
    }),
  }),
});

export const { useGetUserStatsQuery } = statsApi;
