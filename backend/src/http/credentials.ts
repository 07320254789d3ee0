import type { IncomingHttpHeaders } from 'node:http';
import type { CookieSerializeOptions } from '@fastify/cookie';
import type { Access } from '@student-social/contract/route';
import { parse as parseCookies } from 'cookie';
import type { Context } from '../context.ts';
import { Refusal } from '../errors.ts';
import { accountFor, type Account } from '../sessions.ts';

const COOKIE_SECONDS = 400 * 24 * 3600;

export function cookieNameOf(installationId: string): string {
  return `session_${installationId.slice(-12)}`;
}

export function sessionCookieOptions({ config }: Context): CookieSerializeOptions {
  return { path: '/', httpOnly: true, sameSite: 'strict', secure: config.production, maxAge: COOKIE_SECONDS };
}

/** Browsers attach cookies to other sites' requests too, and SameSite ignores ports. */
export function assertSameOrigin({ origin, host, 'sec-fetch-site': site }: IncomingHttpHeaders): void {
  const sameOrigin = site
    ? site === 'same-origin' || site === 'none'
    : !origin || (URL.canParse(origin) && new URL(origin).host === host);
  if (!sameOrigin) throw new Refusal('forbidden', 'Requests from another site are not allowed');
}

function cookieToken(ctx: Context, headers: IncomingHttpHeaders): string | undefined {
  const token = parseCookies(headers.cookie ?? '')[ctx.cookieName];
  if (token) assertSameOrigin(headers);
  return token;
}

/** Finds who is calling, from the bearer token or else the cookie, and checks that they have `access`. */
export async function authorise(
  ctx: Context,
  access: Exclude<Access, 'public'>,
  headers: IncomingHttpHeaders,
  bearer = headers.authorization?.replace(/^Bearer\s+/i, ''),
): Promise<Account> {
  const token = bearer ?? cookieToken(ctx, headers);
  const account = token ? await accountFor(ctx, token) : undefined;
  if (!account) throw new Refusal('signed_out', 'Sign in to continue');
  if (access !== 'account' && account.campusId === null)
    throw new Refusal('profile_required', 'Finish setting up your profile first');
  if (access === 'moderator' && !account.isModerator) throw new Refusal('forbidden', 'Only moderators can do this');
  return account;
}
