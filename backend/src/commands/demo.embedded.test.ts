import { existsSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import getPort from 'get-port';
import { expect, test, vi } from 'vitest';
import { TestClient } from '../../testing/client.ts';
import { PATIENTLY, scratchFolder, SLOW, startCommand } from '../../testing/processes.ts';
import { DEMO_SIGN_INS } from '../demo/fill.ts';

test('the demo keeps to its own folder, survives an interrupted fill, and prints its sign-ins', SLOW, async () => {
  const folder = await scratchFolder();
  const nobody = `127.0.0.1:${await getPort()}`;
  const realSettings = {
    DATA_DIR: 'real-data',
    DATABASE_URL: `postgres://${nobody}/real`,
    SMTP_URL: `smtp://${nobody}`,
    NODE_ENV: 'production',
  };

  const interrupted = startCommand(['demo'], realSettings, folder);
  await vi.waitUntil(() => existsSync(path.join(folder, 'data-demo.new/database')), PATIENTLY);
  await interrupted.end('SIGKILL');
  expect(await readdir(folder)).toEqual(['data-demo.new']);

  const demo = startCommand(['demo'], realSettings, folder);
  for (const { email, password } of DEMO_SIGN_INS) await demo.printed(new RegExp(`${email} +password: ${password}`));
  const visitor = new TestClient(await demo.printed(/running at (\S+)/));
  expect((await visitor.post('/auth/code/request', { email: 'new@example.com' })).body).toEqual({ delivery: 'outbox' });
  expect(await readdir(folder)).toEqual(['data-demo']);
  for (const { role, email, password } of DEMO_SIGN_INS)
    expect((await visitor.post('/auth/sign-in', { email, password })).body).toMatchObject({ user: { role } });
});
