import { readdir } from 'node:fs/promises';
import { ERASE_AFTER_DAYS } from '@student-social/contract/limits';
import { uploadIdIn } from '@student-social/contract/media-rules';
import { eq, sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { chatBetween, say } from '../../testing/chats.ts';
import { uploadImage } from '../../testing/media.ts';
import { codeSentTo } from '../../testing/outbox.ts';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock, insertEvent, insertListing, insertPost } from '../../testing/rows.ts';
import { users } from '../db/schema/index.ts';
import { mediaDir } from '../media/files.ts';
import { sweepMediaJob } from '../media/sweep.ts';
import { forgetEvidence } from '../safety/forget-evidence.ts';
import { eraseDeletedAccounts } from './erasure.ts';

const server = await serverForFile();
const { ctx } = server;
vi.spyOn(console, 'log').mockImplementation(() => {});
const DAY = 86_400_000;

/** What becomes of each column that points at a student. A new one needs a line here, and a step in `erasure.ts`. */
const ERASED = [
  'blocks.blocked_id',
  'blocks.blocker_id',
  'comments.author_id',
  'device_tokens.user_id',
  'event_responses.user_id',
  'events.organiser_id',
  'notifications.actor_id',
  'notifications.user_id',
  'posts.author_id',
  'profiles.id',
  'reactions.user_id',
  'saved_items.user_id',
  'sessions.user_id',
  'stories.author_id',
  'story_views.viewer_id',
  'uploads.owner_id',
];
const KEPT = [
  // The other student's chat, and the blanked listing that it is about.
  'chat_members.user_id',
  'chats.high_member_id',
  'chats.low_member_id',
  'listings.seller_id',
  'messages.sender_id',
  // The moderation record.
  'decisions.moderator_id',
  'decisions.undone_by_id',
  'reports.author_id',
  'reports.reporter_id',
];

async function columnsHolding(userId, columns) {
  const holding = [];
  for (const name of columns) {
    const { rows } = await ctx.db.execute(
      sql`select 1 from ${sql.raw(name.split('.')[0])} where ${sql.raw(name)} = ${userId}`,
    );
    if (rows.length > 0) holding.push(name);
  }
  return holding;
}

async function tablesMentioning(text) {
  const { rows: tables } = await ctx.db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  const mentioning = [];
  for (const { tablename } of tables) {
    const { rows } = await ctx.db.execute(
      sql`select 1 from ${sql.identifier(tablename)} whole where whole::text ilike ${`%${text}%`}`,
    );
    if (rows.length > 0) mentioning.push(tablename);
  }
  return mentioning;
}

async function accepted(request) {
  const { body } = await request;
  expect(body.error).toBeUndefined();
  return body;
}

/** A student who has used every part of the app, with `word` in all that they wrote, and a friend. */
async function busyStudent(word) {
  const leaver = await server.student({ email: `${word}@example.com`, campusId: 'other' });
  const [friend, stranger] = [await server.student(), await server.student()];
  const photo = async (purpose, owner = leaver) => (await uploadImage(owner, purpose)).path;
  const profile = { displayName: word, handle: word, campusId: 'other', studyField: word, year: 1, bio: word };
  await accepted(leaver.put('/me/profile', { ...profile, avatarPath: await photo('avatar') }));
  await accepted(leaver.post('/me/devices', { token: word, platform: 'android' }));

  const ownPost = await accepted(leaver.post('/posts', { text: word, media: [await photo('post')] }));
  await accepted(friend.post(`/posts/${ownPost.id}/comments`, { text: 'Nice' }));
  await accepted(friend.put(`/me/saved/post/${ownPost.id}`));
  const post = await insertPost(ctx, friend);
  await accepted(leaver.put(`/posts/${post.id}/reaction`, { type: 'love' }));
  await accepted(leaver.post(`/posts/${post.id}/comments`, { text: word }));
  await accepted(leaver.put(`/me/saved/post/${post.id}`));

  await accepted(leaver.post('/stories', { media: await photo('story') }));
  const story = await accepted(friend.post('/stories', { media: await photo('story', friend) }));
  await accepted(leaver.put(`/stories/${story.id}/view`));

  await insertEvent(ctx, leaver, { title: word });
  const event = await insertEvent(ctx, friend, { capacity: 1 });
  await accepted(leaver.put(`/events/${event.id}/response`, { kind: 'going' }));

  await insertListing(ctx, leaver, { title: word });
  const listing = await insertListing(ctx, leaver, { title: word, description: word });
  const chat = await chatBetween(friend, leaver, listing.id);
  await say(leaver, chat.id, 'Still for sale');
  const socket = await leaver.connect();
  await socket.emitWithAck('message:send', { chatId: chat.id, imagePath: await photo('message'), clientId: 'photo' });

  await insertBlock(ctx, leaver, stranger);
  await insertBlock(ctx, stranger, leaver);
  return { leaver, friend, profile, post, event, chat, socket };
}

test('every column that points at a student is dealt with', async () => {
  const { rows } = await ctx.db.execute(sql`select conrelid::regclass || '.' || attname as name
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid = 'users'::regclass`);
  expect(rows.map(({ name }) => name).sort()).toEqual([...ERASED, ...KEPT].sort());
});

test('a deleted account is erased by the job, with its media, and only then frees its handle', async () => {
  const { leaver, friend, profile, chat } = await busyStudent('oryx');
  const takeHandle = () => friend.put('/me/profile', { ...profile, displayName: 'A friend' });
  expect(await columnsHolding(leaver.id, ERASED)).toEqual(ERASED);
  await accepted(leaver.delete('/me'));

  server.clock.advance((ERASE_AFTER_DAYS - 1) * DAY);
  await eraseDeletedAccounts.run(ctx);
  expect((await takeHandle()).status).toBe(409);

  server.clock.advance(DAY + 3_600_000);
  await eraseDeletedAccounts.run(ctx);
  await eraseDeletedAccounts.run(ctx);
  await sweepMediaJob.run(ctx);
  expect(await columnsHolding(leaver.id, ERASED)).toEqual([]);
  expect(await tablesMentioning('oryx')).toEqual([]);
  const files = await readdir(mediaDir(ctx.config.dataDir), { recursive: true });
  expect(files.filter((name) => uploadIdIn(name))).toEqual([]);
  const [tombstone] = await ctx.db.select().from(users).where(eq(users.id, leaver.id));
  expect(tombstone).toMatchObject({ status: 'deleted', email: null, studentEmail: null, passwordHash: null });

  const history = await friend.all(`/chats/${chat.id}/messages`);
  expect(history.map(({ text }) => text)).toEqual(['[Photo removed]', 'Still for sale']);
  expect(await friend.all('/chats')).toHaveLength(1);
  expect((await friend.get('/me/saved')).status).toBe(200);
  expect((await takeHandle()).status).toBe(200);
});

test('an open report keeps its evidence through an erasure, until it is settled', async () => {
  const [leaver, reporter, moderator] = [await server.student(), await server.student(), await server.moderator()];
  const { path } = await uploadImage(leaver, 'post');
  const post = await accepted(leaver.post('/posts', { text: 'springbok', media: [path] }));
  const report = await accepted(reporter.post('/reports', { targetType: 'post', targetId: post.id, reason: 'scam' }));
  await accepted(leaver.delete('/me'));
  server.clock.advance((ERASE_AFTER_DAYS + 1) * DAY);

  await eraseDeletedAccounts.run(ctx);
  await sweepMediaJob.run(ctx);
  expect(JSON.stringify(await moderator.all('/reports'))).toContain('springbok');
  expect((await moderator.fetch(`/media/${path}`)).status).toBe(200);

  await accepted(moderator.post(`/reports/${report.id}/resolve`, { action: 'dismiss' }));
  await forgetEvidence.run(ctx);
  await sweepMediaJob.run(ctx);
  expect([await tablesMentioning('springbok'), await tablesMentioning(path)]).toEqual([[], []]);
});

test('a deleted account is gone from view at once, and gives back its seat and counts', async () => {
  const { leaver, friend, post, event, socket } = await busyStudent('kudu');
  expect((await leaver.delete('/me')).status).toBe(204);

  expect((await leaver.get('/me')).status).toBe(401);
  await expect.poll(() => socket.connected, { timeout: 10_000 }).toBe(false);
  for (const list of ['/posts', '/events', '/listings', '/users', '/chats', '/me/saved', `/posts/${post.id}/comments`])
    expect(JSON.stringify(await friend.all(list)), list).not.toContain('kudu');
  expect(JSON.stringify(await friend.all('/stories'))).not.toContain(leaver.id);
  expect((await friend.get(`/users/${leaver.id}`)).status).toBe(404);

  const { commentCount, reactionCounts, campusReach } = (await friend.get(`/posts/${post.id}`)).body;
  expect([commentCount, reactionCounts.love ?? 0, campusReach]).toEqual([0, 0, 0]);
  await accepted((await server.student()).put(`/events/${event.id}/response`, { kind: 'going' }));
});

test('the address can join again, as a new account', async () => {
  const leaver = await server.student();
  const { email } = leaver;
  await accepted(leaver.delete('/me'));
  await accepted(server.visitor.post('/auth/code/request', { email }));
  const { user } = await accepted(
    server.visitor.post('/auth/code/verify', { email, code: await codeSentTo(ctx, email) }),
  );
  expect(user.hasProfile).toBe(false);
  expect(user.id).not.toBe(leaver.id);
});
