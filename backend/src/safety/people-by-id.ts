import type { Person } from '@student-social/contract/common';
import { inArray } from 'drizzle-orm';
import type { Queryable } from '../db/database.ts';
import { profiles } from '../db/schema/index.ts';
import { personColumns, toPerson } from '../people.ts';

/** For moderators' screens, which ignore blocks and suspensions. An erased account gives null. */
export async function peopleById(db: Queryable, ids: (string | null)[]): Promise<(id: string | null) => Person | null> {
  const rows = await db
    .select(personColumns)
    .from(profiles)
    .where(
      inArray(
        profiles.id,
        ids.filter((id) => id !== null),
      ),
    );
  const people = new Map<string | null, Person>(rows.map((row) => [row.id, toPerson(row)]));
  return (id) => people.get(id) ?? null;
}
