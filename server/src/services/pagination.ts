export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/**
 * Builds a keyset page. Query `pageSize + 1` items: the extra one shows that another page exists.
 * The cursor is the last item's sort key as base64url JSON.
 */
export function buildPage<Item>(
  candidates: Item[],
  pageSize: number,
  getSortKey: (item: Item) => unknown,
): Page<Item> {
  const items = candidates.slice(0, pageSize);
  const lastItem = candidates.length > pageSize ? items.at(-1) : undefined;
  return {
    items,
    nextCursor: lastItem === undefined ? null : encodeCursor(getSortKey(lastItem)),
  };
}

export function encodeCursor(sortKey: unknown): string {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

/** Returns the unvalidated sort key, or `cursor` itself if it is not base64url JSON. */
export function decodeCursor(cursor: string): unknown {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return cursor;
  }
}
