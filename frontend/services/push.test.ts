import * as Notifications from 'expo-notifications';
import { offerNotifications } from './push';
import { pushGateway } from './push-gateway';

test('Android 13, which says "denied" from the start, asks after the first message and not after the second', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
  Notifications.setNotificationChannelAsync.mockImplementation(async (id) =>
    Notifications.getNotificationChannelAsync.mockResolvedValue({ id }),
  );
  expect(await pushGateway.permission()).toBe('undetermined');

  await offerNotifications();
  await offerNotifications();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(await pushGateway.permission()).toBe('denied');
});
