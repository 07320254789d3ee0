import { z } from 'zod';
import {
  clientId,
  id,
  idParams,
  mediaPath,
  mediaRef,
  pageOf,
  pageQuery,
  paragraphs,
  person,
  removed,
  timestamp,
} from './common.ts';
import { CONTENT_STATUSES, SALE_STATUSES } from './enums.ts';
import { TEXT_LIMITS } from './limits.ts';
import type { RouteTable } from './route.ts';

/** Where a message stands in its thread. `seq` counts up from 1 in each chat, so a gap shows what was missed. */
const placeInThread = { chatId: z.string(), seq: z.number(), senderId: z.string(), sentAt: timestamp };

export const message = z.object({
  id: z.string(),
  ...placeInThread,
  clientId: z.string(),
  text: z.string().nullable(),
  imagePath: z.string().nullable(),
  image: mediaRef.nullable(),
  /** The sender, and the other student once they have read it. */
  readBy: z.array(z.string()),
  status: z.enum(CONTENT_STATUSES),
});
export type Message = z.infer<typeof message>;

const threadEntry = z.union([message, removed.extend(placeInThread)]);
export type ThreadEntry = z.infer<typeof threadEntry>;

const pinnedListing = z.object({
  id: z.string(),
  sellerId: z.string(),
  title: z.string(),
  priceNad: z.number(),
  isMonthlyRent: z.boolean(),
  photo: mediaRef.nullable(),
  status: z.enum([...SALE_STATUSES, 'hidden']),
});
export type PinnedListing = z.infer<typeof pinnedListing>;

export const chat = z.object({
  id: z.string(),
  memberIds: z.array(z.string()),
  /** Null once they have deleted their account. */
  other: person.nullable(),
  listingId: z.string().nullable(),
  /** Null in a general chat, and when the listing is deleted or no longer this student's to see. */
  listing: z.union([pinnedListing, removed]).nullable(),
  lastMessage: threadEntry.nullable(),
  lastMessageAt: timestamp,
  unreadCount: z.number(),
  /** The other student has read every message up to this `seq`. */
  otherReadSeq: z.number(),
  /** Why nothing more can be sent: a block or an inactive account, or a sold listing. */
  closed: z.enum(['blocked', 'sold']).nullable(),
  blockedByMe: z.boolean(),
});
export type Chat = z.infer<typeof chat>;

export const outgoingMessage = z
  .object(
    {
      chatId: id,
      text: paragraphs('A message', { ...TEXT_LIMITS.message, min: 0 }).nullish(),
      imagePath: mediaPath.nullish(),
      clientId: z.string('A message needs a clientId').pipe(clientId.unwrap()),
    },
    'Send an object with chatId, clientId, and text or imagePath',
  )
  .refine(({ text, imagePath }) => text || imagePath, { path: ['text'], error: 'Write a message or add a photo' });
export type OutgoingMessage = z.output<typeof outgoingMessage>;

export const readMark = z.object({ chatId: id, messageId: id }, 'Send an object with chatId and messageId');
export type ReadMark = z.output<typeof readMark>;

export const chatRoutes = {
  'GET /chats': {
    summary: 'Your chats by last message, or those about one listing',
    access: 'student',
    query: pageQuery.extend({ listingId: id.optional() }),
    response: pageOf(chat),
  },
  'POST /chats': {
    summary: 'Open a chat with a student, or get the one that exists',
    access: 'student',
    body: z.object({ userId: id, listingId: id.nullish() }),
    response: chat,
    status: 201,
  },
  'GET /chats/:id': { summary: 'One of your chats', access: 'student', params: idParams, response: chat },
  'GET /chats/:id/messages': {
    summary: "A chat's messages, newest first. Send and mark them read over Socket.IO",
    access: 'student',
    params: idParams,
    query: pageQuery,
    response: pageOf(threadEntry),
  },
} as const satisfies RouteTable;
