import type { Page } from '@playwright/test';
import { uploadImage } from '../backend/testing/media.ts';
import { insertPost } from '../backend/testing/rows.ts';
import { FIRST_LOAD_BUDGET, isApiCall, measureFirstLoad } from './support/first-load.ts';
import { expect, test, textOn } from './support/fixtures.ts';

const isStored = (page: Page, text: string) =>
  page.evaluate((wanted) => Object.values(localStorage).join().includes(wanted), text);

test('the first feed card comes within its budget of bytes and calls', async ({ server, open }) => {
  const [reader, author] = [await server.student(), await server.student()];
  for (let number = 1; number <= 25; number++)
    await insertPost(server.ctx, author, { text: `Sample post ${number}. `.repeat(20) });
  await author.post('/posts', { text: 'A sample photo', media: [(await uploadImage(author, 'post')).path] });
  await author.post('/stories', { media: (await uploadImage(author, 'story')).path });

  const { scriptBytes, allBytes, apiCalls, responses } = await measureFirstLoad(await open(reader, 'about:blank'));

  expect(scriptBytes).toBeGreaterThan(0);
  expect(scriptBytes).toBeLessThanOrEqual(FIRST_LOAD_BUDGET.scriptBytes);
  expect(allBytes).toBeLessThanOrEqual(FIRST_LOAD_BUDGET.allBytes);
  expect(apiCalls.length, apiCalls.map((call) => call.url()).join('\n')).toBeLessThanOrEqual(
    FIRST_LOAD_BUDGET.apiCalls,
  );

  const feed = apiCalls.find((call) => call.url().endsWith('/posts'));
  expect(feed?.headers()['content-encoding']).toBe('gzip');
  for (const file of responses.filter((response) => /\.(js|ttf)$/.test(response.url()))) {
    expect(file.headers(), file.url()).toMatchObject({
      'content-encoding': 'br',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  }
});

test('on a slow link, nothing else is fetched until the first cards have come', async ({ server, open }) => {
  const reader = await server.student();
  await insertPost(server.ctx, reader, { text: 'Worth the wait' });
  const page = await open(reader, 'about:blank');
  const asked: string[] = [];
  page.on('request', (request) => asked.push(request.url()));
  const extras = () => asked.filter((url) => /later-screens|limit=1$/.test(url));
  await page.clock.install();

  const held = new Promise<() => Promise<void>>(
    (resolve) => void page.route('**/api/v1/posts', (route) => resolve(() => route.continue()), { times: 1 }),
  );
  const connected = page.waitForResponse('**/me/badges');
  await page.goto('/');
  const release = await held;
  await connected;
  await page.clock.runFor(4000);
  expect(extras()).toEqual([]);

  await release();
  await expect(textOn(page, 'Worth the wait')).toBeVisible();
  await expect.poll(() => extras().join()).toContain('later-screens');
});

test('a return visit draws the feed before the server has answered anything', async ({ server, open }) => {
  const reader = await server.student();
  await insertPost(server.ctx, reader, { text: 'Read last time' });
  const page = await open(reader);
  await expect.poll(() => isStored(page, 'Read last time')).toBe(true);

  await page.route(
    ({ href }) => isApiCall(href),
    () => undefined,
  );
  await page.reload();
  await expect(textOn(page, 'Read last time')).toBeVisible();
});
