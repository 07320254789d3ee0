import type { MediaRef } from '@student-social/contract/common';
import { LISTING_CATEGORIES, LISTING_CONDITIONS, SALE_STATUSES } from '@student-social/contract/enums';
import { boolean, date, index, integer, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { userRef } from './accounts.ts';
import { campuses } from './campuses.ts';
import { instant, primaryId, tsvector } from './columns.ts';

export const listings = pgTable(
  'listings',
  {
    id: primaryId(),
    sellerId: userRef(),
    campusId: text()
      .notNull()
      .references(() => campuses.id),
    clientId: text(),
    title: text().notNull(),
    category: text({ enum: LISTING_CATEGORIES }).notNull(),
    priceCents: integer().notNull(),
    condition: text({ enum: LISTING_CONDITIONS }).notNull(),
    description: text().notNull(),
    photos: jsonb().$type<MediaRef[]>().notNull(),
    isMonthlyRent: boolean().notNull().default(false),
    availableFrom: date(),
    status: text({ enum: [...SALE_STATUSES, 'deleted'] })
      .notNull()
      .default('active'),
    /** Apart from `status`, so that undoing a hide brings back what it was. */
    hidden: boolean().notNull().default(false),
    /** Title and description. */
    search: tsvector().notNull(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (t) => [
    index('listings_newest').on(t.createdAt, t.id),
    index('listings_campus').on(t.campusId, t.createdAt, t.id),
    index('listings_category').on(t.category, t.createdAt, t.id),
    // The last two let a profile's listings be counted from the index alone.
    index('listings_seller').on(t.sellerId, t.createdAt, t.id, t.status, t.hidden),
    index('listings_price').on(t.priceCents),
    index('listings_search').using('gin', t.search),
    uniqueIndex('listings_client').on(t.sellerId, t.clientId),
  ],
);
