import type { ReactionType } from '@student-social/contract/enums';
import type { PostOrRemoved } from '@student-social/contract/posts';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { reactions } from '../db/schema/index.ts';
import { recordReaction, refreshBells } from '../notifications/notify.ts';
import { findPost } from '../posts/records.ts';
import type { Viewer } from '../sessions.ts';
import { lockOpenPost } from './access.ts';
import { recountPost } from './counts.ts';
import { tellWatchers } from './live.ts';

/** Gives the student's one reaction to a post this type, or withdraws it for null. */
export async function setReaction(
  ctx: Context,
  viewer: Viewer,
  postId: string,
  type: ReactionType | null,
): Promise<PostOrRemoved> {
  const createdAt = ctx.clock.now();
  const { authorId } = await ctx.db.transaction(async (tx) => {
    const post = await lockOpenPost(tx, viewer, postId);
    if (type) {
      await tx
        .insert(reactions)
        .values({ postId, userId: viewer.id, campusId: viewer.campusId, type, createdAt })
        .onConflictDoUpdate({ target: [reactions.postId, reactions.userId], set: { type } });
      await recordReaction(tx, post, { actorId: viewer.id, createdAt });
    } else {
      await tx.delete(reactions).where(and(eq(reactions.postId, postId), eq(reactions.userId, viewer.id)));
    }
    await recountPost(tx, postId);
    return post;
  });

  if (authorId !== viewer.id) refreshBells(ctx, [authorId]);
  await tellWatchers(ctx, viewer.id, { id: postId, onlyReactions: true });
  return findPost(ctx, viewer, postId);
}
