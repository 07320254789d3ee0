/** Applies what the socket says to the cached chats and threads. Whatever it cannot apply, it fetches. */
import type { Chat, ThreadEntry } from '@student-social/contract/chats';
import type { Page } from '@student-social/contract/common';
import type { InfiniteData, QueryFilters } from '@tanstack/react-query';
import { findCached, patchCached } from './cache';
import { queryClient, queryKeyOf } from './query-client';

const LISTS = { queryKey: queryKeyOf('GET /chats') };

/** For one chat, or all of them. */
function keysOf(id?: string): Record<'chat' | 'thread', QueryFilters> {
  const input = id === undefined ? undefined : { params: { id } };
  return {
    chat: { queryKey: queryKeyOf('GET /chats/:id', input) },
    thread: { queryKey: queryKeyOf('GET /chats/:id/messages', input) },
  };
}

function fetchAfresh(filters: QueryFilters): void {
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
}

/** A reply already on its way may be older than the event, and would undo it. */
function outrunFetches(filters: QueryFilters): void {
  if (queryClient.isFetching(filters) > 0) fetchAfresh(filters);
}

export function cachedChat(id: string): Chat | undefined {
  return findCached<Chat>(id, 'otherReadSeq');
}

/** Reads a chat and its messages again, or every chat after a time without the socket. */
export function refetchChats(id?: string): void {
  [LISTS, ...Object.values(keysOf(id))].forEach(fetchAfresh);
}

export function patchChat(id: string, fields: Partial<Chat>): void {
  patchCached<Chat>(id, fields);
  [LISTS, keysOf(id).chat].forEach(outrunFetches);
}

function addToThread(entry: ThreadEntry): void {
  const { thread } = keysOf(entry.chatId);
  const query = queryClient.getQueryCache().findAll(thread)[0];
  const data = query?.state.data as InfiniteData<Page<ThreadEntry>> | undefined;
  const [newest, ...older] = data?.pages ?? [];
  if (!query || !newest) return fetchAfresh(thread);
  if (newest.items.some(({ id }) => id === entry.id)) return;

  const mayHaveGap = query.state.isInvalidated || entry.seq !== (newest.items[0]?.seq ?? 0) + 1;
  const items = [entry, ...newest.items].sort((a, b) => b.seq - a.seq);
  queryClient.setQueryData(query.queryKey, { ...data, pages: [{ ...newest, items }, ...older] });
  if (mayHaveGap) fetchAfresh(thread);
  else outrunFetches(thread);
}

/** Safe to call twice for one message: its event and its ack both arrive. */
export function noteMessage(entry: ThreadEntry): void {
  addToThread(entry);
  if (entry.seq < (cachedChat(entry.chatId)?.lastMessage?.seq ?? 0)) return;
  patchChat(entry.chatId, { lastMessage: entry, lastMessageAt: entry.sentAt });

  for (const [queryKey, list] of queryClient.getQueriesData<InfiniteData<Page<Chat>>>(LISTS)) {
    const listed = list?.pages.some(({ items }) => items.some(({ id }) => id === entry.chatId));
    if (!listed) void queryClient.invalidateQueries({ queryKey, exact: true });
  }
}
