import { expect, test, textOn } from './support/fixtures.ts';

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
