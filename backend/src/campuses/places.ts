import type { Place } from '@student-social/contract/common';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database.ts';
import { campuses } from '../db/schema/index.ts';
import { invalidField } from '../errors.ts';

/** Of a row of `campuses`. An institution answers to its short name and its full one. */
export function isOfInstitution(name: string | SQL): SQL {
  return sql`lower(${name}) in (lower(${campuses.institutionShort}), lower(${campuses.institution}))`;
}

/** Of a row of `campuses`. */
export function isInTown(name: string | SQL): SQL {
  return sql`lower(${name}) = lower(${campuses.town})`;
}

/** The campuses that make up a place, or undefined for everywhere. */
export async function campusIdsIn(
  db: Queryable,
  { campusId, institution, town }: Place,
): Promise<string[] | undefined> {
  if (!institution && !town) return campusId ? [campusId] : undefined;
  const rows = await db
    .select({ id: campuses.id })
    .from(campuses)
    .where(
      and(
        campusId ? eq(campuses.id, campusId) : undefined,
        institution ? isOfInstitution(institution) : undefined,
        town ? isInTown(town) : undefined,
      ),
    );
  return rows.map(({ id }) => id);
}

/**
 * Narrows rows to a place, by the column that holds their campus. It names the campuses outright:
 * behind a subquery the planner cannot tell a quiet town, and reads every row.
 */
export async function inPlace(db: Queryable, campusColumn: PgColumn, place: Place): Promise<SQL | undefined> {
  const ids = await campusIdsIn(db, place);
  return ids && inArray(campusColumn, ids);
}

export async function assertCampusExists(db: Queryable, campusId: string): Promise<void> {
  if ((await db.$count(campuses, eq(campuses.id, campusId))) === 0)
    throw invalidField('campusId', 'Choose a campus from the list');
}
