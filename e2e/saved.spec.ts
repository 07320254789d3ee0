import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { events, listings, posts } from '../backend/src/db/schema/index.ts';
import { insertEvent, insertListing, insertPost } from '../backend/testing/rows.ts';
import { button, expect, postCards, shown, test, textOn } from './support/fixtures.ts';
import { listingRow, tab } from './support/profile.ts';

/** The matching texts from top to bottom. A recycling list keeps its cells in any order. */
function inOrder(page: Page, texts: RegExp): Promise<(string | null)[]> {
  return textOn(page, texts).evaluateAll((found) =>
    found.sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y).map((text) => text.textContent),
  );
}

test('Saved filters, searches, undoes, and follows what becomes of its items', async ({ server, open }) => {
  const { ctx } = server;
  const [me, other] = [await server.student(), await server.student()];
  const listing = await insertListing(ctx, other, { title: 'Laptop bag', priceCents: 90_000 });
  const event = await insertEvent(ctx, other, { title: 'Career fair' });
  const post = await insertPost(ctx, other, { text: 'Exam timetable' });
  for (const target of [`event/${event.id}`, `listing/${listing.id}`, `post/${post.id}`])
    await me.put(`/me/saved/${target}`);
  await ctx.db.update(listings).set({ priceCents: 70_000 }).where(eq(listings.id, listing.id));

  const page = await open(me, '/profile?tab=saved', { viewport: { width: 390, height: 1400 } });
  const listed = () => inOrder(page, /^(Laptop bag|Career fair|Exam timetable)$/);
  const all = ['Exam timetable', 'Laptop bag', 'Career fair'];
  await expect.poll(listed).toEqual(all);

  await button(page, 'Events (1)').click();
  await expect.poll(listed).toEqual(['Career fair']);
  await page.getByRole('textbox', { name: 'Search saved' }).fill(' LAPT');
  await expect(button(page, 'Events (0)')).toBeVisible();
  await button(page, 'All (1)').click();
  await expect.poll(listed).toEqual(['Laptop bag']);
  await button(page, 'Clear search').click();
  await expect.poll(listed).toEqual(all);

  const row = listingRow(page, 'Laptop bag');
  await button(row, 'Unsave').click();
  await expect(row).toHaveCount(0);
  await Promise.all([page.waitForResponse('**/restore'), button(page, 'Undo').click()]);
  await page.reload();
  await expect.poll(listed).toEqual(all);
  await expect(row).toContainText('Was N$ 900');

  await row.getByRole('link').click();
  await expect(page).toHaveURL(`/listings/${listing.id}`);
  await button(page, 'Unsave').click();
  await expect(textOn(page, 'Removed from Saved')).toBeVisible();
  await ctx.db.update(posts).set({ status: 'hidden' }).where(eq(posts.id, post.id));
  await ctx.db.update(events).set({ cancelled: true }).where(eq(events.id, event.id));
  await button(page, 'Back').click();
  await expect(textOn(page, 'Content removed')).toBeVisible();
  await expect(textOn(page, 'Cancelled')).toBeVisible();
  expect(await listed()).toEqual(['Career fair']);

  await button(shown(page.getByTestId('removed-card')), 'Unsave').click();
  await expect(button(page, 'All (1)')).toBeVisible();
  await expect(textOn(page, 'Content removed')).toHaveCount(0);
});

test('what was saved from the feed opens offline, where a change rolls back', async ({ server, open }) => {
  const [me, other] = [await server.student(), await server.student()];
  await me.put(`/me/saved/listing/${(await insertListing(server.ctx, other, { title: 'Laptop bag' })).id}`);
  await insertPost(server.ctx, other, { text: 'Exam timetable' });
  const page = await open(me);
  const card = postCards(page, 'Exam timetable');
  await button(card, 'Save').click();
  await expect(button(card, 'Unsave')).toBeVisible();
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('Laptop bag');

  await page.route('**/api/v1/**', (route) => route.abort());
  await page.goto('/profile?tab=saved');
  await expect(textOn(page, "You're offline")).toBeVisible();
  await expect(card).toBeVisible();
  await button(page, /^Listings/).click();
  await expect(card).toHaveCount(0);
  await expect(listingRow(page, 'Laptop bag')).toBeVisible();

  await button(page, /^Posts/).click();
  await button(card, 'Unsave').click();
  await expect(textOn(page, /^Still saved/)).toBeVisible();
  await expect(button(card, 'Unsave')).toBeVisible();

  await page.unrouteAll();
  await expect(button(page, 'All (2)')).toBeVisible();
  await button(card, 'Unsave').click();
  await expect(textOn(page, 'No saved posts')).toBeVisible();
  await tab(page, 'Home').click();
  await expect(button(card, 'Save')).toBeVisible();
});
