import { z } from 'zod';
import { campusId, clientId, idParams, pageOf, pageQuery, paragraphs, person, removed, timestamp } from './common.ts';
import { CONTENT_STATUSES, REACTION_TYPES } from './enums.ts';
import { TEXT_LIMITS } from './limits.ts';
import { postOrRemoved } from './posts.ts';
import type { RouteTable } from './route.ts';

export const comment = z.object({
  id: z.string(),
  postId: z.string(),
  authorId: z.string(),
  author: person,
  /** Where it was written from. */
  campusId: z.string(),
  /** Given only to its author, whose app matches it with the copy that it showed while sending. */
  clientId: z.string().nullable(),
  text: z.string(),
  status: z.enum(CONTENT_STATUSES),
  createdAt: timestamp,
});
export type Comment = z.infer<typeof comment>;

const commentOrRemoved = z.union([comment, removed]);
export type CommentOrRemoved = z.infer<typeof commentOrRemoved>;

export const commentText = paragraphs('A comment', TEXT_LIMITS.comment);

const reaction = z.object({ userId: z.string(), user: person, campusId: z.string(), type: z.enum(REACTION_TYPES) });
export type Reaction = z.infer<typeof reaction>;

const campusReach = z.object({
  campusId: z.string(),
  reactionCount: z.number(),
  commentCount: z.number(),
  /** The newest few. `GET /posts/:id/reactions` has them all. */
  reactions: z.array(reaction),
});
export type CampusReach = z.infer<typeof campusReach>;

export const conversationRoutes = {
  'PUT /posts/:id/reaction': {
    summary: 'React to a post, in place of any earlier reaction',
    access: 'student',
    params: idParams,
    body: z.object({ type: z.enum(REACTION_TYPES, `Choose one of ${REACTION_TYPES.join(', ')}`) }),
    response: postOrRemoved,
  },
  'DELETE /posts/:id/reaction': {
    summary: 'Withdraw your reaction',
    access: 'student',
    params: idParams,
    response: postOrRemoved,
  },
  'GET /posts/:id/reactions': {
    summary: 'Who reacted, newest first',
    access: 'student',
    params: idParams,
    query: pageQuery.extend({ campusId: campusId.optional() }),
    response: pageOf(reaction),
  },
  'GET /posts/:id/reach': {
    summary: 'The campuses that replied or reacted, busiest first, in one page',
    access: 'student',
    params: idParams,
    response: pageOf(campusReach),
  },
  'GET /posts/:id/comments': {
    summary: "A post's comments, oldest first",
    access: 'student',
    params: idParams,
    query: pageQuery,
    response: pageOf(commentOrRemoved),
  },
  'POST /posts/:id/comments': {
    summary: 'Comment on a post',
    access: 'student',
    params: idParams,
    body: z.object({ text: commentText, clientId }),
    response: commentOrRemoved,
    status: 201,
    rate: 'comment',
  },
  'DELETE /comments/:id': { summary: 'Delete your own comment', access: 'student', params: idParams },
} as const satisfies RouteTable;
