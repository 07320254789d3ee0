import type { RouteInput, RouteKey, RouteReply } from '@student-social/contract/routes';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { callApi, type InputArgument } from '@/services/http';
import { queryKeyOf } from '@/services/query-client';

type Options<Data> = Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn' | 'select'>;

/** Reads a route through the cache. */
export function useApi<Key extends RouteKey>(
  route: Key,
  input?: RouteInput<Key>,
  options?: Options<RouteReply<Key>>,
): UseQueryResult<RouteReply<Key>> {
  return useQuery({
    queryKey: queryKeyOf(route, input),
    queryFn: () => callApi(route, ...([input] as InputArgument<Key>)),
    ...options,
  });
}
