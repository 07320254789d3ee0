import { useLiveChats } from '@/hooks/use-live-chats';

/** Mounted once while a student is signed in: sends the queue, applies chat events and raises notifications. */
export function LiveChats(): null {
  useLiveChats();
  return null;
}
