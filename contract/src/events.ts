import { z } from 'zod';
import { calendarDay, moment } from './calendar.ts';
import {
  campusId,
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
  timestamp,
} from './common.ts';
import { EVENT_CATEGORIES, EVENT_STATUSES, RESPONSE_KINDS } from './enums.ts';
import type { FieldErrors } from './errors.ts';
import { MAX_EVENT_CAPACITY, TEXT_LIMITS } from './limits.ts';
import type { RouteTable } from './route.ts';
import { formatCount } from './text.ts';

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

export const eventOrRemoved = z.union([campusEvent, removed]);
export type EventOrRemoved = z.infer<typeof eventOrRemoved>;

/** Why an event takes no answers or edits. */
export const CLOSED_EVENT = {
  hidden: 'A moderator removed this event',
  cancelled: 'This event was cancelled',
  ended: 'This event has ended',
};

const category = z.enum(EVENT_CATEGORIES, 'Choose a category');
const capacityRule = `Capacity is a whole number from 1 to ${formatCount(MAX_EVENT_CAPACITY)}`;

export const eventFields = z.object({
  title: line('The title', TEXT_LIMITS.eventTitle),
  category,
  startsAt: moment('Choose the date and time it starts'),
  endsAt: moment('Choose the date and time it ends'),
  venue: line('The venue', TEXT_LIMITS.eventVenue),
  campusId,
  description: paragraphs('The description', TEXT_LIMITS.eventDescription).optional(),
  coverPath: mediaPath.nullish(),
  capacity: z.int(capacityRule).min(1, capacityRule).max(MAX_EVENT_CAPACITY, capacityRule).nullish(),
});
export type EventFields = z.output<typeof eventFields>;

export type Schedule = Record<'startsAt' | 'endsAt', Date>;

const MINUTE = 60_000;

/** What is wrong with an event's times, if anything. An event under way may keep the start it had `before`. */
export function scheduleErrors({ startsAt, endsAt }: Schedule, now: Date, before?: Schedule): FieldErrors {
  const errors: FieldErrors = {};
  const newlySet = startsAt.getTime() !== before?.startsAt.getTime();
  // Pickers count in minutes, so the present minute is not yet past.
  if (newlySet && startsAt.getTime() <= now.getTime() - MINUTE) errors.startsAt = "The start can't be in the past";
  if (endsAt <= startsAt) errors.endsAt = 'The end must be after the start';
  else if (endsAt <= now && !errors.startsAt) errors.endsAt = "The end can't be in the past";
  return errors;
}

const eventQuery = pageQuery.extend({
  category: category.optional(),
  date: calendarDay.optional().describe('Events that run during this Namibian day'),
  mine: z.stringbool('Use true or false').optional().describe('Only those you organise or answered'),
  ...placeQuery.shape,
});
export type EventQuery = z.output<typeof eventQuery>;

const oneEvent = { access: 'student', params: idParams, response: eventOrRemoved } as const;

export const eventRoutes = {
  'GET /events': {
    summary: 'Events that have not ended, soonest first',
    access: 'student',
    query: eventQuery,
    response: pageOf(campusEvent),
  },
  'POST /events': {
    summary: 'Organise an event',
    access: 'student',
    body: eventFields.extend({ clientId }),
    response: eventOrRemoved,
    status: 201,
  },
  'GET /events/:id': { summary: 'One event', ...oneEvent },
  'PATCH /events/:id': {
    summary: 'Edit your event. A field left out is kept, and null clears the cover or capacity',
    body: eventFields.partial(),
    ...oneEvent,
  },
  'POST /events/:id/cancel': { summary: 'Cancel your event, and tell those who answered', ...oneEvent },
  'PUT /events/:id/response': {
    summary: 'Answer Interested or Going',
    body: z.object({ kind: z.enum(RESPONSE_KINDS, 'Answer interested or going') }),
    ...oneEvent,
  },
  'DELETE /events/:id/response': { summary: 'Take your answer back', ...oneEvent },
} as const satisfies RouteTable;
