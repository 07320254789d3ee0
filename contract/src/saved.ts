import { z } from 'zod';
import { id, pageOf, pageQuery, searchText, timestamp } from './common.ts';
import { SAVED_TYPES } from './enums.ts';
import { campusEvent } from './events.ts';
import { MAX_PRICE_NAD } from './limits.ts';
import { listing } from './listings.ts';
import { post } from './posts.ts';
import type { RouteTable } from './route.ts';

const targetType = z.enum(SAVED_TYPES, 'Only a post, an event or a listing can be saved');
const targetParams = z.object({ targetType, targetId: id });
export type SavedTarget = z.infer<typeof targetParams>;

const savedMark = z.object({
  targetType,
  targetId: z.string(),
  savedAt: timestamp,
  /** A listing's price when it was saved. */
  savedPriceNad: z.number().nullable(),
});
export type SavedMark = z.infer<typeof savedMark>;

const savedPlaceholder = savedMark.extend({
  id: z.string(),
  saved: z.boolean(),
  /** `hidden` is by a moderator. `deleted` also covers an owner whose account is gone. */
  unavailable: z.enum(['hidden', 'deleted']),
});

/** The record as it is now, with the fields of its save beside its own. */
const savedItem = z.union([
  savedPlaceholder,
  z.discriminatedUnion('targetType', [
    post.extend({ ...savedMark.shape, targetType: z.literal('post') }),
    campusEvent.extend({ ...savedMark.shape, targetType: z.literal('event') }),
    listing.extend({ ...savedMark.shape, targetType: z.literal('listing') }),
  ]),
]);
export type SavedItem = z.infer<typeof savedItem>;

const savedCounts = z.record(targetType, z.number());
export type SavedCounts = z.infer<typeof savedCounts>;

const priceMessage = 'Send the price that unsaving returned';
const formerPlace = z.object({
  savedAt: z.iso.datetime('Send the time that unsaving returned'),
  savedPriceNad: z.number(priceMessage).min(0, priceMessage).max(MAX_PRICE_NAD, priceMessage).nullable(),
});
export type FormerPlace = z.infer<typeof formerPlace>;

export const savedRoutes = {
  'GET /me/saved': {
    summary: 'Your saved posts, events and listings, newest save first',
    access: 'student',
    query: pageQuery.extend({ targetType: targetType.optional(), q: searchText }),
    response: pageOf(savedItem),
  },
  'GET /me/saved/counts': {
    summary: 'How many of each type you have saved',
    access: 'student',
    query: z.object({ q: searchText }),
    response: savedCounts,
  },
  'PUT /me/saved/:targetType/:targetId': {
    summary: 'Save a post, an event or a listing. Saving it again changes nothing',
    access: 'student',
    params: targetParams,
    response: savedMark,
  },
  'DELETE /me/saved/:targetType/:targetId': {
    summary: 'Unsave it. `undo` is the body for restoring it, or null if it was not saved',
    access: 'student',
    params: targetParams,
    response: z.object({ undo: formerPlace.nullable() }),
  },
  'POST /me/saved/:targetType/:targetId/restore': {
    summary: 'Undo an unsave, back to its place in the list and its saved price',
    access: 'student',
    params: targetParams,
    body: formerPlace,
  },
} as const satisfies RouteTable;
