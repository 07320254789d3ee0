import type { Page, PageQuery } from '@student-social/contract/common';
import type { Notice } from '@student-social/contract/notifications';
import { and, desc, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../context.ts';
import { pageValues, preparedPage, toPage } from '../db/paging.ts';
import { preparedOnce } from '../db/prepared.ts';
import { comments, events, notifications, posts } from '../db/schema/index.ts';
import { peopleById } from '../people.ts';
import { standingFor } from './standing.ts';

const NAMED_ACTORS = 2;
const EXCERPT_LENGTH = 160;

const noticesQuery = preparedOnce((db) => {
  const userId = sql.placeholder('userId');
  const { id, kind, targetId, actorId, readAt, createdAt } = notifications;
  const latestFirst = sql`order by ${createdAt} desc, ${id} desc`;
  const inGroupOf = (row: Record<'kind' | 'targetId', SQLWrapper>): SQL | undefined =>
    and(eq(targetId, row.targetId), eq(kind, row.kind), standingFor(userId, row.targetId));

  // A group takes its id and time from its latest notification. Only the page's groups are gathered.
  const latest = alias(notifications, 'latest');
  const page = db
    .select()
    .from(latest)
    .where(
      and(
        eq(latest.userId, userId),
        sql`(${latest.createdAt}, ${latest.id}) < (${preparedPage.time}, ${preparedPage.id})`,
        sql`(select ${id} = ${latest.id} from ${notifications} where ${inGroupOf(latest)} ${latestFirst} limit 1)`,
      ),
    )
    .orderBy(desc(latest.createdAt), desc(latest.id))
    .limit(preparedPage.limit)
    .as('page');
  const group = db
    .select({
      actorIds: sql<string[]>`array_agg(${actorId} ${latestFirst})`.as('actor_ids'),
      unread: sql<boolean>`bool_or(${readAt} is null)`.as('unread'),
    })
    .from(notifications)
    .where(inGroupOf(page))
    .as('grouped');

  return db
    .select({
      id: page.id,
      kind: page.kind,
      targetId: page.targetId,
      createdAt: page.createdAt,
      actorIds: group.actorIds,
      unread: group.unread,
      excerpt: sql<string>`left(coalesce(${comments.text}, ${posts.text}, ${events.title}), ${EXCERPT_LENGTH})`,
    })
    .from(page)
    .crossJoinLateral(group)
    .leftJoin(comments, eq(comments.id, page.commentId))
    .leftJoin(posts, eq(posts.id, page.targetId))
    .leftJoin(events, eq(events.id, page.targetId))
    .orderBy(desc(page.createdAt), desc(page.id))
    .prepare('notices_page');
});

export async function listNotices({ db }: Context, userId: string, query: PageQuery): Promise<Page<Notice>> {
  const found = await noticesQuery(db).execute({ userId, ...pageValues(query) });
  const rows = found.map(({ actorIds, ...row }) => {
    const distinct = [...new Set(actorIds)];
    return { ...row, actorCount: distinct.length, namedIds: distinct.slice(0, NAMED_ACTORS) };
  });
  const personOf = await peopleById(
    db,
    rows.flatMap((row) => row.namedIds),
  );
  return toPage(
    rows,
    query.limit,
    (row) => [row.createdAt, row.id],
    ({ namedIds, createdAt, ...row }) => ({
      ...row,
      actors: namedIds.flatMap((id) => personOf(id) ?? []),
      createdAt: createdAt.toISOString(),
    }),
  );
}
