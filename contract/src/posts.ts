import { z } from 'zod';
import {
  clientId,
  idParams,
  mediaPath,
  mediaRef,
  pageOf,
  pageQuery,
  paragraphs,
  person,
  placeQuery,
  removed,
  timestamp,
} from './common.ts';
import { CONTENT_STATUSES, REACTION_TYPES } from './enums.ts';
import { MAX_POST_IMAGES, TEXT_LIMITS } from './limits.ts';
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

export const newPost = z
  .object({
    text: paragraphs('A post', TEXT_LIMITS.post).default(''),
    media: z
      .array(mediaPath, 'Send media as a list of upload paths')
      .max(MAX_POST_IMAGES, `A post can have at most ${MAX_POST_IMAGES} images`)
      .default([]),
    clientId,
  })
  .refine(({ text, media }) => text !== '' || media.length > 0, {
    path: ['text'],
    error: 'Write something, or add a photo or video',
  });
export type NewPost = z.output<typeof newPost>;

export const postRoutes = {
  'GET /posts': {
    summary: 'The feed, newest first: every campus, or one campus, institution or town',
    access: 'student',
    query: pageQuery.extend(placeQuery.shape),
    response: pageOf(postOrRemoved),
  },
  'POST /posts': {
    summary: "Post from the student's own campus",
    access: 'student',
    body: newPost,
    response: postOrRemoved,
    status: 201,
  },
  'GET /posts/:id': { summary: 'One post', access: 'student', params: idParams, response: postOrRemoved },
  'DELETE /posts/:id': { summary: 'Delete an own post', access: 'student', params: idParams },
  'GET /users/:id/posts': {
    summary: "A student's posts, newest first",
    access: 'student',
    params: idParams,
    query: pageQuery,
    response: pageOf(postOrRemoved),
  },
} as const satisfies RouteTable;
