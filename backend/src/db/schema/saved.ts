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
    /** The target's author, organiser or seller, so that blocks apply without reading the target. */
    ownerId: uuid().notNull(),
    /** A listing's price when it was saved. */
    priceCents: integer(),
    savedAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.targetId] }),
    // The last two let Saved be counted from the index alone.
    index('saved_newest').on(t.userId, t.savedAt, t.targetId, t.targetType, t.ownerId),
    index('saved_target').on(t.targetId),
  ],
);
