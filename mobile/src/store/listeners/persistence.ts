import { isFulfilled } from '@reduxjs/toolkit';
import type { StartListening } from '../rootReducer';
import {
  buildResponseCacheKey,
  type CachedResponse,
  responsesCached,
} from '../slices/responseCacheSlice';

export const SESSION_KEY = 'session';
export const PREFERENCES_KEY = 'preferences';
export const RESPONSE_KEY_PREFIX = 'response:';
/** Increment when a persisted response changes shape; older entries are then ignored. */
const RESPONSE_FORMAT_VERSION = 1;

export function buildResponseKeyPrefix(userId: string): string {
  return `${RESPONSE_KEY_PREFIX}${RESPONSE_FORMAT_VERSION}:${userId}:`;
}

interface QueryData {
  fetchedAtMs?: number;
  pages?: QueryData[];
  pageParams?: unknown[];
}

/** Returns `data` if it is `Persisted`, the first page of a paged result, or null. */
function selectPersistedData(data: QueryData | null | undefined): QueryData | null {
  if (data?.pages?.[0]?.fetchedAtMs) {
    return { pages: data.pages.slice(0, 1), pageParams: data.pageParams?.slice(0, 1) };
  }
  return data?.fetchedAtMs ? data : null;
}

export function addPersistenceListeners(startListening: StartListening): void {
  for (const sliceName of [SESSION_KEY, PREFERENCES_KEY] as const) {
    startListening({
      predicate: (_action, state, previousState) => state[sliceName] !== previousState[sliceName],
      effect: (_action, listenerApi) =>
        listenerApi.extra.storage.writeValue(sliceName, listenerApi.getState()[sliceName]),
    });
  }

  startListening({
    matcher: isFulfilled,
    effect: async (action, listenerApi) => {
      const { dispatch, extra } = listenerApi;
      const { api, session } = listenerApi.getState();
      const entry =
        api.queries[(action.meta as { arg: { queryCacheKey?: string } }).arg.queryCacheKey ?? ''];
      const data = selectPersistedData(entry?.data as QueryData | undefined);
      if (!entry || !data || !session.user) return;
      const response: CachedResponse = {
        cacheKey: buildResponseCacheKey(entry.endpointName, entry.originalArgs),
        data,
      };
      dispatch(responsesCached([response]));
      await extra.storage.writeValue(
        buildResponseKeyPrefix(session.user.id) + response.cacheKey,
        response,
      );
    },
  });
}
