import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '../types/api';
import { useScreenQueryOptions } from './useScreenQuery';

interface PagedData<ResultPage extends Page<unknown>> {
  /** The items of all loaded pages. */
  items: ResultPage['items'];
  /** For the fields that a list returns beside its items, such as a count. */
  firstPage: ResultPage | undefined;
}

export type PagedQuery<Item, ResultPage extends Page<Item> = Page<Item>> = UseInfiniteQueryResult<
  PagedData<ResultPage>
>;

interface PagedQueryOptions<ResultPage> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<ResultPage>;
  enabled?: boolean;
  refetchInterval?: number;
  /** Keeps the items of the previous `queryKey` visible while the new one loads. */
  keepsPreviousItems?: boolean;
}

function flattenPages<ResultPage extends Page<unknown>>({
  pages,
}: InfiniteData<ResultPage>): PagedData<ResultPage> {
  return { items: pages.flatMap((page) => page.items), firstPage: pages[0] };
}

/** Loads an `{ items, nextCursor }` list page by page, while its screen is visible. */
export function usePagedQuery<ResultPage extends Page<unknown>>({
  queryKey,
  fetchPage,
  enabled,
  refetchInterval,
  keepsPreviousItems,
}: PagedQueryOptions<ResultPage>): UseInfiniteQueryResult<PagedData<ResultPage>> {
  return useInfiniteQuery({
    ...useScreenQueryOptions(enabled),
    queryKey,
    refetchInterval,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null as string | null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    select: flattenPages<ResultPage>,
  });
}

/** For a list's `onEndReached`. `fetchNextPage` alone would cancel a refetch in progress. */
export function loadNextPage(query: PagedQuery<unknown>): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}
