import type { Page, PageQuery } from '@student-social/contract/common';
import type { NewReport, Report, ReportCase } from '@student-social/contract/safety';
import { and, desc, eq, inArray, lte, notExists, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Context } from '../context.ts';
import { createOnce } from '../db/create-once.ts';
import { keyset, toPage } from '../db/paging.ts';
import { reports } from '../db/schema/index.ts';
import { invalidField, notFound } from '../errors.ts';
import { peopleById } from '../people.ts';
import { MODERATORS_ROOM } from '../realtime/rooms.ts';
import { copyTarget } from './evidence.ts';

const GATHERED_SHOWN = 10;
const isOpen = eq(reports.status, 'open');

export function toReport(row: Omit<Report, 'createdAt'> & { createdAt: Date }): Report {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function fileReport(ctx: Context, reporterId: string, body: NewReport): Promise<Report> {
  const { targetType, targetId, reason, clientId } = body;
  const now = ctx.clock.now();

  const { id } = await createOnce(
    ctx,
    { table: reports, ownerColumn: reports.reporterId, ownerId: reporterId, clientId },
    async (tx) => {
      const [earlier] = await tx
        .select({ id: reports.id })
        .from(reports)
        .where(and(isOpen, eq(reports.targetId, targetId), eq(reports.reporterId, reporterId)));
      if (earlier) return earlier.id;

      const copy = await copyTarget(tx, reporterId, targetType, targetId, now);
      if (!copy) throw notFound(targetType);
      if (copy.authorId === reporterId) throw invalidField('targetId', "You can't report yourself");
      const mediaPaths = copy.evidence.media.map(({ path }) => path);
      const values = {
        ...copy,
        reporterId,
        clientId,
        targetType,
        targetId,
        reason,
        note: body.note || null,
        mediaPaths,
        createdAt: now,
      };
      const [created] = await tx.insert(reports).values(values).returning({ id: reports.id });
      return created!.id;
    },
  );

  ctx.io.to(MODERATORS_ROOM).emit('badges:changed', 'reports');
  const [row] = await ctx.db.select().from(reports).where(eq(reports.id, id));
  return toReport(row!);
}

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
