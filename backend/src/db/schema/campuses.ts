import { pgTable, text } from 'drizzle-orm/pg-core';
import { primaryId } from './columns.ts';

export const campuses = pgTable('campuses', {
  id: text().primaryKey(),
  name: text().notNull(),
  institution: text().notNull(),
  institutionShort: text().notNull(),
  town: text().notNull(),
  studentDomains: text().array().notNull(),
});

/** One row, written with the starting campuses on the first start. */
export const installation = pgTable('installation', { id: primaryId() });
