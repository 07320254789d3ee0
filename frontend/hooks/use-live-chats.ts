import { useEffect } from 'react';
import { cachedChat, noteMessage, patchChat, refetchChats } from '@/services/chat-cache';
import { keepSending } from '@/services/send-queue';
import { useMe } from './use-me';
import { useMessageNotifications } from './use-message-notifications';
import { useSocketEvent } from './use-socket-event';

export function useLiveChats(): void {
  const myId = useMe().id;

  useEffect(() => keepSending(), []);
  useMessageNotifications();

  useSocketEvent('connect', () => refetchChats());
  useSocketEvent('message:new', noteMessage);
  useSocketEvent('message:read', ({ chatId, userId, seq }) => {
    if (userId !== myId) patchChat(chatId, { otherReadSeq: Math.max(seq, cachedChat(chatId)?.otherReadSeq ?? 0) });
  });
  useSocketEvent('chat:updated', ({ chatId, unreadCount }) => {
    if (unreadCount === undefined) refetchChats(chatId);
    else patchChat(chatId, { unreadCount });
  });
}
