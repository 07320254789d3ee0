import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { storePassword } from '../backend/src/accounts/passwords.ts';
import { insertListing, insertPost } from '../backend/testing/rows.ts';
import { bubbles, messageBox } from './support/chats.ts';
import { button, expect, shown, test, textOn } from './support/fixtures.ts';
import { tab } from './support/profile.ts';

const MOST_TABS = 40;
const LONG_TEXT = Array.from({ length: 12 }, (_, line) => `Exam tip number ${line + 1}`).join('\n');

const field = (page: Page, name: string): Locator => page.getByRole('textbox', { name, exact: true });
const heading = (page: Page, name: string): Locator => page.getByRole('heading', { name, exact: true });

async function tabTo(target: Locator, key: 'Tab' | 'Shift+Tab' = 'Tab'): Promise<void> {
  await expect(target).toBeVisible();
  for (let presses = 0; presses < MOST_TABS; presses++) {
    if (await target.evaluate((element) => element === document.activeElement)) break;
    await target.page().keyboard.press(key);
  }
  await expect(target).toBeFocused();
}

async function activate(target: Locator, key?: 'Shift+Tab'): Promise<void> {
  await tabTo(target, key);
  await target.page().keyboard.press('Enter');
}

async function typeIn(target: Locator, text: string): Promise<void> {
  await tabTo(target);
  await target.page().keyboard.type(text);
}

/** Tabs to the target, and counts the pixels around it that this turned from dark to light or back. */
async function ringPixels(target: Locator): Promise<number> {
  const { x, y, width, height } = (await target.boundingBox())!;
  const clip = { x: x - 4, y: y - 4, width: width + 8, height: height + 8 };
  const greys = async (): Promise<Buffer> =>
    sharp(await target.page().screenshot({ clip }))
      .greyscale()
      .raw()
      .toBuffer();
  const before = await greys();
  await tabTo(target);
  return (await greys()).filter((grey, pixel) => Math.abs(grey - before[pixel]!) > 128).length;
}

test('a student signs in, posts, filters, reads, reacts, comments and saves by keyboard alone', async ({
  server,
  open,
}) => {
  const student = await server.student({ campusId: 'nust-main' });
  await storePassword(server.ctx, student.id, 'a long sample password');
  await insertPost(server.ctx, await server.student({ campusId: 'unam-rundu' }), { text: LONG_TEXT });
  const page = await open(null);
  const cards = shown(page.getByTestId('post-card'));

  await test.step('sign in', async () => {
    await activate(button(page, 'Sign in'));
    await expect(heading(page, 'Sign in')).toBeFocused();
    await typeIn(field(page, 'E-mail'), student.email);
    await typeIn(field(page, 'Password'), 'a long sample password');
    await page.keyboard.press('Enter');
    await expect(cards).toHaveCount(1);
  });

  await test.step('the focus shows on teal, coral, cream and white', async () => {
    for (const name of ['Find students', 'New post', 'My campus', 'Other places', 'Post options'])
      expect(await ringPixels(button(page, name)), name).toBeGreaterThan(150);
  });

  await test.step('post', async () => {
    await activate(button(page, 'New post'), 'Shift+Tab');
    await expect(field(page, 'Post text')).toBeFocused();
    await page.keyboard.type('Hello from NUST');
    await activate(button(page, 'Post'));
    await expect(cards).toHaveCount(2);
    await expect(button(page, 'New post')).toBeFocused();
  });

  await test.step('filter, after leaving the sheet once with Escape', async () => {
    const places = button(page, /^Other places/);
    await activate(places);
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.keyboard.press('Escape');
    await expect(places).toBeFocused();
    await page.keyboard.press('Space');
    await typeIn(field(page, 'Campus, institution or town'), 'rundu');
    await page.keyboard.press('Enter');
    await expect(cards).toHaveText([/Exam tip/]);
    await expect(places).toBeFocused();
  });

  await test.step('See more', async () => {
    await activate(button(page, 'See more'));
    await expect(button(page, 'See less')).toBeFocused();
  });

  await test.step('react', async () => {
    await activate(button(page, 'Choose a reaction'));
    await activate(button(page.getByRole('dialog'), 'Love'));
    await expect(shown(page.getByTestId('post-tally'))).toHaveAccessibleName(/^1 love/);
    await expect(button(page, 'Choose a reaction')).toBeFocused();
  });

  await test.step('comment, and come back to the same button', async () => {
    await activate(button(page, 'Comment'));
    await expect(heading(page, 'Post')).toBeFocused();
    await typeIn(field(page, 'Add a comment'), 'Thank you!');
    await page.keyboard.press('Enter');
    await expect(shown(page.getByTestId('comment-text'))).toHaveText(['Thank you!']);
    await activate(button(page, 'Back'), 'Shift+Tab');
    await expect(button(page, 'Comment')).toBeFocused();
  });

  await test.step('save, and find it on the profile', async () => {
    await activate(button(page, 'Save'));
    await expect(button(page, 'Unsave')).toBeFocused();
    await activate(tab(page, 'Profile'), 'Shift+Tab');
    await tabTo(tab(page, 'Saved'));
    await page.keyboard.press('Space');
    await expect(textOn(page, /Exam tip/).first()).toBeVisible();
    await expect(tab(page, 'Saved')).toBeFocused();
  });
});

for (const width of [390, 1280]) {
  test(`a buyer messages a seller by keyboard alone, at ${width} px`, async ({ server, open }) => {
    await insertListing(server.ctx, await server.student(), { title: 'Desk lamp' });
    const page = await open(await server.student(), '/', { viewport: { width, height: 800 } });

    await activate(tab(page, 'Marketplace'), 'Shift+Tab');
    await expect(tab(page, 'Marketplace')).toBeFocused();
    await activate(page.getByRole('link', { name: /Desk lamp/ }));
    await expect(heading(page, 'Listing')).toBeFocused();
    await activate(button(page, 'Message seller'));
    await tabTo(messageBox(page));
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.type('Can I fetch it today?');
    await page.keyboard.press('Enter');
    await expect(bubbles(page)).toHaveText([/Can I fetch it today\?/]);
    await expect(messageBox(page)).toBeFocused();
  });
}
