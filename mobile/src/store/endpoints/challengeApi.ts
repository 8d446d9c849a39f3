import { type CurrentChallenge, currentChallengeSchema } from '@goodspoke/core';
import { baseApi, type Persisted } from './baseApi';

export const challengeApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getCurrentChallenge: builder.query<Persisted<CurrentChallenge>, void>({
      query: () => ({
        path: '/challenge/current',
        schema: currentChallengeSchema,
        isPersisted: true,
      }),
      providesTags: ['Challenge'],
    }),
  }),
});

export const { useGetCurrentChallengeQuery } = challengeApi;
