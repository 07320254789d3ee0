import type { Page } from '@student-social/contract/common';
import type { RouteInput, RouteKey, RouteReply } from '@student-social/contract/routes';
import { replaceEqualDeep, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { useState } from 'react';
import { failedWith, messageOf, unreachable } from '@/lib/api-error';
import { callApi, type InputArgument } from '@/services/http';
import { queryClient, queryKeyOf } from '@/services/query-client';
import { showToast } from '@/stores/overlays';

type PagedRoute = { [Key in RouteKey]: RouteReply<Key> extends Page<unknown> ? Key : never }[RouteKey];
type ItemOf<Key extends PagedRoute> = RouteReply<Key> extends Page<infer Item> ? Item : never;

export interface Paged<Item> {
  items: Item[];
  /** Nothing has arrived yet, and it is on its way. */
  loading: boolean;
  /** Why the first or the next page is missing. */
  error: Error | null;
  hasMore: boolean;
  loadingMore: boolean;
  refreshing: boolean;
  loadMore(): void;
  retry(): void;
  /** Replaces every page with the newest one, in one request. */
  refresh(): Promise<void>;
}

interface Options {
  enabled?: boolean | ((query: { state: { data: unknown } }) => boolean);
  staleTime?: number;
  refetchOnReconnect?: boolean;
}

/** A next page is added to the pages as they are now: a like or a deletion made while it loaded must stay. */
function keepLoadedPages(before: unknown, after: unknown): unknown {
  const [loaded, fetched] = [before, after] as [InfiniteData<unknown> | undefined, InfiniteData<unknown>];
  return loaded && fetched.pages.length === loaded.pages.length + 1
    ? { ...fetched, pages: [...loaded.pages, fetched.pages.at(-1)] }
    : replaceEqualDeep(before, after);
}

/** Makes this the list's only page, and drops any page that is still on its way. */
export async function showOnlyPage(queryKey: readonly unknown[], page: Page<unknown>): Promise<void> {
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData<InfiniteData<unknown>>(queryKey, { pages: [page], pageParams: [null] });
}

/** Reads a cursor-paged route through the cache. */
export function usePaged<Key extends PagedRoute>(
  route: Key,
  input: RouteInput<Key>,
  options?: Options,
): Paged<ItemOf<Key>> {
  const [refreshing, setRefreshing] = useState(false);
  const queryKey = queryKeyOf(route, input);

  function fetchPage(cursor: string | null): Promise<Page<ItemOf<Key>>> {
    const paged = { ...input, query: { ...(input as { query?: object }).query, cursor: cursor ?? undefined } };
    return callApi(route, ...([paged] as unknown as InputArgument<Key>)) as Promise<Page<ItemOf<Key>>>;
  }

  const {
    data,
    error,
    isPending,
    isPaused,
    isRefetching,
    isFetching,
    hasNextPage,
    isFetchNextPageError,
    fetchNextPage,
    refetch,
  } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    structuralSharing: keepLoadedPages,
    ...options,
  });

  async function refresh(): Promise<void> {
    setRefreshing(true);
    await fetchPage(null).then(
      (page) => showOnlyPage(queryKey, page),
      (failure: unknown) => showToast(messageOf(failure)),
    );
    setRefreshing(false);
  }

  async function loadMore(): Promise<void> {
    if (!hasNextPage || isFetchNextPageError) return;
    // Asked during a refetch, the first call only waits for that one.
    if (isRefetching) await fetchNextPage({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  // What the server no longer lets us see must not show from the cache.
  const gone = failedWith(error, 'not_found', 'forbidden');
  const stalled = isPaused && (isPending || hasNextPage);
  return {
    items: gone || !data ? [] : data.pages.flatMap((page) => page.items),
    loading: isPending && !isPaused,
    error: stalled ? unreachable() : gone || !data || isFetchNextPageError ? error : null,
    hasMore: hasNextPage,
    loadingMore: isFetching,
    refreshing,
    loadMore: () => void loadMore(),
    retry: () => void (isFetchNextPageError ? fetchNextPage() : refetch()),
    refresh,
  };
}
