import { useEffect } from 'react';
import { cachedChat, noteMessage, patchChat, refetchChats } from '@/services/chat-cache';
import { notifyOfMessage, renewPushToken } from '@/services/push';
import { pushGateway } from '@/services/push-gateway';
import { keepSending } from '@/services/send-queue';
import { useOpenChatStore } from '@/stores/open-chat';
import { useGo } from './use-go';
import { useMe } from './use-me';
import { useSocketEvent } from './use-socket-event';

/** Out of the way of the first screen's requests. */
const RENEW_TOKEN_AFTER_MS = 10_000;

/** A notification that cannot be shown or taken away costs nothing: the badges say the same. */
const ignore = (): void => {};

export function useLiveChats(): void {
  const myId = useMe().id;
  const go = useGo();

  useEffect(() => keepSending(), []);
  useEffect(() => pushGateway.onReceive(({ chatId }) => chatId && go.navigate('ChatThread', { id: chatId })), [go]);
  useEffect(() => {
    const timer = setTimeout(() => void renewPushToken().catch(ignore), RENEW_TOKEN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  useSocketEvent('connect', () => refetchChats());

  useSocketEvent('message:new', (message) => {
    noteMessage(message);
    const inView = message.chatId === useOpenChatStore.getState().chatId;
    if (message.senderId !== myId && !inView) notifyOfMessage(message).catch(ignore);
  });

  useSocketEvent('message:read', ({ chatId, userId, seq }) => {
    if (userId === myId) pushGateway.dismiss(chatId).catch(ignore);
    else patchChat(chatId, { otherReadSeq: Math.max(seq, cachedChat(chatId)?.otherReadSeq ?? 0) });
  });

  useSocketEvent('chat:updated', ({ chatId, unreadCount }) => {
    if (unreadCount === undefined) refetchChats(chatId);
    else patchChat(chatId, { unreadCount });
  });
}
