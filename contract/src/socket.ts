import type { Message, OutgoingMessage, ReadMark, ThreadEntry } from './chats.ts';
import type { ErrorDetail } from './errors.ts';
import type { Badges } from './system.ts';

export type SendAck = { message: ThreadEntry } | { error: ErrorDetail };

export interface ServerEvents {
  /** Sent to both members. A burst may arrive out of order: sort by `seq`. */
  'message:new': (message: Message) => void;
  /** `userId` has read every message up to this one. Sent to both members. */
  'message:read': (receipt: ReadMark & { userId: string; seq: number }) => void;
  /** With `unreadCount`, only that changed. Without it, fetch the chat and its messages again. */
  'chat:updated': (signal: { chatId: string; unreadCount?: number }) => void;
  /** One of the counts in `GET /me/badges` changed. */
  'badges:changed': (badge: keyof Badges) => void;
  /** Someone posted whom this student may see. */
  'post:new': (signal: { id: string; authorId: string; campusId: string }) => void;
  /** Someone shared a story whom this student may see. */
  'story:new': () => void;
  /** A post's comments or reactions changed. Sent to sockets that watch it. */
  'post:changed': (signal: { id: string; onlyReactions?: boolean }) => void;
}

export interface ClientEvents {
  /** Acknowledged once stored. The same `clientId` again gets the first message back. */
  'message:send': (payload: OutgoingMessage, ack: (reply: SendAck) => void) => void;
  'message:read': (payload: ReadMark) => void;
  /** Follow one post's conversation, or none. */
  'post:watch': (payload: { id: string | null }, done?: () => void) => void;
}
