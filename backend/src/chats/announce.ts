import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { chats } from '../db/schema/index.ts';
import { userRoom } from '../realtime/rooms.ts';

async function announce({ db, io }: Context, which: SQL): Promise<void> {
  for (const { id, lowMemberId, highMemberId } of await db.select().from(chats).where(which)) {
    io.to([userRoom(lowMemberId), userRoom(highMemberId)]).emit('chat:updated', { chatId: id });
  }
}

/** Tells everyone with a chat about this listing to read it again. Call it after the change has committed. */
export function announceListingChange(ctx: Context, listingId: string): Promise<void> {
  return announce(ctx, eq(chats.listingId, listingId));
}

/** Tells both members to read the chat and its messages again. Call it after the change has committed. */
export function announceChatChange(ctx: Context, chatId: string): Promise<void> {
  return announce(ctx, eq(chats.id, chatId));
}
