import type { Page } from '@student-social/contract/common';
import { MAX_PRICE_NAD } from '@student-social/contract/limits';
import type { Listing, ListingQuery } from '@student-social/contract/listings';
import { toCents } from '@student-social/contract/money';
import { and, eq, gte, lte } from 'drizzle-orm';
import { inPlace } from '../campuses/places.ts';
import type { Context } from '../context.ts';
import { keyset, toPage } from '../db/paging.ts';
import { listings } from '../db/schema/index.ts';
import { matchesWords } from '../db/search.ts';
import type { Viewer } from '../sessions.ts';
import { listingBrowsable, listingOnSale } from '../visibility.ts';
import { selectListings, toWholeListing } from './records.ts';

/** A bound may be any size, but must fit the column that it is compared with. */
function boundInCents(priceNad: number): number {
  return toCents(Math.min(priceNad, MAX_PRICE_NAD + 1));
}

export async function browseListings({ db }: Context, viewer: Viewer, query: ListingQuery): Promise<Page<Listing>> {
  const { q, category, condition, minPrice, maxPrice } = query;
  const page = keyset('newest', listings.createdAt, listings.id, query);
  const rows = await selectListings(db, viewer.id)
    .where(
      and(
        listingOnSale,
        listingBrowsable(viewer.id),
        matchesWords(listings.search, q),
        await inPlace(db, listings.campusId, query),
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
