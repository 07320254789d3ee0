import type { ReadMark } from '@student-social/contract/chats';
import { and, eq, gt, lt, lte, ne, sql, sum } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { preparedOnce } from '../db/prepared.ts';
import { chatMembers, chats, messages } from '../db/schema/index.ts';
import { notFound } from '../errors.ts';
import { userRoom } from '../realtime/rooms.ts';
import { isChatMember } from '../visibility.ts';

const unreadQuery = preparedOnce((db) =>
  db
    .select({ unread: sum(chatMembers.unreadCount) })
    .from(chatMembers)
    .where(eq(chatMembers.userId, sql.placeholder('userId')))
    .prepare('unread_messages'),
);

export async function countUnreadMessages({ db }: Context, userId: string): Promise<number> {
  const [row] = await unreadQuery(db).execute({ userId });
  return Number(row?.unread ?? 0);
}

export function announceUnread({ io }: Context, userId: string, chatId: string, unreadCount: number): void {
  io.to(userRoom(userId)).emit('chat:updated', { chatId, unreadCount });
  io.to(userRoom(userId)).emit('badges:changed', 'messages');
}

/** Marks a message and all before it as read. A mark that arrives late or twice changes nothing. */
export async function markRead(ctx: Context, userId: string, mark: ReadMark): Promise<void> {
  const { db, io } = ctx;
  const [found] = await db
    .select({ messageId: messages.id, seq: messages.seq, chat: chats })
    .from(messages)
    .innerJoin(chats, eq(chats.id, messages.chatId))
    .where(and(eq(messages.id, mark.messageId), eq(chats.id, mark.chatId), isChatMember(userId, chats.id)));
  if (!found) throw notFound('message');
  const { messageId, seq, chat } = found;

  // Subtracting, where a recount would miss a message that commits meanwhile.
  const newlyRead = db.$count(
    messages,
    and(
      eq(messages.chatId, chat.id),
      gt(messages.seq, chatMembers.readSeq),
      lte(messages.seq, seq),
      ne(messages.senderId, userId),
    ),
  );
  const [member] = await db
    .update(chatMembers)
    .set({ readSeq: seq, unreadCount: sql`greatest(0, ${chatMembers.unreadCount} - ${newlyRead})` })
    .where(and(eq(chatMembers.userId, userId), eq(chatMembers.chatId, chat.id), lt(chatMembers.readSeq, seq)))
    .returning({ unreadCount: chatMembers.unreadCount });
  if (!member) return;

  const members = [userRoom(chat.lowMemberId), userRoom(chat.highMemberId)];
  io.to(members).emit('message:read', { chatId: chat.id, messageId, userId, seq });
  announceUnread(ctx, userId, chat.id, member.unreadCount);
}
