import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { comments, posts, reactions } from '../db/schema/index.ts';

/** Sets a post's counts and reach from its reactions and visible comments. Call it in the transaction that changed them. */
export async function recountPost(tx: Queryable, postId: string): Promise<void> {
  // The lock is a statement of its own, so that the count below sees whatever its last holder wrote.
  await tx.select({ id: posts.id }).from(posts).where(eq(posts.id, postId)).for('no key update');

  const itsReactions = sql`from ${reactions} where ${eq(reactions.postId, postId)}`;
  const itsComments = sql`from ${comments} where ${and(eq(comments.postId, postId), eq(comments.status, 'visible'))}`;
  await tx
    .update(posts)
    .set({
      reactionCounts: sql`(select coalesce(jsonb_object_agg(type, total), '{}')
        from (select ${reactions.type}, count(*) as total ${itsReactions} group by 1) by_type)`,
      commentCount: sql`(select count(*) ${itsComments})`,
      campusReach: sql`(select count(*)
        from (select ${reactions.campusId} ${itsReactions} union select ${comments.campusId} ${itsComments}) reached)`,
    })
    .where(eq(posts.id, postId));
}
