import { TZDate } from '@date-fns/tz';
import { DAILY_LIMITS, HOME_TIME_ZONE } from '@student-social/contract/limits';
import { startOfDay } from 'date-fns/startOfDay';
import { and, eq, gte } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../context.ts';
import { Refusal } from '../errors.ts';
import type { Queryable } from './database.ts';
import { users } from './schema/index.ts';

interface Creation {
  table: PgTable & Record<'id' | 'clientId' | 'createdAt', PgColumn>;
  ownerColumn: PgColumn;
  ownerId: string;
  clientId: string | undefined;
  dailyLimit?: keyof typeof DAILY_LIMITS;
}

/**
 * Runs `insert` in a transaction, unless this `clientId` already made a record or the day's limit is used up.
 * `insert` returns the new record's id.
 */
export function createOnce(
  ctx: Context,
  { table, ownerColumn, ownerId, clientId, dailyLimit }: Creation,
  insert: (tx: Queryable) => Promise<string>,
): Promise<{ id: string; created: boolean }> {
  return ctx.db.transaction(async (tx) => {
    // One creation at a time per student keeps both checks exact, across servers too.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, ownerId)).for('no key update');
    const owned = eq(ownerColumn, ownerId);

    if (clientId) {
      const [earlier] = await tx
        .select({ id: table.id })
        .from(table)
        .where(and(owned, eq(table.clientId, clientId)));
      if (earlier) return { id: String(earlier.id), created: false };
    }
    if (dailyLimit) {
      const midnight = new Date(startOfDay(new TZDate(ctx.clock.now(), HOME_TIME_ZONE)).getTime());
      const limit = DAILY_LIMITS[dailyLimit];
      if ((await tx.$count(table, and(owned, gte(table.createdAt, midnight)))) >= limit) {
        throw new Refusal(
          'daily_limit',
          `You've reached the limit of ${limit} ${dailyLimit} a day. It resets at midnight, Namibian time`,
        );
      }
    }
    return { id: await insert(tx), created: true };
  });
}
