import type { Page, PageQuery } from '@student-social/contract/common';
import type { AskedListing } from '@student-social/contract/profiles';
import { and, eq, gt, ne, or, sql, type SQL } from 'drizzle-orm';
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

/** Written so that only the student's own chats are read, and each one's listing by its key. */
function askedBy(viewer: Viewer): SQL | undefined {
  const fromAnother = and(ne(listings.sellerId, viewer.id), notBlocked(viewer.id, listings.sellerId));
  return and(
    or(eq(chats.lowMemberId, viewer.id), eq(chats.highMemberId, viewer.id)),
    holdsMessage,
    sql`(select ${fromAnother} from ${listings} where ${listings.id} = ${chats.listingId})`,
  );
}

export function countBuying(db: Queryable, viewer: Viewer): Promise<number> {
  return db.$count(chats, askedBy(viewer));
}

export async function listBuying(ctx: Context, viewer: Viewer, query: PageQuery): Promise<Page<AskedListing>> {
  const page = keyset('newest', chats.lastMessageAt, chats.id, query);
  const rows = await ctx.db
    .select({
      chatId: chats.id,
      listingId: sql<string>`${chats.listingId}`,
      lastMessageAt: chats.lastMessageAt,
      unreadCount: chatMembers.unreadCount,
    })
    .from(chats)
    .innerJoin(chatMembers, and(eq(chatMembers.chatId, chats.id), eq(chatMembers.userId, viewer.id)))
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
