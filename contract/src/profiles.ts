import { z } from 'zod';
import { idParams, pageOf, pageQuery, person, removed, timestamp } from './common.ts';
import { listing } from './listings.ts';
import type { RouteTable } from './route.ts';
import { cleanHandle } from './text.ts';

const openProfile = person.extend({
  studyField: z.string(),
  year: z.number(),
  bio: z.string().nullable(),
  verified: z.boolean(),
  createdAt: timestamp,
  /** `buying` is only on your own. */
  counts: z.object({ posts: z.number(), onSale: z.number(), sold: z.number(), buying: z.number().optional() }),
});
export type OpenProfile = z.infer<typeof openProfile>;

/** All that shows through a block. */
const closedProfile = person.pick({ id: true, handle: true, displayName: true }).extend({ blockedByMe: z.boolean() });
export type ClosedProfile = z.infer<typeof closedProfile>;

const profile = z.union([openProfile, closedProfile]);
export type Profile = z.infer<typeof profile>;

const interest = z.object({
  savedBy: z.number(),
  /** Chats about it that hold a message. */
  asking: z.number(),
  /** How many of those chats have a message that the seller has not read. */
  unread: z.number(),
});
export type Interest = z.infer<typeof interest>;

/** `interest` is only on your own. */
const profileListing = z.union([listing.extend({ interest: interest.optional() }), removed]);
export type ProfileListing = z.infer<typeof profileListing>;

const enquiry = z.object({ chatId: z.string(), unreadCount: z.number(), lastMessageAt: timestamp });
const askedListing = z.union([
  listing.extend(enquiry.shape),
  enquiry.extend({ id: z.string(), unavailable: z.enum(['hidden', 'deleted']) }),
]);
export type AskedListing = z.infer<typeof askedListing>;

export const profileRoutes = {
  'GET /users/:id': {
    summary: "A student's profile. Through a block, only their name",
    access: 'student',
    params: idParams,
    response: profile,
  },
  'GET /profiles/:handle': {
    summary: 'The same by handle, in any case, with or without its @',
    access: 'student',
    params: z.object({ handle: z.string().overwrite(cleanHandle) }),
    response: profile,
  },
  'GET /users/:id/listings': {
    summary: "A student's listings, newest first. `active` includes reserved ones; with no `status`, all of them",
    access: 'student',
    params: idParams,
    query: pageQuery.extend({ status: z.enum(['active', 'sold'], 'Ask for active or sold').optional() }),
    response: pageOf(profileListing),
  },
  'GET /me/buying': {
    summary: 'The listings that you have asked about, latest message first',
    access: 'student',
    query: pageQuery,
    response: pageOf(askedListing),
  },
} as const satisfies RouteTable;
