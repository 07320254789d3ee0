import { ERASE_AFTER_DAYS } from '@student-social/contract/limits';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, isNotNull, isNull, lte, notExists, or, sql } from 'drizzle-orm';
import { withdrawFromPosts } from '../conversation/withdraw.ts';
import type { Queryable } from '../db/database.ts';
import {
  blocks,
  chats,
  deviceTokens,
  events,
  listings,
  messages,
  notifications,
  posts,
  profiles,
  savedItems,
  sessions,
  stories,
  storyViews,
  uploads,
  users,
} from '../db/schema/index.ts';
import { withdrawFromEvents } from '../events/withdraw.ts';
import type { Job } from '../jobs/queue.ts';
import { DELETED_LISTING } from '../listings/selling.ts';

const ERASED_PHOTO = '[Photo removed]';

async function eraseNotifications(tx: Queryable, userId: string): Promise<void> {
  const ownPosts = tx.select({ id: posts.id }).from(posts).where(eq(posts.authorId, userId));
  await tx.delete(notifications).where(inArray(notifications.targetId, ownPosts));
  await tx.delete(notifications).where(eq(notifications.userId, userId));
  await tx.delete(notifications).where(eq(notifications.actorId, userId));
}

/** A listing that a chat points at keeps its row, with nothing of the seller's in it. */
async function eraseListings(tx: Queryable, userId: string): Promise<void> {
  const own = eq(listings.sellerId, userId);
  await tx.delete(listings).where(and(own, notExists(tx.select().from(chats).where(eq(chats.listingId, listings.id)))));
  await tx.update(listings).set(DELETED_LISTING).where(own);
}

/** Once nothing shows a file, the media sweep removes it, unless an open report needs it. */
async function releaseMedia(tx: Queryable, userId: string): Promise<void> {
  await tx.update(uploads).set({ attachedTo: null }).where(eq(uploads.ownerId, userId));
  await tx
    .update(messages)
    .set({ image: null, text: sql`coalesce(${messages.text}, ${ERASED_PHOTO})` })
    .where(and(eq(messages.senderId, userId), isNotNull(messages.image)));
}

async function eraseAccount(tx: Queryable, userId: string, now: Date): Promise<void> {
  // Again, for a request that was still running when the account was deleted.
  await withdrawFromPosts(tx, userId);
  await withdrawFromEvents(tx, userId);

  await eraseNotifications(tx, userId);
  await eraseListings(tx, userId);
  await releaseMedia(tx, userId);
  await tx.delete(posts).where(eq(posts.authorId, userId));
  await tx.delete(events).where(eq(events.organiserId, userId));
  await tx.delete(stories).where(eq(stories.authorId, userId));
  await tx.delete(storyViews).where(eq(storyViews.viewerId, userId));
  await tx.delete(savedItems).where(eq(savedItems.userId, userId));
  await tx.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)));
  await tx.delete(deviceTokens).where(eq(deviceTokens.userId, userId));
  await tx.delete(sessions).where(eq(sessions.userId, userId));
  await tx.delete(profiles).where(eq(profiles.id, userId));
  await tx.update(users).set({ erasedAt: now }).where(eq(users.id, userId));
}

export const eraseDeletedAccounts: Job = {
  name: 'erase-deleted-accounts',
  cron: '40 2 * * *',
  async run({ db, clock }) {
    const now = clock.now();
    const due = await db
      .select({ id: users.id })
      .from(users)
      .where(
        and(eq(users.status, 'deleted'), isNull(users.erasedAt), lte(users.deletedAt, subDays(now, ERASE_AFTER_DAYS))),
      );
    for (const { id } of due) await db.transaction((tx) => eraseAccount(tx, id, now));
  },
};
