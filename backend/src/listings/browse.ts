import type { Page, Place } from '@student-social/contract/common';
import { MAX_PRICE_NAD } from '@student-social/contract/limits';
import type { Listing, ListingQuery } from '@student-social/contract/listings';
import { toCents } from '@student-social/contract/money';
import { and, eq, gte, inArray, lte, type SQL } from 'drizzle-orm';
import { campusesIn } from '../campuses/places.ts';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { keyset, toPage } from '../db/paging.ts';
import { campuses, listings } from '../db/schema/index.ts';
import { matchesWords } from '../db/search.ts';
import type { Viewer } from '../sessions.ts';
import { listingBrowsable, listingOnSale } from '../visibility.ts';
import { selectListings, toWholeListing } from './records.ts';

/** A bound may be any size, but must fit the column that it is compared with. */
function boundInCents(priceNad: number): number {
  return toCents(Math.min(priceNad, MAX_PRICE_NAD + 1));
}

/** Names the campuses outright. Behind a subquery the planner cannot tell a quiet town, and reads every listing. */
async function inTownOrInstitution(db: Queryable, place: Place): Promise<SQL | undefined> {
  const within = campusesIn(place);
  if (!within) return undefined;
  const members = await db.select({ id: campuses.id }).from(campuses).where(within);
  return inArray(
    listings.campusId,
    members.map(({ id }) => id),
  );
}

export async function browseListings({ db }: Context, viewer: Viewer, query: ListingQuery): Promise<Page<Listing>> {
  const { q, campusId, category, condition, minPrice, maxPrice } = query;
  const page = keyset('newest', listings.createdAt, listings.id, query);
  const rows = await selectListings(db, viewer.id)
    .where(
      and(
        listingOnSale,
        listingBrowsable(viewer.id),
        matchesWords(listings.search, q),
        campusId ? eq(listings.campusId, campusId) : undefined,
        await inTownOrInstitution(db, query),
        category && eq(listings.category, category),
        condition && eq(listings.condition, condition),
        minPrice === undefined ? undefined : gte(listings.priceCents, boundInCents(minPrice)),
        maxPrice === undefined ? undefined : lte(listings.priceCents, boundInCents(maxPrice)),
        page.where,
      ),
    )
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return toPage(rows, query.limit, (row) => [row.createdAt, row.id], toWholeListing);
}
