import { and, eq, isNull, notInArray, type SQL } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { OpenPost } from '../conversation/access.ts';
import type { Queryable } from '../db/database.ts';
import { comments, notifications } from '../db/schema/index.ts';
import { userRoom } from '../realtime/rooms.ts';
import { canSeeStudent } from '../visibility.ts';

type NewNotification = typeof notifications.$inferInsert;
type Act = Pick<NewNotification, 'actorId' | 'commentId' | 'createdAt'>;

// A statement holds at most 65,535 values.
const ROWS_PER_INSERT = 2000;

/** Nobody is told of what they did themselves. */
async function record(db: Queryable, rows: NewNotification[]): Promise<void> {
  const forOthers = rows.filter(({ userId, actorId }) => userId !== actorId);
  for (let start = 0; start < forOthers.length; start += ROWS_PER_INSERT) {
    await db
      .insert(notifications)
      .values(forOthers.slice(start, start + ROWS_PER_INSERT))
      .onConflictDoNothing();
  }
}

export function recordReaction(tx: Queryable, post: OpenPost, act: Act): Promise<void> {
  return record(tx, [{ ...act, kind: 'reaction', targetId: post.id, userId: post.authorId }]);
}

/** For the post's author, and for everyone who commented before. */
export async function recordComment(tx: Queryable, post: OpenPost, act: Act): Promise<void> {
  const earlier = await tx
    .selectDistinct({ userId: comments.authorId })
    .from(comments)
    .where(
      and(
        eq(comments.postId, post.id),
        eq(comments.status, 'visible'),
        notInArray(comments.authorId, [post.authorId, act.actorId]),
        canSeeStudent(act.actorId, comments.authorId),
      ),
    );
  await record(tx, [
    { ...act, kind: 'comment', targetId: post.id, userId: post.authorId },
    ...earlier.map(({ userId }) => ({ ...act, kind: 'thread' as const, targetId: post.id, userId })),
  ]);
}

/** Call it once the cancellation has committed. */
export async function notifyEventCancelled(
  ctx: Context,
  { eventId, organiserId, userIds }: { eventId: string; organiserId: string; userIds: string[] },
): Promise<void> {
  const act = { kind: 'event_cancelled' as const, actorId: organiserId, targetId: eventId, createdAt: ctx.clock.now() };
  await record(
    ctx.db,
    userIds.map((userId) => ({ ...act, userId })),
  );
  await refreshBellsAbout(ctx, eventId);
}

/** Has these students' apps read their unread count again. */
export function refreshBells({ io }: Context, userIds: string[]): void {
  // To Socket.IO, no rooms means everyone.
  if (userIds.length > 0) io.to(userIds.map(userRoom)).emit('badges:changed', 'notifications');
}

async function withUnread({ db }: Context, news: SQL): Promise<string[]> {
  const rows = await db
    .selectDistinct({ userId: notifications.userId })
    .from(notifications)
    .where(and(news, isNull(notifications.readAt)));
  return rows.map(({ userId }) => userId);
}

/** The same for all who have unread news of a post or event. Call it when that is answered, deleted, hidden or restored. */
export async function refreshBellsAbout(ctx: Context, targetId: string): Promise<void> {
  refreshBells(ctx, await withUnread(ctx, eq(notifications.targetId, targetId)));
}

/** Whose bells change when this student is suspended, restored or deleted. */
export function withUnreadFrom(ctx: Context, actorId: string): Promise<string[]> {
  return withUnread(ctx, eq(notifications.actorId, actorId));
}
