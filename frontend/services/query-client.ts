import type { RouteKey } from '@student-social/contract/routes';
import { QueryClient } from '@tanstack/react-query';
import { failedWith } from '@/lib/api-error';

const MINUTE = 60_000;

/** How long unused data is kept, in memory and on the device. */
export const CACHE_LIFETIME = 14 * 24 * 60 * MINUTE;

/** How long a tab's list, or the stories row, is shown to a returning student without being read again. */
export const AGED_AFTER_MS = 2 * MINUTE;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Data is prepaid: fetch again when something changed or the student asks, not on every glance.
      staleTime: MINUTE,
      refetchOnWindowFocus: false,
      gcTime: CACHE_LIFETIME,
      // Such a retry waits until the server answers again.
      retry: (_count, error) => failedWith(error, 'unreachable'),
      retryDelay: 1000,
    },
    mutations: { networkMode: 'always' },
  },
});

/** Every query's key is its route and its input, so a route alone names all of its copies. */
export function queryKeyOf(route: RouteKey, input?: object): readonly unknown[] {
  return input ? [route, input] : [route];
}
