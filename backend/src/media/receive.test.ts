import type * as fs from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { request, type ClientRequest, type IncomingMessage } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { once } from 'node:events';
import { API_PREFIX } from '@student-social/contract/session';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { sampleImage, upload } from '../../testing/media.ts';
import { serverForFile } from '../../testing/per-file.ts';
import type { TestStudent } from '../../testing/server.ts';
import { uploads } from '../db/schema/index.ts';
import { scratchDir } from './files.ts';
import { UPLOADS_AT_ONCE } from './receive.ts';

const disk = vi.hoisted(() => ({ full: false }));

vi.mock('node:fs', async (original) => {
  const real = await original<typeof fs>();
  const noSpace = Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' });
  const createWriteStream = (file: string): fs.WriteStream => {
    const stream = real.createWriteStream(file);
    if (disk.full) stream._write = (_chunk, _encoding, done) => done(noSpace);
    return stream;
  };
  return { ...real, createWriteStream };
});

const server = await serverForFile({ LOG_LEVEL: 'silent' });
const scratch = scratchDir(server.ctx.config.dataDir);
const photo = await sampleImage();
const WAIT = { timeout: 30_000 };

async function scratchSizes(): Promise<number[]> {
  const names = await readdir(scratch).catch(() => []);
  return Promise.all(
    names.map((name) =>
      stat(path.join(scratch, name)).then(
        ({ size }) => size,
        () => 0,
      ),
    ),
  );
}

/** Sends the start of an upload, and leaves the request open. */
function beginUpload({ token }: TestStudent, bytes: number, headers = {}): ClientRequest {
  const sending = request(`${server.url}${API_PREFIX}/media?purpose=post`, {
    method: 'POST',
    agent: false,
    headers: { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=edge', ...headers },
  });
  sending.on('error', () => undefined);
  sending.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
  sending.write(Buffer.concat([photo], bytes));
  return sending;
}

async function errorFrom(sending: ClientRequest): Promise<unknown> {
  const [response] = (await once(sending, 'response')) as [IncomingMessage];
  const { error } = (await json(response)) as { error: unknown };
  sending.destroy();
  return error;
}

test('an upload streams to disk, and leaves nothing behind when it is cut off half way', async () => {
  const student = await server.student();
  const sending = beginUpload(student, 500_000);
  await expect.poll(async () => (await scratchSizes())[0] ?? 0, WAIT).toBeGreaterThan(400_000);
  sending.destroy();

  await expect.poll(scratchSizes, WAIT).toEqual([]);
  expect(await server.ctx.db.$count(uploads, eq(uploads.ownerId, student.id))).toBe(0);
  expect((await upload(student, 'post', photo)).status).toBe(201);
});

test('a form that ends inside its file is refused', async () => {
  const sending = beginUpload(await server.student(), 5000).end();
  expect(await errorFrom(sending)).toMatchObject({ code: 'bad_request', message: expect.stringMatching(/cut off/) });
});

test('an upload that declares over 200 MB is refused before it has been sent', async () => {
  const sending = beginUpload(await server.student(), 5000, { 'content-length': 300_000_000 });
  expect(await errorFrom(sending)).toMatchObject({ code: 'too_large', message: expect.stringContaining('200 MB') });
});

test('one student cannot hold more than a few uploads open, or keep others out', async () => {
  const [eager, other] = [await server.student(), await server.student()];
  const open = Array.from({ length: UPLOADS_AT_ONCE.perStudent }, () => beginUpload(eager, 5000));
  await expect.poll(scratchSizes, WAIT).toHaveLength(open.length);

  expect((await upload(eager, 'post', photo)).body.error?.code).toBe('unavailable');
  expect((await upload(other, 'post', photo)).status).toBe(201);
  for (const sending of open) sending.destroy();
  await expect.poll(scratchSizes, WAIT).toEqual([]);
  expect((await upload(eager, 'post', photo)).status).toBe(201);
});

test('a full disk is named, and uploads work again once there is room', async () => {
  const student = await server.student();
  disk.full = true;
  const { status, body } = await upload(student, 'post', Buffer.concat([photo], 3_000_000));
  disk.full = false;

  expect([status, body.error?.code]).toEqual([507, 'storage_full']);
  expect(await scratchSizes()).toEqual([]);
  expect((await upload(student, 'post', photo)).status).toBe(201);
});

test('a request without the file, or with no known purpose, is told what to send', async () => {
  const student = await server.student();
  const misnamed = new FormData();
  misnamed.append('photo', new Blob([Buffer.from(photo)]));
  for (const body of [{}, new FormData(), misnamed])
    expect((await student.post('/media?purpose=post', body)).body.error?.message).toMatch(/multipart field "file"/);
  expect((await upload(student, 'banner', photo)).body.error?.fields?.purpose).toMatch(/post, story/);
});

test('without a profile only an avatar can be uploaded, and a visitor can upload nothing', async () => {
  const newcomer = await server.account();
  const { body } = await upload(newcomer, 'avatar', photo);
  expect((await newcomer.fetch(`/media/${body.path}`)).status).toBe(200);
  expect((await upload(newcomer, 'post', photo)).status).toBe(403);
  expect((await upload(server.visitor, 'avatar', photo)).status).toBe(401);
});
