/** Sends queued messages one at a time, each until the server answers. Its `clientId` makes sending it again safe. */
import type { ErrorCode } from '@student-social/contract/errors';
import { randomId } from '@/lib/random-id';
import type { QueuedMessage } from '@/lib/thread';
import { useSendQueue } from '@/stores/chats';
import { noteMessage, refetchChats } from './chat-cache';
import { reopenSocket, socket } from './socket';

const ACK_TIMEOUT_MS = 10_000;
const RETRY_AFTER_MS = 5000;
const PASSING_TROUBLE: ErrorCode[] = ['rate_limited', 'internal', 'unavailable'];

let sending = false;

function changeQueue(change: (queue: QueuedMessage[]) => QueuedMessage[]): void {
  useSendQueue.setState(({ queue }) => ({ queue: change(queue) }));
}

function nextToSend(): QueuedMessage | undefined {
  return useSendQueue.getState().queue.find(({ failure }) => failure === undefined);
}

export function dropQueued(clientId: string): void {
  changeQueue((queue) => queue.filter((queued) => queued.clientId !== clientId));
}

/** Resolves to whether the server settled it, one way or the other. */
async function send({ chatId, text, imagePath, clientId }: QueuedMessage): Promise<boolean> {
  const connection = socket.id;
  const ack = await socket
    .timeout(ACK_TIMEOUT_MS)
    .emitWithAck('message:send', { chatId, text, imagePath, clientId })
    .catch(() => undefined);

  if (!ack) {
    // Silence on an open socket is a dead link, which the heartbeat would take far longer to notice.
    if (socket.id === connection) reopenSocket();
    return false;
  }
  if ('message' in ack) {
    noteMessage(ack.message);
    dropQueued(clientId);
    return true;
  }
  if (PASSING_TROUBLE.includes(ack.error.code)) return false;
  const failure = ack.error.message;
  changeQueue((queue) => queue.map((queued) => (queued.clientId === clientId ? { ...queued, failure } : queued)));
  refetchChats(chatId);
  return true;
}

async function sendAll(): Promise<void> {
  if (sending) return;
  sending = true;
  try {
    for (let next = nextToSend(); next && socket.connected; next = nextToSend()) if (!(await send(next))) break;
  } finally {
    sending = false;
  }
}

export function queueMessage(message: Pick<QueuedMessage, 'chatId' | 'text' | 'imagePath'>): void {
  changeQueue((queue) => [...queue, { ...message, clientId: randomId(), queuedAt: new Date().toISOString() }]);
  void sendAll();
}

/** A refused message was never stored, so it joins the end of the queue as a new one. */
export function retryQueued({ clientId, chatId, text, imagePath }: QueuedMessage): void {
  dropQueued(clientId);
  queueMessage({ chatId, text, imagePath });
}

/** Sends on every connect. The timer takes over after passing trouble, and from a tab that was closed. */
export function keepSending(): () => void {
  const start = (): void => void sendAll();
  const timer = setInterval(start, RETRY_AFTER_MS);
  socket.on('connect', start);
  start();
  return () => {
    clearInterval(timer);
    socket.off('connect', start);
  };
}
