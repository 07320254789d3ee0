import { once } from 'node:events';
import http from 'node:http';
import { REQUEST_LIMITS } from '@student-social/contract/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { nestsDeeperThan } from './json-body.ts';

const server = await serverForFile();
const JSON_TYPE = { 'content-type': 'application/json' };

async function send(path: string, body: string) {
  const response = await (await server.student()).fetch(path, { method: 'POST', headers: JSON_TYPE, body });
  return { status: response.status, text: await response.text() };
}

test('a body that is declared too large is refused before any of it is sent', async () => {
  const request = http.request(`${server.url}/api/v1/auth/sign-in`, {
    method: 'POST',
    headers: { ...JSON_TYPE, 'content-length': 2 ** 33 },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();
  expect(response.statusCode).toBe(413);
});

test('a body of undeclared length is refused as soon as it passes the limit', async () => {
  const request = http.request(`${server.url}/api/v1/auth/sign-in`, { method: 'POST', headers: JSON_TYPE });
  request.write(' '.repeat(REQUEST_LIMITS.bodyBytes + 1));
  const [response] = await once(request, 'response');
  request.destroy();
  expect(response.statusCode).toBe(413);
});

test('deep, broken or prototype-changing JSON is refused, and brackets in text are just text', async () => {
  expect(await send('/posts', '['.repeat(200_000))).toMatchObject({
    status: 400,
    text: expect.stringContaining('8 levels deep'),
  });
  expect(await send('/posts', '{"text":')).toMatchObject({
    status: 400,
    text: expect.stringContaining('not valid JSON'),
  });
  expect((await send('/posts', '{"text":"a","__proto__":{}}')).status).toBe(400);
  expect((await send('/posts', JSON.stringify({ text: '\\"[[[[[[[[[[[[' }))).status).toBe(201);
});

test('an empty body with a JSON type is no body', async () => {
  expect((await send('/auth/sign-out', '')).status).toBe(204);
  expect((await send('/posts', '')).status).toBe(422);
});

test('the depth read from the text is the depth of the value', () => {
  const depthOf = (value: unknown): number =>
    value && typeof value === 'object' ? 1 + Math.max(0, ...Object.values(value).map(depthOf)) : 0;
  fc.assert(
    fc.property(
      fc.json({ depthSize: 'large' }),
      fc.nat(5),
      (json, limit) => nestsDeeperThan(json, limit) === depthOf(JSON.parse(json)) > limit,
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('an oversized socket payload closes that socket alone', async () => {
  const student = await server.student();
  const [greedy, other] = [await student.connect(), await student.connect()];
  const closed = new Promise((resolve) => greedy.once('disconnect', resolve));
  greedy.emit('message:send', { text: 'a'.repeat(REQUEST_LIMITS.socketBytes) });
  await closed;
  expect((await other.emitWithAck('message:send', {})).error.code).toBe('invalid');
  other.close();
});
