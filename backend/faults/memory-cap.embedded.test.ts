import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import http from 'node:http';
import { Readable } from 'node:stream';
import { REQUEST_LIMITS } from '@student-social/contract/limits';
import { expect, test } from 'vitest';
import { serveInProcess, signUp, SLOW, storageForTest } from '../testing/processes.ts';

const MB = 1024 * 1024;

/** Sends `start` and then spaces, with no declared length, until the server answers. */
async function sendWithoutEnd(url: string, headers: object, start: string): Promise<number> {
  const spaces = Buffer.alloc(MB, ' ');
  const body = Readable.from([start, ...Array(300).fill(spaces)]);
  const request = http.request(url, { method: 'POST', headers });
  body.pipe(request);
  const [response] = await once(request, 'response');
  request.on('error', () => undefined).destroy();
  return response.statusCode;
}

test.runIf(process.platform === 'linux')(
  'oversized input is refused under a memory cap, and never held whole',
  SLOW,
  async () => {
    const server = await serveInProcess({ ...(await storageForTest()), NODE_OPTIONS: '--max-old-space-size=160' });
    const student = await signUp(server, 'sender');
    const peakMemory = async () =>
      1024 * Number(/VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${server.child.pid}/status`, 'utf8'))[1]);
    const before = await peakMemory();

    const authorization = `Bearer ${student.token}`;
    const part = '--end\r\ncontent-disposition: form-data; name="file"; filename="big.mp4"\r\n\r\n';
    const upload = () =>
      sendWithoutEnd(
        `${server.url}/api/v1/media?purpose=post`,
        { authorization, 'content-type': 'multipart/form-data; boundary=end' },
        part,
      );
    expect(await Promise.all([upload(), upload(), upload()])).toEqual([413, 413, 413]);

    const nested = {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: '['.repeat(REQUEST_LIMITS.bodyBytes),
    };
    expect((await student.fetch('/posts', nested)).status).toBe(400);

    const socket = await student.connect();
    socket.emit('message:send', { text: 'a'.repeat(50 * MB) });
    await new Promise((closed) => socket.once('disconnect', closed));

    // The three uploads alone passed 600 MB through it.
    expect((await peakMemory()) - before).toBeLessThan(200 * MB);
    expect((await student.post('/posts', { text: 'Still serving' })).status).toBe(201);
  },
);
