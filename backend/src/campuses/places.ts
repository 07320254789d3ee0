import type { Place } from '@student-social/contract/common';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database.ts';
import { campuses } from '../db/schema/index.ts';
import { invalidField } from '../errors.ts';

/** Selects the rows of `campuses` that make up an institution or a town. */
export function campusesIn({ institution, town }: Place): SQL | undefined {
  return and(
    institution
      ? sql`lower(${institution}) in (lower(${campuses.institutionShort}), lower(${campuses.institution}))`
      : undefined,
    town ? sql`lower(${town}) = lower(${campuses.town})` : undefined,
  );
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
