import type { MediaRef } from '@student-social/contract/common';
import { CONTENT_STATUSES } from '@student-social/contract/enums';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userRef } from './accounts.ts';
import { instant, primaryId } from './columns.ts';
import { listings } from './listings.ts';

/** The pair is stored in id order, so that one constraint keeps one chat per pair per listing. */
export const chats = pgTable(
  'chats',
  {
    id: primaryId(),
    lowMemberId: userRef(),
    highMemberId: userRef(),
    listingId: uuid().references(() => listings.id),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
  },
  (t) => [
    unique('chats_pair').on(t.lowMemberId, t.highMemberId, t.listingId).nullsNotDistinct(),
    index('chats_high_member').on(t.highMemberId),
    index('chats_listing').on(t.listingId),
  ],
);

export const chatMembers = pgTable(
  'chat_members',
  {
    chatId: uuid()
      .notNull()
      .references(() => chats.id, { onDelete: 'cascade' }),
    userId: userRef(),
    /** Until its first message, a chat is listed only for whoever opened it. */
    opened: boolean().notNull().default(true),
    readSeq: integer().notNull().default(0),
    unreadCount: integer().notNull().default(0),
  },
  (t) => [primaryKey({ columns: [t.userId, t.chatId] })],
);

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    chatId: uuid()
      .notNull()
      .references(() => chats.id, { onDelete: 'cascade' }),
    /** Counts up from 1 in each chat, so that a client can tell what it missed. */
    seq: integer().notNull(),
    senderId: userRef(),
    clientId: text().notNull(),
    text: text(),
    image: jsonb().$type<MediaRef>(),
    status: text({ enum: CONTENT_STATUSES }).notNull().default('visible'),
    sentAt: instant().notNull(),
  },
  (t) => [
    uniqueIndex('messages_order').on(t.chatId, t.seq),
    uniqueIndex('messages_client').on(t.senderId, t.chatId, t.clientId),
  ],
);
