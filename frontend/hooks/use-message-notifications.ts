import { useEffect, useRef, useState } from 'react';
import { notifyOfMessage, notifyOfMissed } from '@/services/message-notifications';
import { renewPushToken } from '@/services/push';
import { pushGateway } from '@/services/push-gateway';
import { useBadges } from './use-badges';
import { useGo } from './use-go';
import { useMe } from './use-me';
import { useSocketEvent } from './use-socket-event';

/** Out of the way of the first screen's requests. */
const RENEW_TOKEN_AFTER_MS = 10_000;

/** A notification that cannot be shown or taken away costs nothing: the badges say the same. */
const ignore = (): void => {};

/** What was waiting when the app opened is left to the badges. With nothing unread, a reconnect costs no request. */
function useMissedMessages(): void {
  const [openedAt] = useState(Date.now);
  const [connections, setConnections] = useState(0);
  const checked = useRef(0);
  const unread = useBadges().messages > 0;
  useSocketEvent('connect', () => setConnections((count) => count + 1));
  useEffect(() => {
    if (!unread || checked.current === connections) return;
    checked.current = connections;
    notifyOfMissed(openedAt).catch(ignore);
  }, [connections, unread, openedAt]);
}

export function useMessageNotifications(): void {
  const myId = useMe().id;
  const go = useGo();

  useEffect(() => pushGateway.onReceive(({ chatId }) => chatId && go.navigate('ChatThread', { id: chatId })), [go]);
  useEffect(() => {
    const timer = setTimeout(() => void renewPushToken().catch(ignore), RENEW_TOKEN_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  useSocketEvent('message:new', (message) => void notifyOfMessage(message).catch(ignore));
  useSocketEvent('message:read', ({ chatId, userId }) => {
    if (userId === myId) pushGateway.dismiss(chatId).catch(ignore);
  });
  useMissedMessages();
}
