import { z } from 'zod';
import { id, pageOf, pageQuery, person, timestamp } from './common.ts';
import { NOTIFICATION_KINDS } from './enums.ts';
import type { RouteTable } from './route.ts';

/** Everything of one kind that happened to one post or event. */
const notice = z.object({
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  /** A post, or for `event_cancelled` an event. */
  targetId: z.string(),
  /** The latest two, latest first. */
  actors: z.array(person),
  actorCount: z.number(),
  /** The start of the latest comment, of the post that was reacted to, or the event's title. */
  excerpt: z.string(),
  unread: z.boolean(),
  createdAt: timestamp,
});
export type Notice = z.infer<typeof notice>;

const readScope = z.object({
  /** Leaves unread whatever came after the list that the student saw. */
  upTo: z.iso
    .datetime('Give a time such as 2027-01-31T12:00:00Z')
    .regex(/^[12]/, 'This time is out of range')
    .optional(),
  targetId: id.optional(),
});
export type ReadScope = z.infer<typeof readScope>;

export const notificationRoutes = {
  'GET /me/notifications': {
    summary: 'The bell: grouped by post or event and kind, newest first',
    access: 'student',
    query: pageQuery,
    response: pageOf(notice),
  },
  'POST /me/notifications/read': {
    summary: 'Mark notifications read: all, those up to a time, or those about one post or event',
    access: 'student',
    body: readScope,
  },
} as const satisfies RouteTable;
