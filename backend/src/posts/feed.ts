import type { Page, PageQuery, Place } from '@student-social/contract/common';
import { PAGE_SIZE } from '@student-social/contract/limits';
import type { PostOrRemoved } from '@student-social/contract/posts';
import { and, desc, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { isInTown, isOfInstitution } from '../campuses/places.ts';
import type { Context } from '../context.ts';
import { batched } from '../db/batched.ts';
import { jsonRows } from '../db/json-rows.ts';
import { pageValues, toPage } from '../db/paging.ts';
import { preparedOnce } from '../db/prepared.ts';
import { campuses, posts } from '../db/schema/index.ts';
import { assertProfileOpens } from '../people.ts';
import type { Viewer } from '../sessions.ts';
import { postReadable } from '../visibility.ts';
import { selectPosts, toPost } from './records.ts';

/** One row for each page that is asked for. Its key is the JSON of its values. */
const ASKED = sql`unnest((select ${sql.placeholder('keys')}::text[])) key, json_to_record(key::json)
  as asked("viewerId" uuid, time timestamptz, id uuid, "authorId" uuid, "campusId" text, institution text, town text)`;
const viewerId = sql`asked."viewerId"`;
const position = sql`asked.time, asked.id`;
const readableAfterCursor = sql`(${posts.createdAt}, ${posts.id}) < (${position}) and ${postReadable(viewerId)}`;
const NEWEST_FIRST = [desc(posts.createdAt), desc(posts.id)];

function ifGiven(name: keyof Place, condition: (value: SQL) => SQL): SQL {
  const value = sql`asked.${sql.identifier(name)}`;
  return sql`(${value} is null or ${condition(value)})`;
}

/**
 * Takes one page from each campus of the place and merges them, so the work never depends on how quiet a campus is.
 * The campus is a range and part of the order, not an equality: only `posts_campus` can serve that, and the planner
 * cannot choose to walk every campus's posts instead.
 */
function newestInPlace(rows: number): SQL {
  const limit = sql.raw(String(rows));
  return sql`${posts.id} = any(array(
    select newest.id from ${campuses} cross join lateral (
      select ${posts.id}, ${posts.createdAt} from ${posts}
      where ${posts.campusId} >= ${campuses.id}
        and (${posts.campusId}, ${posts.createdAt}, ${posts.id}) < (${campuses.id}, ${position})
        and ${postReadable(viewerId)}
      order by ${posts.campusId} desc, ${posts.createdAt} desc, ${posts.id} desc limit ${limit}
    ) newest
    where ${ifGiven('campusId', (id) => eq(campuses.id, id))}
      and ${ifGiven('institution', isOfInstitution)} and ${ifGiven('town', isInTown)}
    order by newest.created_at desc, newest.id desc limit ${limit}))`;
}

/**
 * Pages that are asked for at the same moment share one statement, and each comes back as one JSON value: sending a
 * statement and mapping its columns cost Node more than the rest of a page. The limit is written into the statement,
 * because with a parameter there PostgreSQL plans it again each time.
 */
function pageStatement(name: string, condition: (rows: number) => SQL | undefined) {
  function ofSize(size: number) {
    const statement = preparedOnce((db) => {
      const page = selectPosts(db, viewerId)
        .where(condition(size + 1))
        .orderBy(...NEWEST_FIRST)
        .limit(sql.raw(String(size + 1)) as unknown as Placeholder);
      return db
        .select({ key: sql<string>`key`, rows: jsonRows(page) })
        .from(ASKED)
        .prepare(`${name}_${size}`);
    });
    return batched((db, keys) => statement(db).execute({ keys }));
  }
  const [usual, largest] = [ofSize(PAGE_SIZE.default), ofSize(PAGE_SIZE.max)];

  return async ({ db }: Context, viewer: Viewer, query: PageQuery, values?: object) => {
    const { limit } = query;
    const read = limit <= PAGE_SIZE.default ? usual : largest;
    const answer = await read(db, JSON.stringify({ ...values, ...pageValues(query), viewerId: viewer.id }));
    return toPage(
      answer?.rows ?? [],
      limit,
      (row) => [new Date(row.createdAt), row.id],
      (row) => toPost(viewer, row),
    );
  };
}

const pageOfAll = pageStatement('posts_everywhere', () => readableAfterCursor);
const pageOfPlace = pageStatement('posts_in_place', newestInPlace);
const pageOfAuthor = pageStatement('posts_by_author', () =>
  and(eq(posts.authorId, sql`asked."authorId"`), readableAfterCursor),
);

export function feedPage(ctx: Context, viewer: Viewer, query: PageQuery & Place): Promise<Page<PostOrRemoved>> {
  const place = { campusId: query.campusId || null, institution: query.institution || null, town: query.town || null };
  return Object.values(place).some(Boolean) ? pageOfPlace(ctx, viewer, query, place) : pageOfAll(ctx, viewer, query);
}

/** Empty across a block, as that profile still opens. */
export async function postsOfStudent(
  ctx: Context,
  viewer: Viewer,
  authorId: string,
  query: PageQuery,
): Promise<Page<PostOrRemoved>> {
  const page = await pageOfAuthor(ctx, viewer, query, { authorId });
  if (page.items.length === 0) await assertProfileOpens(ctx.db, authorId);
  return page;
}
