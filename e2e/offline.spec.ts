import type { Page } from '@playwright/test';
import { uploadImage } from '../backend/testing/media.ts';
import { insertListing, insertPost } from '../backend/testing/rows.ts';
import { startTestServer } from '../backend/testing/server.ts';
import { button, expect, shown, test as base, textOn } from './support/fixtures.ts';
import { Link } from './support/link.ts';

const test = base.extend<{ link: Link }>({
  async link({ server }, provide) {
    const link = new Link(server.url);
    await link.open();
    await provide(link);
    link.close();
  },
});

const banner = (page: Page) => textOn(page, "You're offline");
const tab = (page: Page, name: string) => page.getByRole('tab', { name });
const isStored = (page: Page, text: string) =>
  page.evaluate((wanted) => Object.values(localStorage).join().includes(wanted), text);
const keptPictures = (page: Page) => page.evaluate(async () => (await (await caches.open('pictures')).keys()).length);
const appIsKept = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');

test('acceptance check 12: offline, Home shows the cached posts with the banner', async ({ server, open, link }) => {
  const [student, other] = [await server.student(), await server.student({ displayName: 'Sample Seller' })];
  await other.post('/posts', { text: 'Read me offline', media: [(await uploadImage(other, 'post')).path] });
  const listing = await insertListing(server.ctx, other, { title: 'Offline lamp' });
  const kept = await insertListing(server.ctx, other, { title: 'Saved and sold', status: 'sold' });
  await student.put(`/me/saved/listing/${kept.id}`);
  await student.post('/chats', { userId: other.id, listingId: listing.id });

  const page = await open(student, '/', { baseURL: link.url, serviceWorkers: 'allow' });
  const lists = [
    ['Marketplace', 'Offline lamp'],
    ['Chats', 'Sample Seller'],
    ['Profile', `@${student.handle}`],
    ['Saved', 'Saved and sold'],
  ];
  async function readEveryList() {
    for (const [name, text] of lists) {
      await tab(page, name).click();
      await expect(textOn(page, text).first()).toBeVisible();
    }
    await tab(page, 'Home').click();
  }
  await appIsKept(page);
  await readEveryList();
  await expect.poll(() => isStored(page, 'Saved and sold')).toBe(true);
  await expect.poll(() => keptPictures(page)).toBe(1);

  link.set('down');
  await page.context().setOffline(true);
  await page.reload();
  await expect(textOn(page, 'Read me offline')).toBeVisible();
  await expect(banner(page)).toBeVisible();
  const picture = shown(page.getByTestId('post-card')).locator('img[src*="/media/"]');
  await expect.poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  await readEveryList();

  await button(page, 'New post').click();
  await expect(button(page, 'Add photos or a video')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Post text' }).fill('Written with no signal');
  await expect.poll(() => isStored(page, 'Written with no signal')).toBe(true);
  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Post text' })).toHaveValue('Written with no signal');
  await button(page, 'Back').click();

  await insertPost(server.ctx, other, { text: 'Posted meanwhile' });
  link.set('up');
  await page.context().setOffline(false);
  await expect(banner(page)).toBeHidden();
  await expect(textOn(page, 'Posted meanwhile')).toBeVisible();

  await tab(page, 'Profile').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL('/welcome');
  await expect.poll(() => keptPictures(page)).toBe(0);
});

test('a server that does not answer is treated as no network, and signs nobody out', async ({ server, open, link }) => {
  const student = await server.student();
  await insertPost(server.ctx, student, { text: 'Still readable' });
  const page = await open(student, '/', { baseURL: link.url, serviceWorkers: 'allow' });
  await appIsKept(page);

  for (const state of ['stalled', 'down'] as const) {
    link.set(state);
    await page.reload();
    await expect(textOn(page, 'Still readable')).toBeVisible();
    await expect(banner(page)).toBeVisible();
    link.set('up');
    await expect(banner(page)).toBeHidden();
  }
});

test('a new release reaches a returning student', async ({ server, open, link }) => {
  const page = await open(await server.student(), '/', {
    baseURL: link.url,
    serviceWorkers: 'allow',
  });
  await appIsKept(page);

  // Another setting makes another page, as another build would.
  const next = await startTestServer({ SENTRY_DSN: 'http://key@127.0.0.1:1/1' });
  try {
    link.set('up', next.url);
    await page
      .context()
      .addCookies([{ name: next.ctx.cookieName, value: (await next.student()).token, url: next.url }]);
    await page.reload();
    await button(page, 'Update').click();
    await expect(page.locator('meta[name=sentry-dsn]')).toBeAttached();
  } finally {
    link.set('down');
    await next.stop();
  }
});
