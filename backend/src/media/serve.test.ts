import type { MediaRef } from '@student-social/contract/common';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import type { TestClient } from '../../testing/client.ts';
import { download, uploadImage } from '../../testing/media.ts';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock } from '../../testing/rows.ts';
import type { TestStudent } from '../../testing/server.ts';
import { posts, users } from '../db/schema/index.ts';

const server = await serverForFile();
const { ctx } = server;

async function statusFor(client: TestClient, mediaPath: string | null, headers = {}): Promise<number> {
  const response = await client.fetch(`/media/${mediaPath}`, { headers });
  await response.arrayBuffer();
  return response.status;
}

async function postedPhoto(): Promise<{ author: TestStudent; reader: TestStudent; photo: MediaRef; postId: string }> {
  const [author, reader] = [await server.student(), await server.student()];
  const photo = await uploadImage(author, 'post');
  const { body } = await author.post<{ id: string }>('/posts', { text: 'Look', media: [photo.path] });
  return { author, reader, photo, postId: body.id };
}

test('an upload is its owner’s alone until it is attached, and only they can attach it', async () => {
  const [owner, other] = [await server.student(), await server.student()];
  const { path } = await uploadImage(owner, 'post');
  const clients = [owner, other, await server.moderator(), server.visitor];
  expect(await Promise.all(clients.map((client) => statusFor(client, path)))).toEqual([200, 404, 404, 401]);
  expect((await other.post('/posts', { text: 'Mine', media: [path] })).status).toBe(422);
});

test('a file is served private, in ranges', async () => {
  const { reader, photo } = await postedPhoto();
  const whole = await download(reader, photo.path);
  const part = await reader.fetch(`/media/${photo.path}`, { headers: { range: 'bytes=10-19' } });

  expect(part.status).toBe(206);
  expect(Buffer.from(await part.arrayBuffer())).toEqual(whole.subarray(10, 20));
  expect(Object.fromEntries(part.headers)).toMatchObject({
    'cache-control': 'private, no-cache',
    'content-type': 'image/webp',
    'content-range': `bytes 10-19/${whole.length}`,
  });
  expect(await statusFor(reader, photo.path, { range: 'bytes=9999999-' })).toBe(416);
});

test('access is checked before a 304', async () => {
  const { author, reader, photo } = await postedPhoto();
  const etag = (await reader.fetch(`/media/${photo.thumbPath}`)).headers.get('etag');
  // Without a cache-control of its own, fetch adds one that forbids a 304.
  const revalidating = { 'if-none-match': etag, 'cache-control': 'max-age=0' };
  expect(await statusFor(reader, photo.thumbPath, revalidating)).toBe(304);
  await insertBlock(ctx, author, reader);
  expect(await statusFor(reader, photo.thumbPath, revalidating)).toBe(404);
});

test('media of a hidden post is for moderators, and of a deleted one for nobody', async () => {
  const { author, reader, photo, postId } = await postedPhoto();
  const clients = [author, reader, await server.moderator(), await server.account()];
  const statuses = (): Promise<number[]> => Promise.all(clients.map((client) => statusFor(client, photo.path)));

  expect(await statuses()).toEqual([200, 200, 200, 404]);
  await ctx.db.update(posts).set({ status: 'hidden' }).where(eq(posts.id, postId));
  expect(await statuses()).toEqual([404, 404, 200, 404]);
  await ctx.db.update(posts).set({ status: 'deleted' }).where(eq(posts.id, postId));
  expect(await statuses()).toEqual([404, 404, 404, 404]);
});

test('media of a suspended student stops being served', async () => {
  const { author, reader, photo } = await postedPhoto();
  await ctx.db.update(users).set({ status: 'suspended' }).where(eq(users.id, author.id));
  expect(await statusFor(reader, photo.path)).toBe(404);
});

test('only an upload’s own paths are served', async () => {
  const { author, photo } = await postedPhoto();
  for (const other of [
    photo.path.replace('.webp', '.mp4'),
    `${photo.path}%00`,
    'ab/..%2Fdeletion.lock',
    'deletion.lock',
  ])
    expect(await statusFor(author, other)).toBe(404);
});
