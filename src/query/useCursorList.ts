import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { keepFirstPage } from '@/query/persistence';

const MAX_PAGE_ATTEMPTS = 5;

interface CursorPage<Item> {
  items: Item[];
  nextCursor?: string | null;
}

export interface CursorList<Item, Page = CursorPage<Item>> {
  /** The items of every loaded page. */
  items: Item[];
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  /** Reloads the first page and drops the others. */
  refresh: () => Promise<unknown>;
  /** Does nothing on the last page or while the next page is loading. */
  loadNextPage: () => Promise<void>;
}

/** Runs the generated `…InfiniteOptions` of a `{ items, nextCursor }` route. */
export function useCursorList<
  Page extends CursorPage<unknown>,
  Failure extends Error,
  Key extends QueryKey,
  PageParam,
>(
  options: Omit<
    UseInfiniteQueryOptions<Page, Failure, InfiniteData<Page>, Key, PageParam>,
    'initialPageParam' | 'getNextPageParam' | 'select'
  >,
): CursorList<Page['items'][number], Page> {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery<Page, Failure, InfiniteData<Page>, Key, PageParam>({
    ...options,
    // A generated page parameter is either a cursor or an object of request overrides.
    initialPageParam: {} as PageParam,
    getNextPageParam: (page) => page.nextCursor as PageParam | null,
  });

  // A request joins a running refetch, and a new refetch cancels it. Neither adds a page, and the
  // list reports its end only once, so the request is repeated.
  async function loadNextPage(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    const pageCount = query.data?.pages.length;
    for (let attemptIndex = 0; attemptIndex < MAX_PAGE_ATTEMPTS; attemptIndex++) {
      const { data, hasNextPage, isError } = await query.fetchNextPage({ cancelRefetch: false });
      if (isError || !hasNextPage || data?.pages.length !== pageCount) return;
    }
  }

  return {
    items: query.data?.pages.flatMap((page) => page.items) ?? [],
    query,
    refresh: () => {
      queryClient.setQueryData<unknown>(options.queryKey, keepFirstPage);
      return query.refetch();
    },
    loadNextPage,
  };
}
