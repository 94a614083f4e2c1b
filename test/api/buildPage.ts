const PAGE_SIZE = 20;

/** Returns the page of `items` that `cursor`, the request's `query.page`, points at. */
export function buildPage<Item>(items: Item[], cursor?: string | null) {
  const startIndex = Number(cursor ?? 0);
  const endIndex = startIndex + PAGE_SIZE;
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
