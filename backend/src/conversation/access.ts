import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { posts } from '../db/schema/index.ts';
import { notFound } from '../errors.ts';
import type { Viewer } from '../sessions.ts';
import { postReadable } from '../visibility.ts';

export interface OpenPost {
  id: string;
  authorId: string;
}

/** A hidden post's conversation goes with it, for all but moderators. */
export async function assertConversationReadable(db: Queryable, viewer: Viewer, postId: string): Promise<void> {
  const notHidden = viewer.isModerator ? undefined : eq(posts.status, 'visible');
  if ((await db.$count(posts, and(eq(posts.id, postId), postReadable(viewer.id), notHidden))) === 0)
    throw notFound('post');
}

/** Finds a post that the student may answer, and makes other answers to it wait for this transaction. */
export async function lockOpenPost(tx: Queryable, viewer: Viewer, postId: string): Promise<OpenPost> {
  const [post] = await tx
    .select({ id: posts.id, authorId: posts.authorId })
    .from(posts)
    .where(and(eq(posts.id, postId), eq(posts.status, 'visible'), postReadable(viewer.id)))
    .for('no key update');
  if (!post) throw notFound('post');
  return post;
}
