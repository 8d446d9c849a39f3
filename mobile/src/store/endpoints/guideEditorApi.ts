import {
  type GuideEntryInput,
  guideEntrySchema,
  type GuideOrder,
  IMAGE_FILE_TOO_LARGE_ERROR,
  MAX_IMAGE_FILE_BYTES,
  MINUTE_MS,
  type UploadedImage,
  uploadedImageSchema,
} from '@goodspoke/core';
import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { RequestError } from '../../api/RequestError';
import type { ApiRequest } from '../../api/sendRequest';
import type { PickedFile } from '../../platform/PlatformServices';
import { baseApi, runUserQuery } from './baseApi';
import { synchronizeGuideEntries } from './guideApi';

/** Enough for MAX_IMAGE_FILE_BYTES at 1 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

/** Sends `request`, then updates the phone's copy. If only that fails, the write still succeeded. */
function sendGuideWrite(
  queryApi: BaseQueryApi,
  request: ApiRequest<unknown>,
): ReturnType<typeof runUserQuery<null>> {
  return runUserQuery(queryApi, async (context) => {
    await context.services.apiClient.requestJson(context.userId, request);
    await Promise.allSettled([synchronizeGuideEntries(context)]);
    return null;
  });
}

const guideEditorApi = baseApi.injectEndpoints({
  endpoints: (builder) => ({
    saveGuideEntry: builder.mutation<null, GuideEntryInput & { id: string; isNew: boolean }>({
      queryFn: ({ isNew, ...body }, queryApi) =>
        sendGuideWrite(queryApi, {
          method: isNew ? 'POST' : 'PUT',
          path: isNew ? '/admin/guide' : `/admin/guide/${body.id}`,
          body,
          schema: guideEntrySchema,
        }),
    }),
    deleteGuideEntry: builder.mutation<null, string>({
      queryFn: (entryId, queryApi) =>
        sendGuideWrite(queryApi, { method: 'DELETE', path: `/admin/guide/${entryId}` }),
    }),
    reorderGuideSection: builder.mutation<null, GuideOrder>({
      queryFn: (body, queryApi) =>
        sendGuideWrite(queryApi, { method: 'PUT', path: '/admin/guide/order', body }),
    }),
    uploadImage: builder.mutation<UploadedImage, PickedFile>({
      queryFn: (file, queryApi) =>
        runUserQuery(queryApi, ({ services, userId }) => {
          if ((file.sizeBytes ?? 0) > MAX_IMAGE_FILE_BYTES) {
            throw new RequestError({ ...IMAGE_FILE_TOO_LARGE_ERROR, status: null });
          }
          const body = new FormData();
          file.appendToForm(body, 'file');
          return services.apiClient.requestJson(userId, {
            method: 'POST',
            path: '/admin/images',
            body,
            schema: uploadedImageSchema,
            timeoutMs: UPLOAD_TIMEOUT_MS,
          });
        }),
    }),
  }),
});

export const {
  useSaveGuideEntryMutation,
  useDeleteGuideEntryMutation,
  useReorderGuideSectionMutation,
  useUploadImageMutation,
} = guideEditorApi;
