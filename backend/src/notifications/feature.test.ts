import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock, insertEvent, insertPost } from '../../testing/rows.ts';
import type { TestStudent } from '../../testing/server.ts';
import { comments, events, notifications, posts, users } from '../db/schema/index.ts';
import { forgetOldNotifications } from './feature.ts';
import { notifyEventCancelled } from './notify.ts';

const server = await serverForFile();
const { ctx } = server;

/** The list, having checked that the badge agrees with it. */
async function bellOf(student: TestStudent) {
  const items = await student.all('/me/notifications', 2);
  expect((await student.get('/me/badges')).body.notifications).toBe(items.filter(({ unread }) => unread).length);
  return items;
}

async function scene() {
  const [author, first, second] = [await server.student(), await server.student(), await server.student()];
  const { id } = await insertPost(ctx, author, { text: 'Study group?' });
  const say = async (student: TestStudent, text = 'Yes') =>
    (await student.post(`/posts/${id}/comments`, { text })).body;
  const like = (student: TestStudent) => student.put(`/posts/${id}/reaction`, { type: 'like' });
  return { author, first, second, id, say, like };
}

test('answers are grouped by post and kind, and nobody hears of their own', async () => {
  const { author, first, second, id, say, like } = await scene();
  for (const student of [author, await server.student(), first, second]) {
    server.clock.advance(1000);
    await like(student);
  }
  await say(first);
  await say(first, 'Where?');
  await say(author, 'Library');
  await say(second, 'Me too');

  const latestTwo = [{ id: second.id }, { id: first.id }];
  expect(await bellOf(author)).toMatchObject([
    { kind: 'comment', targetId: id, actors: latestTwo, actorCount: 2, excerpt: 'Me too', unread: true },
    { kind: 'reaction', targetId: id, actors: latestTwo, actorCount: 3, excerpt: 'Study group?', unread: true },
  ]);
  expect(await bellOf(first)).toMatchObject([{ kind: 'thread', actors: [{ id: second.id }, { id: author.id }] }]);
  expect(await bellOf(second)).toEqual([]);
});

test('marking read spares what came later, and the socket hears of both', async () => {
  const { author, first, second, id, say, like } = await scene();
  const socket = await author.connect();
  const heard = () => new Promise((resolve) => socket.once('badges:changed', resolve));

  expect((await Promise.all([heard(), say(first)]))[0]).toBe('notifications');
  const [{ createdAt: upTo }] = await bellOf(author);
  server.clock.advance(1000);
  await Promise.all([heard(), like(second)]);
  await Promise.all([heard(), author.post('/me/notifications/read', { upTo })]);
  expect((await bellOf(author)).map(({ unread }) => unread)).toEqual([true, false]);

  await author.post('/me/notifications/read', { targetId: author.id });
  expect((await bellOf(author))[0].unread).toBe(true);
  await author.post('/me/notifications/read', { targetId: id });
  expect((await bellOf(author))[0].unread).toBe(false);
});

test('reacting again after withdrawing does not ring the bell again', async () => {
  const { author, first, id, like } = await scene();
  await like(first);
  await author.post('/me/notifications/read', {});
  await first.delete(`/posts/${id}/reaction`);
  expect(await bellOf(author)).toEqual([]);
  await like(first);
  expect(await bellOf(author)).toMatchObject([{ actorCount: 1, unread: false }]);
});

type Scene = Awaited<ReturnType<typeof scene>> & { commentId: string };
const setUser = (id: string, status: 'suspended' | 'deleted') =>
  ctx.db.update(users).set({ status }).where(eq(users.id, id));

test.each<[string, (given: Scene) => Promise<unknown>]>([
  ['the actor is blocked', ({ first, second }) => insertBlock(ctx, first, second)],
  ['the actor blocks them', ({ first, second }) => insertBlock(ctx, second, first)],
  ["the post's author blocks them", ({ author, first }) => insertBlock(ctx, author, first)],
  ['the actor is suspended', ({ second }) => setUser(second.id, 'suspended')],
  ['the actor is deleted', ({ second }) => setUser(second.id, 'deleted')],
  ['the comment is deleted', ({ second, commentId }) => second.delete(`/comments/${commentId}`)],
  [
    'the comment is hidden',
    ({ commentId }) => ctx.db.update(comments).set({ status: 'hidden' }).where(eq(comments.id, commentId)),
  ],
  ['the post is deleted', ({ author, id }) => author.delete(`/posts/${id}`)],
  ['the post is hidden', ({ id }) => ctx.db.update(posts).set({ status: 'hidden' }).where(eq(posts.id, id))],
])('a notification leaves the list and the count when %s', async (_when, happen) => {
  const given = await scene();
  await given.say(given.first);
  const { id: commentId } = await given.say(given.second);
  expect(await bellOf(given.first)).toHaveLength(1);
  await happen({ ...given, commentId });
  expect(await bellOf(given.first)).toEqual([]);
});

test('a cancellation is told once, until the event is hidden', async () => {
  const { author, first } = await scene();
  const { id } = await insertEvent(ctx, author, { title: 'Career fair' });
  const cancellation = { eventId: id, organiserId: author.id, userIds: [author.id, first.id] };
  await notifyEventCancelled(ctx, cancellation);
  await notifyEventCancelled(ctx, cancellation);
  expect(await bellOf(first)).toMatchObject([{ kind: 'event_cancelled', targetId: id, excerpt: 'Career fair' }]);
  expect(await bellOf(author)).toEqual([]);

  await ctx.db.update(events).set({ hidden: true }).where(eq(events.id, id));
  expect(await bellOf(first)).toEqual([]);
});

test('groups that share a time page with no repeat or gap, and go after 90 days', async () => {
  const { author, first } = await scene();
  for (let n = 0; n < 7; n++) await first.put(`/posts/${(await insertPost(ctx, author)).id}/reaction`, { type: 'wow' });
  await ctx.db.update(notifications).set({ createdAt: ctx.clock.now() });
  await forgetOldNotifications.run(ctx);
  expect(new Set((await bellOf(author)).map(({ targetId }) => targetId)).size).toBe(7);

  server.clock.advance(91 * 86_400_000);
  await forgetOldNotifications.run(ctx);
  expect(await ctx.db.$count(notifications)).toBe(0);
});
