import { useEffect, useMemo } from 'react';
import type { LocalJourney } from '../offline/localJourney';
import {
  useDownloadHistoryInfiniteQuery,
  useListJourneysInfiniteQuery,
} from '../store/endpoints/journeysApi';
import { type ServerData, useServerData } from './useServerData';
import { useServices } from './useServices';

interface History extends ServerData<LocalJourney[]> {
  fetchedAtMs: number | undefined;
  loadNextPage: () => void;
}

/** Reads History from SQLite, and downloads the server's pages as far back as has been read. */
export function useHistory(): History {
  const { uploadQueue } = useServices();
  const localQuery = useListJourneysInfiniteQuery();
  const downloadQuery = useDownloadHistoryInfiniteQuery();
  const local = useServerData(localQuery);
  const download = useServerData(downloadQuery);
  const journeys = useMemo(() => local.data?.pages.flat(), [local.data]);

  const oldestReadAt = journeys?.at(-1)?.startedAt;
  const oldestDownloadedAt =
    downloadQuery.currentData?.pages.at(-1)?.nextPosition?.before.startedAt;
  const needsNextPage =
    Boolean(oldestReadAt && oldestDownloadedAt && oldestReadAt <= oldestDownloadedAt) &&
    !download.isFetching &&
    !download.error;
  const downloadNextPage = downloadQuery.fetchNextPage;
  useEffect(() => {
    if (needsNextPage) void downloadNextPage();
  }, [needsNextPage, downloadNextPage]);

  return {
    // On a new phone, an empty table means "no rides" only once the first download has been read.
    data: journeys?.length === 0 && !download.data ? undefined : journeys,
    error: local.error ?? download.error,
    isFetching: download.isFetching,
    fetchedAtMs: download.data?.pages[0]?.fetchedAtMs,
    refreshData: async () => {
      await Promise.all([uploadQueue.retryNow(), download.refreshData(), local.refreshData()]);
    },
    loadNextPage: () => {
      if (localQuery.hasNextPage) void localQuery.fetchNextPage();
    },
  };
}
