import type { Page } from '@student-social/contract/common';
import type { SavedType } from '@student-social/contract/enums';
import type { FormerPlace, SavedCounts, SavedItem, SavedMark } from '@student-social/contract/saved';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { v7 as newId } from 'uuid';
import { describe, expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock, insertEvent, insertListing, insertPost } from '../../testing/rows.ts';
import type { TestStudent } from '../../testing/server.ts';
import { events, listings, posts, savedItems, users } from '../db/schema/index.ts';

const server = await serverForFile();
const { ctx } = server;
const DAY = 86_400_000;
const daysAgo = (days: number) => new Date(ctx.clock.now().getTime() - days * DAY);

const pair = () => Promise.all([server.student(), server.student()]);
const savedOf = (student: TestStudent, query = '', limit = 20) => student.all<SavedItem>(`/me/saved${query}`, limit);
const idsOf = async (student: TestStudent, query = '', limit = 20) =>
  (await savedOf(student, query, limit)).map((item) => item.targetId);
const countsOf = async (student: TestStudent, query = '') =>
  (await student.get<SavedCounts>(`/me/saved/counts${query}`)).body;

async function save(student: TestStudent, type: SavedType, { id }: { id: string }) {
  expect((await student.put(`/me/saved/${type}/${id}`)).status).toBe(200);
  return id;
}

/** Saves a listing, an event and a post that all hold the word. */
async function saveOneOfEach(student: TestStudent, owner: TestStudent, word = 'Secret') {
  const listing = await save(student, 'listing', await insertListing(ctx, owner, { title: `${word} listing` }));
  const event = await save(student, 'event', await insertEvent(ctx, owner, { title: `${word} event` }));
  const post = await save(student, 'post', await insertPost(ctx, owner, { text: word, createdAt: daysAgo(30) }));
  return { listing, event, post };
}

describe('order', () => {
  test("a month-old post saved after today's comes first", async () => {
    const [me, other] = await pair();
    const today = await save(me, 'post', await insertPost(ctx, other));
    const old = await save(me, 'post', await insertPost(ctx, other, { createdAt: daysAgo(30) }));
    expect(await idsOf(me)).toEqual([old, today]);
  });

  test('kinds are merged by the time of saving, and each can be listed alone', async () => {
    const [me, other] = await pair();
    const { listing, event, post } = await saveOneOfEach(me, other);
    expect(await savedOf(me)).toMatchObject([
      { targetType: 'post', targetId: post, text: 'Secret', saved: true },
      { targetType: 'event', targetId: event, title: 'Secret event' },
      { targetType: 'listing', targetId: listing, title: 'Secret listing' },
    ]);
    expect(await idsOf(me, '?targetType=event')).toEqual([event]);
    expect(await countsOf(me)).toEqual({ post: 1, event: 1, listing: 1 });
    expect(await idsOf(other)).toEqual([]);
  });

  test('45 saves page in save order, with an old post ending the first page', async () => {
    const [me, other] = await pair();
    const expected: string[] = [];
    for (let number = 0; number < 45; number++) {
      const createdAt = daysAgo(number % 2 === 1 ? 100 + number : 0);
      expected.unshift(await save(me, 'post', await insertPost(ctx, other, { createdAt })));
    }
    expect(await idsOf(me)).toEqual(expected);
  });

  test('any page size gives the same list when saves share a time', async () => {
    const me = await server.student();
    const rows = Array.from({ length: 30 }, (_, index) => ({
      userId: me.id,
      targetType: 'post' as const,
      targetId: newId(),
      ownerId: newId(),
      savedAt: new Date(Date.UTC(2026, 0, 1 + (index % 3))),
    }));
    await ctx.db.insert(savedItems).values(rows);
    const whole = await idsOf(me, '', 50);
    expect(new Set(whole).size).toBe(30);
    const samePages = async (limit: number) => void expect(await idsOf(me, '', limit)).toEqual(whole);
    await fc.assert(fc.asyncProperty(fc.integer({ min: 1, max: 31 }), samePages), { seed: 5, numRuns: 8 });
  });

  test('saving and unsaving between pages cause no repeat or gap', async () => {
    const [me, other] = await pair();
    const { listing, event } = await saveOneOfEach(me, other);
    const first = await me.get<Page<SavedItem>>('/me/saved?limit=2');
    await me.delete(`/me/saved/event/${event}`);
    await save(me, 'post', await insertPost(ctx, other));
    const second = await me.get<Page<SavedItem>>(`/me/saved?limit=2&cursor=${first.body.nextCursor}`);
    expect(second.body).toMatchObject({ items: [{ targetId: listing }], nextCursor: null });
  });
});

describe('saving and unsaving', () => {
  test('repeats, even at once, keep the first time and price', async () => {
    const [me, other] = await pair();
    const { id } = await insertListing(ctx, other, { priceCents: 90_000 });
    const put = async () => (await me.put<SavedMark>(`/me/saved/listing/${id}`)).body;
    const [first, ...rest] = await Promise.all([put(), put(), put()]);
    await ctx.db.update(listings).set({ priceCents: 70_000 }).where(eq(listings.id, id));
    expect([...rest, await put()]).toEqual([first, first, first]);
    expect(await savedOf(me)).toMatchObject([{ priceNad: 700, savedPriceNad: 900 }]);
  });

  test('Undo restores the place and the saved price', async () => {
    const [me, other] = await pair();
    const { listing, event, post } = await saveOneOfEach(me, other);
    await ctx.db.update(listings).set({ priceCents: 15_050 }).where(eq(listings.id, listing));
    const path = `/me/saved/listing/${listing}`;
    const { undo } = (await me.delete<{ undo: FormerPlace }>(path)).body;
    expect(await idsOf(me)).toEqual([post, event]);
    expect((await me.delete(path)).body).toEqual({ undo: null });

    expect((await me.post(`${path}/restore`, undo)).status).toBe(204);
    expect(await savedOf(me)).toMatchObject([{}, {}, { id: listing, priceNad: 150.5, savedPriceNad: 250 }]);
  });

  test.each(['2999-01-01T00:00:00Z', '0000-01-01T00:00:00Z', 'yesterday'])('Undo to %s is refused', async (savedAt) => {
    const me = await server.student();
    const { id } = await insertPost(ctx, me);
    const { status, body } = await me.post(`/me/saved/post/${id}/restore`, { savedAt, savedPriceNad: null });
    expect([status, Object.keys(body.error?.fields ?? {})]).toEqual([422, ['savedAt']]);
  });

  test('only what the student can see is saved, and only as its own type', async () => {
    const [me, other] = await pair();
    const blocker = await server.student();
    await insertBlock(ctx, blocker, me);
    const unseen = [
      `post/${newId()}`,
      `post/${(await insertListing(ctx, other)).id}`,
      `post/${(await insertPost(ctx, other, { status: 'deleted' })).id}`,
      `listing/${(await insertListing(ctx, other, { hidden: true })).id}`,
      `event/${(await insertEvent(ctx, blocker)).id}`,
    ];
    for (const target of unseen) expect((await me.put(`/me/saved/${target}`)).status).toBe(404);
    expect((await me.put(`/me/saved/story/${newId()}`)).body.error?.fields).toHaveProperty('targetType');
    expect((await server.visitor.get('/me/saved')).status).toBe(401);
    expect(await idsOf(me)).toEqual([]);
  });
});

describe('what becomes of saved things', () => {
  test('they show their present state', async () => {
    const [me, other] = await pair();
    const { listing, event } = await saveOneOfEach(me, other);
    await save(me, 'event', await insertEvent(ctx, other, { startsAt: daysAgo(2) }));
    await ctx.db.update(listings).set({ status: 'sold' }).where(eq(listings.id, listing));
    await ctx.db.update(events).set({ cancelled: true }).where(eq(events.id, event));
    expect(await savedOf(me)).toMatchObject(['ended', 'visible', 'cancelled', 'sold'].map((status) => ({ status })));
  });

  type Saves = Awaited<ReturnType<typeof saveOneOfEach>>;
  const fates: [string, string, (saves: Saves, owner: TestStudent) => Promise<unknown>[]][] = [
    [
      'hidden by a moderator',
      'hidden',
      ({ post, event, listing }) => [
        ctx.db.update(posts).set({ status: 'hidden' }).where(eq(posts.id, post)),
        ctx.db.update(events).set({ hidden: true }).where(eq(events.id, event)),
        ctx.db.update(listings).set({ hidden: true }).where(eq(listings.id, listing)),
      ],
    ],
    [
      'deleted or erased',
      'deleted',
      ({ post, event, listing }) => [
        ctx.db.update(posts).set({ status: 'deleted' }).where(eq(posts.id, post)),
        ctx.db.delete(events).where(eq(events.id, event)),
        ctx.db.update(listings).set({ status: 'deleted' }).where(eq(listings.id, listing)),
      ],
    ],
    [
      'by a suspended student',
      'deleted',
      (_, owner) => [ctx.db.update(users).set({ status: 'suspended' }).where(eq(users.id, owner.id))],
    ],
  ];

  test.each(fates)('what is %s leaves a bare placeholder that can be removed', async (_, unavailable, befall) => {
    const [me, other] = await pair();
    await insertBlock(ctx, me, await server.student());
    const saves = await saveOneOfEach(me, other);
    await Promise.all(befall(saves, other));

    const items = await savedOf(me);
    expect(items).toEqual(
      (['post', 'event', 'listing'] as const).map((targetType) => ({
        id: saves[targetType],
        targetType,
        targetId: saves[targetType],
        savedAt: expect.any(String),
        savedPriceNad: null,
        saved: true,
        unavailable,
      })),
    );
    expect(await idsOf(me, '?q=secret')).toEqual([]);
    expect(await countsOf(me, '?q=secret')).toEqual({ post: 0, event: 0, listing: 0 });

    for (const { targetType, targetId } of items) await me.delete(`/me/saved/${targetType}/${targetId}`);
    expect(await idsOf(me)).toEqual([]);
  });

  test.each(['by', 'of'])('a block %s the saver takes the items out before paging', async (direction) => {
    const [me, other] = await pair();
    const kept = await save(me, 'post', await insertPost(ctx, await server.student(), { text: 'Secret too' }));
    await saveOneOfEach(me, other);
    await (direction === 'by' ? insertBlock(ctx, me, other) : insertBlock(ctx, other, me));

    expect((await me.get('/me/saved?limit=1')).body).toMatchObject({ items: [{ id: kept }], nextCursor: null });
    expect(await idsOf(me, '?q=secret')).toEqual([kept]);
    expect(await countsOf(me)).toEqual({ post: 1, event: 0, listing: 0 });
  });
});

test('search matches word beginnings across kinds, however they are typed', async () => {
  const [me, other] = await pair();
  const { listing, event, post } = await saveOneOfEach(me, other, 'ǁKaras');
  await saveOneOfEach(me, other, 'Oshana');
  const search = (typed: string) => `?q=${encodeURIComponent(typed)}`;

  expect(await idsOf(me, search('  //KAR '))).toEqual([post, event, listing]);
  expect(await idsOf(me, search('list karas'))).toEqual([listing]);
  expect(await countsOf(me, search('karas'))).toEqual({ post: 1, event: 1, listing: 1 });
  expect(await idsOf(me, search("&:*'%"))).toHaveLength(6);
});
