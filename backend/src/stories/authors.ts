import type { Page } from '@student-social/contract/common';
import type { StoryAuthor, StoryRowQuery } from '@student-social/contract/stories';
import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import { campusIdsIn } from '../campuses/places.ts';
import type { Context } from '../context.ts';
import { pageValues, preparedPage, toPage } from '../db/paging.ts';
import { preparedOnce } from '../db/prepared.ts';
import { profiles, stories, storyViews } from '../db/schema/index.ts';
import { personColumns, toPerson } from '../people.ts';
import type { Viewer } from '../sessions.ts';
import { storyBrowsable } from '../visibility.ts';

const viewerId = sql.placeholder('viewerId');
// Behind a subquery the planner cannot see a value, so it keeps one plan for all requests.
const campusIds = sql`(select ${sql.placeholder('campusIds')}::text[])`;
const { time, id, limit } = preparedPage;

/** A cursor holds one time, so "own, then unseen, then seen" is folded into it in steps longer than any story lives. */
const TIER = sql`interval '8760 hours'`;

const own = eq(stories.authorId, viewerId);
const inRow = and(
  storyBrowsable(viewerId, sql.placeholder('now')),
  or(own, sql`${campusIds} is null`, sql`${stories.campusId} = any(${campusIds}::text[])`),
);

/** The student, the authors they have watched, and the next page of the others: no more stories than that are read. */
function byPossibleAuthor(): SQL {
  return sql`${stories.authorId} = any(array(
    with known as (
      select ${viewerId}::uuid as author_id
      union select (select ${stories.authorId} from ${stories} where ${stories.id} = ${storyViews.storyId})
      from ${storyViews} where ${storyViews.viewerId} = ${viewerId})
    select author_id from known
    union all (
      select author_id from (select ${stories.id}, ${stories.authorId}, ${stories.expiresAt} from ${stories} where ${inRow}) candidate
      where (expires_at, author_id) < (${time} - ${TIER}, ${id}) and author_id not in (select author_id from known)
        and (select ${stories.id} = candidate.id from ${stories} where ${stories.authorId} = candidate.author_id and ${inRow}
          order by ${stories.expiresAt} desc limit 1)
      order by expires_at desc, author_id desc limit ${limit})))`;
}

const authorsQuery = preparedOnce((db) => {
  // One lookup by key. As a join, each story is compared with all that the student has watched.
  const seen = sql`(select true from ${storyViews} watched where watched.story_id = ${stories}.id and watched.viewer_id = ${viewerId})`;
  const hasUnseen = sql<boolean>`bool_or(${seen} is null)`;
  const expiresAt = sql`max(${stories.expiresAt})`;
  const rank = sql`${expiresAt} + ${TIER} * case when ${own} then 2 when ${hasUnseen} then 1 else 0 end`;
  const authors = db
    .select({
      authorId: stories.authorId,
      hasUnseen: hasUnseen.as('has_unseen'),
      expiresAt: expiresAt.mapWith(stories.expiresAt).as('last_expiry'),
      rank: rank.mapWith(stories.expiresAt).as('rank'),
    })
    .from(stories)
    .where(and(inRow, byPossibleAuthor()))
    .groupBy(stories.authorId)
    .as('authors');
  return db
    .select({ author: personColumns, hasUnseen: authors.hasUnseen, expiresAt: authors.expiresAt, rank: authors.rank })
    .from(authors)
    .innerJoin(profiles, eq(profiles.id, authors.authorId))
    .where(sql`(${authors.rank}, ${authors.authorId}) < (${time}, ${id})`)
    .orderBy(desc(authors.rank), desc(authors.authorId))
    .limit(limit)
    .prepare('story_authors');
});

/** The student's own stories lead the row under any filter. */
export async function listStoryAuthors(
  { db, clock }: Context,
  viewer: Viewer,
  query: StoryRowQuery,
): Promise<Page<StoryAuthor>> {
  const rows = await authorsQuery(db).execute({
    viewerId: viewer.id,
    now: clock.now(),
    campusIds: await campusIdsIn(db, query),
    ...pageValues(query),
  });
  return toPage(
    rows,
    query.limit,
    (row) => [row.rank, row.author.id],
    (row) => ({ ...toPerson(row.author), hasUnseen: row.hasUnseen, expiresAt: row.expiresAt.toISOString() }),
  );
}
