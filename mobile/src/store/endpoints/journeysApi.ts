import { v4 as createRandomUuid } from 'uuid';
import type { JourneySortKey } from '../../offline/JourneyRepository';
import type { LocalJourney } from '../../offline/localJourney';
import { downloadHistoryPage, type HistoryPosition } from '../../sync/downloadHistoryPage';
import { baseApi, type Persisted, runUserQuery } from './baseApi';

const LOCAL_PAGE_SIZE = 20;

/** Screens read journeys from SQLite only; `downloadHistory` copies the server's pages into it. */
const journeysApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    listJourneys: builder.infiniteQuery<LocalJourney[], void, JourneySortKey | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => {
          const lastJourney = page[LOCAL_PAGE_SIZE - 1];
          return lastJourney && { startedAt: lastJourney.startedAt, id: lastJourney.id };
        },
      },
      queryFn: ({ pageParam }, queryApi) =>
        runUserQuery(queryApi, ({ services, userId }) =>
          services.journeys.listPage(userId, pageParam, LOCAL_PAGE_SIZE),
        ),
      providesTags: ['LocalJourneys'],
    }),
    downloadHistory: builder.infiniteQuery<
      Persisted<{ nextPosition: HistoryPosition | null }>,
      void,
      HistoryPosition | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (page) => page.nextPosition,
        refetchCachedPages: false,
      },
      queryFn: ({ pageParam }, queryApi) =>
        runUserQuery(queryApi, async ({ services, userId }) => ({
          nextPosition: await downloadHistoryPage(services, userId, pageParam),
          fetchedAtMs: services.platform.clock.getTimeMs(),
        })),
      providesTags: ['History'],
    }),
    listPendingJourneys: builder.query<LocalJourney[], void>({
      queryFn: (_argument, queryApi) =>
        runUserQuery(queryApi, ({ services, userId }) => services.journeys.listPending(userId)),
      providesTags: ['LocalJourneys'],
    }),
    getJourney: builder.query<LocalJourney | null, string>({
      queryFn: (journeyId, queryApi) =>
        runUserQuery(queryApi, ({ services, userId }) =>
          services.journeys.findById(userId, journeyId),
        ),
      providesTags: ['LocalJourneys'],
    }),
    countQueuedDeletions: builder.query<number, void>({
      queryFn: (_argument, queryApi) =>
        runUserQuery(
          queryApi,
          async ({ services, userId }) =>
            (await services.journeys.listQueuedDeletionIds(userId)).length,
        ),
      providesTags: ['LocalJourneys'],
    }),
    reuploadJourney: builder.mutation<null, LocalJourney>({
      queryFn: (journey, queryApi) =>
        runUserQuery(queryApi, async ({ services }) => {
          await services.journeys.queueReupload(journey, createRandomUuid());
          void services.uploadQueue.retryNow();
          return null;
        }),
    }),
    deleteJourney: builder.mutation<null, string>({
      queryFn: (journeyId, queryApi) =>
        runUserQuery(queryApi, async ({ services, userId }) => {
          await services.journeys.queueDeletion(userId, journeyId);
          void services.uploadQueue.processQueue();
          return null;
        }),
    }),
  }),
});

export const {
  useListJourneysInfiniteQuery,
  useDownloadHistoryInfiniteQuery,
  useListPendingJourneysQuery,
  useGetJourneyQuery,
  useCountQueuedDeletionsQuery,
  useReuploadJourneyMutation,
  useDeleteJourneyMutation,
} = journeysApi;
