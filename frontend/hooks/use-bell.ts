import { useIsFocused } from '@react-navigation/native';
import type { Notice, ReadScope } from '@student-social/contract/notifications';
import { useEffect, useState } from 'react';
import { refetchRoutes } from '@/services/cache';
import { callApi } from '@/services/http';
import { useBadges } from './use-badges';
import { useOnline } from './use-online';
import { usePaged, type Paged } from './use-paged';
import { useSocketEvent } from './use-socket-event';

/** The server announces the new count. If this fails they stay unread, which needs no message. */
function markRead(body: ReadScope): void {
  callApi('POST /me/notifications/read', { body }).catch(() => undefined);
}

/** The bell's list, kept live. Seeing it marks it read, but what was new stays marked as such for this visit. */
export function useBell(): Paged<Notice> {
  const list = usePaged('GET /me/notifications', { query: {} }, { staleTime: 0, refetchOnReconnect: false });
  const focused = useIsFocused();
  const online = useOnline();
  const unread = useBadges().notifications > 0;
  const [newIds, setNewIds] = useState<string[]>([]);

  const arrived = list.items.filter((notice) => notice.unread && !newIds.includes(notice.id));
  if (arrived.length > 0) setNewIds([...newIds, ...arrived.map(({ id }) => id)]);

  const upTo = list.items[0]?.createdAt;
  useEffect(() => {
    if (focused && online && unread && upTo) markRead({ upTo });
  }, [focused, online, unread, upTo]);

  // The count may include news of something that has since been removed.
  useEffect(() => void refetchRoutes('GET /me/badges'), []);
  useSocketEvent('connect', () => void refetchRoutes('GET /me/notifications'));
  useSocketEvent('badges:changed', (badge) => badge === 'notifications' && void refetchRoutes('GET /me/notifications'));

  return { ...list, items: list.items.map((notice) => ({ ...notice, unread: newIds.includes(notice.id) })) };
}

/** The bell need not tell of a post that the student is looking at. */
export function useReadingOf(targetId: string): void {
  const focused = useIsFocused();
  const { notifications } = useBadges();
  useEffect(() => {
    if (focused && notifications > 0) markRead({ targetId });
  }, [focused, notifications, targetId]);
}
