import { chatBetween, say } from '../backend/testing/chats.ts';
import { insertEvent, insertListing, insertPost } from '../backend/testing/rows.ts';
import { NARROW } from './support/audit.ts';
import { button, expect, test, textOn } from './support/fixtures.ts';
import { tab } from './support/profile.ts';

for (const width of [390, 1280]) {
  test(`each tab has an address that survives a reload, at ${width} px`, async ({ server, open }) => {
    const page = await open(await server.student(), '/', { viewport: { width, height: 800 } });
    for (const name of ['Events', 'Marketplace', 'Chats', 'Profile']) {
      await page.getByRole('tab', { name, exact: true }).click();
      await expect(page).toHaveURL(`/${name.toLowerCase()}`);
    }
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Profile' })).toHaveAttribute('aria-selected', 'true');
  });
}

test('a visitor sees only Welcome', async ({ open }) => {
  const page = await open(null, '/chats');
  await expect(page).toHaveURL('/welcome');
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a mistyped address has a way back', async ({ server, open }) => {
  const page = await open(await server.student(), '/no/such/page');
  await expect(textOn(page, "There's nothing at this address")).toBeVisible();
  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('Refresh brings what is new to Events, Marketplace and Chats, and keeps the focus', async ({ server, open }) => {
  const [me, other] = [await server.student(), await server.student()];
  const page = await open(me, '/api/v1/health');
  // With no socket, nothing arrives by itself.
  await page.routeWebSocket(/socket\.io/, () => {});
  await page.route(/socket\.io/, (route) => route.abort());
  await page.goto('/');
  const lists: [name: string, empty: string, add: (title: string) => Promise<unknown>][] = [
    ['Events', 'No events here yet', (title) => insertEvent(server.ctx, other, { title })],
    ['Marketplace', 'No listings match', (title) => insertListing(server.ctx, other, { title })],
    ['Chats', 'No chats yet', async (text) => say(other, (await chatBetween(other, me)).id, text)],
  ];
  for (const [name, empty, add] of lists) {
    await tab(page, name).click();
    await expect(textOn(page, empty)).toBeVisible();
    await add(`New in ${name}`);
    await button(page, 'Refresh').press('Enter');
    await expect(textOn(page, `New in ${name}`)).toBeVisible();
    await expect(button(page, 'Refresh')).toBeFocused();
  }
});

test('on a small phone a long name shows whole, and pulling a sheet down closes it', async ({ server, open }) => {
  const displayName = 'Ndapandula Nangolo-Shikongo ǁGaroeb';
  await insertPost(server.ctx, await server.student({ displayName }));
  const page = await open(await server.student(), '/', { viewport: NARROW, hasTouch: true });
  const isCut = (text: Element): boolean =>
    text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight;
  expect(await textOn(page, displayName).evaluate(isCut)).toBe(false);

  await button(page, 'Post options').click();
  await button(page, 'Close').tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await button(page, 'Post options').click();
  const grip = page.getByTestId('sheet-grip');
  const { y } = (await grip.boundingBox())!;
  const finger = await page.context().newCDPSession(page);
  await finger.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 160, y: y + 10 }] });
  await finger.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 160, y: y + 160 }] });
  await expect.poll(async () => (await grip.boundingBox())!.y).toBeCloseTo(y + 150, 0);
  await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
