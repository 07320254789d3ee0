import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { chatMembers, chats, listings, profiles } from '../db/schema/index.ts';
import { invalidField, notFound } from '../errors.ts';
import { canSeeStudent, listingBrowsable } from '../visibility.ts';
import { closedChat } from './refusals.ts';

async function checkReachable(db: Queryable, viewerId: string, userId: string): Promise<void> {
  if (userId === viewerId) throw invalidField('userId', "You can't message yourself");
  const [student] = await db
    .select({ reachable: sql<boolean>`${canSeeStudent(viewerId, userId)}` })
    .from(profiles)
    .where(eq(profiles.id, userId));
  if (!student) throw notFound('student');
  if (!student.reachable) throw closedChat('blocked');
}

async function checkOnSale(db: Queryable, viewerId: string, sellerId: string, listingId: string): Promise<void> {
  const [listing] = await db
    .select({ sellerId: listings.sellerId, status: listings.status })
    .from(listings)
    .where(and(eq(listings.id, listingId), listingBrowsable(viewerId)));
  if (!listing) throw notFound('listing');
  if (listing.sellerId !== sellerId) throw invalidField('listingId', 'This student is not the seller of this listing');
  if (listing.status === 'sold') throw closedChat('sold');
}

/** Finds the pair's chat about the listing (or their general one), and makes it if there is none. */
export async function openChat(
  { db, clock }: Context,
  viewerId: string,
  userId: string,
  listingId: string | null,
): Promise<{ id: string; created: boolean }> {
  await checkReachable(db, viewerId, userId);
  const [lowMemberId, highMemberId] = viewerId < userId ? [viewerId, userId] : [userId, viewerId];
  const findChat = async (tx: Queryable): Promise<{ id: string } | undefined> => {
    const about = listingId ? eq(chats.listingId, listingId) : isNull(chats.listingId);
    const pair = and(eq(chats.lowMemberId, lowMemberId), eq(chats.highMemberId, highMemberId), about);
    return (await tx.select({ id: chats.id }).from(chats).where(pair))[0];
  };
  if (listingId && !(await findChat(db))) await checkOnSale(db, viewerId, userId, listingId);

  return db.transaction(async (tx) => {
    // When both open it at once, the second insert waits for the first and then does nothing.
    const [made] = await tx
      .insert(chats)
      .values({ lowMemberId, highMemberId, listingId, lastMessageAt: clock.now() })
      .onConflictDoNothing()
      .returning({ id: chats.id });
    const { id } = made ?? (await findChat(tx))!;

    if (made) await tx.insert(chatMembers).values({ chatId: id, userId, opened: false });
    await tx
      .insert(chatMembers)
      .values({ chatId: id, userId: viewerId })
      .onConflictDoUpdate({ target: [chatMembers.userId, chatMembers.chatId], set: { opened: true } });
    return { id, created: made !== undefined };
  });
}
