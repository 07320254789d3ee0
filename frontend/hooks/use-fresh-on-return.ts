import type { RouteKey } from '@student-social/contract/routes';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { refetchIfAged, takesOneRequest } from '@/services/cache';
import { queryClient, queryKeyOf } from '@/services/query-client';
import { useAppActive } from './use-app-active';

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

/** The same for a tab's list, which stays mounted all day, but only once it has aged: data is prepaid. */
export function useFreshOnceAged(route: RouteKey): void {
  const [focused, active] = [useIsFocused(), useAppActive()];
  useEffect(() => {
    if (focused && active) refetchIfAged(route);
  }, [focused, active, route]);
}
