import { z } from 'zod';
import { mediaRef, person, timestamp } from './common.ts';
import { LISTING_CATEGORIES, LISTING_CONDITIONS, LISTING_STATUSES } from './enums.ts';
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

export const listingRoutes = {} as const satisfies RouteTable;
