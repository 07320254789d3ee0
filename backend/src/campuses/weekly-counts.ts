import { and, count, eq, gt, inArray, type SQL } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Database } from '../db/database.ts';
import { posts } from '../db/schema/index.ts';
import type { Viewer } from '../sessions.ts';
import { blockedIds, isActive } from '../visibility.ts';

const WEEK_MS = 7 * 24 * 3_600_000;
const RECOUNT_AFTER_MS = 60_000;

type Counts = Record<string, number>;

const totals = new WeakMap<Database, { countedAt: number; counts: Counts }>();

async function countPosts({ db, clock }: Context, condition?: SQL): Promise<Counts> {
  const weekAgo = new Date(clock.now().getTime() - WEEK_MS);
  const rows = await db
    .select({ campusId: posts.campusId, count: count() })
    .from(posts)
    .where(and(gt(posts.createdAt, weekAgo), eq(posts.status, 'visible'), isActive(posts.authorId), condition))
    .groupBy(posts.campusId);
  return Object.fromEntries(rows.map((row) => [row.campusId, row.count]));
}

/** Counting reads a whole week of posts, so all students share one count a minute. */
async function sharedTotals(ctx: Context): Promise<Counts> {
  const now = ctx.clock.now().getTime();
  const known = totals.get(ctx.db);
  if (known && now - known.countedAt < RECOUNT_AFTER_MS) return known.counts;
  const counts = await countPosts(ctx);
  totals.set(ctx.db, { countedAt: now, counts });
  return counts;
}

/** So that students see their own post counted at once, with no recount for every post written. */
export function countNewPost({ db }: Context, campusId: string): void {
  const counts = totals.get(db)?.counts;
  if (counts) counts[campusId] = (counts[campusId] ?? 0) + 1;
}

export function forgetWeeklyCounts({ db }: Context): void {
  totals.delete(db);
}

/** The posts of the last seven days that this student may see, by campus. */
export async function weeklyCounts(ctx: Context, viewer: Viewer): Promise<Counts> {
  const [everyone, blocked] = await Promise.all([sharedTotals(ctx), blockedIds(ctx.db, viewer.id)]);
  const unseen = blocked.length > 0 ? await countPosts(ctx, inArray(posts.authorId, blocked)) : {};
  const seen = Object.entries(everyone).map(([id, total]) => [id, total - (unseen[id] ?? 0)] as const);
  return Object.fromEntries(seen.filter(([, total]) => total > 0));
}
