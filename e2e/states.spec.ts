import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { audit, NARROW } from './support/audit.ts';
import { button, expect, test, textOn } from './support/fixtures.ts';
import { tab } from './support/profile.ts';

const MISSING = randomUUID();
const FAULT = { code: 'internal', message: 'A sample fault' };

/** One screen for each way of drawing the states: its address, what it reads, and what it says with nothing to show. */
const SCREENS: [path: string, reads: string, nothing: string][] = [
  ['/', '/posts', 'No posts yet — share the first one'],
  ['/marketplace', '/listings', 'No listings match'],
  ['/settings/blocked', '/me/blocks', "You haven't blocked anyone"],
  ['/profile?tab=saved', '/me/saved', 'Nothing saved yet'],
  ['/u/nobody', '/profiles/nobody', "This profile isn't available"],
  [`/listings/${MISSING}`, `/listings/${MISSING}`, "This listing isn't available"],
  [`/chats/${MISSING}`, `/chats/${MISSING}`, "This chat isn't available"],
  [`/stories/${MISSING}`, '/stories', 'This story has ended'],
];

/** Holds back the answers of one route. `fail` answers them with a fault, and `mend` lets the server answer. */
async function holdBack(page: Page, reads: string): Promise<{ asked: Promise<unknown>; fail(): void; mend(): void }> {
  const matches = (url: URL): boolean => url.pathname === `/api/v1${reads}`;
  let fail = (): void => {};
  const failing = new Promise<void>((resolve) => (fail = resolve));
  let mended = false;
  await page.route(matches, async (route) => {
    await failing;
    await (mended ? route.continue() : route.fulfill({ status: 500, json: { error: FAULT } }));
  });
  return {
    asked: page.waitForRequest((request) => matches(new URL(request.url()))),
    fail,
    mend: () => (mended = true),
  };
}

/** Presses Retry while it shows. The app may get there first: it reads again when its socket connects. */
async function retryUntil(page: Page, text: string): Promise<void> {
  await expect(async () => {
    await button(page, 'Retry').evaluateAll((buttons: HTMLElement[]) => buttons[0]?.click());
    await expect(textOn(page, text)).toBeVisible({ timeout: 2000 });
  }).toPass();
}

test('loading, failed and empty screens pass axe and fit 320 px, and Retry mends each', async ({ server, open }) => {
  test.slow();
  const student = await server.student();
  for (const [path, reads, nothing] of SCREENS) {
    // Not the app yet, so that nothing is cached.
    const page = await open(student, '/api/v1/health', { viewport: NARROW });
    const route = await holdBack(page, reads);
    await Promise.all([page.goto(path), route.asked]);
    await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).toBeVisible();
    await audit(page, `${path}, loading`);

    route.fail();
    await expect(textOn(page, FAULT.message)).toBeVisible();
    await audit(page, `${path}, failed`);

    route.mend();
    await retryUntil(page, nothing);
    await audit(page, `${path}, with nothing to show`);
    await page.close();
  }
});

test('so do offline screens, and a link to something that has gone leads back', async ({ server, open }) => {
  const page = await open(await server.student(), `/events/${MISSING}`, { viewport: NARROW });
  await button(page, 'Go back').click();
  await expect(textOn(page, 'No posts yet — share the first one')).toBeVisible();

  await page.context().setOffline(true);
  await expect(textOn(page, "You're offline")).toBeVisible();
  await audit(page, 'Home, offline');

  await tab(page, 'Events').click();
  await expect(textOn(page, /can't reach the server/)).toBeVisible();
  await audit(page, 'Events, offline with nothing cached');

  await tab(page, 'Home').click();
  await button(page, 'New post').click();
  await expect(page.getByRole('heading', { name: 'New post' })).toBeVisible();
  await audit(page, 'Compose, offline');

  await button(page, 'Back').click();
  await tab(page, 'Marketplace').click();
  await button(page, 'New listing').click();
  await expect(button(page, 'Add photos')).toBeDisabled();
  await expect(textOn(page, 'Photos and videos need a connection')).toBeVisible();
});
