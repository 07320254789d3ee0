import { useSendQueue } from '@/stores/chats';

/** How many chat messages are still waiting to be sent. */
export function useUnsentCount(): number {
  return useSendQueue(({ queue }) => queue.length);
}
