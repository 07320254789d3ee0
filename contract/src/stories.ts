import { z } from 'zod';
import {
  clientId,
  id,
  idParams,
  mediaPath,
  mediaRef,
  pageOf,
  pageQuery,
  person,
  placeQuery,
  removed,
  timestamp,
} from './common.ts';
import { CONTENT_STATUSES } from './enums.ts';
import type { RouteTable } from './route.ts';

const story = z.object({
  id: z.string(),
  authorId: z.string(),
  author: person,
  campusId: z.string(),
  media: mediaRef,
  seen: z.boolean(),
  /** Null for everyone but the author. */
  viewCount: z.number().nullable(),
  status: z.enum(CONTENT_STATUSES),
  createdAt: timestamp,
  expiresAt: timestamp,
});
export type Story = z.infer<typeof story>;

const storyOrRemoved = z.union([story, removed]);
export type StoryOrRemoved = z.infer<typeof storyOrRemoved>;

/** `expiresAt` is that of their last story. */
const storyAuthor = person.extend({ hasUnseen: z.boolean(), expiresAt: timestamp });
export type StoryAuthor = z.infer<typeof storyAuthor>;

const rowQuery = pageQuery.extend(placeQuery.shape);
export type StoryRowQuery = z.output<typeof rowQuery>;

const storyQuery = rowQuery.extend({ authorId: id.optional() });
export type StoryQuery = z.output<typeof storyQuery>;

export const storyRoutes = {
  'GET /stories': {
    summary: 'Live stories, newest first',
    access: 'student',
    query: storyQuery,
    response: pageOf(story),
  },
  'GET /stories/authors': {
    summary: 'The stories row: you, then authors with a story that you have not seen, then the rest',
    access: 'student',
    query: rowQuery,
    response: pageOf(storyAuthor),
  },
  'POST /stories': {
    summary: 'Add a story, which lasts 24 hours',
    access: 'student',
    body: z.object({ media: z.string('Choose a photo or a video').pipe(mediaPath), clientId }),
    response: storyOrRemoved,
    status: 201,
  },
  'GET /stories/:id': { summary: 'One live story', access: 'student', params: idParams, response: storyOrRemoved },
  'PUT /stories/:id/view': { summary: 'Count yourself as having seen a story', access: 'student', params: idParams },
  'DELETE /stories/:id': { summary: 'Delete your own story', access: 'student', params: idParams },
} as const satisfies RouteTable;
