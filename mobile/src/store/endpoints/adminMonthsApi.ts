import {
  type AdminMonth,
  type AdminMonthList,
  adminMonthListSchema,
  adminMonthSchema,
  type ChallengeInput,
  type DonationPayment,
  type Month,
} from '@goodspoke/core';
import { baseApi } from './baseApi';

const adminMonthsApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listAdminMonths: builder.query<AdminMonthList, void>({
      query: () => ({ path: '/admin/months', schema: adminMonthListSchema }),
      providesTags: ['Admin'],
    }),
    getAdminMonth: builder.query<AdminMonth, Month>({
      query: (month) => ({ path: `/admin/months/${month}`, schema: adminMonthSchema }),
      providesTags: ['Admin'],
    }),
    saveChallenge: builder.mutation<AdminMonth, ChallengeInput & { month: Month }>({
      query: ({ month, ...body }) => ({
        method: 'PUT',
        path: `/admin/months/${month}`,
        body,
        schema: adminMonthSchema,
      }),
      invalidatesTags: ['Admin', 'Challenge'],
    }),
    recordDonation: builder.mutation<AdminMonth, DonationPayment & { month: Month }>({
      query: ({ month, ...body }) => ({
        method: 'PUT',
        path: `/admin/months/${month}/donation`,
        body,
        schema: adminMonthSchema,
      }),
      invalidatesTags: ['Admin'],
    }),
  }),
});

export const {
  useGetAdminMonthQuery,
  useListAdminMonthsQuery,
  useRecordDonationMutation,
  useSaveChallengeMutation,
} = adminMonthsApi;
