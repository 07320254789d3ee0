import type { CodeSent } from '@student-social/contract/accounts';
import { and, arrayContains, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { campuses, users } from '../db/schema/index.ts';
import { isDuplicate } from '../db/duplicate.ts';
import { invalidField, Refusal } from '../errors.ts';
import { redeemCode, sendCode } from './codes.ts';

export async function isStudentEmail({ db }: Context, email: string): Promise<boolean> {
  const domain = email.slice(email.indexOf('@') + 1);
  return (await db.$count(campuses, arrayContains(campuses.studentDomains, [domain]))) > 0;
}

/** Resolves to false when the address already verifies another account. */
export async function claimStudentEmail({ db }: Context, userId: string, email: string): Promise<boolean> {
  // "name+anything@" reaches the same mailbox, and one mailbox verifies one account.
  const studentEmail = email.replace(/\+[^@]*/, '');
  try {
    await db
      .update(users)
      .set({ studentEmail })
      .where(and(eq(users.id, userId), eq(users.status, 'active')));
    return true;
  } catch (error) {
    if (isDuplicate(error)) return false;
    throw error;
  }
}

export async function sendStudentCode(ctx: Context, userId: string, email: string): Promise<CodeSent> {
  if (!(await isStudentEmail(ctx, email)))
    throw invalidField('email', "This isn't a student address that we know. Use the one your institution gave you");
  return sendCode(ctx, email, userId);
}

/** That an address is in use is told only after its code, to the person who owns it. */
export async function confirmStudentEmail(ctx: Context, userId: string, email: string, code: string): Promise<void> {
  await redeemCode(ctx, email, userId, code);
  if (await claimStudentEmail(ctx, userId, email)) return;
  const message = 'This address already verifies another account';
  throw new Refusal('conflict', message, { email: message });
}
