import type { Page, PageQuery } from '@student-social/contract/common';
import type { AskedListing } from '@student-social/contract/profiles';
import { and, count, eq, gt, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { keyset, toPage } from '../db/paging.ts';
import { chatMembers, chats, listings } from '../db/schema/index.ts';
import { listingsByIds } from '../listings/records.ts';
import { recordFinder } from '../saved/placeholders.ts';
import type { Viewer } from '../sessions.ts';
import { notBlocked } from '../visibility.ts';

/** Opening a chat is not asking yet. */
export const holdsMessage: SQL = gt(chats.lastSeq, 0);

/** Over a join of `chat_members`, `chats` and `listings`. */
function askedBy(viewer: Viewer): SQL | undefined {
  return and(
    eq(chatMembers.userId, viewer.id),
    holdsMessage,
    ne(listings.sellerId, viewer.id),
    notBlocked(viewer.id, listings.sellerId),
  );
}

export async function countBuying(db: Queryable, viewer: Viewer): Promise<number> {
  const [row] = await db
    .select({ total: count() })
    .from(chatMembers)
    .innerJoin(chats, eq(chats.id, chatMembers.chatId))
    .innerJoin(listings, eq(listings.id, chats.listingId))
    .where(askedBy(viewer));
  return row?.total ?? 0;
}

export async function listBuying(ctx: Context, viewer: Viewer, query: PageQuery): Promise<Page<AskedListing>> {
  const page = keyset('newest', chats.lastMessageAt, chats.id, query);
  const rows = await ctx.db
    .select({
      chatId: chats.id,
      listingId: listings.id,
      lastMessageAt: chats.lastMessageAt,
      unreadCount: chatMembers.unreadCount,
    })
    .from(chatMembers)
    .innerJoin(chats, eq(chats.id, chatMembers.chatId))
    .innerJoin(listings, eq(listings.id, chats.listingId))
    .where(and(askedBy(viewer), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);

  const listingIds = rows.map((row) => row.listingId);
  const listingOf = recordFinder(await listingsByIds(ctx, viewer, listingIds));
  return toPage(
    rows,
    query.limit,
    (row) => [row.lastMessageAt, row.chatId],
    ({ listingId, lastMessageAt, ...chat }) => ({
      ...listingOf(listingId),
      ...chat,
      lastMessageAt: lastMessageAt.toISOString(),
    }),
  );
}
