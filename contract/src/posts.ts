import { z } from 'zod';
import { mediaRef, person, removed, timestamp } from './common.ts';
import { CONTENT_STATUSES, REACTION_TYPES } from './enums.ts';
import type { RouteTable } from './route.ts';

export const post = z.object({
  id: z.string(),
  authorId: z.string(),
  author: person,
  campusId: z.string(),
  text: z.string(),
  media: z.array(mediaRef),
  /** Types that nobody chose are left out. */
  reactionCounts: z.partialRecord(z.enum(REACTION_TYPES), z.number()),
  commentCount: z.number(),
  /** How many campuses its replies and reactions came from. */
  campusReach: z.number(),
  myReaction: z.enum(REACTION_TYPES).nullable(),
  saved: z.boolean(),
  status: z.enum(CONTENT_STATUSES),
  createdAt: timestamp,
});
export type Post = z.infer<typeof post>;

export const postOrRemoved = z.union([post, removed]);
export type PostOrRemoved = z.infer<typeof postOrRemoved>;

export const postRoutes = {} as const satisfies RouteTable;
