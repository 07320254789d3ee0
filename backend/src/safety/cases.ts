/** The moderators' queue: open reports, gathered by target. */
import type { Page, PageQuery } from '@student-social/contract/common';
import type { ReportCase } from '@student-social/contract/safety';
import { and, countDistinct, desc, eq, inArray, lte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../context.ts';
import { keyset, toPage } from '../db/paging.ts';
import { reports } from '../db/schema/index.ts';
import { peopleById } from '../people.ts';
import { isOpen, toReport } from './reports.ts';

const GATHERED_SHOWN = 10;

/** A case is placed by its first report, so that further reports do not move it between pages. */
export async function listCases({ db }: Context, query: PageQuery): Promise<Page<ReportCase>> {
  const page = keyset('newest', reports.createdAt, reports.id, query);
  const other = alias(reports, 'other');
  const earlier = and(
    eq(other.status, 'open'),
    eq(other.targetId, reports.targetId),
    sql`(${other.createdAt}, ${other.id}) < (${reports.createdAt}, ${reports.id})`,
  );
  const firsts = await db
    .select()
    .from(reports)
    .where(and(isOpen, notExists(db.select({ id: other.id }).from(other).where(earlier)), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);

  const ranked = db
    .select({
      id: reports.id,
      rank: sql<number>`row_number() over (partition by ${reports.targetId} order by ${reports.createdAt} desc)`.as(
        'rank',
      ),
      total: sql`count(*) over (partition by ${reports.targetId})`.mapWith(Number).as('total'),
    })
    .from(reports)
    .where(
      and(
        isOpen,
        inArray(
          reports.targetId,
          firsts.map(({ targetId }) => targetId),
        ),
      ),
    )
    .as('ranked');
  const gathered = await db
    .select({ report: reports, total: ranked.total })
    .from(reports)
    .innerJoin(ranked, eq(ranked.id, reports.id))
    .where(lte(ranked.rank, GATHERED_SHOWN))
    .orderBy(desc(reports.createdAt));
  const personOf = await peopleById(db, [
    ...firsts.map(({ authorId }) => authorId),
    ...gathered.map(({ report }) => report.reporterId),
  ]);

  return toPage(
    firsts,
    query.limit,
    (first) => [first.createdAt, first.id],
    (first) => {
      const onTarget = gathered.filter(({ report }) => report.targetId === first.targetId);
      return {
        ...toReport(first),
        preview: first.evidence,
        author: personOf(first.authorId),
        reportCount: onTarget[0]?.total ?? 0,
        reports: onTarget.map(({ report }) => ({
          ...toReport(report),
          reporter: personOf(report.reporterId),
          preview: report.evidence,
        })),
      };
    },
  );
}

/** Reports on one target count once, as they are shown. */
export async function countOpenReports({ db }: Context): Promise<number> {
  const [row] = await db
    .select({ open: countDistinct(reports.targetId) })
    .from(reports)
    .where(isOpen);
  return row?.open ?? 0;
}
