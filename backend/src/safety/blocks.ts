import type { Page, PageQuery, Person } from '@student-social/contract/common';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { keyset, toPage } from '../db/paging.ts';
import { blocks, profiles, users } from '../db/schema/index.ts';
import { invalidField, notFound } from '../errors.ts';
import { refreshBells } from '../notifications/notify.ts';
import { personColumns, toPerson } from '../people.ts';

export async function listBlocked({ db }: Context, blockerId: string, query: PageQuery): Promise<Page<Person>> {
  const page = keyset('newest', blocks.createdAt, blocks.blockedId, query);
  const rows = await db
    .select({ person: personColumns, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(profiles, eq(profiles.id, blocks.blockedId))
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, blockerId), ne(users.status, 'deleted'), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return toPage(
    rows,
    query.limit,
    (row) => [row.createdAt, row.person.id],
    (row) => toPerson(row.person),
  );
}

export async function block(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  const [blocked] = await ctx.db.select({ id: profiles.id }).from(profiles).where(eq(profiles.id, blockedId));
  if (!blocked) throw notFound('student');
  if (blocked.id === blockerId) throw invalidField('userId', "You can't block yourself");
  await ctx.db.insert(blocks).values({ blockerId, blockedId, createdAt: ctx.clock.now() }).onConflictDoNothing();
  refreshBells(ctx, [blockerId, blockedId]);
}

export async function unblock(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  const lifted = await ctx.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
    .returning();
  if (lifted.length > 0) refreshBells(ctx, [blockerId, blockedId]);
}
