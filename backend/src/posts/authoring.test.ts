import type { MediaRef } from '@student-social/contract/common';
import type { Post } from '@student-social/contract/posts';
import { eq } from 'drizzle-orm';
import { v7 as uuid } from 'uuid';
import { describe, expect, onTestFinished, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock } from '../../testing/rows.ts';
import type { TestStudent } from '../../testing/server.ts';
import { posts, profiles, uploads } from '../db/schema/index.ts';

const server = await serverForFile();
const { ctx, clock } = server;

async function insertUpload(owner: TestStudent, kind: MediaRef['kind'] = 'image'): Promise<string> {
  const path = `${uuid()}.sample`;
  const ref = { kind, path, width: 4, height: 3, durationSec: null, thumbPath: null, blurhash: null };
  await ctx.db
    .insert(uploads)
    .values({ ownerId: owner.id, purpose: 'post', path, ref, status: 'ready', createdAt: clock.now() });
  return path;
}

describe('text', () => {
  test('a post is stored clean, and keeps its campus when its author moves', async () => {
    const author = await server.student({ campusId: 'unam-rundu' });
    const { status, body } = await author.post<Post>('/posts', { text: '  <b>Hi</b>\r\nǁKaras\u0000 \n\n' });
    expect(status).toBe(201);
    expect(body).toMatchObject({ text: '<b>Hi</b>\nǁKaras', authorId: author.id, media: [], commentCount: 0 });

    await ctx.db.update(profiles).set({ campusId: 'nust-main' }).where(eq(profiles.id, author.id));
    expect((await author.get(`/posts/${body.id}`)).body).toMatchObject({
      campusId: 'unam-rundu',
      author: { campusId: 'nust-main' },
    });
  });

  test.each(['a', '😀', '👨‍👩‍👧‍👦', 'e\u0301'])('2,000 of %s are taken, and 2,001 are refused', async (character) => {
    const author = await server.student();
    expect((await author.post('/posts', { text: character.repeat(2000) })).status).toBe(201);
    const { status, body } = await author.post('/posts', { text: character.repeat(2001) });
    expect([status, body.error?.fields]).toEqual([422, { text: 'A post can be at most 2,000 characters' }]);
  });

  test.each([{}, { text: ' \n ' }, { text: '', media: [] }])('%j is no post', async (empty) => {
    const { body } = await (await server.student()).post('/posts', empty);
    expect(body.error?.fields).toEqual({ text: 'Write something, or add a photo or video' });
  });
});

describe('media', () => {
  test('four images keep their order, and need no text', async () => {
    const author = await server.student();
    const media = (await Promise.all([1, 2, 3, 4].map(() => insertUpload(author)))).toReversed();
    const { body } = await author.post<Post>('/posts', { media });
    expect(body.media.map(({ path }) => path)).toEqual(media);
  });

  test('each bad set of media is refused by name, and its files can still be used', async () => {
    const [author, other] = [await server.student(), await server.student()];
    const images = await Promise.all([1, 2, 3, 4, 5].map(() => insertUpload(author)));
    const video = await insertUpload(author, 'video');
    const refusals: [unknown, RegExp][] = [
      [images, /at most 4 images/],
      [[images[0], video], /images or one video/],
      [[video, await insertUpload(author, 'video')], /one video/],
      [[await insertUpload(other)], /not one that you uploaded/],
      [video, /list of upload paths/],
    ];
    for (const [media, message] of refusals) {
      const { status, body } = await author.post('/posts', { text: 'Look', media });
      expect(status).toBe(422);
      expect(body.error?.fields?.media).toMatch(message);
    }
    expect((await author.post('/posts', { media: [video] })).status).toBe(201);
    expect(await author.all(`/users/${author.id}/posts`)).toHaveLength(1);
  });
});

describe('retries and the daily limit', () => {
  test('the same clientId makes one post, even at once and with media', async () => {
    const author = await server.student();
    const body = { text: 'Once', media: [await insertUpload(author)], clientId: 'tap' };
    const answers = await Promise.all([1, 2, 3, 4, 5].map(() => author.post<Post>('/posts', body)));
    const [only, ...more] = await author.all<Post>(`/users/${author.id}/posts`);
    expect(more).toEqual([]);
    expect(answers.map((answer) => answer.body.id)).toEqual(Array(5).fill(only!.id));
  });

  test('of 30 posts at once exactly 20 are taken, until midnight in Namibia', async () => {
    clock.set('2027-06-01T21:00:00Z');
    const author = await server.student();
    const send = (clientId: string) => author.post<Post>('/posts', { text: 'Hello', clientId });
    await author.post('/posts', { text: '' });

    const answers = await Promise.all(Array.from({ length: 30 }, (_, number) => send(`try ${number}`)));
    const taken = answers.findIndex(({ status }) => status === 201);
    expect(answers.map(({ status }) => status).sort()).toEqual([...Array(20).fill(201), ...Array(10).fill(429)]);
    expect((await send(`try ${taken}`)).body.id).toBe(answers[taken]!.body.id);

    await author.delete(`/posts/${answers[taken]!.body.id}`);
    clock.set('2027-06-01T21:58:00Z');
    expect((await send('late')).body.error).toMatchObject({
      code: 'daily_limit',
      message: expect.stringContaining('20 posts a day'),
    });
    clock.set('2027-06-01T22:00:01Z');
    expect((await send('late')).status).toBe(201);
  });
});

test('only its author can delete a post, and its words do not stay behind', async () => {
  const [author, other] = [await server.student(), await server.student()];
  const { id } = (await author.post<Post>('/posts', { text: 'Regretted' })).body;
  expect((await other.delete(`/posts/${id}`)).status).toBe(403);
  expect((await author.delete(`/posts/${id}`)).status).toBe(204);

  expect((await author.get(`/posts/${id}`)).status).toBe(404);
  expect((await author.delete(`/posts/${id}`)).status).toBe(404);
  expect(await other.all(`/users/${author.id}/posts`)).toEqual([]);
  expect(JSON.stringify(await ctx.db.select().from(posts).where(eq(posts.id, id)))).not.toMatch(/regretted/i);
});

test('a new post is announced once, and never across a block', async () => {
  const [author, friend, blocker, blocked] = [
    await server.student({ campusId: 'unam-rundu' }),
    await server.student(),
    await server.student(),
    await server.student(),
  ];
  await insertBlock(ctx, blocker, author);
  await insertBlock(ctx, author, blocked);
  const heard = await Promise.all(
    [friend, blocker, blocked].map(async (student) => {
      const socket = await student.connect();
      onTestFinished(() => void socket.close());
      const signals: { id: string }[] = [];
      socket.on('post:new', (signal) => signals.push(signal));
      return signals;
    }),
  );

  const send = async (student: TestStudent): Promise<object> => {
    const { id, authorId, campusId } = (await student.post<Post>('/posts', { text: 'Hi', clientId: 'hi' })).body;
    return { id, authorId, campusId };
  };
  const first = await send(author);
  await send(author);
  const last = await send(friend);
  await expect.poll(() => heard, { timeout: 15_000 }).toEqual([[first, last], [last], [last]]);
});
