import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { comments, reactions } from '../db/schema/index.ts';
import { recountPost } from './counts.ts';

/** Removes a deleted account's reactions and comments, and corrects the posts that they were on. */
export async function withdrawFromPosts(tx: Queryable, userId: string): Promise<void> {
  const withdrawn = [
    ...(await tx.delete(reactions).where(eq(reactions.userId, userId)).returning({ postId: reactions.postId })),
    ...(await tx.delete(comments).where(eq(comments.authorId, userId)).returning({ postId: comments.postId })),
  ];
  // Locking in one order keeps two deletions from waiting on each other.
  for (const postId of new Set(withdrawn.map((row) => row.postId).sort())) await recountPost(tx, postId);
}
