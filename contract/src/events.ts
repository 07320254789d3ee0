import { z } from 'zod';
import { mediaRef, person, timestamp } from './common.ts';
import { EVENT_CATEGORIES, EVENT_STATUSES, RESPONSE_KINDS } from './enums.ts';
import type { RouteTable } from './route.ts';

export const campusEvent = z.object({
  id: z.string(),
  organiserId: z.string(),
  organiser: person,
  campusId: z.string(),
  title: z.string(),
  category: z.enum(EVENT_CATEGORIES),
  startsAt: timestamp,
  endsAt: timestamp,
  venue: z.string(),
  description: z.string(),
  coverPath: z.string().nullable(),
  cover: mediaRef.nullable(),
  capacity: z.number().nullable(),
  interestedCount: z.number(),
  goingCount: z.number(),
  myResponse: z.enum(RESPONSE_KINDS).nullable(),
  saved: z.boolean(),
  status: z.enum(EVENT_STATUSES),
  createdAt: timestamp,
});
export type CampusEvent = z.infer<typeof campusEvent>;

export const eventRoutes = {} as const satisfies RouteTable;
