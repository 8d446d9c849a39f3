import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { type RequestFailure, toRequestFailure } from '../api/RequestError';
import { buildResponseCacheKey } from '../store/slices/responseCacheSlice';
import { useAppSelector } from './useStore';

interface QueryHookResult<Data> {
  currentData?: Data;
  error?: unknown;
  endpointName?: string;
  originalArgs?: unknown;
  isFetching: boolean;
  refetch: () => PromiseLike<unknown>;
}

export interface ServerData<Data> {
  /** The latest result, or else the persisted one. It can be present together with `error`. */
  data: Data | undefined;
  error: RequestFailure | null;
  isFetching: boolean;
  refreshData: () => Promise<void>;
}

/** Adds the offline copy and a refresh on screen focus to the result of an RTK Query hook. */
export function useServerData<Data>({
  currentData,
  error,
  endpointName,
  originalArgs,
  isFetching,
  refetch,
}: QueryHookResult<Data>): ServerData<Data> {
  const navigation = useNavigation();
  const cacheKey = buildResponseCacheKey(endpointName, originalArgs);
  const cachedData = useAppSelector((state) => state.responseCache[cacheKey]) as Data | undefined;
  useEffect(() => navigation.addListener('focus', () => void refetch()), [navigation, refetch]);
  return {
    data: currentData === undefined ? cachedData : currentData,
    error: error ? toRequestFailure(error) : null,
    isFetching,
    refreshData: async () => {
      await refetch();
    },
  };
}
