import { and, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { comments, events, notifications, posts, reactions } from '../db/schema/index.ts';
import { canSeeStudent, postReadable, type ViewerId } from '../visibility.ts';

// A scalar subquery is one lookup by key. As `exists`, the planner may choose to hash the whole table.
const holds = (table: SQLWrapper, ...conditions: SQL[]): SQL =>
  sql`(select true from ${table} where ${and(...conditions)})`;

/**
 * A student's notifications whose actor and subject they may still see. The list and the unread count share it.
 * Given the one target that they all have, it is checked once.
 */
export function standingFor(userId: ViewerId, targetId: SQLWrapper = notifications.targetId): SQL | undefined {
  const { kind, actorId, commentId } = notifications;
  const post = holds(posts, eq(posts.id, targetId), eq(posts.status, 'visible'), postReadable(userId));
  return and(
    eq(notifications.userId, userId),
    canSeeStudent(userId, actorId),
    sql`case ${kind}
      when 'event_cancelled' then ${holds(events, eq(events.id, targetId), not(events.hidden))}
      when 'reaction' then ${holds(reactions, eq(reactions.postId, targetId), eq(reactions.userId, actorId))} and ${post}
      else ${holds(comments, eq(comments.id, commentId), eq(comments.status, 'visible'))} and ${post}
    end`,
  );
}
