import type { MediaRef } from '@student-social/contract/common';
import { MEDIA_PURPOSES, UPLOAD_STATUSES } from '@student-social/contract/enums';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './accounts.ts';
import { instant, primaryId } from './columns.ts';

export const uploads = pgTable(
  'uploads',
  {
    id: primaryId(),
    ownerId: userRef(),
    purpose: text({ enum: MEDIA_PURPOSES }).notNull(),
    path: text().notNull().unique(),
    ref: jsonb().$type<MediaRef>().notNull(),
    status: text({ enum: UPLOAD_STATUSES }).notNull(),
    failure: text(),
    /** The post, story, listing, event, profile or message that shows it, as `purpose` says. */
    attachedTo: uuid(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('uploads_attached').on(t.attachedTo),
    index('uploads_owner').on(t.ownerId),
    index('uploads_processing')
      .on(t.id)
      .where(sql`${t.status} = 'processing'`),
  ],
);
