import type { NewPost, PostOrRemoved } from '@student-social/contract/posts';
import { and, eq } from 'drizzle-orm';
import { v7 as timeOrderedUuid } from 'uuid';
import { countNewPost, forgetWeeklyCounts } from '../campuses/weekly-counts.ts';
import type { Context } from '../context.ts';
import { createOnce } from '../db/create-once.ts';
import { posts } from '../db/schema/index.ts';
import { searchVector } from '../db/search.ts';
import { invalidField, notFound, Refusal } from '../errors.ts';
import { setAttachments } from '../media/attachments.ts';
import { refreshBellsAbout } from '../notifications/notify.ts';
import { postRoom, userRoom } from '../realtime/rooms.ts';
import type { Viewer } from '../sessions.ts';
import { blockedIds, postReadable } from '../visibility.ts';
import { findPost } from './records.ts';

export async function createPost(
  ctx: Context,
  viewer: Viewer,
  { text, media: paths, clientId }: NewPost,
): Promise<PostOrRemoved> {
  const { id: authorId, campusId } = viewer;
  const { id, created } = await createOnce(
    ctx,
    { table: posts, ownerColumn: posts.authorId, ownerId: authorId, clientId, dailyLimit: 'posts' },
    async (tx) => {
      const id = timeOrderedUuid();
      const media = await setAttachments(tx, {
        ownerId: authorId,
        purpose: 'post',
        targetId: id,
        paths,
        field: 'media',
      });
      if (media.length > 1 && media.some(({ kind }) => kind === 'video'))
        throw invalidField('media', 'A post can have images or one video, not both');
      await tx.insert(posts).values({
        id,
        authorId,
        campusId,
        clientId,
        text,
        media,
        search: searchVector(text),
        createdAt: ctx.clock.now(),
      });
      return id;
    },
  );

  if (created) {
    countNewPost(ctx, campusId);
    const blocked = await blockedIds(ctx.db, authorId);
    ctx.io.except(blocked.map(userRoom)).emit('post:new', { id, authorId, campusId });
  }
  return findPost(ctx, viewer, id);
}

/** The row stays, emptied, because it still counts toward the day's limit. */
export async function deletePost(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const [post] = await ctx.db
    .select({ authorId: posts.authorId })
    .from(posts)
    .where(and(eq(posts.id, id), postReadable(viewer.id)));
  if (!post) throw notFound('post');
  if (post.authorId !== viewer.id) throw new Refusal('forbidden', 'Only its author can delete a post');

  await ctx.db.update(posts).set({ status: 'deleted', text: '', search: '', media: [] }).where(eq(posts.id, id));
  forgetWeeklyCounts(ctx);
  ctx.io.to(postRoom(id)).emit('post:changed', { id });
  await refreshBellsAbout(ctx, id);
}
