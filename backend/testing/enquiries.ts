import type { Context } from '../src/context.ts';
import { chatMembers, chats } from '../src/db/schema/index.ts';

/** A chat about a listing, as its counts stand after `messages` messages. Returns its id. */
export async function insertEnquiry(
  { db, clock }: Context,
  listing: { id: string; sellerId: string },
  buyer: { id: string },
  { messages = 1, unreadBySeller = 0, unreadByBuyer = 0 } = {},
): Promise<string> {
  const [lowMemberId, highMemberId] = [listing.sellerId, buyer.id].sort() as [string, string];
  const [chat] = await db
    .insert(chats)
    .values({ lowMemberId, highMemberId, listingId: listing.id, lastSeq: messages, lastMessageAt: clock.now() })
    .returning();
  await db.insert(chatMembers).values([
    { chatId: chat!.id, userId: listing.sellerId, unreadCount: unreadBySeller },
    { chatId: chat!.id, userId: buyer.id, unreadCount: unreadByBuyer },
  ]);
  return chat!.id;
}
