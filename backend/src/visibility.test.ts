import { routes } from '@student-social/contract/routes';
import { eq } from 'drizzle-orm';
import { io } from 'socket.io-client';
import { describe, expect, test } from 'vitest';
import { TestClient } from '../testing/client.ts';
import { sampleImage, uploadImage } from '../testing/media.ts';
import { serverForFile } from '../testing/per-file.ts';
import { insertBlock, insertEvent, insertListing } from '../testing/rows.ts';
import { users } from './db/schema/index.ts';
import { startSession } from './sessions.ts';

const server = await serverForFile();
const { ctx, visitor } = server;
const moderator = await server.moderator();
const picture = await sampleImage({ width: 32, height: 32 });

const CALLERS = ['visitor', 'newcomer', 'suspended', 'blocked', 'stranger', 'moderator', 'owner'];

/** The owner has one of everything, each marked with a word that gives a leak away. */
async function setScene() {
  const [owner, friend, stranger, blocked, suspended] = await Promise.all(
    Array.from({ length: 5 }, () => server.student()),
  );
  const mark = `mark${owner.handle}x`;
  const made = async (answer) => (await answer).body;
  const [photo, storyPhoto] = await Promise.all([uploadImage(owner, 'post'), uploadImage(owner, 'story')]);
  const post = await made(owner.post('/posts', { text: mark, media: [photo.path] }));
  const friendsPost = await made(friend.post('/posts', { text: 'Another post' }));
  const comment = await made(owner.post(`/posts/${friendsPost.id}/comments`, { text: mark }));
  const story = await made(owner.post('/stories', { media: storyPhoto.path }));
  const listing = await insertListing(ctx, owner, { title: mark });
  const event = await insertEvent(ctx, owner, { title: mark });
  const chat = await made(owner.post('/chats', { userId: friend.id }));
  const socket = await friend.connect();
  const { message } = await socket.emitWithAck('message:send', { chatId: chat.id, text: 'Private', clientId: 'one' });
  socket.close();
  const report = await made(friend.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam' }));

  // Before the block, the blocked student had saved, asked about and been answered by the owner.
  await blocked.put(`/me/saved/post/${post.id}`);
  await blocked.put(`/me/saved/listing/${listing.id}`);
  await blocked.put(`/events/${event.id}/response`, { kind: 'going' });
  const blockedsPost = await made(blocked.post('/posts', { text: 'Mine' }));
  await owner.post(`/posts/${blockedsPost.id}/comments`, { text: mark });
  await insertBlock(ctx, owner, blocked);
  await ctx.db.update(users).set({ status: 'suspended' }).where(eq(users.id, suspended.id));

  const callers = { visitor, newcomer: await server.account(), suspended, blocked, stranger, moderator, owner };
  return {
    callers,
    mark,
    owner,
    friend,
    photo,
    post,
    friendsPost,
    comment,
    story,
    listing,
    event,
    chat,
    message,
    report,
  };
}

async function hiddenDecision({ report }) {
  await moderator.post(`/reports/${report.id}/resolve`, { action: 'hide' });
  return (await moderator.get('/decisions')).body.items[0];
}

function imageForm() {
  const form = new FormData();
  form.set('file', new Blob([picture]), 'picture.jpg');
  return form;
}

// Statuses in the order of CALLERS.
const anyone = (ok) => [ok, ok, ok, ok, ok, ok, ok];
const accounts = (ok) => [401, ok, 401, ok, ok, ok, ok];
const students = (ok) => [401, 403, 401, ok, ok, ok, ok];
const notBlocked = (ok, owner = ok) => [401, 403, 401, 404, ok, ok, owner];
const ownerOnly = (ok) => [401, 403, 401, 404, 403, 403, ok];
const secretly = (ok) => [401, 403, 401, 404, 404, 404, ok];
const moderators = (ok) => [401, 403, 401, 403, 403, ok, 403];

const on =
  (name, more = {}) =>
  (scene) => ({ id: scene[name].id, ...more });
const savedPost = ({ post }) => ({ targetType: 'post', targetId: post.id });
const EVENT = {
  title: 'Quiz',
  category: 'other',
  venue: 'Hall',
  campusId: 'unam-main',
  startsAt: '2099-01-01T10:00:00Z',
  endsAt: '2099-01-01T12:00:00Z',
};
const LISTING = { title: 'Lamp', category: 'other', condition: 'good', priceNad: 50, description: '' };
const uploaded = async (caller, purpose) =>
  (await caller.post(`/media?purpose=${purpose}`, imageForm())).body.path ?? 'none';
const WRONG_CODE = { email: 'nobody@students.unam.na', code: '000000' };

/** Each row: who gets what, and how to fill in the path's parameters, `query` and `body`. */
const TABLE = {
  'GET /health': [anyone(200)],
  'GET /operator': [anyone(200)],
  'GET /campuses': [anyone(200)],
  'GET /campuses/activity': [students(200)],
  'POST /auth/code/request': [anyone(200), ({ owner }) => ({ body: { email: owner.email } })],
  'POST /auth/code/verify': [anyone(422), () => ({ body: WRONG_CODE })],
  'POST /auth/sign-in': [anyone(401), ({ owner }) => ({ body: { email: owner.email, password: 'not the password' } })],
  'POST /auth/sign-out': [accounts(204)],
  'GET /me': [accounts(200)],
  'DELETE /me': [accounts(204)],
  'PUT /me/profile': [
    accounts(200),
    (_, { id = '' }) => ({
      body: { displayName: 'Some One', handle: `h${id.slice(-12)}`, campusId: 'unam-main', studyField: 'Law', year: 1 },
    }),
  ],
  'GET /handles/:handle': [accounts(200), ({ owner }) => ({ handle: owner.handle })],
  'PUT /me/password': [accounts(200), () => ({ body: { password: 'a long password' } })],
  'POST /me/student-email/request': [students(200), () => ({ body: { email: WRONG_CODE.email } })],
  'POST /me/student-email/verify': [students(422), () => ({ body: WRONG_CODE })],
  'GET /me/badges': [students(200)],
  'POST /me/devices': [accounts(201), () => ({ body: { token: 'device', platform: 'android' } })],
  'DELETE /me/devices': [accounts(204)],

  'POST /media': [accounts(201), () => ({ query: '?purpose=avatar', body: imageForm() })],
  'GET /uploads/:uploadId': [
    [401, 404, 401, 404, 404, 404, 200],
    ({ photo }) => ({ uploadId: photo.path.slice(3, 39) }),
  ],
  'GET /media/:folder/:name': [
    [401, 404, 401, 404, 200, 200, 200],
    ({ photo }) => ({ folder: photo.path.split('/')[0], name: photo.path.split('/')[1] }),
  ],

  'GET /posts': [students(200)],
  'POST /posts': [students(201), () => ({ body: { text: 'Hello' } })],
  'GET /posts/:id': [notBlocked(200), on('post')],
  'DELETE /posts/:id': [ownerOnly(204), on('post')],
  'PUT /posts/:id/reaction': [notBlocked(200), on('post', { body: { type: 'like' } })],
  'DELETE /posts/:id/reaction': [notBlocked(200), on('post')],
  'GET /posts/:id/reactions': [notBlocked(200), on('post')],
  'GET /posts/:id/reach': [notBlocked(200), on('post')],
  'GET /posts/:id/comments': [students(200), on('friendsPost')],
  'POST /posts/:id/comments': [notBlocked(201), on('post', { body: { text: 'Hello' } })],
  'DELETE /comments/:id': [ownerOnly(204), on('comment')],
  'GET /me/notifications': [students(200)],
  'POST /me/notifications/read': [students(204), () => ({ body: { upTo: new Date().toISOString() } })],

  'GET /users': [students(200)],
  'GET /me/suggested-students': [students(200)],
  'GET /users/:id': [students(200), on('owner')],
  'GET /profiles/:handle': [students(200), ({ owner }) => ({ handle: owner.handle })],
  'GET /users/:id/posts': [students(200), on('owner')],
  'GET /users/:id/listings': [students(200), on('owner')],
  'GET /me/buying': [students(200)],
  'GET /me/saved': [students(200)],
  'GET /me/saved/counts': [students(200)],
  'PUT /me/saved/:targetType/:targetId': [notBlocked(200), savedPost],
  'DELETE /me/saved/:targetType/:targetId': [students(200), savedPost],
  'POST /me/saved/:targetType/:targetId/restore': [
    notBlocked(204),
    (scene) => ({ ...savedPost(scene), body: { savedAt: '2026-01-01T00:00:00Z', savedPriceNad: null } }),
  ],

  'GET /stories': [students(200)],
  'GET /stories/authors': [students(200)],
  'POST /stories': [students(201), async (_, caller) => ({ body: { media: await uploaded(caller, 'story') } })],
  'GET /stories/:id': [notBlocked(200), on('story')],
  'PUT /stories/:id/view': [notBlocked(204), on('story')],
  'DELETE /stories/:id': [ownerOnly(204), on('story')],

  'GET /events': [students(200), () => ({ query: '?mine=true' })],
  'POST /events': [students(201), () => ({ body: EVENT })],
  'GET /events/:id': [notBlocked(200), on('event')],
  'PATCH /events/:id': [ownerOnly(200), on('event', { body: { venue: 'Elsewhere' } })],
  'POST /events/:id/cancel': [ownerOnly(200), on('event')],
  'PUT /events/:id/response': [notBlocked(200), on('event', { body: { kind: 'going' } })],
  'DELETE /events/:id/response': [notBlocked(200), on('event')],

  'GET /listings': [students(200)],
  'POST /listings': [
    students(201),
    async (_, caller) => ({ body: { ...LISTING, photos: [await uploaded(caller, 'listing')] } }),
  ],
  'GET /listings/:id': [notBlocked(200), on('listing')],
  'PATCH /listings/:id': [ownerOnly(200), on('listing', { body: { priceNad: 1 } })],
  'PUT /listings/:id/status': [ownerOnly(200), on('listing', { body: { status: 'sold' } })],
  'DELETE /listings/:id': [ownerOnly(204), on('listing')],

  'GET /chats': [students(200)],
  'POST /chats': [[401, 403, 401, 403, 201, 201, 422], ({ owner }) => ({ body: { userId: owner.id } })],
  'GET /chats/:id': [secretly(200), on('chat')],
  'GET /chats/:id/messages': [secretly(200), on('chat')],

  'GET /me/blocks': [students(200)],
  'PUT /me/blocks/:userId': [students(204), ({ friend }) => ({ userId: friend.id })],
  'DELETE /me/blocks/:userId': [students(204), ({ friend }) => ({ userId: friend.id })],
  'POST /reports': [
    secretly(201),
    ({ message }) => ({ body: { targetType: 'message', targetId: message.id, reason: 'spam' } }),
  ],
  'GET /reports': [moderators(200)],
  'POST /reports/:id/resolve': [moderators(200), on('report', { body: { action: 'dismiss' } })],
  'GET /decisions': [moderators(200)],
  'POST /decisions/:id/undo': [
    moderators(204),
    async (scene) => ({ id: (scene.decision ??= await hiddenDecision(scene)).id }),
  ],
};

/** Each row: the ack's error code for a blocked student, a stranger, a moderator and the owner. */
const SOCKET_TABLE = {
  'message:send': [
    ['not_found', 'not_found', 'not_found', undefined],
    ({ chat }) => ({ chatId: chat.id, text: 'Hello', clientId: 'two' }),
  ],
  'message:read': [
    ['not_found', 'not_found', 'not_found', undefined],
    ({ chat, message }) => ({ chatId: chat.id, messageId: message.id }),
  ],
  'post:watch': [['not_found', undefined, undefined, undefined], ({ post }) => ({ id: post.id })],
};

test('every route and socket event has a row', async () => {
  expect(Object.keys(TABLE).sort()).toEqual(Object.keys(routes).sort());
  const served = Object.values(server.app.swagger().paths).flatMap((methods) => Object.keys(methods));
  expect(served).toHaveLength(Object.keys(TABLE).length);

  const socket = await (await server.student()).connect();
  const handled = ctx.io.sockets.sockets
    .get(socket.id)
    .eventNames()
    .filter((name) => name.includes(':'));
  socket.close();
  expect(handled.sort()).toEqual(Object.keys(SOCKET_TABLE).sort());
});

// These end the moderator's own session, so they go last, each with a session of its own.
const ENDS_SESSION = ['POST /auth/sign-out', 'DELETE /me'];

describe('who may call', () => {
  const rows = Object.entries(TABLE).sort(([a], [b]) => ENDS_SESSION.indexOf(a) - ENDS_SESSION.indexOf(b));

  test.each(Object.entries(SOCKET_TABLE))('%s', async (event, [expected, payloadFor]) => {
    const scene = await setScene();
    for (const name of CALLERS.slice(0, 3))
      await expect(scene.callers[name].connect()).rejects.toThrow(/Sign in|profile/);
    const codes = [];
    for (const name of CALLERS.slice(3)) {
      const socket = await scene.callers[name].connect();
      codes.push((await socket.emitWithAck(event, payloadFor(scene))).error?.code);
      socket.close();
    }
    expect(codes).toEqual(expected);
  });

  test.each(rows)('%s', async (key, [expected, inputFor = () => ({})]) => {
    const scene = await setScene();
    if (ENDS_SESSION.includes(key))
      scene.callers.moderator = new TestClient(server.url, await startSession(ctx, moderator.id));
    const [method, pattern] = key.split(' ');
    const statuses = {};

    for (const name of CALLERS) {
      const caller = scene.callers[name];
      const { body, query = '', ...params } = await inputFor(scene, caller);
      const json = body &&
        !(body instanceof FormData) && { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
      const response = await caller.fetch(pattern.replace(/:(\w+)/g, (_, param) => params[param]) + query, {
        method,
        body,
        ...json,
      });
      const text = await response.text();
      statuses[name] = response.status;

      if (name !== 'owner') expect(text, `the owner's address, as ${name}`).not.toContain(scene.owner.email);
      if (CALLERS.indexOf(name) <= CALLERS.indexOf('blocked')) {
        for (const secret of [scene.mark, scene.story.id])
          expect(text, `the owner's content, as ${name}`).not.toContain(secret);
      }
    }
    expect(statuses).toEqual(Object.fromEntries(CALLERS.map((name, index) => [name, expected[index]])));
  });
});

describe('a session cookie', () => {
  const OTHER_ORIGIN = 'http://127.0.0.1:1';
  const cookieOf = async () => `${ctx.cookieName}=${(await server.student()).token}`;

  test('is refused from another origin', async () => {
    const cookie = await cookieOf();
    const statusWith = async (headers) => (await visitor.fetch('/me', { headers: { cookie, ...headers } })).status;
    expect(await statusWith({ origin: server.url })).toBe(200);
    expect(await statusWith({ origin: OTHER_ORIGIN })).toBe(403);
    expect(await statusWith({ origin: 'null' })).toBe(403);
    expect(await statusWith({ 'sec-fetch-site': 'same-site' })).toBe(403);
  });

  test('opens a socket only from our own origin', async () => {
    const cookie = await cookieOf();
    function connectFrom(origin) {
      const socket = io(server.url, {
        transports: ['websocket'],
        extraHeaders: { cookie, origin },
        forceNew: true,
        reconnection: false,
      });
      return new Promise((done) =>
        socket.once('connect', () => done('open')).once('connect_error', (error) => done(error.data?.code)),
      ).finally(() => socket.close());
    }
    expect([await connectFrom(server.url), await connectFrom(OTHER_ORIGIN)]).toEqual(['open', 'forbidden']);
  });
});
