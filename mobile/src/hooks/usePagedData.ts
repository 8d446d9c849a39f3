import { type ServerData, useServerData } from './useServerData';

type InfiniteQueryHookResult<Page> = Parameters<typeof useServerData<{ pages: Page[] }>>[0] & {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => PromiseLike<unknown>;
};

export interface PagedData<Item> extends ServerData<Item[]> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  loadNextPage: () => void;
}

/** `useServerData` for an infinite query, with its pages joined into one list. */
export function usePagedData<Page, Item>(
  result: InfiniteQueryHookResult<Page>,
  getItems: (page: Page) => Item[],
): PagedData<Item> {
  const serverData = useServerData(result);
  const { hasNextPage, isFetchingNextPage } = result;
  return {
    ...serverData,
    data: serverData.data?.pages.flatMap(getItems),
    hasNextPage,
    isFetchingNextPage,
    loadNextPage: () => {
      if (hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
  };
}
