import type { GuideEntry } from '@goodspoke/core';
import { createAction, type Dispatch } from '@reduxjs/toolkit';
import { downloadGuideEntries } from '../../sync/downloadGuide';
import type { AppServices } from '../services';
import { baseApi, type Persisted, runUserQuery } from './baseApi';

const ENTRIES_TAG = { type: 'LocalGuide', id: 'entries' } as const;

/** Dispatched when the stored entries match the server's, whether or not they changed. */
export const guideEntriesSynchronized = createAction('guide/entriesSynchronized');

interface SynchronizationContext {
  services: AppServices;
  userId: string;
  dispatch: Dispatch;
}

export async function synchronizeGuideEntries({
  services,
  userId,
  dispatch,
}: SynchronizationContext): Promise<void> {
  await downloadGuideEntries(services, userId);
  dispatch(baseApi.util.invalidateTags([ENTRIES_TAG]));
  dispatch(guideEntriesSynchronized());
}

/** Screens read the guide from SQLite only; `downloadGuide` copies the server's entries into it. */
export const guideApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    downloadGuide: builder.query<Persisted<object>, void>({
      queryFn: (_argument, queryApi) =>
        runUserQuery(queryApi, async (context) => {
          await synchronizeGuideEntries(context);
          return { fetchedAtMs: context.services.platform.clock.getTimeMs() };
        }),
    }),
    listGuideEntries: builder.query<GuideEntry[] | null, void>({
      queryFn: (_argument, queryApi) =>
        runUserQuery(queryApi, ({ services }) => services.guide.listEntries()),
      providesTags: [ENTRIES_TAG],
    }),
    getGuideImage: builder.query<string | null, string>({
      queryFn: (imageUrl, queryApi) =>
        runUserQuery(queryApi, ({ services }) => services.guide.findImageDataUri(imageUrl)),
      providesTags: (_dataUri, _error, imageUrl) => [{ type: 'LocalGuide', id: imageUrl }],
    }),
  }),
});

export const { useDownloadGuideQuery, useListGuideEntriesQuery, useGetGuideImageQuery } = guideApi;
