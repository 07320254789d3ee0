import type { Page } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { listings, profiles, users } from '../backend/src/db/schema/index.ts';
import { insertListing, insertPost } from '../backend/testing/rows.ts';
import { NARROW } from './support/audit.ts';
import { button, expect, shown, test, textOn } from './support/fixtures.ts';
import { listingRow, tab } from './support/profile.ts';
import { scrollIntoSight } from './support/scrolling.ts';

const header = (page: Page) => shown(page.getByTestId('profile-header'));
const confirm = (page: Page, name: string) => button(page.getByRole('dialog'), name).click();

/** Leaves for Home and comes back, as a student does between one look and the next. */
async function returnToProfile(page: Page): Promise<void> {
  await tab(page, 'Home').click();
  await tab(page, 'Profile').click();
}

test('acceptance check 9: an item goes from listed to sold, as both profiles show', async ({ server, open }) => {
  const title = 'Calculus, 8th edition';
  const selma = await server.student({ displayName: 'Selma', handle: 'selma' });
  const ben = await server.student({ displayName: 'Ben', handle: 'ben' });
  await insertListing(server.ctx, await server.student(), { title: 'Desk lamp' });
  const { id } = await insertListing(server.ctx, selma, { title, priceCents: 90_000 });
  const seller = await open(selma, '/profile?tab=listings');
  const buyer = await open(ben, '/u/selma?tab=listings');
  const [selling, wanted] = [listingRow(seller, title), listingRow(buyer, title)];

  await test.step('listed', async () => {
    await expect(selling).toContainText('0 saved · 0 asking');
    await expect(button(seller, '1 on sale')).toBeVisible();
    await expect(wanted).toContainText('N$ 900');
    await expect(wanted).not.toContainText('asking');
  });

  await test.step('saved', async () => {
    await Promise.all([buyer.waitForResponse(`**/me/saved/listing/${id}`), button(wanted, 'Save').click()]);
    await button(buyer, 'Back').click();
    await tab(buyer, 'Profile').click();
    await tab(buyer, 'Saved').click();
    await expect(button(wanted, 'Unsave')).toBeVisible();
    await returnToProfile(seller);
    await expect(selling).toContainText('1 saved · 0 asking');
  });

  await test.step('cheaper', async () => {
    expect((await selma.patch(`/listings/${id}`, { priceNad: 700 })).status).toBe(200);
    await returnToProfile(buyer);
    await expect(wanted).toContainText('N$ 700Was N$ 900');
    await returnToProfile(seller);
    await expect(selling).toContainText('N$ 700');
  });

  await test.step('asked about', async () => {
    await wanted.getByRole('link').click();
    await button(buyer, 'Message seller').click();
    await buyer.getByRole('textbox', { name: 'Message' }).fill('Is it still there?');
    await button(buyer, 'Send').click();
    await expect(selling).toContainText('1 saved · 1 asking1 unread');

    await selling.getByRole('link', { name: /1 asking/ }).click();
    await expect(seller).toHaveURL(`/listings/${id}/chats`);
    await textOn(seller, 'Is it still there?').click();
    await seller.getByRole('textbox', { name: 'Message' }).fill('Yes, come by at two');
    await button(seller, 'Send').click();
    await expect(textOn(buyer, 'Yes, come by at two')).toBeVisible();
    for (const page of [seller, seller, buyer, buyer]) await button(page, 'Back').click();
    await expect(selling).not.toContainText('unread');

    await tab(buyer, 'Listings').click();
    await button(buyer, 'Buying (1)').click();
    await expect(wanted.getByRole('link', { name: /Chat with Selma/ })).toBeVisible();
  });

  await test.step('reserved', async () => {
    await button(selling, 'Mark reserved').click();
    await expect(button(selling, 'Make active')).toBeVisible();
    await expect(button(seller, 'Active (1)')).toBeVisible();
    await returnToProfile(buyer);
    await expect(wanted).toContainText('Reserved');
    await tab(buyer, 'Saved').click();
    await expect(wanted).toContainText('Was N$ 900Reserved');
  });

  await test.step('sold', async () => {
    await button(selling, 'Mark sold').click();
    await confirm(seller, 'Mark sold');
    await expect(textOn(seller, 'Nothing on sale')).toBeVisible();
    await button(seller, 'Sold (1)').click();
    await button(selling, 'Sell again').click();
    await expect(seller.getByRole('textbox', { name: 'Title' })).toHaveValue(title);

    await returnToProfile(buyer);
    await expect(wanted).toContainText('Sold');
    await tab(buyer, 'Listings').click();
    await expect(wanted).toContainText('Sold');

    await tab(buyer, 'Marketplace').click();
    await expect(textOn(buyer, 'Desk lamp')).toBeVisible();
    await expect(textOn(buyer, title)).toHaveCount(0);
    await buyer.goto('/u/selma');
    await button(buyer, '1 sold').click();
    await expect(wanted).toContainText('Sold');
  });
});

test('the header scrolls away, the tabs stay, and each tab keeps its place', async ({ server, open }) => {
  const { db } = server.ctx;
  const me = await server.student();
  for (let number = 45; number > 0; number--) {
    await insertPost(server.ctx, me, { text: `Post ${number}` });
    await insertListing(server.ctx, me, { title: `Item ${number}.` });
  }
  const page = await open(me, '/profile');
  await expect(button(page, '45 posts')).toBeVisible();

  await tab(page, 'Listings').focus();
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/profile?tab=listings');
  await expect(tab(page, 'Listings')).toBeFocused();
  await expect(button(page, 'Edit profile')).toBeInViewport();

  await tab(page, 'Posts').click();
  const post = textOn(page, /^Post 30$/);
  await scrollIntoSight(page, post);
  await expect(header(page)).not.toBeInViewport();
  const postPlace = await post.boundingBox();

  await tab(page, 'Saved').click();
  await expect(textOn(page, 'Nothing saved yet')).toBeInViewport();
  await expect(header(page)).not.toBeInViewport();

  await tab(page, 'Listings').click();
  await expect(button(page, 'Active (45)')).toBeInViewport();
  const item = listingRow(page, 'Item 25.');
  await scrollIntoSight(page, item);
  const itemPlace = await item.boundingBox();

  await tab(page, 'Posts').click();
  await expect.poll(() => post.boundingBox()).toEqual(postPlace);
  await tab(page, 'Listings').click();
  await expect.poll(() => item.boundingBox()).toEqual(itemPlace);

  await test.step('a list of several pages is read again on return, once it has aged', async () => {
    await db.update(listings).set({ priceCents: 99_900 }).where(eq(listings.title, 'Item 25.'));
    await page.clock.setSystemTime(Date.now() + 10 * 60_000);
    await returnToProfile(page);
    await expect(item).toContainText('N$ 999');
  });

  await tab(page, 'Profile').click();
  await expect(button(page, 'Edit profile')).toBeInViewport();
  await page.reload();
  await expect(tab(page, 'Listings')).toHaveAttribute('aria-selected', 'true');
});

test('on a small phone, choosing a list slides the header away to show it', async ({ server, open }) => {
  const me = await server.student();
  await insertListing(server.ctx, me, { title: 'Desk lamp' });
  const page = await open(me, '/profile', { viewport: NARROW });
  await button(page, '1 on sale').click();
  await expect(button(page, 'Mark sold')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Edit profile')).not.toBeInViewport();
});

test("another student's profile opens by link, and closes through a block", async ({ server, open }) => {
  const { db } = server.ctx;
  const me = await server.student({ displayName: 'Ben', handle: 'ben' });
  const selma = await server.student({ displayName: 'Selma ǁKaras', handle: 'selma' });
  await db.update(profiles).set({ bio: 'Netball on <b>Tuesdays</b>' }).where(eq(profiles.id, selma.id));
  await db
    .update(users)
    .set({ studentEmail: 'selma@students.unam.na', createdAt: new Date('2026-02-10') })
    .where(eq(users.id, selma.id));
  await insertPost(server.ctx, selma, { text: 'Hello from Selma' });
  await insertPost(server.ctx, me, { text: 'Hello from Ben' });

  const page = await open(me, '/u/@Selma?tab=saved', { permissions: ['clipboard-read', 'clipboard-write'] });
  const facts = ['Verified student', 'UNAM · Main', 'Nursing · Year 2', 'Joined February 2026', '<b>Tuesdays</b>'];
  for (const fact of facts) await expect(header(page)).toContainText(fact);
  await expect(page.getByRole('tab')).toHaveText(['Posts', 'Listings']);
  await expect(textOn(page, 'Hello from Selma')).toBeVisible();

  await button(page, 'Share profile').click();
  await expect(textOn(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(`${server.url}/u/selma`);

  await button(page, 'Profile options').click();
  await button(page, 'Block').click();
  await confirm(page, 'Block');
  await expect(textOn(page, 'You blocked this student')).toBeVisible();
  await expect(textOn(page, /Hello from|Tuesdays/)).toHaveCount(0);

  const blocked = await open(selma, '/u/ben');
  await expect(header(blocked)).toContainText('Ben');
  await expect(textOn(blocked, /Hello from|block/i)).toHaveCount(0);

  await button(page, 'Unblock').click();
  await button(page, 'Message').click();
  await expect(page).toHaveURL(/\/chats\/.+/);

  await page.goto('/u/nobody');
  await expect(textOn(page, "This profile isn't available")).toBeVisible();
});
