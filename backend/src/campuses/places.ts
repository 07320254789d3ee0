import type { Place } from '@student-social/contract/common';
import { and, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database.ts';
import { campuses } from '../db/schema/index.ts';
import { invalidField } from '../errors.ts';

/** Of a row of `campuses`. An institution answers to its short name and its full one. */
export function isOfInstitution(name: string | Placeholder): SQL {
  return sql`lower(${name}) in (lower(${campuses.institutionShort}), lower(${campuses.institution}))`;
}

/** Of a row of `campuses`. */
export function isInTown(name: string | Placeholder): SQL {
  return sql`lower(${name}) = lower(${campuses.town})`;
}

/** Selects the rows of `campuses` that make up an institution or a town. */
export function campusesIn({ institution, town }: Place): SQL | undefined {
  return and(institution ? isOfInstitution(institution) : undefined, town ? isInTown(town) : undefined);
}

/** Narrows rows to a place, by the column that holds their campus. */
export function inPlace(campusColumn: PgColumn, place: Place): SQL | undefined {
  const wider = campusesIn(place);
  return and(
    place.campusId ? eq(campusColumn, place.campusId) : undefined,
    wider && sql`${campusColumn} in (select ${campuses.id} from ${campuses} where ${wider})`,
  );
}

export async function assertCampusExists(db: Queryable, campusId: string): Promise<void> {
  if ((await db.$count(campuses, eq(campuses.id, campusId))) === 0)
    throw invalidField('campusId', 'Choose a campus from the list');
}
