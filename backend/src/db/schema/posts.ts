import type { MediaRef } from '@student-social/contract/common';
import { CONTENT_STATUSES, type ReactionType } from '@student-social/contract/enums';
import { index, integer, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { userRef } from './accounts.ts';
import { campuses } from './campuses.ts';
import { instant, primaryId, tsvector } from './columns.ts';

export const posts = pgTable(
  'posts',
  {
    id: primaryId(),
    authorId: userRef(),
    campusId: text()
      .notNull()
      .references(() => campuses.id),
    clientId: text(),
    text: text().notNull(),
    media: jsonb().$type<MediaRef[]>().notNull().default([]),
    reactionCounts: jsonb().$type<Partial<Record<ReactionType, number>>>().notNull().default({}),
    commentCount: integer().notNull().default(0),
    campusReach: integer().notNull().default(0),
    status: text({ enum: CONTENT_STATUSES }).notNull().default('visible'),
    /** For searching within Saved. */
    search: tsvector().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('posts_newest').on(t.createdAt, t.id),
    index('posts_campus').on(t.campusId, t.createdAt, t.id),
    // The status lets a profile's posts be counted from the index alone.
    index('posts_author').on(t.authorId, t.createdAt, t.id, t.status),
    uniqueIndex('posts_client').on(t.authorId, t.clientId),
  ],
);
