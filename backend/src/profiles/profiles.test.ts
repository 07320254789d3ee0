import { randomUUID } from 'node:crypto';
import type { AskedListing, OpenProfile, ProfileListing } from '@student-social/contract/profiles';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { insertEnquiry } from '../../testing/enquiries.ts';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock, insertListing, insertPost } from '../../testing/rows.ts';
import type { TestStudent } from '../../testing/server.ts';
import { users } from '../db/schema/index.ts';

const server = await serverForFile();
const { ctx } = server;

const PARTS = ['', '/posts', '/listings'];

const pair = () => Promise.all([server.student(), server.student()]);
const shelf = (viewer: TestStudent, seller: TestStudent, status: string) =>
  viewer.all<ProfileListing>(`/users/${seller.id}/listings?status=${status}`);
const setStatus = ({ id }: TestStudent, status: 'suspended' | 'deleted') =>
  ctx.db.update(users).set({ status }).where(eq(users.id, id));

describe('identity', () => {
  test('a profile counts what others can see, and holds no address or private number', async () => {
    const [me, other] = await pair();
    await ctx.db.update(users).set({ studentEmail: 'sample@students.unam.na' }).where(eq(users.id, other.id));
    for (const status of ['visible', 'visible', 'hidden', 'deleted'] as const) await insertPost(ctx, other, { status });
    for (const status of ['active', 'reserved', 'sold', 'deleted'] as const)
      await insertListing(ctx, other, { status });
    await insertListing(ctx, other, { hidden: true });

    expect((await me.get(`/users/${other.id}`)).body).toEqual({
      id: other.id,
      handle: other.handle,
      displayName: other.displayName,
      campusId: 'unam-main',
      avatarUrl: null,
      studyField: 'Nursing',
      year: 2,
      bio: null,
      verified: true,
      createdAt: expect.any(String),
      counts: { posts: 2, onSale: 2, sold: 1 },
    });
  });

  test('a handle is found in any case, with or without its @', async () => {
    const [me, other] = [await server.student(), await server.student({ handle: 'ndapewa_s' })];
    const find = (typed: string) => me.get<OpenProfile>(`/profiles/${encodeURIComponent(typed)}`);
    for (const typed of ['ndapewa_s', '@Ndapewa_S', ' NDAPEWA_S ']) expect((await find(typed)).body.id).toBe(other.id);
    for (const typed of ['ndapewa', '@', 'ndapewa%', '\0']) expect((await find(typed)).status).toBe(404);
    expect((await server.visitor.get('/profiles/ndapewa_s')).status).toBe(401);
  });

  test('through a block, both see a name and no content', async () => {
    const [blocker, blocked] = await pair();
    await insertBlock(ctx, blocker, blocked);
    for (const [viewer, other] of [
      [blocker, blocked],
      [blocked, blocker],
    ] as const) {
      await insertListing(ctx, other);
      const { id, handle, displayName } = other;
      const expected = { id, handle, displayName, blockedByMe: viewer === blocker };
      expect((await viewer.get(`/users/${id}`)).body).toEqual(expected);
      expect(await shelf(viewer, other, 'active')).toEqual([]);
    }
  });

  test.each(['suspended', 'deleted'] as const)('a %s student has no profile, posts or listings', async (status) => {
    const [me, other] = await pair();
    await insertListing(ctx, other);
    await setStatus(other, status);
    for (const part of PARTS) expect((await me.get(`/users/${other.id}${part}`)).status).toBe(404);
    expect((await me.get(`/profiles/${other.handle}`)).status).toBe(404);
  });

  test('nor has an unknown id or an account with no profile, while a student with nothing has empty lists', async () => {
    const [me, other] = await pair();
    for (const part of PARTS) {
      for (const id of [randomUUID(), (await server.account()).id])
        expect((await me.get(`/users/${id}${part}`)).status).toBe(404);
      expect((await me.get(`/users/${other.id}${part}`)).status).toBe(200);
    }
  });
});

describe('listings', () => {
  test('reserved ones stay under Active, and sold ones move to Sold', async () => {
    const [me, seller] = await pair();
    for (const status of ['active', 'reserved', 'sold', 'deleted'] as const)
      await insertListing(ctx, seller, { status });
    expect(await shelf(me, seller, 'active')).toMatchObject([{ status: 'reserved' }, { status: 'active' }]);
    expect(await shelf(me, seller, 'sold')).toMatchObject([{ status: 'sold' }]);
    expect(await me.all(`/users/${seller.id}/listings`)).toHaveLength(3);
    expect((await me.get(`/users/${seller.id}/listings?status=deleted`)).status).toBe(422);
  });

  test('45 that share a time page with no repeat or gap', async () => {
    const [me, seller] = await pair();
    const createdAt = ctx.clock.now();
    for (let number = 0; number < 45; number++) await insertListing(ctx, seller, { createdAt });
    const ids = (await shelf(me, seller, 'active')).map(({ id }) => id);
    expect([ids.length, new Set(ids).size]).toEqual([45, 45]);
  });

  test('a hidden one is a stub for its seller, and absent for others', async () => {
    const [me, seller] = await pair();
    const { id } = await insertListing(ctx, seller, { hidden: true });
    expect(await shelf(seller, seller, 'active')).toEqual([{ id, status: 'hidden', removed: true }]);
    expect(await shelf(me, seller, 'active')).toEqual([]);
  });

  test('only the seller sees who saved and asked, counting students they can see and chats with a message', async () => {
    const seller = await server.student();
    const [unread, answered] = await pair();
    const [blocked, suspended] = await pair();
    const silent = await server.student();
    await insertListing(ctx, seller);
    const listing = await insertListing(ctx, seller);
    for (const student of [seller, unread, silent, blocked, suspended])
      await student.put(`/me/saved/listing/${listing.id}`);
    for (const buyer of [unread, blocked, suspended])
      await insertEnquiry(ctx, listing, buyer, { messages: 3, unreadBySeller: 3 });
    await insertEnquiry(ctx, listing, answered, { messages: 2, unreadByBuyer: 1 });
    await insertEnquiry(ctx, listing, silent, { messages: 0 });
    await insertBlock(ctx, seller, blocked);
    await setStatus(suspended, 'suspended');

    expect(await shelf(seller, seller, 'active')).toMatchObject([
      { interest: { savedBy: 2, asking: 2, unread: 1 } },
      { interest: { savedBy: 0, asking: 0, unread: 0 } },
    ]);
    expect((await shelf(unread, seller, 'active'))[0]).not.toHaveProperty('interest');
  });
});

test('Buying lists what was asked about, with its present status and its chat', async () => {
  const [me, seller] = await pair();
  const blocker = await server.student();
  const reserved = await insertListing(ctx, seller, { status: 'reserved' });
  const hidden = await insertListing(ctx, seller, { hidden: true });
  const deleted = await insertListing(ctx, seller, { status: 'deleted' });
  const chatId = await insertEnquiry(ctx, reserved, me, { unreadByBuyer: 2 });
  await insertEnquiry(ctx, hidden, me);
  await insertEnquiry(ctx, deleted, me);
  await insertEnquiry(ctx, await insertListing(ctx, seller), me, { messages: 0 });
  await insertEnquiry(ctx, await insertListing(ctx, me), seller);
  await insertEnquiry(ctx, await insertListing(ctx, blocker), me);
  await insertBlock(ctx, blocker, me);

  const chat = { chatId: expect.any(String), unreadCount: 0, lastMessageAt: expect.any(String) };
  expect(await me.all<AskedListing>('/me/buying', 2)).toEqual([
    { ...chat, id: deleted.id, unavailable: 'deleted' },
    { ...chat, id: hidden.id, unavailable: 'hidden' },
    expect.objectContaining({ id: reserved.id, status: 'reserved', chatId, unreadCount: 2 }),
  ]);
  expect((await me.get<OpenProfile>(`/users/${me.id}`)).body.counts.buying).toBe(3);
});
