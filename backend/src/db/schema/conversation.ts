import { CONTENT_STATUSES, REACTION_TYPES } from '@student-social/contract/enums';
import { index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './accounts.ts';
import { campuses } from './campuses.ts';
import { instant, primaryId } from './columns.ts';
import { posts } from './posts.ts';

const onPost = () => ({
  postId: uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' }),
  campusId: text()
    .notNull()
    .references(() => campuses.id),
  createdAt: instant().notNull(),
});

export const reactions = pgTable(
  'reactions',
  { ...onPost(), userId: userRef(), type: text({ enum: REACTION_TYPES }).notNull() },
  (t) => [
    primaryKey({ columns: [t.postId, t.userId] }),
    index('reactions_newest').on(t.postId, t.createdAt, t.userId),
    index('reactions_user').on(t.userId),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: primaryId(),
    ...onPost(),
    authorId: userRef(),
    clientId: text(),
    text: text().notNull(),
    status: text({ enum: CONTENT_STATUSES }).notNull().default('visible'),
  },
  (t) => [
    index('comments_post').on(t.postId, t.createdAt, t.id),
    uniqueIndex('comments_client').on(t.authorId, t.clientId),
  ],
);
