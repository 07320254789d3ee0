import type { RouteInput, RouteReply } from '@student-social/contract/routes';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { failedWith } from '@/lib/api-error';
import { dropCached, findCached, patchCached } from '@/services/cache';
import { queryClient, queryKeyOf } from '@/services/query-client';
import { useApi } from './use-api';

const LIST_OF = { 'GET /listings/:id': 'GET /listings', 'GET /events/:id': 'GET /events' } as const;

/** A listing or an event. It shows at once, and offline, from any list's copy; what then arrives corrects the lists. */
export function useDetail<Key extends keyof typeof LIST_OF>(route: Key, id: string): UseQueryResult<RouteReply<Key>> {
  const query = useApi(route, { params: { id } } as RouteInput<Key>, { staleTime: 0 });

  // Not `initialData`, which a reset after a block or a deletion would bring back.
  useLayoutEffect(() => {
    const key = queryKeyOf(route, { params: { id } });
    if (queryClient.getQueryData(key)) return;
    queryClient.setQueryData(key, findCached<{ id: string; description: string }>(id, 'description'), { updatedAt: 0 });
  }, [route, id]);

  const settled = query.isFetchedAfterMount && query.isSuccess && query.fetchStatus === 'idle';
  const fresh = settled ? (query.data as RouteReply<keyof typeof LIST_OF>) : undefined;
  const gone = failedWith(query.error, 'not_found') || fresh?.status === 'hidden' || fresh?.status === 'sold';
  useEffect(() => {
    if (gone) dropCached((record) => record.id === id, LIST_OF[route]);
    if (fresh && fresh.status !== 'hidden') patchCached<{ id: string }>(id, fresh);
  }, [route, id, fresh, gone]);

  return query;
}
