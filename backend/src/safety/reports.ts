import type { NewReport, Report } from '@student-social/contract/safety';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { createOnce } from '../db/create-once.ts';
import { reports } from '../db/schema/index.ts';
import { invalidField, notFound } from '../errors.ts';
import { MODERATORS_ROOM } from '../realtime/rooms.ts';
import { copyTarget } from './evidence.ts';

export const isOpen = eq(reports.status, 'open');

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
