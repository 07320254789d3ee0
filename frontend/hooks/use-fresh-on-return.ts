import type { RouteKey } from '@student-social/contract/routes';
import { useIsFocused } from '@react-navigation/native';
import type { Query } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { refetchIfAged, takesOneRequest } from '@/services/cache';
import { AGED_AFTER_MS, queryClient, queryKeyOf } from '@/services/query-client';
import { useAppActive } from './use-app-active';

function worthRereading(query: Query): boolean {
  return takesOneRequest(query) || query.isStaleByTime(AGED_AFTER_MS);
}

/**
 * Fetches a route again whenever the student comes back to it. Screens stay mounted under others,
 * and other students change what a profile shows. A list of several pages costs a request for each, so it waits
 * until it has aged.
 */
export function useFreshOnReturn(
  route: RouteKey,
  { shown = true, params }: { shown?: boolean; params?: object },
): void {
  const inView = useIsFocused() && shown;
  const refetch = useEffectEvent(() => {
    const queryKey = queryKeyOf(route, params && { params });
    void queryClient.invalidateQueries({ queryKey, predicate: worthRereading }, { cancelRefetch: false });
  });
  useEffect(() => {
    if (inView) refetch();
  }, [inView]);
}

/** The same for a tab's list, which stays mounted all day, but only once it has aged: data is prepaid. */
export function useFreshOnceAged(route: RouteKey): void {
  const [focused, active] = [useIsFocused(), useAppActive()];
  useEffect(() => {
    if (focused && active) refetchIfAged(route);
  }, [focused, active, route]);
}
