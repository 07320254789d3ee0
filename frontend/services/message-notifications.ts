import type { Chat, Message, ThreadEntry } from '@student-social/contract/chats';
import { chatSubject, chatTitle, previewOf } from '@/lib/thread';
import { useOpenChatStore } from '@/stores/open-chat';
import { useSessionStore } from '@/stores/session';
import { onAccountChange } from './account-storage';
import { cachedChat } from './chat-cache';
import { callApi } from './http';
import { wantedAnd } from './push';
import { pushGateway } from './push-gateway';

/** The last `seq` that this run has heard of in each chat, so that no message is told twice. */
const heard = new Map<string, number>();

onAccountChange({
  close() {
    heard.clear();
    // Notifications quote messages, so they must not outlive the session.
    return pushGateway.dismiss();
  },
});

const myId = (): string | undefined => useSessionStore.getState().me?.id;

/** Notes the message as heard, and says whether the student needs telling. */
function isNews({ chatId, seq, senderId }: ThreadEntry): boolean {
  if (seq <= (heard.get(chatId) ?? 0)) return false;
  heard.set(chatId, seq);
  return senderId !== myId() && chatId !== useOpenChatStore.getState().chatId;
}

async function show(chat: Chat, message: ThreadEntry): Promise<void> {
  // The student may have signed out while the chat was being fetched.
  if (!chat.memberIds.some((id) => id === myId())) return;
  const title = [chatTitle(chat), chatSubject(chat)].filter(Boolean).join(' · ');
  await pushGateway.show({ title, body: previewOf(message), chatId: chat.id });
}

export async function notifyOfMessage(message: Message): Promise<void> {
  if (!isNews(message) || !(await wantedAnd('granted'))) return;
  const id = message.chatId;
  await show(cachedChat(id) ?? (await callApi('GET /chats/:id', { params: { id } })), message);
}

/** Tells of each chat's last unread message, if it came after `since` and the socket never brought it. */
export async function notifyOfMissed(since: number): Promise<void> {
  if (!(await wantedAnd('granted'))) return;
  const { items } = await callApi('GET /chats', { query: {} });
  for (const chat of items.reverse()) {
    const last = chat.lastMessage;
    if (last && chat.unreadCount > 0 && Date.parse(last.sentAt) > since && isNews(last)) await show(chat, last);
  }
}
