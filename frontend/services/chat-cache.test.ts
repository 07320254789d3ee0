import { waitFor } from '@testing-library/react-native';
import '@/testing/render';
import { noteMessage } from './chat-cache';
import { queryClient, queryKeyOf } from './query-client';

const THREAD = queryKeyOf('GET /chats/:id/messages', { params: { id: 'chat' }, query: { limit: 30 } });
const LIST = queryKeyOf('GET /chats', { query: {} });
const message = (seq: number) => ({ id: `id${seq}`, chatId: 'chat', seq, sentAt: `2027-01-01T00:00:0${seq}.000Z` });
const onePage = (items: object[]) => ({ pages: [{ items, nextCursor: null }], pageParams: [null] });
const itemsOf = (key) => queryClient.getQueryData(key).pages[0].items;

beforeEach(() => {
  queryClient.setQueryData(THREAD, onePage([message(1)]));
  queryClient.setQueryData(LIST, onePage([{ id: 'chat', otherReadSeq: 0, lastMessage: message(1) }]));
});

test('the next message is added once, with no fetch', async () => {
  noteMessage(message(2));
  noteMessage(message(2));
  await queryClient.cancelQueries();
  expect(itemsOf(THREAD)).toEqual([message(2), message(1)]);
  expect([THREAD, LIST].map((key) => queryClient.getQueryState(key).isInvalidated)).toEqual([false, false]);
});

test('a gap fetches the thread again, and a late message does not become the last one', async () => {
  noteMessage(message(4));
  noteMessage(message(3));
  expect(itemsOf(THREAD).map(({ seq }) => seq)).toEqual([4, 3, 1]);
  expect(itemsOf(LIST)[0].lastMessage).toEqual(message(4));
  await waitFor(() => expect(queryClient.getQueryState(THREAD).isInvalidated).toBe(true));
});
