import type { Locator, Page } from '@playwright/test';
import { listings } from '../backend/src/db/schema/index.ts';
import { sampleImage, uploadImage } from '../backend/testing/media.ts';
import { insertListing } from '../backend/testing/rows.ts';
import type { Listing } from '../contract/src/listings.ts';
import { button, expect, field, shown, test, textOn } from './support/fixtures.ts';
import { chooseFiles } from './support/media.ts';
import { sendReport } from './support/safety.ts';

const tiles = (page: Page): Locator => shown(page.getByTestId('listing-tile'));

test('a room is listed through refusals and a reload, then found, filtered and edited', async ({ server, open }) => {
  const seller = await server.student({ campusId: 'unam-rundu' });
  const buyer = await server.student();
  await insertListing(server.ctx, buyer, { title: 'Sample sunglasses', category: 'fashion', condition: 'new' });
  const page = await open(seller, '/marketplace');

  await test.step('each refusal names its cause, and the draft survives', async () => {
    await button(page, 'New listing').click();
    await field(page, 'Title').fill('Sunny room near campus');
    await field(page, 'Price').fill('2.500');
    await button(page, 'Publish listing').click();
    for (const message of ['Add at least one photo', 'Choose a category', 'Do you mean N$ 2,500 or N$ 2.50?'])
      await expect(textOn(page, message)).toBeVisible();
    await field(page, 'Price').fill('100 001');
    await expect(textOn(page, 'A price can be at most N$ 100,000')).toBeVisible();

    await chooseFiles(
      button(page, 'Add photos'),
      ...Array<Buffer>(7).fill(await sampleImage({ width: 64, height: 48 })),
    );
    await expect(textOn(page, /so 1 was left out/)).toBeVisible();
    await expect(textOn(page, 'A listing can have at most 6 photos')).toBeVisible();
    await page.getByRole('radio', { name: 'Rooms' }).click();
    await page.getByRole('radio', { name: 'Good' }).click();
    await field(page, 'Available from').fill('2099-02-01');
    await field(page, 'Price').fill('N$ 2 500,50');

    await page.reload();
    await expect(textOn(page, 'We kept your draft')).toBeVisible();
    await expect(textOn(page, 'Shows as N$ 2,500.50 / month')).toBeVisible();
    await expect(button(page, /^Remove photo/)).toHaveCount(6);
  });

  await test.step('a retry after a lost answer makes one listing, with what was typed since', async () => {
    await page.route('**/api/v1/listings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, 'Publish listing').click();
    await expect(button(page, 'Retry')).toBeVisible();
    await field(page, 'Description').fill('Water and electricity included');
    await button(page, /^(Retry|Publish listing)$/).click();
    await expect(page).toHaveURL(/\/listings\//);
    await expect(textOn(page, 'Available from 1 Feb 2099')).toBeVisible();
    expect(await buyer.all('/listings?category=rooms')).toMatchObject([
      { priceNad: 2500.5, description: 'Water and electricity included', photos: { length: 6 } },
    ]);
  });

  const browsing = await open(buyer, '/marketplace');
  await test.step('a buyer narrows the grid by words, condition, category, price and town', async () => {
    await field(browsing, 'Search the marketplace').fill('electr');
    await expect(tiles(browsing)).toHaveText([/Sunny room/]);
    await button(browsing, 'Condition').click();
    await button(browsing, 'New').click();
    await expect(textOn(browsing, 'No listings match')).toBeVisible();
    await button(browsing, 'Clear filters').click();
    await expect(tiles(browsing)).toHaveCount(2);

    await button(browsing, 'Fashion').click();
    await expect(tiles(browsing)).toHaveText([/sunglasses/]);
    await button(browsing, 'All').click();
    await button(browsing, 'Price').click();
    await field(browsing, 'Highest price').fill('R 1,000');
    await button(browsing, 'Apply').click();
    await expect(button(browsing, 'Up to N$ 1,000')).toBeVisible();
    await expect(tiles(browsing)).toHaveText([/sunglasses/]);

    await button(browsing, 'Up to N$ 1,000').click();
    await button(browsing, 'Any price').click();
    await button(browsing, 'All campuses').click();
    await browsing.getByRole('dialog').getByText('Rundu', { exact: true }).click();
    await expect(browsing).toHaveURL('/marketplace?town=Rundu');
    await browsing.reload();
    await expect(tiles(browsing)).toHaveText([/N\$ 2,500.50 \/ month/]);
  });

  await test.step('its detail opens offline, from the copy in the grid', async () => {
    await browsing.context().setOffline(true);
    await tiles(browsing).getByRole('link').click();
    await expect(textOn(browsing, 'Water and electricity included')).toBeVisible();
    await expect(textOn(browsing, /Meet in a public place/)).toBeVisible();
    await expect(button(browsing, 'Message seller')).toBeVisible();
  });

  await test.step('the buyer opens a photo, saves the listing and reports it', async () => {
    await browsing.context().setOffline(false);
    await button(browsing, 'Open photo 1 of 6').click();
    await button(browsing, 'Next photo').click();
    await expect(browsing.getByRole('img', { name: 'Photo 2 of 6' })).toBeVisible();
    await button(browsing, 'Close').click();
    await button(browsing, 'Save').click();
    await expect.poll(() => buyer.all('/me/saved')).toMatchObject([{ title: 'Sunny room near campus' }]);
    await sendReport(browsing, 'listing');
  });

  await test.step("the seller's edit and reservation reach the grid", async () => {
    await button(page, 'Edit').click();
    await expect(field(page, 'Price')).toHaveValue('2,500.50');
    await field(page, 'Price').fill('2200');
    await button(page, 'Remove photo 6').click();
    const [{ id }] = await seller.all<Listing>('/listings?category=rooms');
    await seller.patch(`/listings/${id}`, { description: 'Changed on another phone' });
    await button(page, 'Save listing').click();
    await expect(textOn(page, 'Changed on another phone')).toBeVisible();
    await expect(button(page, /^Show photo/)).toHaveCount(5);
    await button(page, 'Mark reserved').click();
    await expect(button(page, 'Make active')).toBeVisible();
    await page.goto('/marketplace');
    await expect(tiles(page).filter({ hasText: 'Sunny room' })).toHaveText(/N\$ 2,200 \/ month.*Reserved/);

    await button(page, 'New listing').click();
    await expect(field(page, 'Title')).toHaveValue('');
  });

  await test.step('once it is hidden, the cached copy gives way to a stub and leaves the grid', async () => {
    await button(page, 'Back').click();
    await server.ctx.db.update(listings).set({ hidden: true });
    await page.getByRole('link', { name: /Sunny room/ }).click();
    await expect(textOn(page, 'Content removed')).toBeVisible();
    await button(page, 'Back').click();
    await expect(tiles(page)).toHaveText([/sunglasses/]);
  });
});

test('a kept draft that is given another title does not replace the listing that it already made', async ({
  server,
  open,
}) => {
  const seller = await server.student();
  const page = await open(seller, '/sell');
  const photo = await sampleImage({ width: 64, height: 48 });
  await chooseFiles(button(page, 'Add photos'), photo);
  await field(page, 'Title').fill('Sample kettle');
  await field(page, 'Price').fill('90');
  for (const name of ['Other', 'Good']) await page.getByRole('radio', { name }).click();
  await page.route('**/api/v1/listings', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Publish listing').click();
  await expect(button(page, 'Retry')).toBeVisible();

  await page.reload();
  await field(page, 'Title').fill('Sample toaster');
  await button(page, 'Remove photo 1').click();
  await chooseFiles(button(page, 'Add photos'), photo);
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Publish listing').click();
  await expect(page).toHaveURL(/\/listings\//);
  expect(await seller.all('/listings')).toMatchObject([{ title: 'Sample toaster' }, { title: 'Sample kettle' }]);
});

test("a sold listing is sold again with its photo, and another student's cannot be edited", async ({
  server,
  open,
}) => {
  const seller = await server.student();
  const { path } = await uploadImage(seller, 'listing');
  const details = { title: 'Sample lab coat', category: 'fashion', condition: 'good', priceNad: 80 };
  const { body: first } = await seller.post<Listing>('/listings', { ...details, photos: [path] });

  const page = await open(seller, `/listings/${first.id}`);
  await button(page, 'Mark sold').click();
  await button(page.getByRole('dialog'), 'Mark sold').click();
  await button(page, 'Sell again').click();
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Publish listing').click();
  await expect(button(page, 'Mark reserved')).toBeVisible();
  const [second] = await seller.all<Listing>('/listings');
  expect(second).toMatchObject({ ...details, photos: [{ path: expect.not.stringMatching(path) }] });

  const other = await open(await server.student(), `/sell?id=${second?.id}`);
  await expect(textOn(other, 'Only the seller can change this listing')).toBeVisible();

  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(button(page, 'Sell again')).toBeVisible();
  await other.reload();
  await expect(textOn(other, "This listing isn't available")).toBeVisible();
});
