import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import http from 'node:http';
import net, { type AddressInfo } from 'node:net';
import path from 'node:path';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';
import {
  ON_WINDOWS,
  runCommand,
  scratchFolder,
  serveInProcess,
  signUp,
  SLOW,
  storageForTest,
} from '../../testing/processes.ts';
import { SAMPLE_MARK } from './serve.ts';

async function refusal(env: NodeJS.ProcessEnv): Promise<string> {
  const { code, stderr } = await runCommand(['serve'], env, await scratchFolder());
  expect(code).toBe(1);
  expect(stderr).toMatch(/^.+\n$/);
  return stderr;
}

test('a port in use stops the start with one line', SLOW, async () => {
  const other = net.createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void other.close());
  await once(other, 'listening');
  const PORT = String((other.address() as AddressInfo).port);
  expect(await refusal({ ...(await storageForTest()), PORT })).toContain(`Port ${PORT} is in use`);
});

test('a bad setting, an unusable folder or an absent database stops the start with one line', SLOW, async () => {
  const folder = await scratchFolder();
  await writeFile(path.join(folder, SAMPLE_MARK), '');
  const DATABASE_URL = `postgres://app:hunter2@127.0.0.1:${await getPort()}/app`;
  expect(await refusal({ PORT: 'eighty' })).toContain('PORT must be a number');
  expect(await refusal({ DATA_DIR: path.join(folder, SAMPLE_MARK, 'data') })).toContain(
    'Cannot write to the data folder',
  );
  expect(await refusal({ DATABASE_URL })).toMatch(/^Cannot connect to DATABASE_URL(?!.*hunter2)/);
  expect(await refusal({ DATA_DIR: folder, NODE_ENV: 'production', SMTP_URL: 'smtp://127.0.0.1' })).toContain(
    'holds the demo',
  );
});

// On Windows a signal from another process always kills.
test.skipIf(ON_WINDOWS)('SIGTERM finishes the request in flight, closes the sockets and exits', SLOW, async () => {
  const server = await serveInProcess(await storageForTest());
  const student = await signUp(server, 'ndapewa');
  const socket = await student.connect();
  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
  const request = http.request(`${server.url}/api/v1/posts`, {
    method: 'POST',
    headers: { authorization: `Bearer ${student.token}`, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(request, 'continue');

  server.child.kill('SIGTERM');
  // Any other reason would keep the app from reconnecting by itself.
  expect(await dropped).toBe('transport close');
  server.child.kill('SIGTERM');
  const [response] = await once(request.end(JSON.stringify({ text: 'Just in time' })), 'response');
  expect(response.resume().statusCode).toBe(201);
  expect(await server.ended).toBe(0);
});

test('production logs JSON lines that carry the request id', SLOW, async () => {
  const server = await serveInProcess({
    ...(await storageForTest()),
    NODE_ENV: 'production',
    SMTP_URL: 'smtp://127.0.0.1',
  });
  const { headers } = await fetch(`${server.url}/api/v1/health`);
  await server.printed(/request completed/);
  await server.end('SIGTERM');
  const lines = server.output.stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(headers.get('strict-transport-security')).toContain('max-age');
  expect(lines.filter(({ reqId }) => reqId === headers.get('x-request-id'))).toMatchObject([
    { req: { method: 'GET', path: '/api/v1/health' } },
    { res: { statusCode: 200 } },
  ]);
});
