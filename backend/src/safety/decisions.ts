import type { Page, PageQuery } from '@student-social/contract/common';
import type { Decision, Report } from '@student-social/contract/safety';
import { and, eq, isNull } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { keyset, toPage } from '../db/paging.ts';
import { decisions, reports, users } from '../db/schema/index.ts';
import { invalidField, notFound, Refusal } from '../errors.ts';
import { refreshBells, withUnreadFrom } from '../notifications/notify.ts';
import { peopleById } from '../people.ts';
import { MODERATORS_ROOM } from '../realtime/rooms.ts';
import { endSessionsOf } from '../sessions.ts';
import { NOTHING_TO_ANNOUNCE, setHidden, type Announcement } from './hiding.ts';
import { toReport } from './reports.ts';

type Action = Decision['action'];

async function setSuspended(tx: Queryable, userId: string, suspended: boolean): Promise<Announcement> {
  const [from, status] = suspended ? (['active', 'suspended'] as const) : (['suspended', 'active'] as const);
  await tx
    .update(users)
    .set({ status })
    .where(and(eq(users.id, userId), eq(users.status, from)));
  return async (ctx) => {
    if (suspended) await endSessionsOf(ctx, userId);
    refreshBells(ctx, await withUnreadFrom(ctx, userId));
  };
}

async function apply(
  tx: Queryable,
  action: Action,
  targetType: Report['targetType'],
  subjectId: string,
  inForce: boolean,
): Promise<Announcement> {
  if (action === 'dismiss') return NOTHING_TO_ANNOUNCE;
  return action === 'hide' ? setHidden(tx, targetType, subjectId, inForce) : setSuspended(tx, subjectId, inForce);
}

export async function resolveReport(
  ctx: Context,
  moderatorId: string,
  reportId: string,
  action: Action,
): Promise<Report> {
  const [report] = await ctx.db.select().from(reports).where(eq(reports.id, reportId));
  if (!report) throw notFound('report');
  const subjectId = action === 'suspend' ? report.authorId : report.targetId;
  if (subjectId === moderatorId && action === 'suspend') throw invalidField('action', "You can't suspend yourself");
  const status = action === 'dismiss' ? 'dismissed' : 'actioned';

  const announce = await ctx.db.transaction(async (tx) => {
    const closed = await tx
      .update(reports)
      .set({ status })
      .where(and(eq(reports.targetId, report.targetId), eq(reports.status, 'open')))
      .returning({ id: reports.id });
    if (!closed.some(({ id }) => id === report.id))
      throw new Refusal('conflict', 'This report has already been dealt with');
    await tx.insert(decisions).values({ reportId, moderatorId, action, subjectId, createdAt: ctx.clock.now() });
    return apply(tx, action, report.targetType, subjectId, true);
  });

  await announce(ctx);
  ctx.io.to(MODERATORS_ROOM).emit('badges:changed', 'reports');
  return toReport({ ...report, status });
}

export async function undoDecision(ctx: Context, moderatorId: string, decisionId: string): Promise<void> {
  const [row] = await ctx.db
    .select()
    .from(decisions)
    .innerJoin(reports, eq(reports.id, decisions.reportId))
    .where(eq(decisions.id, decisionId));
  if (!row) throw notFound('decision');
  const { id, action, subjectId } = row.decisions;
  if (action === 'dismiss') throw new Refusal('conflict', 'A dismissal changed nothing, so there is nothing to undo');

  const announce = await ctx.db.transaction(async (tx) => {
    // A student suspended over two reports is suspended once, so both entries end together.
    const undone = await tx
      .update(decisions)
      .set({ undoneAt: ctx.clock.now(), undoneById: moderatorId })
      .where(and(eq(decisions.subjectId, subjectId), eq(decisions.action, action), isNull(decisions.undoneAt)))
      .returning({ id: decisions.id });
    if (!undone.some((entry) => entry.id === id)) throw new Refusal('conflict', 'This has already been undone');
    return apply(tx, action, row.reports.targetType, subjectId, false);
  });
  await announce(ctx);
}

export async function listDecisions({ db }: Context, query: PageQuery): Promise<Page<Decision>> {
  const page = keyset('newest', decisions.createdAt, decisions.id, query);
  const rows = await db
    .select({ decision: decisions, report: reports })
    .from(decisions)
    .innerJoin(reports, eq(reports.id, decisions.reportId))
    .where(page.where)
    .orderBy(...page.orderBy)
    .limit(page.limit);
  const personOf = await peopleById(
    db,
    rows.flatMap(({ decision, report }) => [decision.moderatorId, decision.undoneById, report.authorId]),
  );

  return toPage(
    rows,
    query.limit,
    ({ decision }) => [decision.createdAt, decision.id],
    ({ decision, report }) => ({
      id: decision.id,
      action: decision.action,
      targetType: report.targetType,
      targetId: report.targetId,
      text: report.evidence.text,
      author: personOf(report.authorId),
      moderator: personOf(decision.moderatorId),
      createdAt: decision.createdAt.toISOString(),
      undoneAt: decision.undoneAt?.toISOString() ?? null,
      undoneBy: personOf(decision.undoneById),
    }),
  );
}
