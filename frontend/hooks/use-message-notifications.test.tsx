import { act } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { closeAccount, openAccount } from '@/services/account-storage';
import { queryClient } from '@/services/query-client';
import { socket } from '@/services/socket';
import { useOpenChatStore } from '@/stores/open-chat';
import { usePushStore } from '@/stores/push';
import { answerRequests, renderInApp, SAMPLE_ME } from '@/testing/render';
import { useMessageNotifications } from './use-message-notifications';

const MINUTE = 60_000;

function chatWith(id, { seq = 1, minutesFromNow = 1, unreadCount = 1 } = {}) {
  const sentAt = new Date(Date.now() + minutesFromNow * MINUTE).toISOString();
  return {
    id,
    memberIds: [SAMPLE_ME.id, 'buyer'],
    other: { displayName: 'Sample Buyer' },
    listingId: 'book',
    listing: { title: 'Book' },
    unreadCount,
    lastMessage: { chatId: id, seq, senderId: 'buyer', text: `Message\n${seq}`, sentAt },
  };
}

async function settle(change) {
  await act(async () => void change());
  await act(() => jest.advanceTimersByTimeAsync(100));
}
const hear = (event, payload) => settle(() => socket.listeners(event).forEach((listener) => listener(payload)));
const setUnread = (messages) => settle(() => queryClient.setQueryData(['GET /me/badges'], { messages }));
const raised = () => Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);

function Listener() {
  useMessageNotifications();
  return null;
}

beforeEach(async () => {
  jest.useFakeTimers();
  await closeAccount({ erase: true });
  await openAccount(SAMPLE_ME.id);
  jest.clearAllMocks();
  useOpenChatStore.setState({ chatId: null });
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  renderInApp(<Listener />);
});
afterEach(() => jest.useRealTimers());

test('a message raises one notification per chat, unless the switch is off', async () => {
  answerRequests({ 'GET /chats/chat': chatWith('chat') });
  await hear('message:new', chatWith('chat').lastMessage);
  usePushStore.setState({ wanted: false });
  await hear('message:new', chatWith('chat', { seq: 2 }).lastMessage);

  const content = { title: 'Sample Buyer · Book', body: 'Message 1', data: { chatId: 'chat' } };
  expect(raised()).toEqual([{ identifier: 'chat', content, trigger: { channelId: 'messages' } }]);
});

test('a reconnect tells once of what was missed, and not of what is old, read, on screen or told already', async () => {
  const items = [
    chatWith('missed', { seq: 4 }),
    chatWith('told'),
    chatWith('open'),
    chatWith('read', { unreadCount: 0 }),
    chatWith('old', { minutesFromNow: -1 }),
  ];
  const requests = answerRequests({ 'GET /chats': { items }, 'GET /chats/told': items[1] });
  useOpenChatStore.setState({ chatId: 'open' });
  await hear('connect');
  expect(requests).not.toHaveBeenCalled();

  await hear('message:new', items[1].lastMessage);
  await hear('connect');
  await setUnread(4);
  await hear('connect');
  expect(raised().map(({ identifier, content }) => [identifier, content.body])).toEqual([
    ['told', 'Message 1'],
    ['missed', 'Message 4'],
  ]);
});
