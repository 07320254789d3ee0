import type { Chat } from '@student-social/contract/chats';
import type { MediaRef, Page, PageQuery } from '@student-social/contract/common';
import type { SaleStatus } from '@student-social/contract/enums';
import { toNad } from '@student-social/contract/money';
import { and, desc, eq, gt, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { decodeCursor, toPage } from '../db/paging.ts';
import { preparedOnce } from '../db/prepared.ts';
import { blocks, chatMembers, chats, listings, messages, profiles, users } from '../db/schema/index.ts';
import { notFound } from '../errors.ts';
import { personColumns, toPerson } from '../people.ts';
import type { Viewer } from '../sessions.ts';
import { listingReadable, unlessHidden } from '../visibility.ts';
import { closedReason, otherMemberId, toThreadEntry } from './records.ts';

const viewerId = sql.placeholder('viewerId');
const theirs = alias(chatMembers, 'theirs');
const ownMembership = and(eq(chatMembers.chatId, chats.id), eq(chatMembers.userId, viewerId));

function selectChats(db: Database, which: SQL) {
  return db
    .select({
      chat: chats,
      mine: { userId: chatMembers.userId, readSeq: chatMembers.readSeq, unreadCount: chatMembers.unreadCount },
      theirs: { userId: theirs.userId, readSeq: theirs.readSeq },
      other: personColumns,
      lastMessage: messages,
      listing: {
        id: listings.id,
        sellerId: listings.sellerId,
        title: listings.title,
        priceCents: listings.priceCents,
        isMonthlyRent: listings.isMonthlyRent,
        status: listings.status,
        hidden: listings.hidden,
      },
      listingPhoto: sql<MediaRef | null>`${listings.photos} -> 0`,
      listingShown: sql<boolean | null>`${listingReadable(viewerId)}`,
      closed: closedReason(viewerId),
      blockedByMe: sql<boolean>`${blocks.blockerId} is not null`,
    })
    .from(chats)
    .innerJoin(chatMembers, ownMembership)
    .innerJoin(theirs, and(eq(theirs.chatId, chats.id), eq(theirs.userId, otherMemberId(viewerId))))
    .innerJoin(users, eq(users.id, theirs.userId))
    .leftJoin(profiles, and(eq(profiles.id, users.id), ne(users.status, 'deleted')))
    .leftJoin(listings, eq(listings.id, chats.listingId))
    .leftJoin(messages, and(eq(messages.chatId, chats.id), eq(messages.seq, chats.lastSeq)))
    .leftJoin(blocks, and(eq(blocks.blockerId, viewerId), eq(blocks.blockedId, theirs.userId)))
    .where(which)
    .orderBy(desc(chats.lastMessageAt), desc(chats.id));
}

type ChatRow = Awaited<ReturnType<typeof selectChats>>[number];

function pinnedListing(viewer: Viewer, { listing, listingPhoto, listingShown }: ChatRow): Chat['listing'] {
  if (!listing || !listingShown) return null;
  const { priceCents, hidden, status, ...rest } = listing;
  return unlessHidden(viewer, {
    ...rest,
    priceNad: toNad(priceCents),
    photo: listingPhoto,
    status: hidden ? ('hidden' as const) : (status as SaleStatus),
  });
}

function toChat(viewer: Viewer, row: ChatRow): Chat {
  const { chat, mine, theirs, other, lastMessage, closed, blockedByMe } = row;
  return {
    id: chat.id,
    memberIds: [chat.lowMemberId, chat.highMemberId],
    // Behind a block the name stays, but the picture is no longer served.
    other: other && toPerson(closed === 'blocked' ? { ...other, avatar: null } : other),
    listingId: chat.listingId,
    listing: pinnedListing(viewer, row),
    lastMessage: lastMessage && toThreadEntry(viewer, lastMessage, [mine, theirs]),
    lastMessageAt: chat.lastMessageAt.toISOString(),
    unreadCount: mine.unreadCount,
    otherReadSeq: theirs.readSeq,
    closed,
    blockedByMe,
  };
}

const oneChat = preparedOnce((db) => selectChats(db, eq(chats.id, sql.placeholder('id'))).prepare('chat_by_id'));

/** The page's ids are chosen first, so that only its own rows are joined to people, listings and messages. */
const pageOfChats = preparedOnce((db) => {
  const [listingId, time, id] = ['listingId', 'time', 'id'].map((name) => sql.placeholder(name));
  const ids = db
    .select({ id: chats.id })
    .from(chats)
    .innerJoin(chatMembers, ownMembership)
    .where(
      and(
        or(chatMembers.opened, gt(chats.lastSeq, 0)),
        sql`(${listingId}::uuid is null or ${chats.listingId} = ${listingId})`,
        sql`(${time}::timestamptz is null or (${chats.lastMessageAt}, ${chats.id}) < (${time}, ${id}))`,
      ),
    )
    .orderBy(desc(chats.lastMessageAt), desc(chats.id))
    .limit(sql.placeholder('limit'));
  // As an array the ids have one estimate whatever the limit, so the many joins are planned once, not per request.
  return selectChats(db, sql`${chats.id} = any(array${ids})`).prepare('chats_page');
});

export async function getChat({ db }: Context, viewer: Viewer, id: string): Promise<Chat> {
  const [row] = await oneChat(db).execute({ viewerId: viewer.id, id });
  if (!row) throw notFound('chat');
  return toChat(viewer, row);
}

export async function listChats(
  { db }: Context,
  viewer: Viewer,
  { cursor, limit, listingId }: PageQuery & { listingId?: string },
): Promise<Page<Chat>> {
  const [time, id] = cursor ? decodeCursor(cursor) : [null, null];
  const rows = await pageOfChats(db).execute({ viewerId: viewer.id, listingId, time, id, limit: limit + 1 });
  return toPage(
    rows,
    limit,
    ({ chat }) => [chat.lastMessageAt, chat.id],
    (row) => toChat(viewer, row),
  );
}
