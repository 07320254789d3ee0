import type { OpenProfile, Profile } from '@student-social/contract/profiles';
import type { UseQueryResult } from '@tanstack/react-query';
import { refetchRoutes } from '@/services/cache';
import { SERVER_URL } from '@/services/server-address';
import { shareLink } from '@/services/share-link';
import { useApi } from './use-api';
import { useFreshOnReturn } from './use-fresh-on-return';
import { useMe } from './use-me';

/** One's own profile shows before its counts arrive, and offline without them. */
export type ShownProfile = Omit<OpenProfile, 'counts'> & Partial<Pick<OpenProfile, 'counts'>>;

export function useOwnProfile(): ShownProfile {
  const me = useMe();
  const { data } = useApi('GET /users/:id', { params: { id: me.id } });
  useFreshOnReturn('GET /users/:id', { params: { id: me.id } });
  return { ...me, counts: data && 'counts' in data ? data.counts : undefined };
}

export function useProfileByHandle(handle: string): UseQueryResult<Profile> {
  const query = useApi('GET /profiles/:handle', { params: { handle } });
  useFreshOnReturn('GET /profiles/:handle', { params: { handle } });
  return query;
}

export function refreshProfiles(): Promise<void> {
  return refetchRoutes('GET /users/:id', 'GET /profiles/:handle');
}

export function shareProfile({ handle }: { handle: string }): void {
  void shareLink(`${SERVER_URL}/u/${handle}`);
}
