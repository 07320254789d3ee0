import type { Page } from '@student-social/contract/common';
import type { Post } from '@student-social/contract/posts';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock, insertPost } from '../../testing/rows.ts';
import type { TestStudent } from '../../testing/server.ts';
import { posts, users } from '../db/schema/index.ts';
import { feedPage } from './feed.ts';

const server = await serverForFile();
const { ctx } = server;
const reader = await server.student({ campusId: 'unam-main' });
const rundu = await server.student({ campusId: 'unam-rundu' });
const nust = await server.student({ campusId: 'nust-main' });

/** Each of these holds every post from UNAM Rundu, and each is served by a statement or condition of its own. */
const listsOf = (author: TestStudent): string[] => [
  '/posts',
  '/posts?campusId=unam-rundu',
  '/posts?institution=UNAM',
  '/posts?town=Rundu',
  `/users/${author.id}/posts`,
];

async function textsAt(path: string, student = reader, limit?: number): Promise<string[]> {
  return (await student.all<Post>(path, limit)).map(({ text }) => text);
}

beforeEach(() => ctx.db.delete(posts));

describe('filters', () => {
  test.each([
    ['', ['nust', 'rundu', 'main']],
    ['campusId=unam-rundu', ['rundu']],
    ['institution=UNAM', ['rundu', 'main']],
    ['institution=university%20of%20%20namibia%20', ['rundu', 'main']],
    ['town=windhoek', ['nust', 'main']],
    ['town=Windhoek&institution=NUST', ['nust']],
    ['town=&institution=', ['nust', 'rundu', 'main']],
    ['campusId=unam-ogongo', []],
    ["town=%25'--", []],
  ])('"%s" gives %j', async (query, expected) => {
    await insertPost(ctx, reader, { text: 'main' });
    await insertPost(ctx, rundu, { text: 'rundu' });
    await insertPost(ctx, nust, { text: 'nust' });
    expect(await textsAt(`/posts?${query}`)).toEqual(expected);
  });
});

describe('paging', () => {
  test.each([7, 20, 21, 50])('45 posts with one time come once each, in pages of %i', async (limit) => {
    const createdAt = server.clock.now();
    const texts = Array.from({ length: 45 }, (_, number) => `Post ${number}`);
    for (const text of texts) await insertPost(ctx, rundu, { text, createdAt });
    for (const path of listsOf(rundu)) expect(await textsAt(path, reader, limit)).toEqual(texts.toReversed());
  });

  test("an institution's campuses are merged in time order, however uneven they are", async () => {
    const texts = Array.from({ length: 60 }, (_, number) => `Post ${number}`);
    for (const [number, text] of texts.entries()) await insertPost(ctx, number % 13 ? reader : rundu, { text });
    expect(await textsAt('/posts?institution=UNAM')).toEqual(texts.toReversed());
  });

  test('posts that arrive or leave between pages cause no repeat and no gap', async () => {
    for (const text of ['a', 'b', 'c', 'd']) await insertPost(ctx, rundu, { text });
    const first = (await reader.get<Page<Post>>('/posts?limit=2')).body;
    await insertPost(ctx, rundu, { text: 'e' });
    await rundu.delete(`/posts/${first.items[1]!.id}`);

    const second = (await reader.get<Page<Post>>(`/posts?limit=2&cursor=${first.nextCursor}`)).body;
    expect(second).toMatchObject({ items: [{ text: 'b' }, { text: 'a' }], nextCursor: null });
  });

  test.each([
    ['cursor=forged', 'cursor'],
    ['limit=51', 'limit'],
    ['limit=0', 'limit'],
    ['campusId=UNAM!', 'campusId'],
  ])('%s is refused by name', async (query, field) => {
    const { status, body } = await reader.get(`/posts?${query}`);
    expect(status).toBe(422);
    expect(Object.keys(body.error?.fields ?? {})).toEqual([field]);
  });
});

describe('who sees what', () => {
  test('a block hides posts both ways, before paging', async () => {
    const [blocker, blocked] = [
      await server.student({ campusId: 'unam-rundu' }),
      await server.student({ campusId: 'unam-rundu' }),
    ];
    await insertPost(ctx, rundu, { text: 'bystander' });
    const hiddenFromBlocked = await insertPost(ctx, blocker, { text: 'blocker' });
    for (let count = 0; count < 25; count++) await insertPost(ctx, blocked, { text: 'blocked' });
    await insertBlock(ctx, blocker, blocked);

    for (const path of listsOf(blocker)) expect(await textsAt(path, blocked)).not.toContain('blocker');
    for (const path of ['/posts', '/posts?town=Rundu']) {
      expect((await blocker.get(path)).body).toMatchObject({
        items: [{ text: 'blocker' }, { text: 'bystander' }],
        nextCursor: null,
      });
    }
    expect(await textsAt(`/users/${blocked.id}/posts`, blocker)).toEqual([]);
    expect((await blocked.get(`/posts/${hiddenFromBlocked.id}`)).status).toBe(404);
  });

  test("pages that share a statement hold each student's own blocks, reaction, save, place and cursor", async () => {
    const wary = await server.student({ campusId: 'unam-main' });
    const older = await insertPost(ctx, nust, { text: 'nust' });
    await insertPost(ctx, rundu, { text: 'rundu' });
    await insertBlock(ctx, wary, rundu);
    await reader.put(`/posts/${older.id}/reaction`, { type: 'love' });
    await wary.put(`/me/saved/post/${older.id}`);
    const cursor = (await nust.get<Page<Post>>('/posts?limit=1')).body.nextCursor!;

    const pageFor = async ({ id }: TestStudent, query = {}) => {
      const viewer = { id, sessionId: '', campusId: '', isModerator: false };
      const { items } = (await feedPage(ctx, viewer, { limit: 20, ...query })) as Page<Post>;
      return items.map(({ text, myReaction, saved }) => `${text} ${myReaction} ${saved}`);
    };
    expect(
      await Promise.all([
        pageFor(reader),
        pageFor(wary),
        pageFor(nust, { cursor }),
        pageFor(reader, { town: 'Rundu' }),
        pageFor(wary, { town: 'Rundu' }),
        pageFor(wary, { institution: 'NUST' }),
      ]),
    ).toEqual([
      ['rundu null false', 'nust love false'],
      ['nust null true'],
      ['nust null false'],
      ['rundu null false'],
      [],
      ['nust null true'],
    ]);
  });

  test.each(['suspended', 'deleted'] as const)("a %s student's posts are missing", async (status) => {
    const author = await server.student({ campusId: 'unam-rundu' });
    const post = await insertPost(ctx, author);
    await ctx.db.update(users).set({ status }).where(eq(users.id, author.id));

    for (const path of ['/posts', '/posts?town=Rundu']) expect(await textsAt(path)).toEqual([]);
    for (const path of [`/posts/${post.id}`, `/users/${author.id}/posts`])
      expect((await reader.get(path)).status).toBe(404);
  });

  test('a hidden post is a stub for students, and whole for a moderator', async () => {
    const { id } = await insertPost(ctx, rundu, { text: 'rude', status: 'hidden' });
    const stub = { id, status: 'hidden', removed: true };
    for (const path of listsOf(rundu)) expect(await reader.all(path)).toEqual([stub]);
    expect((await rundu.get(`/posts/${id}`)).body).toEqual(stub);
    expect(await (await server.moderator()).all('/posts')).toMatchObject([{ text: 'rude', status: 'hidden' }]);
  });

  test('the feed needs a profile, and shows no address', async () => {
    await insertPost(ctx, rundu);
    expect((await server.visitor.get('/posts')).status).toBe(401);
    expect((await (await server.account()).get('/posts')).status).toBe(403);
    expect(JSON.stringify(await reader.all('/posts'))).not.toContain(rundu.email);
  });
});
