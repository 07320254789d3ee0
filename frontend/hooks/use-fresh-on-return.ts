import type { RouteKey } from '@student-social/contract/routes';
import { useIsFocused } from '@react-navigation/native';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { queryClient, queryKeyOf } from '@/services/query-client';

/** A longer list is being read, and would cost a request for every page. */
function takesOneRequest({ state }: Query): boolean {
  return ((state.data as Partial<InfiniteData<unknown>> | undefined)?.pages?.length ?? 1) === 1;
}

/**
 * Fetches a route again whenever the student comes back to it. Screens stay mounted under others,
 * and other students change what a profile shows.
 */
export function useFreshOnReturn(
  route: RouteKey,
  { shown = true, params }: { shown?: boolean; params?: object },
): void {
  const inView = useIsFocused() && shown;
  const refetch = useEffectEvent(() => {
    const queryKey = queryKeyOf(route, params && { params });
    void queryClient.invalidateQueries({ queryKey, predicate: takesOneRequest }, { cancelRefetch: false });
  });
  useEffect(() => {
    if (inView) refetch();
  }, [inView]);
}
