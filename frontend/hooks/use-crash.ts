import { useEffect } from 'react';
import { reportCrash } from '@/services/crash-reports';
import { queryClient } from '@/services/query-client';
import { useOnline } from './use-online';

/** Reports a screen's crash. Returns what to run before the screen is drawn again. */
export function useCrash(error: unknown): () => void {
  const online = useOnline();
  useEffect(() => void reportCrash(error), [error]);
  return () => {
    // Cached data may be the cause. Offline it is all that there is, so it stays.
    if (online) queryClient.removeQueries({ type: 'inactive' });
  };
}
