import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { CodeSent } from '@student-social/contract/accounts';
import { createTransport } from 'nodemailer';
import { v7 as timeOrderedUuid } from 'uuid';
import type { Config } from '../config.ts';
import type { Context } from '../context.ts';
import { invalidField, Refusal } from '../errors.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

// Short enough that the app hears our answer before it gives up on the request.
const SMTP_TIMEOUTS = { dnsTimeout: 4000, connectionTimeout: 5000, greetingTimeout: 5000, socketTimeout: 10_000 };
const FIRST_PERMANENT_SMTP_CODE = 500;

export function outboxFolder({ dataDir }: Config): string {
  return path.join(dataDir, 'outbox');
}

async function writeToOutbox(config: Config, mail: Mail): Promise<void> {
  const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
  const { message } = await composer.sendMail({ ...mail, from: config.mailFrom });
  await mkdir(outboxFolder(config), { recursive: true, mode: 0o700 });
  await writeFile(path.join(outboxFolder(config), `${timeOrderedUuid()}.eml`), message, { mode: 0o600 });
}

/** Each mail has a connection of its own, so an outage ends by itself. */
async function sendBySmtp({ config, log }: Context, mail: Mail): Promise<void> {
  try {
    await createTransport({ ...SMTP_TIMEOUTS, url: config.smtpUrl }).sendMail({ ...mail, from: config.mailFrom });
  } catch (error) {
    // The error's own message may quote the address, so only its codes are logged.
    const { code, command, responseCode = 0 } = error as { code?: string; command?: string; responseCode?: number };
    log.error({ code, command, responseCode }, 'Could not send mail through SMTP_URL');
    if (command === 'RCPT TO' && responseCode >= FIRST_PERMANENT_SMTP_CODE)
      throw invalidField('email', "We couldn't send mail to this address. Check its spelling");
    throw new Refusal('unavailable', "We can't send e-mail right now. Try again in a few minutes");
  }
}

/** Sends through `SMTP_URL`, or without one writes to the outbox folder. Says which it did. */
export async function sendMail(ctx: Context, mail: Mail): Promise<CodeSent> {
  if (!ctx.config.smtpUrl) {
    await writeToOutbox(ctx.config, mail);
    return { delivery: 'outbox' };
  }
  await sendBySmtp(ctx, mail);
  return { delivery: 'email' };
}
