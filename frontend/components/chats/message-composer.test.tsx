import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { useSendQueue } from '@/stores/chats';
import { renderInApp } from '@/testing/render';
import { MessageComposer } from './message-composer';

test("a phone's Enter makes a new line; Send queues the text and offers notifications", async () => {
  renderInApp(<MessageComposer chatId="00000000-0000-7000-8000-000000000002" />);
  const box = screen.getByLabelText('Message');
  fireEvent.changeText(box, ' one\ntwo ');
  fireEvent(box, 'keyPress', { nativeEvent: { key: 'Enter' } });
  expect(useSendQueue.getState().queue).toEqual([]);

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(useSendQueue.getState().queue).toMatchObject([{ text: 'one\ntwo' }]);
  expect(box).toHaveDisplayValue('');
  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());
});
