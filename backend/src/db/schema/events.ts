import type { MediaRef } from '@student-social/contract/common';
import { EVENT_CATEGORIES, RESPONSE_KINDS } from '@student-social/contract/enums';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './accounts.ts';
import { campuses } from './campuses.ts';
import { instant, primaryId, tsvector } from './columns.ts';

/** Its status is worked out when read, from `hidden`, `cancelled` and `endsAt`. */
export const events = pgTable(
  'events',
  {
    id: primaryId(),
    organiserId: userRef(),
    campusId: text()
      .notNull()
      .references(() => campuses.id),
    clientId: text(),
    title: text().notNull(),
    category: text({ enum: EVENT_CATEGORIES }).notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    venue: text().notNull(),
    description: text().notNull(),
    cover: jsonb().$type<MediaRef>(),
    capacity: integer(),
    interestedCount: integer().notNull().default(0),
    goingCount: integer().notNull().default(0),
    cancelled: boolean().notNull().default(false),
    hidden: boolean().notNull().default(false),
    /** For searching within Saved. */
    search: tsvector().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    // With the end in them, events that are over are passed without being read.
    index('events_soonest').on(t.startsAt, t.id, t.endsAt),
    index('events_campus').on(t.campusId, t.startsAt, t.id, t.endsAt),
    index('events_ending').on(t.endsAt),
    uniqueIndex('events_client').on(t.organiserId, t.clientId),
  ],
);

export const eventResponses = pgTable(
  'event_responses',
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: 'cascade' }),
    userId: userRef(),
    kind: text({ enum: RESPONSE_KINDS }).notNull(),
  },
  (t) => [primaryKey({ columns: [t.eventId, t.userId] }), index('event_responses_user').on(t.userId)],
);
