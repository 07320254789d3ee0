import type { MediaRef } from '@student-social/contract/common';
import { USER_STATUSES } from '@student-social/contract/enums';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { campuses } from './campuses.ts';
import { instant, primaryId, tsvector } from './columns.ts';

/** An erased account keeps its row, with nothing personal in it, so that chats can still point at it. */
export const users = pgTable(
  'users',
  {
    id: primaryId(),
    email: text().unique(),
    passwordHash: text(),
    studentEmail: text().unique(),
    status: text({ enum: USER_STATUSES }).notNull().default('active'),
    createdAt: instant().notNull(),
    deletedAt: instant(),
    erasedAt: instant(),
  },
  (t) => [
    index('users_inactive')
      .on(t.id)
      .where(sql`${t.status} <> 'active'`),
  ],
);

export const userRef = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const profiles = pgTable(
  'profiles',
  {
    id: uuid()
      .primaryKey()
      .references(() => users.id),
    handle: text().notNull().unique(),
    displayName: text().notNull(),
    campusId: text()
      .notNull()
      .references(() => campuses.id),
    studyField: text().notNull(),
    /** `searchKey(studyField)`: equal for students in the same field. */
    fieldKey: text().notNull(),
    year: smallint().notNull(),
    bio: text(),
    avatar: jsonb().$type<MediaRef>(),
    /** Name, handle and study field. */
    search: tsvector().notNull(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('profiles_search').using('gin', t.search),
    index('profiles_newest').on(t.createdAt, t.id),
    index('profiles_campus').on(t.campusId, t.createdAt, t.id),
    index('profiles_field').on(t.fieldKey, t.createdAt, t.id),
  ],
);

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: userRef(), createdAt: instant().notNull() },
  (t) => [index('sessions_user').on(t.userId)],
);

/** The one code that is open for an address. */
export const emailCodes = pgTable(
  'email_codes',
  {
    email: text().notNull(),
    /** `sign-in`, or the id of the account that is confirming a student address. */
    scope: text().notNull(),
    codeHash: text().notNull(),
    triesLeft: smallint().notNull(),
    expiresAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.email, t.scope] })],
);
