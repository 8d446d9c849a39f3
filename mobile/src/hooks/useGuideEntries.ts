import type { GuideEntry, GuideSection } from '@goodspoke/core';
import { toRequestFailure } from '../api/RequestError';
import { useDownloadGuideQuery, useListGuideEntriesQuery } from '../store/endpoints/guideApi';
import { type ServerData, useServerData } from './useServerData';

export interface GuideEntries extends ServerData<GuideEntry[]> {
  fetchedAtMs: number | undefined;
}

/** The stored entries of `section`, with the state of their refresh from the server. */
export function useGuideEntries(section: GuideSection): GuideEntries {
  const download = useServerData(useDownloadGuideQuery());
  const { data: entries, error: readError } = useListGuideEntriesQuery();
  return {
    ...download,
    data: entries?.filter((entry) => entry.section === section),
    error: readError ? toRequestFailure(readError) : download.error,
    fetchedAtMs: download.data?.fetchedAtMs,
  };
}
