import {
  type DrawDetail,
  drawDetailSchema,
  type DrawKey,
  type Month,
  type Prize,
  type PrizeInput,
  type PrizeList,
  prizeListSchema,
  prizeSchema,
  type RedrawRequest,
  SECOND_MS,
} from '@goodspoke/core';
import type { ApiRequest } from '../../api/sendRequest';
import { baseApi } from './baseApi';

/** A pool of 50,000 riders is a response of about 5 MB. */
const DRAW_TIMEOUT_MS = 60 * SECOND_MS;
const PRIZE_TAGS = ['Admin', 'Prizes'] as const;

function buildDrawRequest({ month, draw }: DrawKey): ApiRequest<DrawDetail> {
  return {
    path: `/admin/months/${month}/draws/${draw}`,
    schema: drawDetailSchema,
    timeoutMs: DRAW_TIMEOUT_MS,
  };
}

const adminPrizesApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listAdminPrizes: builder.query<PrizeList, Month>({
      query: (month) => ({ path: '/admin/prizes', query: { month }, schema: prizeListSchema }),
      providesTags: ['Admin'],
    }),
    savePrize: builder.mutation<Prize, PrizeInput & { prizeId: string | undefined }>({
      query: ({ prizeId, ...body }) => ({
        method: prizeId ? 'PUT' : 'POST',
        path: prizeId ? `/admin/prizes/${prizeId}` : '/admin/prizes',
        body,
        schema: prizeSchema,
      }),
      invalidatesTags: PRIZE_TAGS,
    }),
    deletePrize: builder.mutation<null, string>({
      query: (prizeId) => ({ method: 'DELETE', path: `/admin/prizes/${prizeId}` }),
      invalidatesTags: PRIZE_TAGS,
    }),
    getDraw: builder.query<DrawDetail, DrawKey>({
      query: buildDrawRequest,
      providesTags: ['Admin'],
    }),
    runDraw: builder.mutation<DrawDetail, DrawKey>({
      query: (key) => ({ ...buildDrawRequest(key), method: 'POST' }),
      invalidatesTags: PRIZE_TAGS,
    }),
    redrawPrize: builder.mutation<Prize, RedrawRequest & { prizeId: string }>({
      query: ({ prizeId, ...body }) => ({
        method: 'POST',
        path: `/admin/prizes/${prizeId}/redraw`,
        body,
        schema: prizeSchema,
      }),
      invalidatesTags: PRIZE_TAGS,
    }),
  }),
});

export const {
  useDeletePrizeMutation,
  useGetDrawQuery,
  useListAdminPrizesQuery,
  useRedrawPrizeMutation,
  useRunDrawMutation,
  useSavePrizeMutation,
} = adminPrizesApi;
