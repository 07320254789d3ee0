import type { Locator, Page } from '@playwright/test';
import { userRoom } from '../backend/src/realtime/rooms.ts';
import { insertBlock, insertPost } from '../backend/testing/rows.ts';
import type { TestServer, TestStudent } from '../backend/testing/server.ts';
import { button, expect, shown, test, textOn } from './support/fixtures.ts';

const texts = (page: Page): Locator => shown(page.getByTestId('post-text'));
const card = (page: Page, text: string): Locator =>
  shown(page.getByTestId('post-card')).filter({ has: page.getByText(text, { exact: true }) });
const feed = (page: Page): Locator => shown(page.getByTestId('feed'));
const offset = (page: Page): Promise<number> => feed(page).evaluate((list) => list.scrollTop);

/** Posts "<label> 1" to "<label> <count>", with 1 the newest, the authors taking turns. */
async function fill(server: TestServer, label: string, count: number, ...authors: TestStudent[]): Promise<void> {
  for (let number = count; number >= 1; number--)
    await insertPost(server.ctx, authors[number % authors.length]!, { text: `${label} ${number}` });
}

/** One step toward "Post <wanted>", inside the page, because a cell may be recycled between two calls. */
async function stepToward(list: HTMLElement, wanted: number): Promise<boolean> {
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const drawn = [...list.querySelectorAll('[data-testid="post-text"]')];
  const numbers = drawn.map((text) => Number(text.textContent?.replace('Post ', '')) || 0);
  const target = drawn[numbers.indexOf(wanted)];
  const before = list.scrollTop;
  if (target) target.scrollIntoView({ block: 'center' });
  else list.scrollTop += Math.max(...numbers) < wanted ? 400 : -400;
  return target !== undefined && Math.abs(list.scrollTop - before) < 1;
}

async function scrollTo(page: Page, number: number): Promise<void> {
  await expect.poll(() => feed(page).evaluate(stepToward, number), { intervals: [20], timeout: 60_000 }).toBe(true);
  await expect(card(page, `Post ${number}`)).toBeInViewport();
}

/** Where a card is on the screen, once that has held for two frames. */
async function placeOf(page: Page, text: string): Promise<number> {
  await card(page, text).click({ trial: true });
  return Math.round((await card(page, text).boundingBox())!.y);
}

/** The queries of the page's requests for whole feed pages, from now on. */
function feedRequests(page: Page): string[] {
  const queries: string[] = [];
  page.on('request', (request) => {
    const { pathname, search, searchParams } = new URL(request.url());
    if (pathname === '/api/v1/posts' && searchParams.get('limit') !== '1') queries.push(search);
  });
  return queries;
}

async function untilConnected(server: TestServer, student: TestStudent): Promise<void> {
  await expect.poll(async () => (await server.ctx.io.in(userRoom(student.id)).fetchSockets()).length).toBe(1);
}

test('the feed keeps its place through other screens, tabs and filters', async ({ server, open }) => {
  const reader = await server.student({ campusId: 'unam-main' });
  const nust = await server.student({ campusId: 'nust-main', displayName: 'Sample Selma' });
  await fill(server, 'Post', 70, await server.student({ campusId: 'unam-main' }), nust);
  const page = await open(reader);

  await scrollTo(page, 35);
  const place35 = await placeOf(page, 'Post 35');
  await card(page, 'Post 35').getByTestId('post-text').click();
  await expect(page).toHaveURL(/\/posts\//);
  await page.getByRole('link', { name: 'Sample Selma' }).click();
  await expect(page).toHaveURL(`/u/${nust.handle}`);
  await page.goBack();
  await expect(page).toHaveURL(/\/posts\//);
  await button(page, 'Back').click();
  expect(await placeOf(page, 'Post 35')).toBe(place35);

  await page.getByRole('tab', { name: 'Chats' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();
  expect(await placeOf(page, 'Post 35')).toBe(place35);

  await scrollTo(page, 55);
  const place55 = await placeOf(page, 'Post 55');
  await button(page, 'My campus').click();
  await expect(page).toHaveURL('/?campusId=unam-main');
  await expect(card(page, 'Post 2')).toBeInViewport();
  await expect(shown(page.getByTestId('post-card')).filter({ hasText: 'NUST' })).toHaveCount(0);
  const takesFocus = (link: HTMLElement): boolean => (link.focus(), document.activeElement === link);
  const waitingLink = page.locator('[role=link]', { hasText: 'Sample Selma' }).first();
  await expect.poll(() => waitingLink.evaluate(takesFocus), 'the waiting feed is out of reach').toBe(false);
  await scrollTo(page, 20);
  const place20 = await placeOf(page, 'Post 20');

  const requests = feedRequests(page);
  await button(page, 'All campuses').click();
  await expect(page).toHaveURL('/');
  expect(await placeOf(page, 'Post 55')).toBe(place55);
  await button(page, 'My campus').click();
  expect(await placeOf(page, 'Post 20')).toBe(place20);
  await button(page, 'All campuses').click();

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(card(page, 'Post 1')).toBeInViewport();
  expect(requests.filter((query) => !query.includes('cursor'))).toEqual([]);

  requests.length = 0;
  await insertPost(server.ctx, nust, { text: 'Fresh' });
  await button(page, 'Refresh').click();
  await expect(card(page, 'Fresh')).toBeInViewport();
  expect(requests).toEqual(['']);
});

test('new posts wait behind a pill, and only those that belong in the filter', async ({ server, open }) => {
  const reader = await server.student({ campusId: 'unam-main' });
  const classmate = await server.student({ campusId: 'unam-main' });
  const blocked = await server.student({ campusId: 'unam-main' });
  const nust = await server.student({ campusId: 'nust-main' });
  await insertBlock(server.ctx, blocked, reader);
  await fill(server, 'Post', 30, await server.student({ campusId: 'unam-main' }));
  const page = await open(reader, '/?campusId=unam-main', { viewport: { width: 1280, height: 800 } });
  const pill = button(page, 'New posts');
  await scrollTo(page, 12);
  await untilConnected(server, reader);
  const place = await placeOf(page, 'Post 12');

  await nust.post('/posts', { text: 'From NUST' });
  await blocked.post('/posts', { text: 'From behind a block' });
  // Events arrive in order, so once this one has made the app ask for its badges, the two above have been handled.
  const handled = page.waitForResponse('**/me/badges');
  server.ctx.io.emit('badges:changed', 'notifications');
  await handled;
  await expect(pill).toBeHidden();

  await classmate.post('/posts', { text: 'From next door' });
  await expect(pill).toBeVisible();
  expect(await placeOf(page, 'Post 12')).toBe(place);
  await pill.click();
  await expect(card(page, 'From next door')).toBeInViewport();
  await expect(pill).toBeHidden();
  await expect(texts(page).filter({ hasText: /NUST|block/ })).toHaveCount(0);

  await scrollTo(page, 12);
  await page.context().setOffline(true);
  await expect(textOn(page, "You're offline")).toBeVisible();
  const offlineOffset = await offset(page);
  await insertPost(server.ctx, classmate, { text: 'While you were away' });
  await page.context().setOffline(false);
  await expect(pill).toBeVisible();
  expect(await offset(page)).toBe(offlineOffset);
  await expect(card(page, 'Post 12')).toBeInViewport();

  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(card(page, 'From next door')).toBeInViewport();

  // A reload draws the stored page while the newest one is held back.
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('From next door');
  let release = (): void => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/api/v1/posts?*', (route) => released.then(() => route.continue()));
  await page.reload();
  await expect(card(page, 'From next door')).toBeInViewport();
  release();
  await expect(card(page, 'While you were away')).toBeInViewport();
  await expect(pill).toBeHidden();
});

test('a student finds other places on a 320 px phone, and the choice survives a restart', async ({ server, open }) => {
  const reader = await server.student({ campusId: 'unam-rundu' });
  await fill(server, 'NUST', 2, await server.student({ campusId: 'nust-main', displayName: 'Sample Selma' }));
  await fill(server, 'UNAM', 1, await server.student({ campusId: 'unam-main' }));
  const page = await open(reader, '/', { viewport: { width: 320, height: 640 } });
  const sheet = page.getByRole('dialog');
  async function search(typed: string): Promise<void> {
    await button(page, /^Other places/).click();
    await sheet.getByRole('textbox').fill(typed);
  }

  for (const name of ['All campuses', 'My campus', 'Other places'])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });

  await search(' nust');
  await button(sheet, /^NUST Namibia University.* 2 posts this week$/).click();
  await expect(page).toHaveURL('/?institution=NUST');
  await expect(texts(page)).toHaveText(['NUST 1', 'NUST 2']);

  await search('khomasdal');
  await sheet.getByRole('textbox').press('Enter');
  await expect(textOn(page, 'No posts yet — share the first one')).toBeVisible();
  await button(page, 'See all of Windhoek').click();
  await expect(texts(page)).toHaveText(['UNAM 1', 'NUST 1', 'NUST 2']);

  await page.goto('/');
  await expect(page).toHaveURL('/?town=Windhoek');
  await search('');
  await expect(sheet.getByRole('heading', { name: 'Recent' })).toBeVisible();
  await expect(button(sheet, /^UNAM · Khomasdal Campus/)).toBeInViewport();
  await sheet.getByRole('textbox').fill('luderitz');
  await expect(button(sheet, /^NUST · Lüderitz Campus/)).toBeVisible();
  await page.keyboard.press('Escape');

  await card(page, 'NUST 1').getByRole('link', { name: 'NUST · Main Campus' }).click();
  await expect(page).toHaveURL('/campuses/nust-main');
  await expect(textOn(page, '2 posts this week')).toBeVisible();
  await expect(texts(page)).toHaveText(['NUST 1', 'NUST 2']);
  await page.getByRole('tab', { name: 'Students' }).click();
  await expect(textOn(page, 'Sample Selma')).toBeVisible();
  await page.getByRole('tab', { name: 'Posts' }).click();
  await button(page, 'Listings').click();
  await expect(page).toHaveURL('/marketplace?campusId=nust-main');
});

test('a post deleted from its own page is gone everywhere, also after an offline restart', async ({ server, open }) => {
  const author = await server.student();
  await insertPost(server.ctx, author, { text: 'Rude words', status: 'hidden' });
  await insertPost(server.ctx, author, { text: 'Kept' });
  const { id } = await insertPost(server.ctx, author, { text: 'Regretted' });
  const page = await open(author, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  const stored = (): Promise<string> => page.evaluate(() => JSON.stringify(localStorage));
  await expect(textOn(page, 'Content removed')).toBeVisible();

  await button(card(page, 'Regretted'), 'Post options').click();
  await button(page, 'Copy link').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(`${server.url}/posts/${id}`);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page).toHaveURL(/profile/);
  await card(page, 'Regretted').getByTestId('post-text').click();
  await expect(page).toHaveURL(`/posts/${id}`);
  await expect.poll(stored).toContain('Regretted');
  await button(page, 'Post options').click();
  await button(page, 'Delete').click();
  await expect(textOn(page, 'Delete this post?')).toBeVisible();
  await button(page, 'Delete').click();

  async function expectOnlyKept(): Promise<void> {
    await expect(page.getByRole('tab', { name: 'Posts' })).toBeVisible();
    await expect(texts(page)).toHaveText(['Kept']);
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(button(page, 'My campus')).toBeVisible();
    await expect(texts(page)).toHaveText(['Kept']);
  }
  await expectOnlyKept();
  await expect.poll(stored).not.toContain('Regretted');
  await page.route('**/api/v1/**', (route) => route.abort());
  await page.goto('/profile');
  await expect(textOn(page, "You're offline")).toBeVisible();
  await expectOnlyKept();
});
