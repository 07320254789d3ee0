/**
 * Anyone who knows an address can use up its limits. So that this cannot lock its owner out, a sign-in mail that is
 * sent at a limit also holds a spare code, which no wrong try spoils and which lasts until another mail can be sent.
 */
import { randomInt } from 'node:crypto';
import type { CodeSent } from '@student-social/contract/accounts';
import { RATE_LIMITS, SIGN_IN_CODE, SPARE_CODE_DIGITS } from '@student-social/contract/limits';
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, gt, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { emailCodes } from '../db/schema/index.ts';
import { invalidField, type Refusal } from '../errors.ts';
import type { Job } from '../jobs/queue.ts';
import { sendMail } from '../mail/send-mail.ts';
import { codeMail, inGroups } from './code-mail.ts';
import { hashSecret, matchesSecret, rateKey } from './secrets.ts';

type OpenCode = typeof emailCodes.$inferSelect;

/** The scope of a code that signs in. One that confirms a student address is scoped to the account that asked. */
export const SIGN_IN = 'sign-in';
const SPARE = 'spare';

const randomDigits = (count: number): string => Array.from({ length: count }, () => randomInt(10)).join('');
const spent = (): Refusal => invalidField('code', 'This code has expired or was used up. Ask for a new one');

function codesOf(email: string, ...scopes: string[]): SQL | undefined {
  return and(eq(emailCodes.email, email), inArray(emailCodes.scope, scopes));
}

async function storeCode(ctx: Context, email: string, scope: string, code: string): Promise<void> {
  const seconds = scope === SPARE ? RATE_LIMITS.codeRequest.seconds : SIGN_IN_CODE.lifetimeMinutes * 60;
  const fresh = {
    codeHash: await hashSecret(code),
    triesLeft: SIGN_IN_CODE.tries,
    expiresAt: addSeconds(ctx.clock.now(), seconds),
  };
  await ctx.db
    .insert(emailCodes)
    .values({ email, scope, ...fresh })
    .onConflictDoUpdate({ target: [emailCodes.email, emailCodes.scope], set: fresh });
}

/** Mails a code that replaces any earlier one. It never looks at accounts, so it can tell nothing about them. */
export async function sendCode(ctx: Context, email: string, scope: string): Promise<CodeSent> {
  const { limiter } = ctx;
  const signsIn = scope === SIGN_IN;
  // Counted apart, because mails that hold no spare code must not use up the sign-in ones.
  const mailKey = rateKey(signsIn ? email : `student ${email}`);
  await limiter.consume('codeRequest', mailKey, signsIn ? 'enter the spare code from the newest e-mail' : undefined);
  const atLimit =
    signsIn && ((await limiter.isUsedUp('codeRequest', mailKey)) || (await limiter.isUsedUp('codeGuess', mailKey)));
  const code = randomDigits(SIGN_IN_CODE.digits);
  const spare = atLimit ? randomDigits(SPARE_CODE_DIGITS) : undefined;
  const use = signsIn ? 'sign in or set a new password' : 'confirm your student address';

  // Sent before it is stored: a failed mail neither uses up the limit nor spoils a code that did arrive.
  const sent = await sendMail(ctx, codeMail(email, use, { code, spare })).catch(async (error: unknown) => {
    await limiter.refund('codeRequest', mailKey);
    throw error;
  });
  await storeCode(ctx, email, scope, code);
  if (spare) await storeCode(ctx, email, SPARE, spare);
  if (sent.delivery === 'outbox')
    console.log(`The code for ${email} is ${code}${spare ? `, and its spare is ${inGroups(spare)}` : ''}`);
  return sent;
}

/** The try is taken before the check, so that guesses sent together cannot share one. */
async function takeTry({ db, limiter, clock }: Context, email: string, scope: string): Promise<OpenCode | undefined> {
  const [open] = await db
    .update(emailCodes)
    .set({ triesLeft: sql`${emailCodes.triesLeft} - 1` })
    .where(and(codesOf(email, scope), gt(emailCodes.triesLeft, 0), gt(emailCodes.expiresAt, clock.now())))
    .returning();
  const wayOut = scope === SIGN_IN ? 'send a new code and enter the spare code that comes with it' : undefined;
  // Counted across codes, so that asking for a new one does not restart the guessing.
  if (open) await limiter.consume('codeGuess', rateKey(email), wayOut);
  return open;
}

async function findSpare({ db, clock }: Context, email: string): Promise<OpenCode | undefined> {
  const unexpired = and(codesOf(email, SPARE), gt(emailCodes.expiresAt, clock.now()));
  return (await db.select().from(emailCodes).where(unexpired))[0];
}

/** Uses the code up, or refuses it. */
export async function redeemCode(ctx: Context, email: string, scope: string, typed: string): Promise<void> {
  const { db, limiter } = ctx;
  const isSpare = scope === SIGN_IN && typed.length === SPARE_CODE_DIGITS;
  const open = await (isSpare ? findSpare(ctx, email) : takeTry(ctx, email, scope));
  if (!open) throw spent();
  if (!(await matchesSecret(open.codeHash, typed))) {
    const next = open.triesLeft > 0 ? 'Check the newest e-mail' : 'That was its last try, so ask for a new one';
    throw invalidField('code', `That code isn't right. ${next}`);
  }

  const used = await db
    .delete(emailCodes)
    .where(and(codesOf(email, open.scope), eq(emailCodes.codeHash, open.codeHash)))
    .returning();
  if (used.length === 0) throw spent();
  // The address's owner is here, so their own mistakes are forgiven.
  await limiter.reset('codeGuess', rateKey(email));
  await limiter.reset('signIn', rateKey(email));
  if (scope !== SIGN_IN) return;

  // A mail signs in once, by either of its codes. With its spare gone, another mail must be able to come.
  const others = await db
    .delete(emailCodes)
    .where(codesOf(email, SIGN_IN, SPARE))
    .returning();
  if (isSpare || others.length > 0) await limiter.reset('codeRequest', rateKey(email));
}

export const forgetExpiredCodes: Job = {
  name: 'forget-expired-codes',
  cron: '20 * * * *',
  async run({ db, clock }) {
    await db.delete(emailCodes).where(lte(emailCodes.expiresAt, clock.now()));
  },
};
