import type { Locator, Page } from '@playwright/test';
import { sampleImage, sampleVideo, uploadImage } from '../backend/testing/media.ts';
import type { TestStudent } from '../backend/testing/server.ts';
import { button, expect, test, textOn } from './support/fixtures.ts';
import { chooseFiles, videoFile } from './support/media.ts';
import { blockFromMenu, sendReport } from './support/safety.ts';

const DAY = 24 * 3_600_000;
const bar = (page: Page, name: string): Locator => page.getByRole('progressbar', { name });
const chooser = (page: Page): Locator => button(page, 'Choose a photo or video');

async function share(author: TestStudent): Promise<void> {
  await author.post('/stories', { media: (await uploadImage(author, 'story')).path });
}

test('acceptance check 5: a 25 s video story leaves the row after 24 h', async ({ server, open }) => {
  const [author, viewer] = [await server.student({ displayName: 'Selma Iipinge' }), await server.student()];
  const authorPage = await open(author);
  await button(authorPage, 'Add story').click();
  await chooseFiles(chooser(authorPage), videoFile(await sampleVideo({ seconds: 31 })));
  await expect(textOn(authorPage, /31.*30|30.*31/)).toBeVisible();
  await authorPage.reload();
  await chooseFiles(chooser(authorPage), videoFile(await sampleVideo({ seconds: 25 })));
  await button(authorPage, 'Share story').click();
  await expect(button(authorPage, 'Your story')).toBeVisible({ timeout: 90_000 });

  const page = await open(viewer);
  await button(page, "Selma Iipinge's story, new").click();
  await expect(bar(page, 'Story 1 of 1')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await button(page, 'Close').click();
  await expect(button(page, "Selma Iipinge's story")).toBeVisible();

  server.clock.advance(DAY);
  await page.reload();
  await expect(textOn(page, /No stories yet/)).toBeVisible();
  await page.goto(`/stories/${author.id}`);
  await expect(textOn(page, 'This story has ended')).toBeVisible();
});

test('stories play in turn, skip on a tap and pause while held', async ({ server, open }) => {
  const [first, second] = [
    await server.student({ displayName: 'Selma' }),
    await server.student({ displayName: 'Tangeni' }),
  ];
  for (const author of [second, first, first]) await share(author);
  const page = await open(await server.student());
  await page.clock.install();
  await expect(button(page, "Selma's story, new")).toBeVisible();

  await test.step("an image's time starts once it has loaded", async () => {
    let release = (): void => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    await page.route('**/media/**', (route) => released.then(() => route.continue()));
    await button(page, "Selma's story, new").click();
    await expect(bar(page, 'Story 1 of 2')).toBeVisible();
    await page.clock.runFor(6000);
    await expect(bar(page, 'Story 1 of 2')).toHaveAttribute('aria-valuenow', '0');

    await button(page, 'Next story').hover();
    await page.mouse.down();
    await page.clock.runFor(1000);
    release();
    await expect(bar(page, 'Loading the photo')).toBeHidden();
  });

  await page.clock.runFor(6000);
  await expect(bar(page, 'Story 1 of 2')).toHaveAttribute('aria-valuenow', '0');
  await expect(textOn(page, /\d views?/)).toHaveCount(0);
  await page.mouse.up();
  await expect(bar(page, 'Story 2 of 2')).toBeVisible();

  await button(page, 'Next story').click();
  await expect(page).toHaveURL(`/stories/${second.id}`);
  await expect(button(page, "Tangeni's story")).toBeVisible();

  await test.step('Refresh reads the row again once there is a new story, which can be reported and blocked', async () => {
    await share(await server.student({ displayName: 'Maria' }));
    await expect(async () => {
      await button(page, 'Refresh').click();
      await expect(button(page, "Maria's story, new")).toBeVisible({ timeout: 1000 });
    }).toPass();

    // A photo that never loads holds the viewer still.
    await page.route('**/media/**', () => {});
    await button(page, "Maria's story, new").click();
    await button(page, 'Story options').click();
    await sendReport(page, 'story');
    await button(page, 'Story options').click();
    await blockFromMenu(page);
    await expect(textOn(page, /^(Selma|Tangeni)$/)).toHaveCount(1);
    await button(page, 'Close').click();
    await expect(button(page, "Selma's story")).toBeVisible();
    await expect(button(page, /^Maria's story/)).toHaveCount(0);
  });
});

test('an author keeps a story that failed to send, sees its views and deletes it', async ({ server, open }) => {
  const [author, viewer] = [await server.student(), await server.student()];
  const page = await open(author);
  await button(page, 'Add story').click();
  await chooseFiles(chooser(page), await sampleImage());
  await page.route(
    '**/stories',
    (route) => route.fulfill({ status: 503, json: { error: { code: 'unavailable', message: 'Try again soon' } } }),
    { times: 1 },
  );
  await button(page, 'Share story').click();
  await button(page, 'Retry').click();
  await expect(button(page, 'Your story')).toBeVisible();

  const [{ id }] = await viewer.all('/stories');
  await viewer.put(`/stories/${id}/view`);
  await page.route('**/media/**', () => {});
  await button(page, 'Your story').click();
  await expect(textOn(page, '1 view')).toBeVisible();
  await button(page, 'Story options').click();
  await button(page, 'Delete').click();
  await expect(textOn(page, 'Delete this story?')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(textOn(page, /No stories yet/)).toBeVisible();
});
