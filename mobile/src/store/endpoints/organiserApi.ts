import { type Organiser, organiserSchema } from '@goodspoke/core';
import { baseApi, type Persisted } from './baseApi';

const organiserApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getOrganiser: builder.query<Persisted<Organiser>, void>({
      query: () => ({ path: '/organiser', schema: organiserSchema, isPersisted: true }),
    }),
  }),
});

export const { useGetOrganiserQuery } = organiserApi;
