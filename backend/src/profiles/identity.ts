import type { Profile } from '@student-social/contract/profiles';
import { and, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isVerified } from '../accounts/me.ts';
import type { Context } from '../context.ts';
import { preparedOnce } from '../db/prepared.ts';
import { blocks, listings, posts, profiles, users } from '../db/schema/index.ts';
import { notFound } from '../errors.ts';
import { personColumns, toPerson } from '../people.ts';
import type { Viewer } from '../sessions.ts';
import { isActive, listingOnSale, notBlocked } from '../visibility.ts';
import { countBuying } from './buying.ts';

function countOf(table: SQLWrapper, ...conditions: SQL[]): SQL<number> {
  return sql`(select count(*) from ${table} where ${and(...conditions)})`.mapWith(Number);
}

function countListings(status: SQL): SQL<number> {
  return countOf(listings, eq(listings.sellerId, profiles.id), not(listings.hidden), status);
}

function profileBy(key: 'id' | 'handle') {
  const viewerId = sql.placeholder('viewerId');
  return preparedOnce((db) =>
    db
      .select({
        person: personColumns,
        details: { studyField: profiles.studyField, year: profiles.year, bio: profiles.bio },
        verified: isVerified,
        createdAt: users.createdAt,
        counts: {
          posts: countOf(posts, eq(posts.authorId, profiles.id), eq(posts.status, 'visible')),
          onSale: countListings(listingOnSale),
          sold: countListings(eq(listings.status, 'sold')),
        },
        open: notBlocked(viewerId, profiles.id).mapWith(Boolean),
        ownBlocks: countOf(blocks, eq(blocks.blockerId, viewerId), eq(blocks.blockedId, profiles.id)),
      })
      .from(profiles)
      .innerJoin(users, eq(users.id, profiles.id))
      .where(and(eq(profiles[key], sql.placeholder('value')), isActive(profiles.id)))
      .prepare(`profile_by_${key}`),
  );
}

const PROFILE_BY = { id: profileBy('id'), handle: profileBy('handle') };

async function findProfile(
  { db }: Context,
  viewer: Viewer,
  key: keyof typeof PROFILE_BY,
  value: string,
): Promise<Profile> {
  const [row] = await PROFILE_BY[key](db).execute({ viewerId: viewer.id, value });
  if (!row) throw notFound('profile');

  const { id, handle, displayName } = row.person;
  if (!row.open) return { id, handle, displayName, blockedByMe: row.ownBlocks > 0 };
  return {
    ...toPerson(row.person),
    ...row.details,
    verified: row.verified,
    createdAt: row.createdAt.toISOString(),
    counts: { ...row.counts, buying: id === viewer.id ? await countBuying(db, viewer) : undefined },
  };
}

export function findProfileById(ctx: Context, viewer: Viewer, id: string): Promise<Profile> {
  return findProfile(ctx, viewer, 'id', id);
}

export function findProfileByHandle(ctx: Context, viewer: Viewer, handle: string): Promise<Profile> {
  return findProfile(ctx, viewer, 'handle', handle);
}
