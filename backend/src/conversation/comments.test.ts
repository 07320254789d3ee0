import { RATE_LIMITS } from '@student-social/contract/limits';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock, insertPost } from '../../testing/rows.ts';
import { comments, users } from '../db/schema/index.ts';
import { recountPost } from './counts.ts';

const server = await serverForFile();
const { ctx } = server;

async function scene() {
  const [author, reader] = [await server.student(), await server.student({ campusId: 'unam-rundu' })];
  const { id } = await insertPost(ctx, author);
  return { author, reader, id, thread: `/posts/${id}/comments` };
}

test('45 comments with the same time page oldest first, with no repeat or gap', async () => {
  const { author, reader, id, thread } = await scene();
  const createdAt = ctx.clock.now();
  const texts = Array.from({ length: 45 }, (_, n) => `Comment ${n}`);
  await ctx.db
    .insert(comments)
    .values(texts.map((text) => ({ postId: id, authorId: reader.id, campusId: reader.campusId, text, createdAt })));
  for (const limit of [1, 20, 45]) expect((await author.all(thread, limit)).map(({ text }) => text)).toEqual(texts);

  const first = (await author.get(thread)).body;
  await reader.delete(`/comments/${first.items.at(-1).id}`);
  expect((await author.get(`${thread}?cursor=${first.nextCursor}`)).body.items[0].text).toBe('Comment 20');
  expect((await author.get(`${thread}?cursor=forged`)).status).toBe(422);
});

test('a comment holds 1 to 500 characters as a person counts them', async () => {
  const { reader, thread } = await scene();
  const send = (text: string) => reader.post(thread, { text });
  expect((await send('👩🏾‍🎓'.repeat(500))).status).toBe(201);
  expect((await send('a'.repeat(501))).body.error.fields.text).toBe('A comment can be at most 500 characters');
  expect((await send(' \n ')).body.error.fields.text).toBe('A comment is required');
  expect((await send(' <b>ǁKaras</b>\r\nhi ')).body).toMatchObject({
    text: '<b>ǁKaras</b>\nhi',
    campusId: 'unam-rundu',
  });
});

test('retries make one comment, and only its author learns the clientId', async () => {
  const { author, reader, thread } = await scene();
  const tries = await Promise.all([1, 2, 3].map(() => reader.post(thread, { text: 'Once', clientId: 'first' })));
  expect(new Set(tries.map(({ body }) => body.id)).size).toBe(1);
  expect((await reader.all(thread)).map(({ clientId }) => clientId)).toEqual(['first']);
  expect((await author.all(thread)).map(({ clientId }) => clientId)).toEqual([null]);
});

test('a flood of comments is slowed', async () => {
  const { reader, thread } = await scene();
  for (let n = 0; n < RATE_LIMITS.comment.points; n++) await reader.post(thread, { text: '' });
  expect((await reader.post(thread, { text: 'One more' })).body.error.code).toBe('rate_limited');
});

test('only its author deletes a comment', async () => {
  const { author, reader, id, thread } = await scene();
  const comment = `/comments/${(await reader.post(thread, { text: 'Oops' })).body.id}`;
  expect((await author.delete(comment)).status).toBe(403);
  expect((await reader.delete(comment)).status).toBe(204);
  expect((await reader.delete(comment)).status).toBe(404);
  expect(await author.all(thread)).toEqual([]);
  expect((await author.get(`/posts/${id}`)).body).toMatchObject({ commentCount: 0, campusReach: 0 });
});

test('a hidden comment keeps its place as a stub, and only moderators get its text', async () => {
  const { author, reader, id, thread } = await scene();
  const rude = (await reader.post(thread, { text: 'Rude' })).body;
  await author.post(thread, { text: 'Kind' });
  await ctx.db.transaction(async (tx) => {
    await tx.update(comments).set({ status: 'hidden' }).where(eq(comments.id, rude.id));
    await recountPost(tx, id);
  });
  expect((await author.all(thread))[0]).toEqual({ id: rude.id, status: 'hidden', removed: true });
  expect((await (await server.moderator()).all(thread))[0].text).toBe('Rude');
  expect((await author.get(`/posts/${id}`)).body).toMatchObject({ commentCount: 1, campusReach: 1 });
});

test('comments of blocked and suspended students are left out before paging', async () => {
  const { author, reader, thread } = await scene();
  const [blocked, blocker, suspended] = [await server.student(), await server.student(), await server.student()];
  for (const student of [blocked, blocker, suspended, author]) await student.post(thread, { text: student.handle });
  await insertBlock(ctx, reader, blocked);
  await insertBlock(ctx, blocker, reader);
  await ctx.db.update(users).set({ status: 'suspended' }).where(eq(users.id, suspended.id));
  expect((await reader.get(`${thread}?limit=1`)).body).toMatchObject({
    items: [{ text: author.handle }],
    nextCursor: null,
  });
});

test('a watcher hears of changes, but not from someone blocked or for a post they left', async () => {
  const { author, reader, id, thread } = await scene();
  const [blocked, left] = [await server.student(), await insertPost(ctx, author)];
  await insertBlock(ctx, reader, blocked);
  const socket = await reader.connect();
  await socket.emitWithAck('post:watch', { id: left.id });
  await socket.emitWithAck('post:watch', { id });
  const firstHeard = new Promise((resolve) => socket.once('post:changed', resolve));

  await author.post(`/posts/${left.id}/comments`, { text: 'Elsewhere' });
  await blocked.post(thread, { text: 'Unseen' });
  await author.put(`/posts/${id}/reaction`, { type: 'like' });
  expect(await firstHeard).toEqual({ id, onlyReactions: true });
});

test('watching needs a post that the student may see', async () => {
  const { author, reader, id } = await scene();
  await insertBlock(ctx, author, reader);
  const socket = await reader.connect();
  expect((await socket.emitWithAck('post:watch', { id })).error.code).toBe('not_found');
  expect((await socket.emitWithAck('post:watch', { id: 7 })).error.code).toBe('invalid');
});
