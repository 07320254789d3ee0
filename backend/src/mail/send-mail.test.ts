import { existsSync } from 'node:fs';
import { RATE_LIMITS } from '@student-social/contract/limits';
import getPort from 'get-port';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test, vi } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { outboxFolder } from './send-mail.ts';

const port = await getPort();
const server = await serverForFile({
  SMTP_URL: `smtp://mailer:s%40cret@127.0.0.1:${port}`,
  MAIL_FROM: 'Student Social <hello@example.com>',
  LOG_LEVEL: 'silent',
});
const askForCode = (email) => server.visitor.post('/auth/code/request', { email });

/** Runs a mail server until the test ends, and returns the list that its mail lands in. */
async function startMailServer() {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      done(password === 's@cret' ? null : new Error('Wrong password'), { user: username }),
    onRcptTo: ({ address }, _session, done) => done(address.startsWith('unknown') ? new Error('No such user') : null),
    async onData(stream, _session, done) {
      inbox.push(await PostalMime.parse(Buffer.concat(await stream.toArray())));
      done();
    },
  });
  await new Promise((listening) => smtp.listen(port, '127.0.0.1', listening));
  onTestFinished(() => new Promise((closed) => smtp.close(closed)));
  return inbox;
}

test('the code goes by SMTP, and nowhere else', async () => {
  const terminal = vi.spyOn(console, 'log');
  const inbox = await startMailServer();
  expect((await askForCode('selma@example.com')).body).toEqual({ delivery: 'email' });
  expect(inbox).toMatchObject([{ from: { address: 'hello@example.com' }, to: [{ address: 'selma@example.com' }] }]);

  const [code] = inbox[0].text.match(/\d{6}/);
  expect((await server.visitor.post('/auth/code/verify', { email: 'selma@example.com', code })).status).toBe(200);
  expect(existsSync(outboxFolder(server.ctx.config))).toBe(false);
  expect(terminal).not.toHaveBeenCalled();
});

test('an outage is a clear error that costs the student no tries, and ends by itself', async () => {
  for (let asked = 0; asked <= RATE_LIMITS.codeRequest.points; asked++) {
    const { status, body } = await askForCode('patient@example.com');
    expect([status, body.error.message]).toEqual([503, expect.stringMatching(/can't send e-mail/)]);
  }
  const inbox = await startMailServer();
  expect((await askForCode('patient@example.com')).status).toBe(200);
  expect(inbox).toHaveLength(1);
});

test('an address that the mail server refuses gets a field error', async () => {
  await startMailServer();
  expect((await askForCode('unknown@example.com')).body.error.fields.email).toMatch(/spelling/);
});
