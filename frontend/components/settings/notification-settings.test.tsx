import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform, Switch } from 'react-native';
import { notifyOfMessage } from '@/services/message-notifications';
import { pushGateway } from '@/services/push-gateway';
import { usePushStore } from '@/stores/push';
import { answerRequests, renderInApp } from '@/testing/render';
import { NotificationSettings } from './notification-settings';

const MESSAGE = { chatId: 'chat', seq: 1, senderId: 'buyer', text: 'Is it\nstill there?' };

function systemAnswers(before, whenAsked = before) {
  const permission = (status) => ({ status, granted: status === 'granted' });
  Notifications.getPermissionsAsync.mockResolvedValue(permission(before));
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission(whenAsked));
    return permission(whenAsked);
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'info').mockImplementation(() => {});
  usePushStore.setState({ wanted: true });
});

test('switching on asks for permission, posts the token, and a test can be sent', async () => {
  const posted = [];
  answerRequests({ 'POST /me/devices': (_url, { body }) => posted.push(JSON.parse(body)) && {} });
  systemAnswers('undetermined', 'granted');
  renderInApp(<NotificationSettings />);
  fireEvent(screen.getByLabelText('Message notifications'), 'valueChange', true);
  await waitFor(() => expect(screen.UNSAFE_getByType(Switch).props.value).toBe(true));
  expect(posted).toEqual([{ token: expect.stringMatching(/^local-/), platform: Platform.OS }]);
  expect(await pushGateway.register()).toEqual(posted[0]);

  fireEvent.press(screen.getByText('Send a test notification'));
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
});

test("a refusal is explained, leads to the phone's settings, and raises nothing", async () => {
  const requests = answerRequests({});
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  systemAnswers('undetermined', 'denied');
  renderInApp(<NotificationSettings />);
  fireEvent(screen.getByLabelText('Message notifications'), 'valueChange', true);
  expect(await screen.findByText(/Allow notifications in your phone's settings/)).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Open phone settings'));
  expect(openSettings).toHaveBeenCalled();

  await notifyOfMessage(MESSAGE);
  expect(requests).not.toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a tap reaches the app, also the one that started it', () => {
  const tapOn = (chatId) => ({ notification: { request: { content: { data: { chatId } } } } });
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('at-start'));
  const opened = [];
  pushGateway.onReceive(({ chatId }) => opened.push(chatId));
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](tapOn('later'));
  expect(opened).toEqual(['at-start', 'later']);
});
