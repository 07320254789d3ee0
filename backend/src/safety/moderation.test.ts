import { describe, expect, test } from 'vitest';
import { uploadImage } from '../../testing/media.ts';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock, insertEvent, insertListing, insertPost } from '../../testing/rows.ts';
import { forgetEvidence } from './forget-evidence.ts';

const server = await serverForFile();
const { ctx } = server;
const moderator = await server.moderator();
const SECRET = 'reported words';

const report = (reporter, targetType, targetId, more = {}) =>
  reporter.post('/reports', { targetType, targetId, reason: 'spam', ...more });
const resolve = (id, action) => moderator.post(`/reports/${id}/resolve`, { action });
const caseFor = async (targetId) => (await moderator.all('/reports')).find((item) => item.targetId === targetId);
const decisionFor = async (targetId) => (await moderator.all('/decisions')).find((item) => item.targetId === targetId);
const pair = async () => [await server.student(), await server.student()];

async function sendMessage(from, to, payload) {
  const chat = (await from.post('/chats', { userId: to.id })).body;
  const socket = await from.connect();
  const { message } = await socket.emitWithAck('message:send', { chatId: chat.id, clientId: 'one', ...payload });
  socket.close();
  return { chat, message };
}

/** Each makes one piece of content, and says where the reader sees it. */
const CONTENT = {
  async post(author) {
    const { id } = await insertPost(ctx, author, { text: SECRET });
    return { id, seenAt: `/posts/${id}` };
  },
  async comment(author, reader) {
    const post = await insertPost(ctx, reader);
    const { body } = await author.post(`/posts/${post.id}/comments`, { text: SECRET });
    return { id: body.id, seenAt: `/posts/${post.id}/comments` };
  },
  async event(author) {
    const { id } = await insertEvent(ctx, author, { title: SECRET });
    return { id, seenAt: `/events/${id}` };
  },
  async listing(author) {
    const { id } = await insertListing(ctx, author, { title: SECRET, status: 'reserved' });
    return { id, seenAt: `/listings/${id}` };
  },
  async message(author, reader) {
    const { chat, message } = await sendMessage(author, reader, { text: SECRET });
    return { id: message.id, seenAt: `/chats/${chat.id}/messages` };
  },
};

describe.each(Object.keys(CONTENT))('a reported %s', (type) => {
  test('is previewed, hidden as a stub, and restored by Undo', async () => {
    const [author, reader] = await pair();
    const { id, seenAt } = await CONTENT[type](author, reader);
    const before = (await reader.get(seenAt)).body;
    const filed = await report(reader, type, id, { note: ' Looks fake ' });
    expect(filed).toMatchObject({ status: 201, body: { status: 'open', note: 'Looks fake' } });
    expect(filed.body).not.toHaveProperty('evidence');
    expect(await caseFor(id)).toMatchObject({
      author: { id: author.id },
      preview: { text: expect.stringContaining(SECRET) },
    });

    expect((await resolve(filed.body.id, 'hide')).body.status).toBe('actioned');
    const hidden = JSON.stringify((await reader.get(seenAt)).body);
    expect(hidden).toContain('"status":"hidden"');
    expect(hidden).not.toContain(SECRET);
    expect(await caseFor(id)).toBeUndefined();

    const decision = await decisionFor(id);
    expect((await moderator.post(`/decisions/${decision.id}/undo`)).status).toBe(204);
    expect((await reader.get(seenAt)).body).toEqual(before);
    expect((await decisionFor(id)).undoneBy.id).toBe(moderator.id);
    expect((await moderator.post(`/decisions/${decision.id}/undo`)).status).toBe(409);
  });
});

test('a hidden story stops being served to students, but not to moderators', async () => {
  const [author, reader] = await pair();
  const { path } = await uploadImage(author, 'story');
  const story = (await author.post('/stories', { media: path })).body;
  await resolve((await report(reader, 'story', story.id)).body.id, 'hide');
  expect((await reader.fetch(`/media/${path}`)).status).toBe(404);
  expect((await moderator.fetch(`/media/${path}`)).status).toBe(200);
});

test('reports on one target are gathered, count once, and close together', async () => {
  const [author, first] = await pair();
  const second = await server.student();
  const post = await insertPost(ctx, author);
  const open = (await moderator.get('/me/badges')).body.reports;

  const twice = await Promise.all([report(first, 'post', post.id), report(first, 'post', post.id)]);
  expect(twice[0].body.id).toBe(twice[1].body.id);
  const later = await report(second, 'post', post.id, { reason: 'scam' });
  expect(await caseFor(post.id)).toMatchObject({ reportCount: 2, reports: [{ reason: 'scam' }, { reason: 'spam' }] });
  expect((await moderator.get('/me/badges')).body.reports).toBe(open + 1);

  const outcomes = await Promise.all([resolve(twice[0].body.id, 'dismiss'), resolve(later.body.id, 'dismiss')]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await moderator.get('/me/badges')).body.reports).toBe(open);
  expect((await first.get(`/posts/${post.id}`)).body.status).toBe('visible');
});

test('deleting a post destroys no evidence while its report is open', async () => {
  const [author, reader] = await pair();
  const { path } = await uploadImage(author, 'post');
  const post = (await author.post('/posts', { text: SECRET, media: [path] })).body;
  const filed = await report(reader, 'post', post.id);
  await author.delete(`/posts/${post.id}`);

  expect((await caseFor(post.id)).preview).toMatchObject({ text: SECRET, media: [{ path }] });
  expect((await moderator.fetch(`/media/${path}`)).status).toBe(200);
  expect((await reader.fetch(`/media/${path}`)).status).toBe(404);

  await resolve(filed.body.id, 'hide');
  await moderator.post(`/decisions/${(await decisionFor(post.id)).id}/undo`);
  expect((await reader.get(`/posts/${post.id}`)).status).toBe(404);
});

test('a moderator sees a chat image only once a member has reported it', async () => {
  const [author, reader] = await pair();
  const { path } = await uploadImage(author, 'message');
  const { message } = await sendMessage(author, reader, { imagePath: path });
  expect((await moderator.fetch(`/media/${path}`)).status).toBe(404);
  expect((await report(moderator, 'message', message.id)).status).toBe(404);
  await report(reader, 'message', message.id);
  expect((await moderator.fetch(`/media/${path}`)).status).toBe(200);
});

test('a suspension ends sessions and sockets and hides content, until it is undone', async () => {
  const [author, reader] = await pair();
  const post = await insertPost(ctx, author);
  const socket = await author.connect();
  const closed = new Promise((done) => socket.once('disconnect', done));
  const filed = await report(reader, 'user', author.id);
  expect((await resolve(filed.body.id, 'hide')).body.error.message).toMatch(/Suspend the student instead/);

  await resolve(filed.body.id, 'suspend');
  expect(await closed).toBe('io server disconnect');
  expect((await author.get('/me')).status).toBe(401);
  expect((await reader.get(`/posts/${post.id}`)).status).toBe(404);

  await moderator.post(`/decisions/${(await decisionFor(author.id)).id}/undo`);
  expect((await reader.get(`/posts/${post.id}`)).status).toBe(200);
});

test('a block stops neither a report nor its review', async () => {
  const [author, reader] = await pair();
  const post = await insertPost(ctx, author, { text: SECRET });
  await insertBlock(ctx, reader, author);
  await insertBlock(ctx, author, moderator);
  expect((await report(reader, 'post', post.id)).status).toBe(201);
  expect((await caseFor(post.id)).preview.text).toBe(SECRET);
});

test('bad reports are refused with the cause', async () => {
  const [author, reader] = await pair();
  const post = await insertPost(ctx, author);
  expect((await report(author, 'post', post.id)).body.error.message).toBe("You can't report yourself");
  expect((await report(reader, 'listing', post.id)).status).toBe(404);
  expect((await report(reader, 'post', post.id, { reason: 'boring' })).body.error.fields).toEqual({
    reason: 'Choose a reason',
  });
  expect((await report(reader, 'post', post.id, { note: 'x'.repeat(501) })).body.error.fields.note).toMatch(/500/);
});

test("a deleted student's words leave the history, but not an open report", async () => {
  const [author, reader] = await pair();
  const [closed, open] = [
    await insertPost(ctx, author, { text: SECRET }),
    await insertPost(ctx, author, { text: SECRET }),
  ];
  await resolve((await report(reader, 'post', closed.id)).body.id, 'hide');
  await report(reader, 'post', open.id);
  await author.delete('/me');
  await forgetEvidence.run(ctx);
  expect((await decisionFor(closed.id)).text).toBe('');
  expect((await caseFor(open.id)).preview.text).toBe(SECRET);
});

test.each(['hide', 'suspend'])('the bell is told when a %s takes its news away', async (action) => {
  const [author, reader] = await pair();
  const { id } = await CONTENT.comment(author, reader);
  expect((await reader.get('/me/badges')).body.notifications).toBe(1);
  const socket = await reader.connect();
  const told = new Promise((done) => socket.once('badges:changed', done));
  await resolve((await report(reader, 'comment', id)).body.id, action);
  expect(await told).toBe('notifications');
  expect((await reader.get('/me/badges')).body.notifications).toBe(0);
  socket.close();
});
