import type { SavedType } from '@student-social/contract/enums';
import { toCents, toNad } from '@student-social/contract/money';
import type { FormerPlace, SavedMark, SavedTarget } from '@student-social/contract/saved';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { events, listings, posts, savedItems } from '../db/schema/index.ts';
import { invalidField, notFound } from '../errors.ts';
import type { Viewer } from '../sessions.ts';
import { eventReadable, listingReadable, postReadable } from '../visibility.ts';

interface Target {
  ownerId: string;
  hidden: boolean;
  priceCents?: number;
}

const READABLE_TARGET: Record<SavedType, (db: Queryable, viewerId: string, id: string) => Promise<Target[]>> = {
  post: (db, viewerId, id) =>
    db
      .select({ ownerId: posts.authorId, hidden: sql<boolean>`${eq(posts.status, 'hidden')}` })
      .from(posts)
      .where(and(eq(posts.id, id), postReadable(viewerId))),
  event: (db, viewerId, id) =>
    db
      .select({ ownerId: events.organiserId, hidden: events.hidden })
      .from(events)
      .where(and(eq(events.id, id), eventReadable(viewerId))),
  listing: (db, viewerId, id) =>
    db
      .select({ ownerId: listings.sellerId, hidden: listings.hidden, priceCents: listings.priceCents })
      .from(listings)
      .where(and(eq(listings.id, id), listingReadable(viewerId))),
};

async function findTarget(db: Queryable, viewer: Viewer, { targetType, targetId }: SavedTarget): Promise<Target> {
  const [target] = await READABLE_TARGET[targetType](db, viewer.id, targetId);
  if (!target) throw notFound(targetType);
  return target;
}

export function toMark({ targetType, targetId, savedAt, priceCents }: typeof savedItems.$inferSelect): SavedMark {
  return {
    targetType,
    targetId,
    savedAt: savedAt.toISOString(),
    savedPriceNad: priceCents === null ? null : toNad(priceCents),
  };
}

export async function save({ db, clock }: Context, viewer: Viewer, target: SavedTarget): Promise<SavedMark> {
  const { ownerId, hidden, priceCents } = await findTarget(db, viewer, target);
  if (hidden && !viewer.isModerator) throw notFound(target.targetType);

  // Two saves in one millisecond must still keep their order.
  const savedAt = sql`greatest(${clock.now().toISOString()}::timestamptz,
    (select max(saved_at) + interval '1 millisecond' from ${savedItems} where user_id = ${viewer.id}))`;
  const [row] = await db
    .insert(savedItems)
    .values({ ...target, userId: viewer.id, ownerId, priceCents, savedAt })
    // Changes nothing, but makes a repeat return the first save.
    .onConflictDoUpdate({ target: [savedItems.userId, savedItems.targetId], set: { userId: viewer.id } })
    .returning();
  return toMark(row!);
}

/** Asks nothing about the target, so that a placeholder can always be removed. */
export async function unsave({ db }: Context, viewer: Viewer, target: SavedTarget): Promise<FormerPlace | null> {
  const [row] = await db
    .delete(savedItems)
    .where(
      and(
        eq(savedItems.userId, viewer.id),
        eq(savedItems.targetId, target.targetId),
        eq(savedItems.targetType, target.targetType),
      ),
    )
    .returning();
  return row ? toMark(row) : null;
}

const CLOCK_DRIFT_MS = 60_000;

/** The place comes from the student, who can mislead only their own private list with it. */
export async function restore(
  { db, clock }: Context,
  viewer: Viewer,
  target: SavedTarget,
  { savedAt: time, savedPriceNad }: FormerPlace,
): Promise<void> {
  const savedAt = new Date(time);
  if (savedAt.getTime() < 0 || savedAt.getTime() > clock.now().getTime() + CLOCK_DRIFT_MS)
    throw invalidField('savedAt', 'Nothing was saved at this time');
  const { ownerId } = await findTarget(db, viewer, target);

  const priceCents = target.targetType === 'listing' && savedPriceNad !== null ? toCents(savedPriceNad) : null;
  await db
    .insert(savedItems)
    .values({ ...target, userId: viewer.id, ownerId, priceCents, savedAt })
    .onConflictDoNothing();
}
