import type { Badges } from '@student-social/contract/system';
import { refetchRoutes } from '@/services/cache';
import { socket } from '@/services/socket';
import { useApi } from './use-api';
import { useSocketEvent } from './use-socket-event';

const NONE: Badges = { notifications: 0, messages: 0, reports: 0 };

export function useBadges(): Badges {
  return (
    useApi('GET /me/badges', undefined, { staleTime: Infinity, refetchOnMount: false, enabled: false }).data ?? NONE
  );
}

/** Mounted once. It reads the counts when the socket connects, so that no change falls between the two. */
export function useLiveBadges(): void {
  useApi('GET /me/badges', undefined, {
    staleTime: Infinity,
    initialData: NONE,
    refetchOnMount: () => socket.connected && 'always',
  });
  useSocketEvent('connect', () => void refetchRoutes('GET /me/badges'));
  useSocketEvent('badges:changed', () => void refetchRoutes('GET /me/badges'));
}
