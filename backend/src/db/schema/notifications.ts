import { NOTIFICATION_KINDS } from '@student-social/contract/enums';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './accounts.ts';
import { instant, primaryId } from './columns.ts';
import { comments } from './conversation.ts';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: userRef(),
    actorId: userRef(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    /** A post, or for `event_cancelled` an event. */
    targetId: uuid().notNull(),
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (t) => [
    index('notifications_user').on(t.userId, t.createdAt, t.id),
    index('notifications_unread')
      .on(t.userId)
      .where(sql`${t.readAt} is null`),
    index('notifications_target').on(t.targetId, t.userId, t.kind, t.createdAt, t.id),
    index('notifications_actor').on(t.actorId),
    index('notifications_comment').on(t.commentId),
    // Reacting again after withdrawing must not ring the bell again.
    uniqueIndex('notifications_once')
      .on(t.actorId, t.targetId, t.userId)
      .where(sql`${t.commentId} is null`),
  ],
);
