import { STORY } from '@student-social/contract/limits';
import type { StoryOrRemoved } from '@student-social/contract/stories';
import { addHours } from 'date-fns/addHours';
import { and, eq, inArray, lte } from 'drizzle-orm';
import { v7 as timeOrderedUuid } from 'uuid';
import type { Context } from '../context.ts';
import { createOnce } from '../db/create-once.ts';
import { stories, storyViews, uploads } from '../db/schema/index.ts';
import { notFound, Refusal } from '../errors.ts';
import type { Job } from '../jobs/queue.ts';
import { setAttachment } from '../media/attachments.ts';
import { userRoom } from '../realtime/rooms.ts';
import type { Viewer } from '../sessions.ts';
import { blockedIds, storyBrowsable, storyReadable } from '../visibility.ts';
import { findStory } from './read.ts';

export async function addStory(
  ctx: Context,
  viewer: Viewer,
  { media: path, clientId }: { media: string; clientId?: string },
): Promise<StoryOrRemoved> {
  const creation = { table: stories, ownerColumn: stories.authorId, ownerId: viewer.id, clientId };
  const story = await createOnce(ctx, creation, async (tx) => {
    const id = timeOrderedUuid();
    const createdAt = ctx.clock.now();
    const media = await setAttachment(tx, { ownerId: viewer.id, purpose: 'story', targetId: id, path, field: 'media' });
    await tx.insert(stories).values({
      id,
      authorId: viewer.id,
      campusId: viewer.campusId,
      clientId,
      media: media!,
      createdAt,
      expiresAt: addHours(createdAt, STORY.lifetimeHours),
    });
    return id;
  });
  if (story.created) ctx.io.except((await blockedIds(ctx.db, viewer.id)).map(userRoom)).emit('story:new');
  return findStory(ctx, viewer, story.id);
}

export async function recordView({ db, clock }: Context, viewer: Viewer, id: string): Promise<void> {
  if ((await db.$count(stories, and(eq(stories.id, id), storyBrowsable(viewer.id, clock.now())))) === 0)
    throw notFound('story');
  await db.insert(storyViews).values({ storyId: id, viewerId: viewer.id }).onConflictDoNothing();
}

/** Its row and media go with the other expired stories. */
export async function removeStory({ db, clock }: Context, viewer: Viewer, id: string): Promise<void> {
  const [story] = await db
    .select({ authorId: stories.authorId })
    .from(stories)
    .where(and(eq(stories.id, id), storyReadable(viewer.id, clock.now())));
  if (!story) throw notFound('story');
  if (story.authorId !== viewer.id) throw new Refusal('forbidden', 'Only its author can delete a story');
  await db.update(stories).set({ status: 'deleted' }).where(eq(stories.id, id));
}

/** Frees their uploads for the media sweep, which deletes the files unless a report needs them. */
export const removeExpiredStories: Job = {
  name: 'remove-expired-stories',
  cron: '0 2 * * *',
  run: ({ db, clock }) =>
    db.transaction(async (tx) => {
      const expired = lte(stories.expiresAt, clock.now());
      const expiredIds = tx.select({ id: stories.id }).from(stories).where(expired);
      await tx.update(uploads).set({ attachedTo: null }).where(inArray(uploads.attachedTo, expiredIds));
      await tx.delete(stories).where(expired);
    }),
};
