import type { Locator, Page } from '@playwright/test';
import type { Page as ListPage } from '@student-social/contract/common';
import type { Post } from '@student-social/contract/posts';
import { colourAt, download, sampleImage, sampleVideo, uploadImage } from '../backend/testing/media.ts';
import { insertPost } from '../backend/testing/rows.ts';
import { sampleHeic } from '../backend/testing/sample-heic.ts';
import { button, expect, shown, test, textOn } from './support/fixtures.ts';
import { chooseFiles, videoFile } from './support/media.ts';
import { scrollListBy } from './support/scrolling.ts';

const ENCODING = { timeout: 60_000 };

const addMedia = (page: Page): Locator => button(page, 'Add photos or a video');

/** The addresses that the page asks for from now on. */
function watchRequests(page: Page, pattern: RegExp): string[] {
  const urls: string[] = [];
  page.on('request', (request) => pattern.test(request.url()) && urls.push(request.url()));
  return urls;
}

function draftFileCount(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open('draft-files');
        opening.onsuccess = () => {
          const counting = opening.result.transaction('files').objectStore('files').count();
          counting.onsuccess = () => resolve(counting.result);
        };
      }),
  );
}

test('photos reach another campus, after a corrupt file that kept the draft', async ({ server, open }) => {
  const author = await server.student({ campusId: 'unam-rundu' });
  const page = await open(author, '/');
  const sent = watchRequests(page, /\/media\?purpose=/);
  await button(page, 'New post').click();
  await page.getByRole('textbox', { name: 'Post text' }).fill('Sunset on the river');
  const heic = { name: 'IMG_0001.HEIC', mimeType: 'application/octet-stream', buffer: await sampleHeic('p3') };
  await chooseFiles(addMedia(page), await sampleImage({ width: 3200, height: 2400 }), heic, Buffer.from('Not a photo'));
  await expect(button(page, 'Remove photo 3')).toBeVisible();

  await button(page, 'Post').click();
  await expect(textOn(page, /Photo 3: This file is damaged/)).toBeVisible(ENCODING);
  await button(page, 'Retry').click();
  await expect.poll(() => sent).toHaveLength(4);
  await expect(button(page, 'Retry')).toBeVisible();

  await page.reload();
  await button(page, 'Remove photo 3').click();
  await button(page, 'Post').click();
  await expect(textOn(page, 'Posted')).toBeVisible();
  expect(sent).toHaveLength(4);
  await expect.poll(() => draftFileCount(page)).toBe(0);

  const student = await server.student({ campusId: 'unam-main' });
  const [post] = (await student.get<ListPage<Post>>('/posts')).body.items;
  expect(post!.media).toMatchObject([
    { width: 1600, height: 1200 },
    { width: 128, height: 256 },
  ]);
  const reader = await open(student);
  const picture = button(reader, 'Open photo 1 of 2').locator('img[src$=".small.webp"]');
  await expect(picture).toHaveJSProperty('naturalWidth', 680);
});

test('the viewer turns by swipe and keyboard, zooms, and loads only the photo in view at full size', async ({
  server,
  open,
}) => {
  const student = await server.student();
  const media = await Promise.all(['teal', 'coral', 'navy'].map((colour) => uploadImage(student, 'post', { colour })));
  await student.post('/posts', { text: 'Three colours', media: media.map(({ path }) => path) });
  const page = await open(student);
  const fullSize = watchRequests(page, /\/media\/[^.]+\.webp/);
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  const photo = (number: number): Locator => viewer.getByRole('img', { name: `Photo ${number} of 3` });
  const { width, height } = page.viewportSize()!;

  async function drag(across: number, down: number): Promise<void> {
    await page.mouse.move(width / 2, height / 2);
    await page.mouse.down();
    await page.mouse.move(width / 2 + across, height / 2 + down, { steps: 4 });
    await page.mouse.up();
  }

  await button(page, 'Open photo 2 of 3').click();
  await expect(photo(2)).toHaveJSProperty('naturalWidth', 640);
  expect(new Set(fullSize).size).toBe(1);
  await drag(-150, 0);
  await expect(photo(3)).toBeInViewport({ ratio: 0.99 });
  await expect(button(viewer, 'Next photo')).toBeDisabled();
  await page.keyboard.press('ArrowLeft');
  await expect(photo(2)).toBeInViewport({ ratio: 0.99 });

  await page.keyboard.press('+');
  await expect.poll(async () => (await photo(2).boundingBox())?.width).toBe(2 * width);
  await drag(100, 0);
  await expect.poll(async () => (await photo(2).boundingBox())?.x).toBe(100 - width / 2);
  await button(viewer, 'Zoom out').click();
  await drag(0, 200);
  await expect(viewer).toBeHidden();

  await button(page, 'Open photo 1 of 3').click();
  await expect(photo(1)).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(viewer).toBeHidden();
});

test('a video post downloads on a tap, and stops when it scrolls away or is covered', async ({ server, open }) => {
  const student = await server.student();
  for (let count = 0; count < 12; count++) await insertPost(server.ctx, student);
  const page = await open(student);
  const sent = watchRequests(page, /\/media\?purpose=/);
  const downloads = watchRequests(page, /\.mp4/);
  await button(page, 'New post').click();
  await chooseFiles(addMedia(page), videoFile(await sampleVideo({ seconds: 61 })));
  await expect(textOn(page, 'A video in a post can be at most 60 seconds. This one is 61')).toBeVisible();

  const padded = Buffer.concat([await sampleVideo({ seconds: 60 }), freeBox(11 * 2 ** 20)]);
  await chooseFiles(addMedia(page), videoFile(padded));
  await expect(button(page, 'Remove video')).toBeVisible();
  await button(page, 'Post').click();
  await expect(textOn(page, /about 11 MB of data/)).toBeVisible();
  await button(page, 'Not now').click();
  expect(sent).toEqual([]);
  await button(page, 'Post').click();
  await button(page, 'Send video').click();

  const [play, video] = [button(page, 'Play video, 1:00'), shown(page.locator('video'))];
  await expect(play).toBeVisible(ENCODING);
  expect(downloads).toEqual([]);
  await play.click();
  await expect.poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime)).toBeGreaterThan(0);
  await video.click();
  await expect(video).toHaveJSProperty('paused', true);
  await scrollListBy(page, 700);
  await expect(page.locator('video')).toHaveCount(0);

  await scrollListBy(page, -700);
  await play.click();
  await expect(video).toBeVisible();
  await button(page, 'Find students').click();
  await expect(page.locator('video')).toHaveCount(0);
});

/** Padding that an MP4 file may hold. */
function freeBox(bytes: number): Buffer {
  const box = Buffer.alloc(bytes);
  box.writeUInt32BE(bytes);
  box.write('free', 4);
  return box;
}

test('a profile photo is cropped to the part that the student chose', async ({ server, open }) => {
  const student = await server.student();
  const page = await open(student, '/profile/edit');
  await chooseFiles(button(page, /photo/i), await sampleImage({ width: 1200, height: 600, colour: 'navy' }));
  const frame = (await page.getByTestId('crop-frame').boundingBox())!;
  await page.mouse.move(frame.x + 40, frame.y + frame.height / 2);
  await page.mouse.down();
  await page.mouse.move(frame.x + 240, frame.y + frame.height / 2, { steps: 4 });
  await page.mouse.up();
  await button(page, 'Use photo').click();
  await expect(page.locator('img[src^="blob:"]')).toHaveJSProperty('naturalWidth', 600);
  await button(page, /^Save/).click();

  const avatarUrl = async (): Promise<string | null> =>
    (await student.get<{ avatarUrl: string | null }>('/me')).body.avatarUrl;
  await expect.poll(avatarUrl).not.toBeNull();
  const avatar = await download(student, (await avatarUrl())!.split('/media/')[1]!);
  // The white square lies at 20 to 80% of the left half, and would end at 30% of a crop from the middle.
  expect((await colourAt(avatar, 0.7, 0.25))[0]).toBeGreaterThan(200);
});
