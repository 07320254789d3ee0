import type { Locator, Page } from '@playwright/test';
import type { Post } from '@student-social/contract/posts';
import { sampleImage } from '../backend/testing/media.ts';
import { insertPost } from '../backend/testing/rows.ts';
import { button, expect, postCards, test, textOn } from './support/fixtures.ts';
import { chooseFiles } from './support/media.ts';

const input = (page: Page): Locator => page.getByRole('textbox', { name: 'Post text' });

async function addPhotos(page: Page, count: number): Promise<void> {
  await chooseFiles(button(page, 'Add photos or a video'), ...Array<Buffer>(count).fill(await sampleImage()));
}

test('acceptance check 2: 2,500 characters are blocked, with a message about the limit', async ({ server, open }) => {
  const student = await server.student({ campusId: 'unam-rundu' });
  const page = await open(student);
  await button(page, 'New post').click();
  await expect(textOn(page, 'UNAM · Rundu Campus')).toBeVisible();
  await button(page, 'Post').click();
  await expect(textOn(page, 'Write something, or add a photo or video')).toBeVisible();

  for (const [text, count] of [
    ['a'.repeat(2500), '2,500'],
    ['😀'.repeat(2001), '2,001'],
  ] as const) {
    await input(page).fill(text);
    await button(page, 'Post').click();
    await expect(textOn(page, 'A post can be at most 2,000 characters')).toBeVisible();
    await expect(textOn(page, `${count} / 2,000`)).toBeVisible();
    await expect(input(page)).toHaveValue(text);
  }
  expect(await student.all('/posts')).toEqual([]);

  await input(page).fill('😀'.repeat(2000));
  await expect(textOn(page, '2,000 / 2,000')).toBeVisible();
  await button(page, 'Post').click();
  await expect(postCards(page)).toContainText('😀😀😀');
  expect(await student.all('/posts')).toMatchObject([{ text: '😀'.repeat(2000) }]);
});

test('a draft with photos survives leaving, a restart and failures, and makes one post', async ({ server, open }) => {
  const student = await server.student();
  const page = await open(student, '/compose');
  const previews = page.getByRole('button', { name: /^Remove/ });
  await input(page).fill('Sunset at the hostel');
  await addPhotos(page, 4);
  await expect(previews).toHaveCount(4);
  await button(page, 'Add photos or a video').click();
  await expect(textOn(page, 'A post can have at most 4 images')).toBeVisible();
  await previews.first().click();

  await button(page, 'Back').click();
  await button(page, 'New post').click();
  await expect(input(page)).toHaveValue('Sunset at the hostel');
  await page.reload();
  await expect(input(page)).toHaveValue('Sunset at the hostel');
  await expect(previews).toHaveCount(3);

  await test.step('Cancel stops the upload, posts nothing and keeps the draft', async () => {
    await page.route('**/media?purpose=post', () => {}, { times: 1 });
    const [upload] = await Promise.all([page.waitForRequest('**/media?purpose=post'), button(page, 'Post').click()]);
    await Promise.all([
      page.waitForEvent('requestfailed', (request) => request === upload),
      button(page, 'Cancel upload').click(),
    ]);
    await expect(input(page)).toBeEditable();
    await expect(page.getByRole('alert')).toHaveCount(0);
    await expect(previews).toHaveCount(3);
    expect(await student.all('/posts')).toEqual([]);
  });

  await page.context().setOffline(true);
  await expect(textOn(page, 'Photos and videos need a connection')).toBeVisible();
  await expect(button(page, 'Add photos or a video')).toBeDisabled();
  await button(page, 'Post').click();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, 'Add photos or a video')).toBeEnabled();

  // The server makes the post, but its answer is lost.
  await page.route('**/api/v1/posts', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  const lost = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/posts'));
  await button(page, 'Retry').click();
  await lost;
  await page.unrouteAll();
  await button(page, 'Retry').evaluate((element: HTMLElement) => [element.click(), element.click()]);

  await expect(postCards(page)).toHaveText([/Sunset at the hostel/]);
  await expect(button(page, 'New posts')).toBeHidden();
  expect((await student.all<Post>('/posts')).map(({ media }) => media.length)).toEqual([3]);
  await button(page, 'New post').click();
  await expect(input(page)).toHaveValue('');
  await expect(previews).toHaveCount(0);
});

test('the daily limit is explained, and the draft stays until it is discarded', async ({ server, open }) => {
  server.clock.set('2027-03-01T10:00:00Z');
  const student = await server.student();
  for (let count = 0; count < 20; count++) await insertPost(server.ctx, student);
  const page = await open(student, '/compose');
  await input(page).fill('One more thing');
  await button(page, 'Post').click();
  await expect(textOn(page, 'limit of 20 posts a day')).toBeVisible();
  await expect(input(page)).toHaveValue('One more thing');

  await button(page, 'Discard draft').click();
  await button(page, 'Discard').click();
  await expect(input(page)).toHaveValue('');
});
