/* global clients */

/** Hands a tapped notification to an open tab, or opens one. It runs inside the app's one service worker. */
async function openChat({ chatId }) {
  const [tab] = await clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return clients.openWindow(chatId ? `/chats/${chatId}` : '/');
  tab.postMessage({ chatId });
  return tab.focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openChat(event.notification.data));
});
