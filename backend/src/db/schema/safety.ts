import { REPORT_REASONS, REPORT_STATUSES, REPORT_TARGETS } from '@student-social/contract/enums';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './accounts.ts';
import { instant, primaryId } from './columns.ts';

export const blocks = pgTable(
  'blocks',
  { blockerId: userRef(), blockedId: userRef(), createdAt: instant().notNull() },
  (t) => [primaryKey({ columns: [t.blockerId, t.blockedId] }), index('blocks_blocked').on(t.blockedId, t.blockerId)],
);

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporterId: userRef(),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    /** Paths of the uploads it shows. They are kept, and served to moderators, while the report is open. */
    mediaPaths: text().array().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (t) => [index('reports_status').on(t.status, t.createdAt, t.id), index('reports_target').on(t.targetId)],
);
