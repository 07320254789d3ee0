import type { Listing } from '@student-social/contract/listings';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import type { Answer } from '../../testing/client.ts';
import { uploadImage } from '../../testing/media.ts';
import { serverForFile } from '../../testing/per-file.ts';
import { insertListing } from '../../testing/rows.ts';
import type { TestStudent } from '../../testing/server.ts';
import { listings } from '../db/schema/index.ts';

const server = await serverForFile();
const { ctx } = server;

const BOOK = {
  title: 'Calculus textbook',
  category: 'textbooks',
  priceNad: 150.5,
  condition: 'good',
  description: 'No notes',
};

async function photoOf(seller: TestStudent): Promise<string> {
  return (await uploadImage(seller, 'listing', { width: 32, height: 32 })).path;
}

async function list(seller: TestStudent, given: object = {}): Promise<Answer<Listing>> {
  return seller.post<Listing>('/listings', { ...BOOK, photos: [await photoOf(seller)], ...given });
}

test("a listing is stored to the cent, at the seller's campus, with its photos in order", async () => {
  const seller = await server.student({ campusId: 'unam-rundu' });
  const photos = [await photoOf(seller), await photoOf(seller)].reverse();
  const { status, body } = await list(seller, { title: '  Calculus \n textbook ', priceNad: 19.99, photos });

  expect(status).toBe(201);
  expect(body).toMatchObject({
    ...BOOK,
    priceNad: 19.99,
    campusId: 'unam-rundu',
    sellerId: seller.id,
    status: 'active',
  });
  expect(body.photos.map(({ path }) => path)).toEqual(photos);
});

test.each([
  [{ priceNad: 100_000.01 }, { priceNad: 'A price can be at most N$ 100,000' }],
  [{ priceNad: -1 }, { priceNad: "A price can't be below 0" }],
  [{ priceNad: 1.005 }, { priceNad: 'A price has at most two decimals' }],
  [{ title: 'ab' }, { title: 'The title needs at least 3 characters' }],
  [{ category: 'cars' }, { category: 'Choose a category' }],
  [{ photos: [] }, { photos: 'Add at least one photo' }],
  [{ photos: [...'1234567'] }, { photos: 'A listing can have at most 6 photos' }],
  [{ availableFrom: '2027-02-30' }, { availableFrom: 'Choose a whole date: day, month and year' }],
  [{ availableFrom: '0000-02-01' }, { availableFrom: 'Check the year: it must be from 2000 to 2100' }],
])('%j is refused beside its field', async (given, fields) => {
  const { status, body } = await list(await server.student(), given);
  expect([status, body.error?.fields]).toEqual([422, fields]);
});

test("another student's photo cannot be used", async () => {
  const { status, body } = await list(await server.student(), { photos: [await photoOf(await server.student())] });
  expect([status, Object.keys(body.error?.fields ?? {})]).toEqual([422, ['photos']]);
});

test('an edit keeps what it leaves out, and the rooms fields belong only to rooms', async () => {
  const seller = await server.student();
  const room = { category: 'rooms', isMonthlyRent: true, availableFrom: '2027-02-01' };
  const { body: before } = await list(seller, room);

  const { body: cheaper } = await seller.patch<Listing>(`/listings/${before.id}`, {
    priceNad: 99,
    title: 'Sunny backroom',
  });
  expect(cheaper).toEqual({ ...before, ...room, priceNad: 99, title: 'Sunny backroom', updatedAt: cheaper.updatedAt });
  expect(await seller.all('/listings?q=backroom notes')).toHaveLength(1);

  const { body: moved } = await seller.patch(`/listings/${before.id}`, { category: 'other' });
  expect(moved).toMatchObject({ isMonthlyRent: false, availableFrom: null });
});

test('a replaced photo, and those of a deleted listing, stop being served', async () => {
  const [seller, buyer] = [await server.student(), await server.student()];
  const [old, replacement] = [await photoOf(seller), await photoOf(seller)];
  const served = async (path: string): Promise<number> =>
    (await buyer.fetch(`/media/${path}`, { method: 'HEAD' })).status;
  const { body } = await list(seller, { photos: [old] });

  await seller.patch(`/listings/${body.id}`, { photos: [replacement] });
  expect([await served(old), await served(replacement)]).toEqual([404, 200]);
  expect((await seller.delete(`/listings/${body.id}`)).status).toBe(204);
  expect([await served(replacement), (await seller.get(`/listings/${body.id}`)).status]).toEqual([404, 404]);
});

test.each([
  ['active', 'reserved', 200],
  ['reserved', 'active', 200],
  ['active', 'sold', 200],
  ['reserved', 'sold', 200],
  ['sold', 'sold', 200],
  ['sold', 'active', 409],
  ['sold', 'reserved', 409],
  ['active', 'hidden', 422],
  ['deleted', 'active', 404],
] as const)('from %s to %s answers %d', async (from, to, expected) => {
  const seller = await server.student();
  const { id } = await insertListing(ctx, seller, { status: from });
  const { status, body } = await seller.put<Listing>(`/listings/${id}/status`, { status: to });
  expect([status, body.status]).toEqual([expected, expected === 200 ? to : undefined]);
});

test('a sold or hidden listing cannot be edited, but can be deleted', async () => {
  const seller = await server.student();
  for (const given of [{ status: 'sold' as const }, { hidden: true }]) {
    const { id } = await insertListing(ctx, seller, given);
    expect((await seller.patch(`/listings/${id}`, { priceNad: 1 })).status).toBe(409);
    expect((await seller.delete(`/listings/${id}`)).status).toBe(204);
  }
});

test('a deleted listing keeps none of what its seller wrote', async () => {
  const seller = await server.student();
  const { id } = await insertListing(ctx, seller, { description: 'Call 081 000 0000' });
  await seller.delete(`/listings/${id}`);
  expect(await ctx.db.select().from(listings).where(eq(listings.id, id))).toMatchObject([
    { status: 'deleted', title: '', description: '', search: '', photos: [] },
  ]);
});

test('only the seller can change a listing', async () => {
  const { id } = await insertListing(ctx, await server.student());
  const other = await server.student();
  for (const { status, body } of [
    await other.patch(`/listings/${id}`, { priceNad: 1 }),
    await other.put(`/listings/${id}/status`, { status: 'sold' }),
    await other.delete(`/listings/${id}`),
  ])
    expect([status, body.error?.message]).toEqual([403, 'Only the seller can change this listing']);
  expect((await other.get(`/listings/${id}`)).body).toMatchObject({ priceNad: 250, status: 'active' });
});

test("a listing's chats hear of a new price, a new status and its deletion", async () => {
  const [seller, buyer] = [await server.student(), await server.student()];
  const { id } = await insertListing(ctx, seller);
  const { body: chat } = await buyer.post<{ id: string }>('/chats', { userId: seller.id, listingId: id });
  const socket = await buyer.connect();

  for (const change of [
    () => seller.patch(`/listings/${id}`, { priceNad: 200 }),
    () => seller.put(`/listings/${id}/status`, { status: 'reserved' }),
    () => seller.delete(`/listings/${id}`),
  ]) {
    const heard = new Promise((resolve) => socket.once('chat:updated', resolve));
    await change();
    expect(await heard).toEqual({ chatId: chat.id });
  }
  socket.close();
});

test('10 listings a Namibian day: deleted ones count, retries and refusals do not', async () => {
  server.clock.set('2027-03-01T21:00:00Z');
  const seller = await server.student();
  const { body: first } = await list(seller, { clientId: 'first' });
  await list(seller, { photos: ['not/an-upload.webp'] });
  await insertListing(ctx, seller, { status: 'deleted' });

  const burst = await Promise.all(Array.from({ length: 10 }, () => list(seller)));
  expect(burst.map(({ status }) => status).sort()).toEqual([...Array(8).fill(201), 429, 429]);
  expect((await list(seller)).body.error).toMatchObject({
    code: 'daily_limit',
    message: expect.stringContaining('10 listings'),
  });
  expect((await list(seller, { clientId: 'first' })).body.id).toBe(first.id);

  server.clock.set('2027-03-01T22:00:00Z');
  expect((await list(seller)).status).toBe(201);
});
