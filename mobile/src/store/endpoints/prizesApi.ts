import { type PrizeOverview, prizeOverviewSchema } from '@goodspoke/core';
import { baseApi, type Persisted } from './baseApi';

const prizesApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getPrizeOverview: builder.query<Persisted<PrizeOverview>, void>({
      query: () => ({ path: '/prizes', schema: prizeOverviewSchema, isPersisted: true }),
      providesTags: ['Prizes'],
    }),
  }),
});

export const { useGetPrizeOverviewQuery } = prizesApi;
