import type { Page, PageQuery, Place } from '@student-social/contract/common';
import { PAGE_SIZE } from '@student-social/contract/limits';
import type { PostOrRemoved } from '@student-social/contract/posts';
import { and, desc, eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { isInTown, isOfInstitution } from '../campuses/places.ts';
import type { Context } from '../context.ts';
import { decodeCursor, toPage } from '../db/paging.ts';
import { preparedOnce } from '../db/prepared.ts';
import { campuses, posts, profiles } from '../db/schema/index.ts';
import { notFound } from '../errors.ts';
import type { Viewer } from '../sessions.ts';
import { isActive, postReadable } from '../visibility.ts';
import { selectPosts, toPost } from './records.ts';

const viewerId = sql.placeholder('viewerId');
const position = sql`${sql.placeholder('time')}::timestamptz, ${sql.placeholder('id')}::uuid`;
const readableAfterCursor = sql`(${posts.createdAt}, ${posts.id}) < (${position}) and ${postReadable(viewerId)}`;
const NEWEST_FIRST = [desc(posts.createdAt), desc(posts.id)];
const BEFORE_FIRST_PAGE = ['infinity', '00000000-0000-0000-0000-000000000000'] as const;

function ifGiven(name: keyof Place, condition: (value: Placeholder) => SQL): SQL {
  const value = sql.placeholder(name);
  return sql`(${value}::text is null or ${condition(value)})`;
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

/** The limit is written into the statement: with a parameter there, PostgreSQL plans it again on every request. */
function pageStatement(name: string, condition: (rows: number) => SQL | undefined) {
  const ofSize = (size: number) =>
    preparedOnce((db) =>
      selectPosts(db, viewerId)
        .where(condition(size + 1))
        .orderBy(...NEWEST_FIRST)
        .limit(sql.raw(String(size + 1)) as unknown as Placeholder)
        .prepare(`${name}_${size}`),
    );
  const [usual, largest] = [ofSize(PAGE_SIZE.default), ofSize(PAGE_SIZE.max)];

  return async ({ db }: Context, viewer: Viewer, { cursor, limit }: PageQuery, values?: object) => {
    const [time, id] = cursor ? decodeCursor(cursor) : BEFORE_FIRST_PAGE;
    const statement = limit <= PAGE_SIZE.default ? usual : largest;
    const rows = await statement(db).execute({ ...values, viewerId: viewer.id, time, id });
    return toPage(
      rows,
      limit,
      ({ post }) => [new Date(post.createdAt), post.id],
      (row) => toPost(viewer, row),
    );
  };
}

const pageOfAll = pageStatement('posts_everywhere', () => readableAfterCursor);
const pageOfPlace = pageStatement('posts_in_place', newestInPlace);
const pageOfAuthor = pageStatement('posts_by_author', () =>
  and(eq(posts.authorId, sql.placeholder('authorId')), readableAfterCursor),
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
  if (
    page.items.length === 0 &&
    (await ctx.db.$count(profiles, and(eq(profiles.id, authorId), isActive(authorId)))) === 0
  )
    throw notFound('student');
  return page;
}
