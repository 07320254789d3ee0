import type { Page, PageQuery } from '@student-social/contract/common';
import type { Interest, ProfileListing } from '@student-social/contract/profiles';
import { isRemoved } from '@student-social/contract/removed';
import { and, count, eq, inArray, ne, sql } from 'drizzle-orm';
import { otherMemberId } from '../chats/records.ts';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { keyset, toPage } from '../db/paging.ts';
import { chatMembers, chats, listings, savedItems } from '../db/schema/index.ts';
import { selectListings, toListing } from '../listings/records.ts';
import { assertProfileOpens } from '../people.ts';
import type { Viewer } from '../sessions.ts';
import { canSeeStudent, listingBrowsable, listingOnSale, listingReadable } from '../visibility.ts';
import { holdsMessage } from './buying.ts';

const SHELVES = { active: listingOnSale, sold: eq(listings.status, 'sold') };

/** The seller's private numbers. They count only students whom the seller can see. */
async function readInterest(db: Queryable, seller: Viewer, ids: string[]): Promise<(id: string) => Interest> {
  const buyerId = otherMemberId(seller.id);
  const [saves, enquiries] = await Promise.all([
    db
      .select({ id: savedItems.targetId, savedBy: count() })
      .from(savedItems)
      .where(
        and(
          inArray(savedItems.targetId, ids),
          ne(savedItems.userId, seller.id),
          canSeeStudent(seller.id, savedItems.userId),
        ),
      )
      .groupBy(savedItems.targetId),
    db
      .select({ id: chats.listingId, asking: count(), unread: count(sql`nullif(${chatMembers.unreadCount}, 0)`) })
      .from(chats)
      .innerJoin(chatMembers, and(eq(chatMembers.chatId, chats.id), eq(chatMembers.userId, seller.id)))
      .where(and(inArray(chats.listingId, ids), holdsMessage, canSeeStudent(seller.id, buyerId)))
      .groupBy(chats.listingId),
  ]);
  return (id) => {
    const { asking = 0, unread = 0 } = enquiries.find((row) => row.id === id) ?? {};
    return { savedBy: saves.find((row) => row.id === id)?.savedBy ?? 0, asking, unread };
  };
}

/** A hidden listing leaves the profile for others. Its seller keeps a stub, to learn what became of it. */
export async function listSelling(
  { db }: Context,
  viewer: Viewer,
  sellerId: string,
  query: PageQuery & { status?: keyof typeof SHELVES },
): Promise<Page<ProfileListing>> {
  const own = sellerId === viewer.id;
  const page = keyset('newest', listings.createdAt, listings.id, query);
  const rows = await selectListings(db, viewer.id)
    .where(
      and(
        eq(listings.sellerId, sellerId),
        (own ? listingReadable : listingBrowsable)(viewer.id),
        query.status && SHELVES[query.status],
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);

  if (rows.length === 0) await assertProfileOpens(db, sellerId);
  const ids = rows.map((row) => row.id);
  const interestIn = own ? await readInterest(db, viewer, ids) : undefined;
  return toPage(
    rows,
    query.limit,
    (row) => [row.createdAt, row.id],
    (row) => {
      const listing = toListing(viewer, row);
      return isRemoved(listing) ? listing : { ...listing, interest: interestIn?.(row.id) };
    },
  );
}
