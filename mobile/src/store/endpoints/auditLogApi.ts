import { type AuditLogPage, auditLogPageSchema } from '@goodspoke/core';
import { baseApi } from './baseApi';
import { CURSOR_PAGING_OPTIONS } from './cursorPaging';

const auditLogApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listAuditEntries: builder.infiniteQuery<AuditLogPage, void, string>({
      infiniteQueryOptions: CURSOR_PAGING_OPTIONS,
      query: ({ pageParam: cursor }) => ({
        path: '/admin/audit-log',
        query: { cursor },
        schema: auditLogPageSchema,
      }),
      providesTags: ['Admin'],
    }),
  }),
});

export const { useListAuditEntriesInfiniteQuery } = auditLogApi;
