import type { Page } from '@student-social/contract/common';
import type { ListedStudent, StudentQuery, Suggestions } from '@student-social/contract/students';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import { inPlace } from '../campuses/places.ts';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { keyset, toPage } from '../db/paging.ts';
import { posts, profiles } from '../db/schema/index.ts';
import { matchesWords } from '../db/search.ts';
import { personColumns, toPerson } from '../people.ts';
import type { Viewer } from '../sessions.ts';
import { canSeeStudent, postReadable } from '../visibility.ts';

const SUGGESTED = 20;
const RECENT_POSTS = 100;

/** The exact handle's place in the list, so that a page which ends on it goes on with the newest student. */
const BEFORE_EVERYONE = new Date(Date.UTC(9000, 0));

function selectStudents(db: Queryable) {
  return db
    .select({ ...personColumns, studyField: profiles.studyField, year: profiles.year, createdAt: profiles.createdAt })
    .from(profiles);
}

function toListed(row: Awaited<ReturnType<typeof selectStudents>>[number]): ListedStudent {
  return { ...toPerson(row), studyField: row.studyField, year: row.year };
}

export async function searchStudents(
  { db }: Context,
  viewer: Viewer,
  query: StudentQuery,
): Promise<Page<ListedStudent>> {
  const page = keyset('newest', profiles.createdAt, profiles.id, query);
  const inScope = and(await inPlace(db, profiles.campusId, query), canSeeStudent(viewer.id, profiles.id));
  const handle = (query.q ?? '').replace(/^@/, '').toLowerCase();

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

async function inSameField(db: Queryable, viewer: Viewer): Promise<ListedStudent[]> {
  const ownField = db.select({ key: profiles.fieldKey }).from(profiles).where(eq(profiles.id, viewer.id));
  const rows = await selectStudents(db)
    .where(
      and(
        eq(profiles.fieldKey, ownField),
        ne(profiles.campusId, viewer.campusId),
        canSeeStudent(viewer.id, profiles.id),
      ),
    )
    .orderBy(desc(profiles.createdAt), desc(profiles.id))
    .limit(SUGGESTED);
  return rows.map(toListed);
}

async function postedLately(db: Queryable, viewer: Viewer): Promise<ListedStudent[]> {
  const recent = await db
    .select({ authorId: posts.authorId })
    .from(posts)
    .where(
      and(
        ne(posts.campusId, viewer.campusId),
        ne(posts.authorId, viewer.id),
        eq(posts.status, 'visible'),
        postReadable(viewer.id),
      ),
    )
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(RECENT_POSTS);
  const ids = [...new Set(recent.map(({ authorId }) => authorId))].slice(0, SUGGESTED);
  const rows = await selectStudents(db).where(inArray(profiles.id, ids));
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(toListed);
}

export async function suggestStudents({ db }: Context, viewer: Viewer): Promise<Suggestions> {
  const peers = await inSameField(db, viewer);
  return peers.length > 0
    ? { reason: 'same_field', items: peers, nextCursor: null }
    : { reason: 'posted_lately', items: await postedLately(db, viewer), nextCursor: null };
}
