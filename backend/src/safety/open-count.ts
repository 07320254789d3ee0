import { countDistinct, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { reports } from '../db/schema/index.ts';

/** Reports on one target count once, as they are shown. */
export async function countOpenReports({ db }: Context): Promise<number> {
  const [row] = await db
    .select({ open: countDistinct(reports.targetId) })
    .from(reports)
    .where(eq(reports.status, 'open'));
  return row?.open ?? 0;
}
