import type { Page } from '@student-social/contract/common';
import type { ListedStudent, StudentQuery } from '@student-social/contract/students';
import { cleanHandle } from '@student-social/contract/text';
import { and, eq, ne } from 'drizzle-orm';
import { inPlace } from '../campuses/places.ts';
import type { Context } from '../context.ts';
import { keyset, toPage } from '../db/paging.ts';
import { profiles } from '../db/schema/index.ts';
import { matchesWords } from '../db/search.ts';
import type { Viewer } from '../sessions.ts';
import { canSeeStudent } from '../visibility.ts';
import { selectStudents, toListed } from './records.ts';

/** The exact handle's place in the list, so that a page which ends on it goes on with the newest student. */
const BEFORE_EVERYONE = new Date(Date.UTC(9000, 0));

export async function searchStudents(
  { db }: Context,
  viewer: Viewer,
  query: StudentQuery,
): Promise<Page<ListedStudent>> {
  const page = keyset('newest', profiles.createdAt, profiles.id, query);
  const inScope = and(await inPlace(db, profiles.campusId, query), canSeeStudent(viewer.id, profiles.id));
  const handle = cleanHandle(query.q ?? '');

  const [exact, others] = await Promise.all([
    handle && !query.cursor ? selectStudents(db).where(and(inScope, eq(profiles.handle, handle))) : [],
    selectStudents(db)
      .where(and(inScope, matchesWords(profiles.search, query.q), ne(profiles.handle, handle), page.where))
      .orderBy(...page.orderBy)
      .limit(page.limit),
  ]);
  return toPage(
    [...exact, ...others],
    query.limit,
    (row) => [row.handle === handle ? BEFORE_EVERYONE : row.createdAt, row.id],
    toListed,
  );
}
