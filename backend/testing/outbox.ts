import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import PostalMime from 'postal-mime';
import type { Context } from '../src/context.ts';
import { outboxFolder } from '../src/mail/send-mail.ts';

/** The code in the newest mail to this address, read from the outbox folder. */
export async function codeSentTo({ config }: Context, email: string, form = /\b\d{6}\b/): Promise<string> {
  const folder = outboxFolder(config);
  for (const name of (await readdir(folder)).sort().reverse()) {
    const { to, text } = await PostalMime.parse(await readFile(path.join(folder, name)));
    const code = text?.match(form)?.[0];
    if (code && to?.[0]?.address === email) return code;
  }
  throw new Error(`The outbox has no code for ${email}`);
}
