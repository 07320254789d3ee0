import type { Chat } from '@student-social/contract/chats';
import { CANNOT_MESSAGE } from '@student-social/contract/errors';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { chatBetween, heard, say, sendOn } from '../../testing/chats.ts';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock, insertListing } from '../../testing/rows.ts';
import { chats, listings, profiles, users } from '../db/schema/index.ts';
import { announceListingChange } from './announce.ts';

const server = await serverForFile();
const { ctx } = server;
const pair = () => Promise.all([server.student(), server.student()]);
const changeListing = (id: string, fields: Partial<typeof listings.$inferInsert>) =>
  ctx.db.update(listings).set(fields).where(eq(listings.id, id));

test('two students who open a chat at once get the same one', async () => {
  for (let round = 0; round < 5; round++) {
    const [a, b] = await pair();
    const opened = await Promise.all([a, b, a, b, a, b].map((who) => chatBetween(who, who === a ? b : a)));
    expect(new Set(opened.map(({ id }) => id)).size).toBe(1);
    expect(await a.all('/chats')).toHaveLength(1);
    expect(await b.all('/chats')).toHaveLength(1);
  }
});

test('a pair has one chat per listing and one general chat', async () => {
  const [buyer, seller] = await pair();
  const [book, lamp] = [await insertListing(ctx, seller, { title: 'Book' }), await insertListing(ctx, seller)];
  const first = await buyer.post<Chat>('/chats', { userId: seller.id, listingId: book.id });
  const again = await buyer.post<Chat>('/chats', { userId: seller.id.toUpperCase(), listingId: book.id });
  expect([first.status, again.status, again.body.id]).toEqual([201, 200, first.body.id]);
  expect(first.body.listing).toMatchObject({ title: 'Book', priceNad: 250, status: 'active' });
  expect((await chatBetween(seller, buyer, book.id)).id).toBe(first.body.id);

  await chatBetween(buyer, seller, lamp.id);
  await chatBetween(buyer, seller);
  expect(await buyer.all('/chats')).toHaveLength(3);
  expect(await buyer.all(`/chats?listingId=${book.id}`)).toMatchObject([{ id: first.body.id }]);
});

test('the other student sees a chat only once it has a message', async () => {
  const [a, b] = await pair();
  const { id } = await chatBetween(a, b);
  expect(await b.all('/chats')).toEqual([]);
  await say(a, id, 'Hello');
  expect(await b.all('/chats')).toMatchObject([
    { id, unreadCount: 1, other: { id: a.id }, lastMessage: { text: 'Hello' }, closed: null },
  ]);
});

test("a chat with yourself, with nobody, or about a third student's listing is refused", async () => {
  const [a, b] = await pair();
  const foreign = await insertListing(ctx, await server.student());
  const hidden = await insertListing(ctx, b, { hidden: true });
  const refusals = await Promise.all(
    [
      { userId: a.id },
      { userId: (await server.account()).id },
      { userId: 'someone' },
      { userId: b.id, listingId: foreign.id },
      { userId: b.id, listingId: hidden.id },
    ].map(async (body) => (await a.post('/chats', body)).status),
  );
  expect(refusals).toEqual([422, 404, 422, 422, 404]);
});

test('chats page by last message, with no repeat or gap when times tie', async () => {
  const me = await server.student();
  const ids: string[] = [];
  for (let count = 0; count < 7; count++) ids.push((await chatBetween(me, await server.student())).id);
  const lastMessageAt = ctx.clock.now();
  for (const id of ids) await ctx.db.update(chats).set({ lastMessageAt }).where(eq(chats.id, id));
  server.clock.advance(1000);
  await say(me, ids[2]!, 'To the top');

  const listed = (await me.all<Chat>('/chats', 2)).map(({ id }) => id);
  expect(listed).toEqual([ids[2], ...ids.filter((id) => id !== ids[2]).reverse()]);
});

test('a sold listing refuses new chats and makes its own read-only, but a general chat works', async () => {
  const [buyer, seller] = await pair();
  const listing = await insertListing(ctx, seller);
  const { id } = await chatBetween(buyer, seller, listing.id);
  const socket = await buyer.connect();
  const updates = heard(socket, 'chat:updated');
  await changeListing(listing.id, { status: 'sold' });
  await announceListingChange(ctx, listing.id);
  await expect.poll(() => updates).toEqual([{ chatId: id }]);

  expect(await chatBetween(buyer, seller, listing.id)).toMatchObject({ id, closed: 'sold' });
  expect((await sendOn(socket, id, 'Still there?')).error?.message).toMatch(/sold/);
  const late = await (await server.student()).post('/chats', { userId: seller.id, listingId: listing.id });
  expect(late.status).toBe(409);
  expect((await sendOn(socket, (await chatBetween(buyer, seller)).id, 'When do we meet?')).error).toBeUndefined();
});

test('a hidden or deleted listing leaves its chat, and none of its text', async () => {
  const [buyer, seller] = await pair();
  const listing = await insertListing(ctx, seller);
  const { id } = await chatBetween(buyer, seller, listing.id);

  await changeListing(listing.id, { hidden: true });
  expect((await buyer.get<Chat>(`/chats/${id}`)).body.listing).toEqual({
    id: listing.id,
    status: 'hidden',
    removed: true,
  });
  await changeListing(listing.id, { hidden: false, status: 'deleted' });
  expect(await buyer.all('/chats')).toMatchObject([{ id, listingId: listing.id, listing: null, closed: null }]);
});

test('a block stops new chats and messages both ways, and keeps the thread readable', async () => {
  const [seller, buyer] = await pair();
  const { id } = await chatBetween(buyer, seller, (await insertListing(ctx, seller)).id);
  await say(buyer, id, 'Before');
  await insertBlock(ctx, seller, buyer);

  for (const [who, other] of [[seller, buyer] as const, [buyer, seller] as const]) {
    expect((await who.post('/chats', { userId: other.id })).body.error?.message).toBe(CANNOT_MESSAGE);
    expect((await sendOn(await who.connect(), id, 'After')).error).toEqual({
      code: 'blocked',
      message: CANNOT_MESSAGE,
    });
    expect(await who.all(`/chats/${id}/messages`)).toMatchObject([{ text: 'Before' }]);
    expect(await who.all('/chats')).toMatchObject([{ closed: 'blocked', blockedByMe: who === seller }]);
  }
  expect((await buyer.get<Chat>(`/chats/${id}`)).body.listing).toBeNull();
});

test('a suspended student cannot be messaged, and a deleted one has no name', async () => {
  const [a, b] = await pair();
  const { id } = await chatBetween(b, a);
  await say(b, id, 'Bye');

  await ctx.db.update(users).set({ status: 'suspended' }).where(eq(users.id, b.id));
  expect((await sendOn(await a.connect(), id, 'Hello?')).error?.message).toBe(CANNOT_MESSAGE);

  const nameless = [{ other: null, closed: 'blocked', lastMessage: { text: 'Bye' } }];
  await ctx.db.update(users).set({ status: 'deleted' }).where(eq(users.id, b.id));
  expect(await a.all('/chats')).toMatchObject(nameless);
  await ctx.db.delete(profiles).where(eq(profiles.id, b.id));
  expect(await a.all('/chats')).toMatchObject(nameless);
});
