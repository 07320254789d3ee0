import { randomInt } from 'node:crypto';
import type { CodeSent } from '@student-social/contract/accounts';
import { SIGN_IN_CODE } from '@student-social/contract/limits';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { emailCodes } from '../db/schema/index.ts';
import { invalidField } from '../errors.ts';
import type { Job } from '../jobs/queue.ts';
import { sendMail, type Mail } from '../mail/send-mail.ts';
import { hashSecret, matchesSecret, rateKey } from './secrets.ts';

/** The scope of a code that signs in. One that confirms a student address is scoped to the account that asked. */
export const SIGN_IN = 'sign-in';

// Plain ASCII in short lines goes out unencoded, so the code can be read in the raw file too.
function codeMail(to: string, scope: string, code: string): Mail {
  const use = scope === SIGN_IN ? 'sign in or set a new password' : 'confirm your student address';
  return {
    to,
    subject: 'Your Student Social code',
    text: [
      `Your code is ${code}`,
      `Type it into Student Social to ${use}.\nIt works once, for ${SIGN_IN_CODE.lifetimeMinutes} minutes.`,
      'Never share it: nobody from Student Social will ask for it.\nIf you did not ask for a code, you can ignore this e-mail.\n',
    ].join('\n\n'),
  };
}

/** Mails a code that replaces any earlier one. It never looks at accounts, so it can tell nothing about them. */
export async function sendCode(ctx: Context, email: string, scope: string): Promise<CodeSent> {
  await ctx.limiter.consume('codeRequest', rateKey(email));
  const code = String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');
  const codeHash = await hashSecret(code);

  // Sent before it is stored: a failed mail neither uses up the limit nor spoils a code that did arrive.
  const sent = await sendMail(ctx, codeMail(email, scope, code)).catch(async (error: unknown) => {
    await ctx.limiter.refund('codeRequest', rateKey(email));
    throw error;
  });
  const expiresAt = addMinutes(ctx.clock.now(), SIGN_IN_CODE.lifetimeMinutes);
  const fresh = { codeHash, triesLeft: SIGN_IN_CODE.tries, expiresAt };
  await ctx.db
    .insert(emailCodes)
    .values({ email, scope, ...fresh })
    .onConflictDoUpdate({ target: [emailCodes.email, emailCodes.scope], set: fresh });

  if (sent.delivery === 'outbox') console.log(`The code for ${email} is ${code}`);
  return sent;
}

/** Uses the code up, or refuses it. */
export async function redeemCode(ctx: Context, email: string, scope: string, typed: string): Promise<void> {
  const { db, limiter, clock } = ctx;
  const thisCode = and(eq(emailCodes.email, email), eq(emailCodes.scope, scope));
  const spent = invalidField('code', 'This code has expired or was used up. Ask for a new one');

  // The try is taken before the check, so that guesses sent together cannot share one.
  const [open] = await db
    .update(emailCodes)
    .set({ triesLeft: sql`${emailCodes.triesLeft} - 1` })
    .where(and(thisCode, gt(emailCodes.triesLeft, 0), gt(emailCodes.expiresAt, clock.now())))
    .returning();
  if (!open) throw spent;

  // Counted across codes, so that asking for a new one does not restart the guessing.
  await limiter.consume('codeGuess', rateKey(email));
  if (!(await matchesSecret(open.codeHash, typed))) {
    const next = open.triesLeft > 0 ? 'Check the newest e-mail' : 'That was its last try, so ask for a new one';
    throw invalidField('code', `That code isn't right. ${next}`);
  }

  const used = await db
    .delete(emailCodes)
    .where(and(thisCode, eq(emailCodes.codeHash, open.codeHash)))
    .returning();
  if (used.length === 0) throw spent;
  // The address's owner is here, so their own mistakes are forgiven.
  await limiter.reset('codeGuess', rateKey(email));
  await limiter.reset('signIn', rateKey(email));
}

export const forgetExpiredCodes: Job = {
  name: 'forget-expired-codes',
  cron: '20 * * * *',
  async run({ db, clock }) {
    await db.delete(emailCodes).where(lte(emailCodes.expiresAt, clock.now()));
  },
};
