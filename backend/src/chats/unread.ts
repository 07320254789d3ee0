import { eq, sum } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { chatMembers } from '../db/schema/index.ts';

export async function countUnreadMessages({ db }: Context, userId: string): Promise<number> {
  const [row] = await db
    .select({ unread: sum(chatMembers.unreadCount) })
    .from(chatMembers)
    .where(eq(chatMembers.userId, userId));
  return Number(row?.unread ?? 0);
}
