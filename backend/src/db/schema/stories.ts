import type { MediaRef } from '@student-social/contract/common';
import { CONTENT_STATUSES } from '@student-social/contract/enums';
import { index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './accounts.ts';
import { campuses } from './campuses.ts';
import { instant, primaryId } from './columns.ts';

export const stories = pgTable(
  'stories',
  {
    id: primaryId(),
    authorId: userRef(),
    campusId: text()
      .notNull()
      .references(() => campuses.id),
    clientId: text(),
    media: jsonb().$type<MediaRef>().notNull(),
    status: text({ enum: CONTENT_STATUSES }).notNull().default('visible'),
    createdAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [
    index('stories_expiry').on(t.expiresAt, t.authorId),
    index('stories_author').on(t.authorId, t.expiresAt),
    index('stories_newest').on(t.createdAt, t.id),
    uniqueIndex('stories_client').on(t.authorId, t.clientId),
  ],
);

export const storyViews = pgTable(
  'story_views',
  {
    storyId: uuid()
      .notNull()
      .references(() => stories.id, { onDelete: 'cascade' }),
    viewerId: userRef(),
  },
  (t) => [primaryKey({ columns: [t.storyId, t.viewerId] }), index('story_views_viewer').on(t.viewerId, t.storyId)],
);
