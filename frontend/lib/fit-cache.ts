import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

type StoredQuery = DehydratedState['queries'][number];

/** Android cannot read back a stored value of 2 MB, and a character may take three bytes. */
const MAX_CACHE_CHARACTERS = 600_000;

/** What a start with no network shows. These are kept before any detail page or search. */
const MAIN_ROUTES = /^GET \/(campuses|posts|listings|chats|me\/saved|users\/:id.*)$/;

function firstPageOnly({ promise: _running, ...query }: StoredQuery): StoredQuery {
  const data = query.state.data as Partial<InfiniteData<unknown>>;
  const kept = data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams?.slice(0, 1) } : data;
  return { ...query, state: { ...query.state, data: kept, status: 'success', error: null, fetchFailureReason: null } };
}

function isMain({ queryKey: [route, input] }: StoredQuery): number {
  return Number(MAIN_ROUTES.test(String(route)) && !(input as { query?: { q?: string } } | undefined)?.query?.q);
}

/** The cache as it is stored: the first page of each list, main lists and then newest first, until it is full. */
export function fitCache(client: PersistedClient): string {
  const byWorth = [...client.clientState.queries].sort(
    (a, b) => isMain(b) - isMain(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  let room = MAX_CACHE_CHARACTERS;
  const queries = byWorth.map(firstPageOnly).filter((query) => {
    const { length } = JSON.stringify(query);
    if (length > room) return false;
    room -= length;
    return true;
  });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}
