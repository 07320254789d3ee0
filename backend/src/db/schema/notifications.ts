import { NOTIFICATION_KINDS } from '@student-social/contract/enums';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './accounts.ts';
import { instant, primaryId } from './columns.ts';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: userRef(),
    actorId: userRef(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    /** A post, or for `event_cancelled` an event. */
    targetId: uuid().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (t) => [index('notifications_user').on(t.userId, t.createdAt, t.id)],
);
