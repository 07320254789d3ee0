import type { passwordInput } from '@student-social/contract/accounts';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import { users } from '../db/schema/index.ts';
import { invalidField, notFound } from '../errors.ts';
import { endSessionsOf, type Account } from '../sessions.ts';
import { redeemCode, SIGN_IN } from './codes.ts';
import { hashSecret, matchesSecret, rateKey } from './secrets.ts';

/** Checks a typed password, within the address's limit on wrong tries. */
export async function isRightPassword(
  { limiter }: Context,
  email: string,
  stored: string | null | undefined,
  typed: string,
): Promise<boolean> {
  await limiter.consume('signIn', rateKey(email), 'use an e-mail code');
  const right = await matchesSecret(stored, typed);
  if (right) await limiter.reset('signIn', rateKey(email));
  return right;
}

/** Stores the password, and ends every session but the one named. */
export async function storePassword(
  ctx: Context,
  userId: string,
  password: string,
  keepSessionId?: string,
): Promise<void> {
  const passwordHash = await hashSecret(password);
  await ctx.db
    .update(users)
    .set({ passwordHash })
    .where(and(eq(users.id, userId), eq(users.status, 'active')));
  await endSessionsOf(ctx, userId, keepSessionId);
}

export async function changePassword(
  ctx: Context,
  viewer: Account,
  { password, currentPassword, code }: z.output<typeof passwordInput>,
): Promise<void> {
  const [user] = await ctx.db.select().from(users).where(eq(users.id, viewer.id));
  if (!user?.email) throw notFound('account');

  if (code !== undefined) await redeemCode(ctx, user.email, SIGN_IN, code);
  else if (user.passwordHash !== null) {
    if (currentPassword === undefined) throw invalidField('currentPassword', 'Enter your current password');
    if (!(await isRightPassword(ctx, user.email, user.passwordHash, currentPassword)))
      throw invalidField('currentPassword', "That isn't your current password");
  }
  await storePassword(ctx, viewer.id, password, viewer.sessionId);
}
