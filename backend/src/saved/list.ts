import type { Page, PageQuery } from '@student-social/contract/common';
import type { SavedType } from '@student-social/contract/enums';
import type { SavedCounts, SavedItem } from '@student-social/contract/saved';
import { searchWords } from '@student-social/contract/search';
import { and, count, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { keyset, toPage } from '../db/paging.ts';
import { events, listings, posts, savedItems } from '../db/schema/index.ts';
import { matchesWords } from '../db/search.ts';
import { eventsByIds } from '../events/records.ts';
import { listingsByIds } from '../listings/records.ts';
import { postsByIds } from '../posts/records.ts';
import type { Viewer } from '../sessions.ts';
import { canSeeStudent, notBlocked } from '../visibility.ts';
import { toMark } from './marks.ts';
import { recordFinder } from './placeholders.ts';

interface Source {
  table: SQLWrapper & { id: SQLWrapper; search: SQLWrapper };
  /** Neither hidden nor deleted. */
  whole: SQL;
  byIds(ctx: Context, viewer: Viewer, ids: string[]): Promise<{ id: string }[]>;
}

const SOURCES: Record<SavedType, Source> = {
  post: { table: posts, whole: eq(posts.status, 'visible'), byIds: postsByIds },
  event: { table: events, whole: eq(events.hidden, false), byIds: eventsByIds },
  listing: {
    table: listings,
    whole: sql`not ${listings.hidden} and ${listings.status} <> 'deleted'`,
    byIds: listingsByIds,
  },
};

/** Asks each saved item's own record, by its key. The answer is null when that record has been erased. */
function askTarget(question: (source: Source) => SQL | undefined): SQL {
  const cases = Object.entries(SOURCES).map(
    ([type, source]) =>
      sql`when ${type} then (select ${question(source)} from ${source.table} where ${source.table.id} = ${savedItems.targetId})`,
  );
  return sql`(case ${savedItems.targetType} ${sql.join(cases, sql` `)} end)`;
}

/** What is gone stays as a placeholder, but a search never finds it: a match would tell what it said. */
function inSaved(viewer: Viewer, q: string | undefined): SQL | undefined {
  const searching = searchWords(q ?? '').length > 0;
  const kept = searching
    ? and(
        canSeeStudent(viewer.id, savedItems.ownerId),
        askTarget(({ table, whole }) => and(whole, matchesWords(table.search, q))),
      )
    : notBlocked(viewer.id, savedItems.ownerId);
  return and(eq(savedItems.userId, viewer.id), kept);
}

export async function countSaved({ db }: Context, viewer: Viewer, q: string | undefined): Promise<SavedCounts> {
  const rows = await db
    .select({ type: savedItems.targetType, total: count() })
    .from(savedItems)
    .where(inSaved(viewer, q))
    .groupBy(savedItems.targetType);
  return { post: 0, event: 0, listing: 0, ...Object.fromEntries(rows.map(({ type, total }) => [type, total])) };
}

export async function listSaved(
  ctx: Context,
  viewer: Viewer,
  query: PageQuery & { targetType?: SavedType; q?: string },
): Promise<Page<SavedItem>> {
  const page = keyset('newest', savedItems.savedAt, savedItems.targetId, query);
  const rows = await ctx.db
    .select()
    .from(savedItems)
    .where(and(inSaved(viewer, query.q), query.targetType && eq(savedItems.targetType, query.targetType), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);

  const records = await Promise.all(
    Object.entries(SOURCES).map(([type, { byIds }]) => {
      const ids = rows.filter((row) => row.targetType === type).map((row) => row.targetId);
      return ids.length > 0 ? byIds(ctx, viewer, ids) : [];
    }),
  );
  const recordOf = recordFinder(records.flat());
  return toPage(
    rows,
    query.limit,
    (row) => [row.savedAt, row.targetId],
    (row) => {
      const record = recordOf(row.targetId);
      const mark = toMark('unavailable' in record ? { ...row, priceCents: null } : row);
      return { ...record, ...mark, saved: true } as SavedItem;
    },
  );
}
