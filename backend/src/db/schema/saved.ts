import { SAVED_TYPES } from '@student-social/contract/enums';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './accounts.ts';
import { instant } from './columns.ts';

export const savedItems = pgTable(
  'saved_items',
  {
    userId: userRef(),
    targetType: text({ enum: SAVED_TYPES }).notNull(),
    targetId: uuid().notNull(),
    /** A listing's price when it was saved. */
    priceCents: integer(),
    savedAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.targetId] }),
    index('saved_newest').on(t.userId, t.savedAt, t.targetId),
    index('saved_target').on(t.targetId),
  ],
);
