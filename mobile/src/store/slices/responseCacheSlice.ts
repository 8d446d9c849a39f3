import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

export interface CachedResponse {
  cacheKey: string;
  data: unknown;
}

export function buildResponseCacheKey(
  endpointName: string | undefined,
  originalArgs: unknown,
): string {
  return JSON.stringify([endpointName, originalArgs]);
}

/** The last persisted result of each query. RTK Query drops an entry that is invalidated while unused. */
export const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState: (): Record<string, unknown> => ({}),
  reducers: {
    responsesCached: (state, action: PayloadAction<CachedResponse[]>) => {
      for (const { cacheKey, data } of action.payload) state[cacheKey] = data;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => ({})),
});

export const { responsesCached } = responseCacheSlice.actions;
