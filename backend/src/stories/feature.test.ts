import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { heard } from '../../testing/chats.ts';
import { sampleVideo, upload, uploadImage } from '../../testing/media.ts';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock } from '../../testing/rows.ts';
import type { TestStudent } from '../../testing/server.ts';
import { stories, storyViews, uploads, users } from '../db/schema/index.ts';
import { removeExpiredStories } from './write.ts';

const HOUR = 3_600_000;
const server = await serverForFile();
const { ctx } = server;

// Every test starts with no live stories.
beforeEach(() => server.clock.advance(25 * HOUR));

async function share(author: TestStudent) {
  return (await author.post('/stories', { media: (await uploadImage(author, 'story')).path })).body;
}

async function rowOf(student: TestStudent, filter = ''): Promise<string[]> {
  return (await student.all(`/stories/authors${filter}`, 2)).map(({ id }) => id);
}

test('the row has you first, then the unseen, then the seen, each newest first', async () => {
  const [me, ...authors] = await Promise.all([1, 2, 3, 4, 5].map(() => server.student()));
  const shared = [];
  for (const author of [me, ...authors]) shared.push(await share(author));
  const [a, b, c, d] = authors.map(({ id }) => id);
  expect(await rowOf(me)).toEqual([me.id, d, c, b, a]);

  for (const { id } of [shared[0], shared[2], shared[4]]) await me.put(`/stories/${id}/view`);
  expect(await rowOf(me)).toEqual([me.id, c, a, d, b]);
  await share(authors[1]);
  expect(await rowOf(me)).toEqual([me.id, b, c, a, d]);
  expect((await me.all(`/stories?authorId=${b}`)).map(({ seen }) => seen)).toEqual([false, true]);
});

test('the row follows the campus filter, and keeps your own', async () => {
  const [me, nust, rundu] = await Promise.all(
    ['unam-main', 'nust-main', 'unam-rundu'].map((campusId) => server.student({ campusId })),
  );
  for (const author of [me, nust, rundu]) await share(author);
  expect(await rowOf(me, '?campusId=nust-main')).toEqual([me.id, nust.id]);
  expect(await rowOf(me, '?town=Rundu')).toEqual([me.id, rundu.id]);
});

test('only the author gets the view count, which counts each other student once', async () => {
  const [author, viewer] = [await server.student(), await server.student()];
  const story = `/stories/${(await share(author)).id}`;
  await Promise.all([viewer, viewer, author].map((student) => student.put(`${story}/view`)));
  expect((await author.get(story)).body.viewCount).toBe(1);
  expect((await viewer.get(story)).body.viewCount).toBeNull();
});

test('a story and its media are unreachable from expiresAt, before any job has run', async () => {
  const [author, viewer] = [await server.student(), await server.student()];
  const { id, media, createdAt, expiresAt } = await share(author);
  expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(24 * HOUR);
  const statuses = async () => [
    (await viewer.get(`/stories/${id}`)).status,
    (await viewer.put(`/stories/${id}/view`)).status,
    (await viewer.fetch(`/media/${media.path}`)).status,
    (await author.fetch(`/media/${media.thumbPath}`)).status,
  ];
  server.clock.advance(23 * HOUR);
  expect(await statuses()).toEqual([200, 204, 200, 200]);
  server.clock.set(expiresAt);
  expect(await statuses()).toEqual([404, 404, 404, 404]);
  expect([await rowOf(viewer), await viewer.all('/stories')]).toEqual([[], []]);
});

test('the nightly job removes what has expired, frees its media, and can run twice', async () => {
  const author = await server.student();
  const old = await share(author);
  await author.put(`/stories/${old.id}/view`);
  server.clock.advance(72 * HOUR);
  const live = await share(author);
  await removeExpiredStories.run(ctx);
  await removeExpiredStories.run(ctx);

  expect(await ctx.db.select({ id: stories.id }).from(stories)).toEqual([{ id: live.id }]);
  expect(await ctx.db.$count(storyViews)).toBe(0);
  expect(await ctx.db.$count(uploads, eq(uploads.attachedTo, old.id))).toBe(0);
  expect(await ctx.db.$count(uploads, eq(uploads.attachedTo, live.id))).toBe(1);
});

test('only the author deletes a story, and its media goes with it', async () => {
  const [author, viewer] = [await server.student(), await server.student()];
  const { id, media } = await share(author);
  expect((await viewer.delete(`/stories/${id}`)).status).toBe(403);
  expect((await author.delete(`/stories/${id}`)).status).toBe(204);
  expect(await rowOf(viewer)).toEqual([]);
  expect((await viewer.fetch(`/media/${media.path}`)).status).toBe(404);
});

test('blocks, suspension and hiding take a story out of the lists', async () => {
  const [me, blocked, blocker, suspended, rude] = await Promise.all([1, 2, 3, 4, 5].map(() => server.student()));
  const [ofBlocked, , , hidden] = await Promise.all([blocked, blocker, suspended, rude].map(share));
  await insertBlock(ctx, me, blocked);
  await insertBlock(ctx, blocker, me);
  await ctx.db.update(users).set({ status: 'suspended' }).where(eq(users.id, suspended.id));
  await ctx.db.update(stories).set({ status: 'hidden' }).where(eq(stories.id, hidden.id));

  expect([await rowOf(me), await me.all('/stories')]).toEqual([[], []]);
  expect((await me.get(`/stories/${ofBlocked.id}`)).status).toBe(404);
  expect((await me.get(`/stories/${hidden.id}`)).body).toEqual({ id: hidden.id, status: 'hidden', removed: true });
});

test('a retry makes one story', async () => {
  const author = await server.student();
  const body = { media: (await uploadImage(author, 'story')).path, clientId: 'once' };
  const tries = await Promise.all([author.post('/stories', body), author.post('/stories', body)]);
  expect(tries.map(({ status }) => status)).toEqual([201, 201]);
  expect(await author.all('/stories')).toHaveLength(1);
});

test("no media, another student's upload and an upload made for a post are refused", async () => {
  const [author, other] = [await server.student(), await server.student()];
  const refusal = async (media?: string) => (await author.post('/stories', { media })).body.error.fields.media;
  expect(await refusal()).toBe('Choose a photo or a video');
  expect(await refusal((await uploadImage(other, 'story')).path)).toMatch('not one that you uploaded');
  expect(await refusal((await uploadImage(author, 'post')).path)).toMatch('not one that you uploaded for a story');
});

test('a 31 s video is refused, and the limit is named', async () => {
  const { body } = await upload(await server.student(), 'story', await sampleVideo({ seconds: 31 }));
  expect(body.error.message).toMatch('30');
});

test('a new story is signalled to everyone but across a block', async () => {
  const [author, reader, blocked] = await Promise.all([1, 2, 3].map(() => server.student()));
  await insertBlock(ctx, author, blocked);
  const sockets = await Promise.all([reader.connect(), blocked.connect()]);
  const signals = sockets.map((socket) => heard(socket, 'story:new'));
  await share(author);
  // An ack arrives after whatever was emitted before it.
  await Promise.all(sockets.map((socket) => socket.emitWithAck('post:watch', { id: null })));
  expect(signals.map(({ length }) => length)).toEqual([1, 0]);
});
