import { useEffect } from 'react';
import { queryClient, queryKeyOf } from '@/services/query-client';

/** Time for the first cards' pictures. */
const PAUSE_MS = 2000;

function feedIsOnItsWay(): boolean {
  return queryClient.isFetching({ queryKey: queryKeyOf('GET /posts'), predicate: ({ state }) => !state.data }) > 0;
}

/** Starts a background download once the first cards have had the link to themselves, however slow it is. */
export function useAfterFirstCards(download: () => void): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopWaiting = queryClient.getQueryCache().subscribe(look);
    function look(): void {
      if (feedIsOnItsWay()) return;
      stopWaiting();
      timer = setTimeout(download, PAUSE_MS);
    }
    look();
    return () => {
      stopWaiting();
      clearTimeout(timer);
    };
  }, [download]);
}
