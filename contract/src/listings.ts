import { z } from 'zod';
import { calendarDay } from './calendar.ts';
import {
  clientId,
  idParams,
  line,
  mediaPath,
  mediaRef,
  pageOf,
  pageQuery,
  paragraphs,
  person,
  placeQuery,
  removed,
  searchText,
  timestamp,
} from './common.ts';
import { LISTING_CATEGORIES, LISTING_CONDITIONS, LISTING_STATUSES, SALE_STATUSES } from './enums.ts';
import { LISTING_PHOTOS, MAX_PRICE_NAD, TEXT_LIMITS } from './limits.ts';
import { formatPrice, PRICE_NEGATIVE, PRICE_REQUIRED, readPrice, toCents, toNad } from './money.ts';
import type { RouteTable } from './route.ts';

export const listing = z.object({
  id: z.string(),
  sellerId: z.string(),
  seller: person,
  campusId: z.string(),
  title: z.string(),
  category: z.enum(LISTING_CATEGORIES),
  priceNad: z.number(),
  condition: z.enum(LISTING_CONDITIONS),
  description: z.string(),
  photos: z.array(mediaRef),
  isMonthlyRent: z.boolean(),
  availableFrom: z.string().nullable(),
  status: z.enum(LISTING_STATUSES),
  saved: z.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
});
export type Listing = z.infer<typeof listing>;

export const listingOrRemoved = z.union([listing, removed]);
export type ListingOrRemoved = z.infer<typeof listingOrRemoved>;

const category = z.enum(LISTING_CATEGORIES, 'Choose a category');
const condition = z.enum(LISTING_CONDITIONS, 'Choose a condition');

const priceNad = z
  .number(PRICE_REQUIRED)
  .min(0, PRICE_NEGATIVE)
  .max(MAX_PRICE_NAD, `A price can be at most ${formatPrice({ priceNad: MAX_PRICE_NAD })}`)
  .refine((price) => toNad(toCents(price)) === price, 'A price has at most two decimals');

function amountTyped(typed: string, context: z.RefinementCtx): number {
  const reading = readPrice(typed);
  if (reading.problem !== undefined) context.addIssue(reading.problem);
  return reading.priceNad ?? z.NEVER;
}

/** A price as it is typed into the form. */
export const typedPrice = z.string(PRICE_REQUIRED).transform(amountTyped).pipe(priceNad);

/** One to six of whatever stands for a photo: a path at the API, a file in the form. */
export function listingPhotos<Photo extends z.ZodType>(photo: Photo): z.ZodArray<Photo> {
  const missing = 'Add at least one photo';
  return z
    .array(photo, missing)
    .min(LISTING_PHOTOS.min, missing)
    .max(LISTING_PHOTOS.max, `A listing can have at most ${LISTING_PHOTOS.max} photos`);
}

export const listingFields = z.object({
  title: line('The title', TEXT_LIMITS.listingTitle),
  category,
  priceNad,
  condition,
  description: paragraphs('The description', TEXT_LIMITS.listingDescription).optional(),
  photos: listingPhotos(mediaPath),
  /** This and `availableFrom` are kept only for rooms. */
  isMonthlyRent: z.boolean('Say whether the price is a monthly rent').optional(),
  availableFrom: calendarDay.nullish(),
});
export type ListingFields = z.output<typeof listingFields>;

/** Read like a typed price, but may lie above every listing. */
const priceBound = z
  .string()
  .transform((typed, context) => (typed.trim() === '' ? undefined : amountTyped(typed, context)))
  .optional();

export const priceRange = z
  .object({ minPrice: priceBound, maxPrice: priceBound })
  .refine(({ minPrice = 0, maxPrice = Infinity }) => minPrice <= maxPrice, {
    path: ['maxPrice'],
    error: "The highest price can't be below the lowest",
  });

const listingQuery = priceRange.extend({
  q: searchText,
  category: category.optional(),
  condition: condition.optional(),
  ...placeQuery.shape,
  ...pageQuery.shape,
});
export type ListingQuery = z.output<typeof listingQuery>;

export const listingRoutes = {
  'GET /listings': {
    summary: 'Active and reserved listings, newest first',
    access: 'student',
    query: listingQuery,
    response: pageOf(listing),
  },
  'POST /listings': {
    summary: "List an item, at the seller's campus",
    access: 'student',
    body: listingFields.extend({ clientId }),
    response: listingOrRemoved,
    status: 201,
  },
  'GET /listings/:id': { summary: 'One listing', access: 'student', params: idParams, response: listingOrRemoved },
  'PATCH /listings/:id': {
    summary: 'Edit your listing. A field left out is kept',
    access: 'student',
    params: idParams,
    body: listingFields.partial(),
    response: listingOrRemoved,
  },
  'PUT /listings/:id/status': {
    summary: 'Mark your listing active, reserved or sold. Sold is final',
    access: 'student',
    params: idParams,
    body: z.object({ status: z.enum(SALE_STATUSES, 'A listing can be marked active, reserved or sold') }),
    response: listingOrRemoved,
  },
  'DELETE /listings/:id': { summary: 'Delete your listing. Its chats stay', access: 'student', params: idParams },
} as const satisfies RouteTable;
