import type { Listing, ListingOrRemoved } from '@student-social/contract/listings';
import { toNad } from '@student-social/contract/money';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { listings, profiles } from '../db/schema/index.ts';
import { notFound } from '../errors.ts';
import { personColumns, toPerson } from '../people.ts';
import type { Viewer } from '../sessions.ts';
import { hasSaved, listingReadable, unlessHidden, type ViewerId } from '../visibility.ts';

/** Everything a listing shows. Add `listingReadable` or `listingBrowsable` to the conditions. */
export function selectListings(db: Queryable, viewerId: ViewerId) {
  return db
    .select({
      id: listings.id,
      seller: personColumns,
      campusId: listings.campusId,
      title: listings.title,
      category: listings.category,
      priceCents: listings.priceCents,
      condition: listings.condition,
      description: listings.description,
      photos: listings.photos,
      isMonthlyRent: listings.isMonthlyRent,
      availableFrom: listings.availableFrom,
      status: listings.status,
      hidden: listings.hidden,
      saved: hasSaved(viewerId, listings.id),
      createdAt: listings.createdAt,
      updatedAt: listings.updatedAt,
    })
    .from(listings)
    .innerJoin(profiles, eq(profiles.id, listings.sellerId));
}

type ListingRow = Awaited<ReturnType<typeof selectListings>>[number];

/** For a row that passed `listingBrowsable`, and so is not hidden. */
export function toWholeListing({ priceCents, hidden, ...row }: ListingRow): Listing {
  return {
    ...row,
    sellerId: row.seller.id,
    seller: toPerson(row.seller),
    priceNad: toNad(priceCents),
    status: hidden ? 'hidden' : row.status,
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}

export function toListing(viewer: Viewer, row: ListingRow): ListingOrRemoved {
  return unlessHidden(viewer, toWholeListing(row));
}

/** Those of the listings that the viewer may see, in no order. */
export async function listingsByIds({ db }: Context, viewer: Viewer, ids: string[]): Promise<ListingOrRemoved[]> {
  const rows = await selectListings(db, viewer.id).where(and(inArray(listings.id, ids), listingReadable(viewer.id)));
  return rows.map((row) => toListing(viewer, row));
}

export async function findListing(ctx: Context, viewer: Viewer, id: string): Promise<ListingOrRemoved> {
  const [listing] = await listingsByIds(ctx, viewer, [id]);
  if (!listing) throw notFound('listing');
  return listing;
}
