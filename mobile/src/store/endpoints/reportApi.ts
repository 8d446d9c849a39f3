import { type FunderReport, funderReportSchema } from '@goodspoke/core';
import { baseApi } from './baseApi';

const reportApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    getFunderReport: builder.query<FunderReport, void>({
      query: () => ({ path: '/admin/report', schema: funderReportSchema }),
      providesTags: ['Admin'],
    }),
    emailFunderReport: builder.mutation<null, void>({
      query: () => ({ method: 'POST', path: '/admin/report/email' }),
    }),
  }),
});

export const { useGetFunderReportQuery, useEmailFunderReportMutation } = reportApi;
