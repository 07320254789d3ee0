import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { PushGateway } from '@/lib/push';
import { registerLocalDevice } from './local-device';

const CHANNEL = 'messages';

// Without a handler, a notification raised while the app is in front is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Local notifications only: the app raises them itself while it runs. */
export const pushGateway: PushGateway = {
  async register() {
    // Android 13 shows its permission prompt only once a channel exists. iOS ignores this.
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: 'Messages',
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    return granted ? registerLocalDevice() : null;
  },

  onReceive(listener) {
    function handOver({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.content.data ?? {});
    }
    // The tap that started the app came before anyone listened.
    const atStart = Notifications.getLastNotificationResponse();
    if (atStart) handOver(atStart);
    const subscription = Notifications.addNotificationResponseReceivedListener(handOver);
    return () => subscription.remove();
  },

  async permission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 and later say "denied" before anyone has asked. Asking is what makes the channel.
    const unasked = status === 'denied' && canAskAgain && !(await Notifications.getNotificationChannelAsync(CHANNEL));
    return unasked ? 'undetermined' : status;
  },

  async show({ title, body, chatId }) {
    await Notifications.scheduleNotificationAsync({
      identifier: chatId,
      content: { title, body, data: chatId ? { chatId } : {} },
      trigger: { channelId: CHANNEL },
    });
  },

  dismiss: (chatId) =>
    chatId ? Notifications.dismissNotificationAsync(chatId) : Notifications.dismissAllNotificationsAsync(),

  openSystemSettings: () => Linking.openSettings(),
};
