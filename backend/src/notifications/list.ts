import type { Page, PageQuery } from '@student-social/contract/common';
import type { Notice } from '@student-social/contract/notifications';
import { desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { keyset, toPage } from '../db/paging.ts';
import { comments, events, notifications, posts } from '../db/schema/index.ts';
import { peopleById } from '../people.ts';
import { standingFor } from './standing.ts';

const NAMED_ACTORS = 2;
const EXCERPT_LENGTH = 160;

/** One page of groups. Each takes its id and time from its latest notification. */
function selectGroups(db: Queryable, userId: string, query: PageQuery) {
  const { id, kind, targetId, actorId, readAt, createdAt } = notifications;
  const latestFirst = sql`order by ${createdAt} desc, ${id} desc`;
  const latestId = sql<string>`(array_agg(${id} ${latestFirst}))[1]`;
  const page = keyset('newest', sql`max(${createdAt})`, latestId, query);
  return db
    .select({
      latestId: latestId.as('latest_id'),
      actorIds: sql<string[]>`array_agg(${actorId} ${latestFirst})`.as('actor_ids'),
      unread: sql<boolean>`bool_or(${readAt} is null)`.as('unread'),
    })
    .from(notifications)
    .where(standingFor(userId))
    .groupBy(kind, targetId)
    .having(page.where)
    .orderBy(...page.orderBy)
    .limit(page.limit)
    .as('grouped');
}

export async function listNotices({ db }: Context, userId: string, query: PageQuery): Promise<Page<Notice>> {
  const groups = selectGroups(db, userId, query);
  const found = await db
    .select({
      id: notifications.id,
      kind: notifications.kind,
      targetId: notifications.targetId,
      createdAt: notifications.createdAt,
      actorIds: groups.actorIds,
      unread: groups.unread,
      excerpt: sql<string>`left(coalesce(${comments.text}, ${posts.text}, ${events.title}), ${EXCERPT_LENGTH})`,
    })
    .from(groups)
    .innerJoin(notifications, eq(notifications.id, groups.latestId))
    .leftJoin(comments, eq(comments.id, notifications.commentId))
    .leftJoin(posts, eq(posts.id, notifications.targetId))
    .leftJoin(events, eq(events.id, notifications.targetId))
    .orderBy(desc(notifications.createdAt), desc(notifications.id));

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
