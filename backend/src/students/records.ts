import type { ListedStudent } from '@student-social/contract/students';
import type { Queryable } from '../db/database.ts';
import { profiles } from '../db/schema/index.ts';
import { personColumns, toPerson } from '../people.ts';

export function selectStudents(db: Queryable) {
  return db
    .select({ ...personColumns, studyField: profiles.studyField, year: profiles.year, createdAt: profiles.createdAt })
    .from(profiles);
}

export function toListed(row: Awaited<ReturnType<typeof selectStudents>>[number]): ListedStudent {
  return { ...toPerson(row), studyField: row.studyField, year: row.year };
}
