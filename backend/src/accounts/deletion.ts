import { eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { withdrawFromPosts } from '../conversation/withdraw.ts';
import { users } from '../db/schema/index.ts';
import { withdrawFromEvents } from '../events/withdraw.ts';
import { refreshBells, withUnreadFrom } from '../notifications/notify.ts';
import { endSessionsOf } from '../sessions.ts';

/** The status hides all that the student made; `eraseDeletedAccounts` removes it later. Their addresses are free at once. */
export async function deleteAccount(ctx: Context, userId: string): Promise<void> {
  const waiting = await withUnreadFrom(ctx, userId);
  await ctx.db.transaction(async (tx) => {
    await withdrawFromPosts(tx, userId);
    await withdrawFromEvents(tx, userId);
    // Last, because clearing unique columns locks out every write that refers to this student.
    await tx
      .update(users)
      .set({ status: 'deleted', deletedAt: ctx.clock.now(), email: null, studentEmail: null, passwordHash: null })
      .where(eq(users.id, userId));
  });
  await endSessionsOf(ctx, userId);
  refreshBells(ctx, waiting);
}
