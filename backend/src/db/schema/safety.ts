import { REPORT_ACTIONS, REPORT_REASONS, REPORT_STATUSES, REPORT_TARGETS } from '@student-social/contract/enums';
import type { Evidence } from '@student-social/contract/safety';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userRef, users } from './accounts.ts';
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
    clientId: text(),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    /** Whose content it is. */
    authorId: userRef(),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    evidence: jsonb().$type<Evidence>().notNull().default({ text: '', media: [] }),
    /** Paths of the uploads it shows. They are kept, and served to moderators, while the report is open. */
    mediaPaths: text().array().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('reports_open')
      .on(t.createdAt, t.id)
      .where(sql`${t.status} = 'open'`),
    index('reports_target').on(t.targetId, t.createdAt, t.id),
    index('reports_reporter').on(t.reporterId),
  ],
);

/** The moderators' log. Rows are never removed. */
export const decisions = pgTable(
  'decisions',
  {
    id: primaryId(),
    reportId: uuid()
      .notNull()
      .references(() => reports.id),
    moderatorId: userRef(),
    action: text({ enum: REPORT_ACTIONS }).notNull(),
    /** The student for a suspension, and otherwise the report's target. */
    subjectId: uuid().notNull(),
    createdAt: instant().notNull(),
    undoneAt: instant(),
    undoneById: uuid().references(() => users.id),
  },
  (t) => [index('decisions_newest').on(t.createdAt, t.id), index('decisions_subject').on(t.subjectId)],
);
