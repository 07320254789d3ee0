/** Puts records straight into the database, past daily limits and at any time, to set a scene. */
import type { MediaRef } from '@student-social/contract/common';
import type { Context } from '../src/context.ts';
import { blocks, events, listings, posts } from '../src/db/schema/index.ts';
import { searchVector } from '../src/db/search.ts';

interface Owner {
  id: string;
  campusId: string;
}

const HOUR = 3_600_000;

export async function insertPost(
  { db, clock }: Context,
  author: Owner,
  given: Partial<typeof posts.$inferInsert> = {},
): Promise<typeof posts.$inferSelect> {
  const { text = 'A sample post' } = given;
  const defaults = {
    authorId: author.id,
    campusId: author.campusId,
    text,
    search: searchVector(text),
    createdAt: clock.now(),
  };
  const [row] = await db
    .insert(posts)
    .values({ ...defaults, ...given })
    .returning();
  return row!;
}

export async function insertListing(
  { db, clock }: Context,
  seller: Owner,
  given: Partial<typeof listings.$inferInsert> = {},
): Promise<typeof listings.$inferSelect> {
  const { title = 'A sample listing', description = '' } = given;
  const defaults = {
    sellerId: seller.id,
    campusId: seller.campusId,
    title,
    description,
    category: 'textbooks' as const,
    condition: 'good' as const,
    priceCents: 25_000,
    photos: [] as MediaRef[],
    search: searchVector(title, description),
    createdAt: clock.now(),
    updatedAt: clock.now(),
  };
  const [row] = await db
    .insert(listings)
    .values({ ...defaults, ...given })
    .returning();
  return row!;
}

export async function insertEvent(
  { db, clock }: Context,
  organiser: Owner,
  given: Partial<typeof events.$inferInsert> = {},
): Promise<typeof events.$inferSelect> {
  const { title = 'A sample event', description = '', startsAt = new Date(clock.now().getTime() + 24 * HOUR) } = given;
  const defaults = {
    organiserId: organiser.id,
    campusId: organiser.campusId,
    title,
    description,
    category: 'study' as const,
    venue: 'Library',
    startsAt,
    endsAt: new Date(startsAt.getTime() + 2 * HOUR),
    search: searchVector(title, description),
    createdAt: clock.now(),
  };
  const [row] = await db
    .insert(events)
    .values({ ...defaults, ...given })
    .returning();
  return row!;
}

export async function insertBlock(
  { db, clock }: Context,
  blocker: { id: string },
  blocked: { id: string },
): Promise<void> {
  await db.insert(blocks).values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: clock.now() });
}
