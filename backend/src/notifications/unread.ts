import type { ReadScope } from '@student-social/contract/notifications';
import { and, countDistinct, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { preparedOnce } from '../db/prepared.ts';
import { notifications } from '../db/schema/index.ts';
import { refreshBells } from './notify.ts';
import { standingFor } from './standing.ts';

const unreadQuery = preparedOnce((db) =>
  db
    .select({ total: countDistinct(sql`(${notifications.kind}, ${notifications.targetId})`) })
    .from(notifications)
    .where(and(standingFor(sql.placeholder('userId')), isNull(notifications.readAt)))
    .prepare('unread_notifications'),
);

/** Counts groups, as the list shows them. */
export async function countUnreadNotifications({ db }: Context, userId: string): Promise<number> {
  const [row] = await unreadQuery(db).execute({ userId });
  return row?.total ?? 0;
}

export async function markRead(ctx: Context, userId: string, { upTo, targetId }: ReadScope): Promise<void> {
  const { rowCount } = await ctx.db
    .update(notifications)
    .set({ readAt: ctx.clock.now() })
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.readAt),
        upTo ? lte(notifications.createdAt, new Date(upTo)) : undefined,
        targetId ? eq(notifications.targetId, targetId) : undefined,
      ),
    );
  if (rowCount) refreshBells(ctx, [userId]);
}
