/** The `infiniteQueryOptions` of a route that returns `nextCursor`. */
export const CURSOR_PAGING_OPTIONS = {
  initialPageParam: '',
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};
