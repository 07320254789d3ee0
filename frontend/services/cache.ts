/** One change reaches every cached copy. Ids are unique across kinds, so an id finds a record wherever it is. */
import type { RouteKey } from '@student-social/contract/routes';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { DROP, replaceDeep, type Json } from '@/lib/replace-deep';
import { AGED_AFTER_MS, queryClient, queryKeyOf } from './query-client';

function rewriteCache(visit: (record: Json) => Json | typeof DROP, route?: RouteKey): void {
  for (const query of queryClient.getQueryCache().findAll(route && { queryKey: queryKeyOf(route) })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    const rewritten = replaceDeep(data, visit);
    if (rewritten === data) continue;
    if (rewritten === DROP) void queryClient.resetQueries({ queryKey: query.queryKey, exact: true });
    else queryClient.setQueryData(query.queryKey, rewritten, { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

/** Sets fields on every copy of a record. A copy takes only the fields that it already has. */
export function patchCached<Item extends { id: string }>(id: string, fields: Partial<Item>): void {
  rewriteCache((record) => {
    if (record.id !== id || 'removed' in record) return record;
    const changes = Object.entries(fields).filter(([key, value]) => key in record && record[key] !== value);
    return changes.length > 0 ? { ...record, ...Object.fromEntries(changes) } : record;
  });
}

/** Puts this record in place of every copy of it, as when a moderator has hidden it. */
export function replaceCached(replacement: Json & { id: string }): void {
  rewriteCache((record) => (record.id === replacement.id ? replacement : record));
}

/** Takes matching records out of every list (or one route's), and forgets their detail pages. */
export function dropCached(matches: (record: Json) => boolean, route?: RouteKey): void {
  rewriteCache((record) => (matches(record) ? DROP : record), route);
}

/** A copy of the record from any list, to show while its own page loads or when offline. */
export function findCached<Item extends { id: string }>(id: string, hasField: keyof Item & string): Item | undefined {
  let found: Json | undefined;
  for (const { state } of queryClient.getQueryCache().getAll()) {
    replaceDeep(state.data, (record) => {
      if (record.id === id && hasField in record) found = record;
      return record;
    });
    if (found) break;
  }
  return found as Item | undefined;
}

/** Fetches these routes again now if they are mounted, and otherwise when they next are. */
export async function refetchRoutes(...routes: RouteKey[]): Promise<void> {
  await Promise.all(routes.map((route) => queryClient.invalidateQueries({ queryKey: queryKeyOf(route) })));
}

/** A longer list is being read, and would cost a request for every page. */
export function takesOneRequest({ state }: Query): boolean {
  return ((state.data as Partial<InfiniteData<unknown>> | undefined)?.pages?.length ?? 1) === 1;
}

/** Fetches a route again where it is on show, but only if it has aged or is known to be out of date. */
export function refetchIfAged(route: RouteKey): void {
  const predicate = (query: Query): boolean => query.isStaleByTime(AGED_AFTER_MS) && takesOneRequest(query);
  void queryClient.refetchQueries({ queryKey: queryKeyOf(route), type: 'active', predicate }, { cancelRefetch: false });
}
