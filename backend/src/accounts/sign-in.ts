import type { codeSignInInput, SignedIn, signInInput } from '@student-social/contract/accounts';
import { COOKIE_SESSION_HEADER } from '@student-social/contract/session';
import { eq } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import type { z } from 'zod';
import type { Context } from '../context.ts';
import { users } from '../db/schema/index.ts';
import { Refusal } from '../errors.ts';
import { sessionCookieOptions } from '../http/credentials.ts';
import { startSession } from '../sessions.ts';
import { redeemCode, SIGN_IN } from './codes.ts';
import { findMe } from './me.ts';
import { isRightPassword, storePassword } from './passwords.ts';
import { claimStudentEmail, isStudentEmail } from './student-email.ts';

type User = typeof users.$inferSelect;

/** Said only to someone who has proved that the account is theirs. */
function refuseSuspended({ config }: Context, { status }: User): void {
  if (status === 'active') return;
  const appeal = config.operatorContact ? `. If you think this is a mistake, contact ${config.operatorContact}` : '';
  throw new Refusal('suspended', `This account has been suspended by a moderator${appeal}`);
}

/** Resolves to the account's id. */
export async function proveByPassword(
  ctx: Context,
  { email, password }: z.output<typeof signInInput>,
): Promise<string> {
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  if (!(await isRightPassword(ctx, email, user?.passwordHash, password)) || !user) {
    const message = "That e-mail and password don't match";
    throw new Refusal('wrong_credentials', message, { password: message });
  }
  refuseSuspended(ctx, user);
  return user.id;
}

/** Resolves to the account's id, creating the account when the address is new. */
export async function proveByCode(
  ctx: Context,
  { email, code, password }: z.output<typeof codeSignInInput>,
): Promise<string> {
  await redeemCode(ctx, email, SIGN_IN, code);
  const [user] = (await ctx.db
    .insert(users)
    .values({ email, createdAt: ctx.clock.now() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning()) as [User];
  refuseSuspended(ctx, user);

  if (password !== undefined) await storePassword(ctx, user.id, password);
  if (user.studentEmail === null && (await isStudentEmail(ctx, email))) await claimStudentEmail(ctx, user.id, email);
  return user.id;
}

/** Starts a session, as a token or, when the web app asks, as a cookie that scripts cannot read. */
export async function grantSession(ctx: Context, userId: string, reply: FastifyReply): Promise<SignedIn> {
  const token = await startSession(ctx, userId);
  const user = await findMe(ctx, userId);
  if (!reply.request.headers[COOKIE_SESSION_HEADER]) return { token, user };
  reply.setCookie(ctx.cookieName, token, sessionCookieOptions(ctx));
  return { user };
}
