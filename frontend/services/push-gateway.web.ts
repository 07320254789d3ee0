import offline from '@/constants/offline.json';
import type { PushNotice, PushGateway, PushPermission } from '@/lib/push';
import { registerLocalDevice } from './local-device';

/** Chrome on Android shows notifications only through a service worker. A second one would replace the offline copy's. */
const WORKER = `/${offline.worker}`;
const AVAILABLE = 'Notification' in window && 'serviceWorker' in navigator;

async function permission(): Promise<PushPermission> {
  if (!AVAILABLE) return 'unavailable';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Local notifications only: the page raises them itself while it is open. */
export const pushGateway: PushGateway = {
  permission,

  async register() {
    return AVAILABLE && (await Notification.requestPermission()) === 'granted' ? registerLocalDevice() : null;
  },

  onReceive(listener) {
    if (!AVAILABLE) return () => {};
    const handOver = ({ data }: MessageEvent<Pick<PushNotice, 'chatId'>>): void => listener(data);
    navigator.serviceWorker.addEventListener('message', handOver);
    return () => navigator.serviceWorker.removeEventListener('message', handOver);
  },

  async show({ title, body, chatId }) {
    await navigator.serviceWorker.register(WORKER);
    const worker = await navigator.serviceWorker.ready;
    const options = { body, tag: chatId, renotify: chatId !== undefined, data: { chatId }, icon: '/favicon.ico' };
    await worker.showNotification(title, options);
  },

  async dismiss(chatId) {
    if ((await permission()) !== 'granted') return;
    const worker = await navigator.serviceWorker.getRegistration();
    for (const shown of (await worker?.getNotifications({ tag: chatId })) ?? []) shown.close();
  },
};
