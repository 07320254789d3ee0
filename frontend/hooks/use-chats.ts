import { useIsFocused } from '@react-navigation/native';
import type { Chat, ThreadEntry } from '@student-social/contract/chats';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { threadRows, type QueuedMessage, type ThreadRow } from '@/lib/thread';
import { cachedChat } from '@/services/chat-cache';
import { dropQueued, retryQueued } from '@/services/send-queue';
import { socket } from '@/services/socket';
import { useSendQueue } from '@/stores/chats';
import { useOpenChatStore } from '@/stores/open-chat';
import { useApi } from './use-api';
import { useAppActive } from './use-app-active';
import { useMe } from './use-me';
import { usePaged, type Paged } from './use-paged';

const THREAD_PAGE = 30;

/** Sorted here too, because a live message moves its chat without a fetch. */
export function useChatList(listingId?: string): Paged<Chat> {
  const list = usePaged('GET /chats', { query: { listingId } });
  return { ...list, items: [...list.items].sort((a, b) => Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt)) };
}

export function useChatById(id: string): UseQueryResult<Chat> {
  return useApi('GET /chats/:id', { params: { id } }, { initialData: () => cachedChat(id), initialDataUpdatedAt: 0 });
}

/** While the thread is in front of the student, it raises no notifications and what arrives is marked read. */
function useReading(chatId: string, messageId: string | undefined): void {
  const [focused, active] = [useIsFocused(), useAppActive()];
  const inView = focused && active;

  useEffect(() => {
    if (!inView) return;
    useOpenChatStore.setState({ chatId });
    return () => useOpenChatStore.setState({ chatId: null });
  }, [inView, chatId]);

  useEffect(() => {
    if (!inView || !messageId) return;
    const mark = (): void => void socket.emit('message:read', { chatId, messageId });
    if (socket.connected) mark();
    // A mark sent into a dying link is lost.
    socket.on('connect', mark);
    return () => void socket.off('connect', mark);
  }, [inView, chatId, messageId]);
}

export function useThread(chatId: string): { history: Paged<ThreadEntry>; rows: ThreadRow[] } {
  const myId = useMe().id;
  const history = usePaged('GET /chats/:id/messages', { params: { id: chatId }, query: { limit: THREAD_PAGE } });
  const queue = useSendQueue((state) => state.queue).filter((queued) => queued.chatId === chatId);
  useReading(chatId, history.items.find(({ senderId }) => senderId !== myId)?.id);
  return { history, rows: threadRows(history.items, queue, myId) };
}

export function useFailedMessage(queued: QueuedMessage): { retry(): void; remove(): void } {
  return { retry: () => retryQueued(queued), remove: () => dropQueued(queued.clientId) };
}
