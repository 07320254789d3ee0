import type { Page } from '@student-social/contract/common';
import type { Listing } from '@student-social/contract/listings';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock, insertListing } from '../../testing/rows.ts';
import { listings, users } from '../db/schema/index.ts';

const server = await serverForFile();
const { ctx } = server;
const seller = await server.student();
const buyer = await server.student();

beforeEach(async () => void (await ctx.db.delete(listings)));

async function titlesFor(query: Record<string, string>, viewer = buyer): Promise<string[]> {
  const found = await viewer.all<Listing>(`/listings?${new URLSearchParams(query)}`);
  return found.map(({ title }) => title).sort();
}

test('45 listings with one time page as 45, while others arrive and leave', async () => {
  const createdAt = new Date('2027-01-05T10:00:00Z');
  const ids: string[] = [];
  for (let count = 0; count < 45; count++) ids.unshift((await insertListing(ctx, seller, { createdAt })).id);
  for (const limit of [1, 7, 45])
    expect((await buyer.all<Listing>('/listings', limit)).map(({ id }) => id)).toEqual(ids);

  const { body: first } = await buyer.get<Page<Listing>>('/listings');
  await insertListing(ctx, seller, { createdAt });
  await seller.delete(`/listings/${ids[19]}`);
  const { body: rest } = await buyer.get<Page<Listing>>(`/listings?limit=50&cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map(({ id }) => id)).toEqual(ids);
});

test('search matches the beginnings of words in title and description, however they are typed', async () => {
  await insertListing(ctx, seller, { title: 'Calculus textbook', description: 'Collect at the café' });
  await insertListing(ctx, seller, { title: 'Casio calculator', description: 'From ǁKaras' });

  expect(await titlesFor({ q: ' CALC ' })).toEqual(['Calculus textbook', 'Casio calculator']);
  expect(await titlesFor({ q: 'cafe calc' })).toEqual(['Calculus textbook']);
  expect(await titlesFor({ q: '//karas' })).toEqual(['Casio calculator']);
  expect(await titlesFor({ q: "casio & (calc:*) '" })).toEqual(['Casio calculator']);
  expect(await titlesFor({ q: 'book' })).toEqual([]);
});

test('category, place, price and condition narrow the grid, alone and together', async () => {
  await insertListing(ctx, seller, { title: 'Book', priceCents: 0 });
  await insertListing(ctx, seller, {
    title: 'Laptop',
    category: 'laptops',
    condition: 'like_new',
    priceCents: 150_050,
  });
  await insertListing(ctx, seller, { title: 'Room', category: 'rooms', campusId: 'unam-rundu', priceCents: 250_000 });

  expect(await titlesFor({ category: 'rooms' })).toEqual(['Room']);
  expect(await titlesFor({ condition: 'like_new' })).toEqual(['Laptop']);
  expect(await titlesFor({ campusId: 'unam-main' })).toEqual(['Book', 'Laptop']);
  expect(await titlesFor({ town: 'rundu' })).toEqual(['Room']);
  expect(await titlesFor({ maxPrice: '0' })).toEqual(['Book']);
  expect(await titlesFor({ minPrice: '1500.5', maxPrice: 'N$ 1 500,50' })).toEqual(['Laptop']);
  expect(await titlesFor({ minPrice: '', maxPrice: '99999999999999' })).toHaveLength(3);
  expect(await titlesFor({ institution: 'UNAM', condition: 'good', minPrice: '1', q: 'ro' })).toEqual(['Room']);
});

test.each([
  ['minPrice=cheap', 'minPrice'],
  ['minPrice=500&maxPrice=100', 'maxPrice'],
  ['category=cars', 'category'],
  ['cursor=nonsense', 'cursor'],
])('%s is refused by name', async (query, field) => {
  const { status, body } = await buyer.get(`/listings?${query}`);
  expect([status, Object.keys(body.error?.fields ?? {})]).toEqual([422, [field]]);
});

test('the grid holds only active and reserved listings', async () => {
  for (const status of ['active', 'reserved', 'sold', 'deleted'] as const)
    await insertListing(ctx, seller, { title: status, status });
  expect(await titlesFor({})).toEqual(['active', 'reserved']);
});

test('a hidden listing leaves the grid, and is a stub for all but moderators', async () => {
  const { id } = await insertListing(ctx, seller, { title: 'Exam answers', hidden: true });
  expect(await titlesFor({ q: 'exam' })).toEqual([]);
  for (const student of [buyer, seller])
    expect((await student.get(`/listings/${id}`)).body).toEqual({ id, status: 'hidden', removed: true });
  const moderator = await server.moderator();
  expect((await moderator.get(`/listings/${id}`)).body).toMatchObject({ title: 'Exam answers', status: 'hidden' });
});

test('a block either way, a suspension and a deleted account take a listing out of reach', async () => {
  const viewer = await server.student();
  const [blocker, blocked, suspended, deleted] = [
    await server.student(),
    await server.student(),
    await server.student(),
    await server.student(),
  ];
  await insertBlock(ctx, blocker, viewer);
  await insertBlock(ctx, viewer, blocked);
  await ctx.db.update(users).set({ status: 'suspended' }).where(eq(users.id, suspended.id));
  await ctx.db.update(users).set({ status: 'deleted' }).where(eq(users.id, deleted.id));

  for (const student of [blocker, blocked, suspended, deleted]) {
    const { id } = await insertListing(ctx, student);
    expect((await viewer.get(`/listings/${id}`)).status).toBe(404);
  }
  expect(await titlesFor({}, viewer)).toEqual([]);
  expect(await titlesFor({})).toHaveLength(2);
  expect((await server.visitor.get('/listings')).status).toBe(401);
});
