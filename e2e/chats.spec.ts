import type { Page, Route } from '@playwright/test';
import { eq } from 'drizzle-orm';
import { announceChatChange } from '../backend/src/chats/announce.ts';
import { deviceTokens, messages, users } from '../backend/src/db/schema/index.ts';
import { chatBetween, say } from '../backend/testing/chats.ts';
import { sampleImage, uploadImage } from '../backend/testing/media.ts';
import { insertBlock } from '../backend/testing/rows.ts';
import type { TestStudent } from '../backend/testing/server.ts';
import { bubbles, bubbleTexts, messageBox, sendMessage } from './support/chats.ts';
import { button, expect, shown, test, textOn } from './support/fixtures.ts';
import { chooseFiles } from './support/media.ts';

const DAY = 86_400_000;

async function listCalculator(seller: TestStudent): Promise<string> {
  const photos = [(await uploadImage(seller, 'listing')).path];
  const fields = { title: 'Calculator', category: 'gadgets', priceNad: 1200, condition: 'good', description: '' };
  return (await seller.post<{ id: string }>('/listings', { ...fields, photos })).body.id;
}

function notifications(page: Page): Promise<string[]> {
  return page.evaluate(`navigator.serviceWorker.getRegistration()
    .then((worker) => worker?.getNotifications() ?? [])
    .then((shown) => shown.map(({ title, body }) => title + ': ' + body))`);
}

test('acceptance check 8: Message seller on different days opens the same chat, with its thumbnail', async ({
  server,
  open,
}) => {
  const [buyer, seller] = [await server.student(), await server.student({ displayName: 'Sample Seller' })];
  const listingId = await listCalculator(seller);
  const page = await open(buyer, `/listings/${listingId}`);
  const pinned = shown(page.getByTestId('pinned-listing'));
  await button(page, 'Message seller').click();
  await sendMessage(page, 'Is it still for sale?');
  await expect.poll(() => bubbleTexts(page)).toEqual(['Is it still for sale? · Sent']);
  const thread = page.url();

  server.clock.advance(2 * DAY);
  await page.goto(`/listings/${listingId}`);
  await button(page, 'Message seller').click();
  await expect(page).toHaveURL(thread);
  await expect(bubbles(page)).toHaveCount(1);
  await expect(pinned).toContainText('N$ 1,200');
  const thumbnail = pinned.getByRole('img', { name: 'Photo of Calculator' }).last();
  await expect(thumbnail).toBeVisible();
  await expect(thumbnail).not.toHaveJSProperty('naturalWidth', 0);
  await expect(button(page, 'Mark reserved')).toHaveCount(0);
  expect(await buyer.all('/chats')).toHaveLength(1);

  await test.step('the seller reserves and sells from the chat, and the buyer sees each step', async () => {
    const selling = await open(seller, `/listings/${listingId}/chats`);
    await button(selling, /Is it still for sale\?, 1 unread/).click();
    await button(selling, 'Mark reserved').click();
    await expect(pinned).toContainText('Reserved');
    await button(selling, 'Mark sold').click();
    await button(selling.getByRole('dialog'), 'Mark sold').click();
    await expect(pinned).toContainText('Sold');
    await expect(messageBox(page)).toHaveCount(0);
  });

  await button(page, 'Continue in a general chat').click();
  await sendMessage(page, 'Library at two?');
  await expect.poll(() => bubbleTexts(page)).toEqual(['Library at two? · Sent']);
  await expect(pinned).toHaveCount(0);

  await seller.delete(`/listings/${listingId}`);
  await page.goto('/chats');
  await expect(button(page, /^Sample Seller, Listing removed, You: Is it/)).toBeVisible();
});

test('two students talk, with badges, read marks, a photo and refused input', async ({ server, open }) => {
  const [a, b] = [await server.student({ displayName: 'Sample A' }), await server.student()];
  const { id } = await chatBetween(a, b);
  const [sender, reader] = [await open(a, `/chats/${id}`), await open(b, '/chats')];
  await expect(textOn(reader, 'No chats yet')).toBeVisible();

  await sendMessage(sender, '   ');
  await expect(sender.getByRole('alert')).toHaveText('Write a message or add a photo');
  await sendMessage(sender, 'x'.repeat(2001));
  await expect(sender.getByRole('alert')).toHaveText('A message can be at most 2,000 characters');
  await sender.reload();
  await expect(messageBox(sender)).toHaveValue('x'.repeat(2001));

  await messageBox(sender).fill('<b>Hi</b>');
  await messageBox(sender).press('Enter');
  await expect(button(reader, 'Sample A, <b>Hi</b>, 1 unread')).toBeVisible();
  await sendMessage(sender, 'Are you there?');
  await expect(reader.getByRole('tab', { name: 'Chats, 2 unread' })).toBeVisible();

  await say(b, (await chatBetween(b, await server.student())).id, 'A newer chat');
  await button(reader, /A newer chat/).waitFor();
  await button(reader, 'Sample A, Are you there?, 2 unread').click();
  await expect.poll(() => bubbleTexts(sender)).toEqual(['<b>Hi</b> · Read', 'Are you there? · Read']);

  await test.step('a failed upload keeps the draft and offers Retry', async () => {
    await sender.route(
      '**/media?*',
      (route) => route.fulfill({ status: 507, json: { error: { code: 'storage_full', message: 'No room' } } }),
      { times: 1 },
    );
    await chooseFiles(button(sender, 'Add photo'), await sampleImage());
    await button(sender, 'Remove photo 1').waitFor();
    await sendMessage(sender, 'My notes');
    await expect(sender.getByRole('alert')).toHaveText('No room');
    await button(sender, 'Retry').click();
    await expect(button(reader, 'Open photo')).toBeVisible();
    await expect(messageBox(sender)).toHaveValue('');
  });

  await button(reader, 'Back').click();
  await expect(reader.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  const top = async (name: RegExp) => (await button(reader, name).boundingBox())!.y;
  expect(await top(/^Sample A, My notes$/)).toBeLessThan(await top(/A newer chat/));
});

test('a long thread opens at its end, pages back, and keeps its reader in place', async ({ server, open }) => {
  const [a, b] = [await server.student(), await server.student()];
  const { id } = await chatBetween(a, b);
  await say(a, id, ...Array.from({ length: 100 }, (_, index) => `Line ${index + 1}.`));
  const page = await open(b, `/chats/${id}`);
  await expect(textOn(page, 'Line 100.')).toBeInViewport();
  await say(a, id, 'Followed');
  await expect(textOn(page, 'Followed')).toBeInViewport();

  await page.mouse.move(200, 400);
  await test.step('an earlier page arrives without moving what is on screen', async () => {
    const asked = new Promise<Route>((hold) => void page.route('**/messages?*cursor=*', hold, { times: 1 }));
    await expect(async () => {
      await page.mouse.wheel(0, -700);
      await expect(button(page, 'Earlier messages')).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [50] });
    await (await asked).continue();
    await expect(button(page, 'Earlier messages')).not.toBeInViewport();
    await expect(textOn(page, 'Line 73.')).toBeInViewport();
  });
  await expect(async () => {
    await page.mouse.wheel(0, -700);
    await expect(textOn(page, 'Line 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  const [newest] = await say(a, id, 'Not followed');
  await expect
    .poll(async () => (await a.get<{ otherReadSeq: number }>(`/chats/${id}`)).body.otherReadSeq)
    .toBe(newest!.seq);
  await expect(textOn(page, 'Line 1.')).toBeInViewport();

  await sendMessage(page, 'Caught up');
  await expect(textOn(page, 'Caught up')).toBeInViewport();
});

test('a thread outlives a hidden message, a block and a deleted account', async ({ server, open }) => {
  const { ctx } = server;
  const [a, b] = [await server.student(), await server.student()];
  const { id } = await chatBetween(a, b);
  const [rude] = await say(a, id, 'Rude', 'Fine');
  const page = await open(b, `/chats/${id}`);
  await sendMessage(page, 'Stop');
  await expect.poll(() => bubbleTexts(page)).toEqual(['Rude', 'Fine', 'Stop · Sent']);

  await ctx.db.update(messages).set({ status: 'hidden' }).where(eq(messages.id, rude!.id));
  await announceChatChange(ctx, id);
  await expect.poll(() => bubbleTexts(page)).toEqual(['Content removed', 'Fine', 'Stop · Sent']);

  await insertBlock(ctx, a, b);
  await sendMessage(page, 'Hello?');
  await expect(messageBox(page)).toHaveCount(0);
  await expect(textOn(page, "You can't message this user")).toBeVisible();
  await expect(bubbles(page).filter({ hasText: 'Hello?' })).toContainText('Not sent');
  await button(page, 'Retry or delete').click();
  await button(page, 'Delete').click();
  await expect(bubbles(page)).toHaveCount(3);
  await button(page, 'Message options').click();
  await expect(button(page, /Report/)).toBeVisible();

  await ctx.db.update(users).set({ status: 'deleted' }).where(eq(users.id, a.id));
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(textOn(page, 'Fine')).toBeVisible();
});

test('a message for a chat that is not open raises a notification that opens it', async ({ server, open }) => {
  const [a, b] = [await server.student({ displayName: 'Sample A' }), await server.student()];
  const { id } = await chatBetween(a, b);
  const page = await open(b, '/settings', { permissions: ['notifications'], serviceWorkers: 'allow' });
  const toggle = page.getByRole('switch', { name: 'Message notifications' });
  const tokens = () => server.ctx.db.$count(deviceTokens);
  await expect(toggle).toBeChecked();
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await expect.poll(tokens).toBe(1);

  await button(page, 'Send a test notification').click();
  const sample = 'Test notification: New messages will look like this.';
  await expect.poll(() => notifications(page)).toEqual([sample]);
  expect(
    page
      .context()
      .serviceWorkers()
      .map((worker) => worker.url()),
  ).toEqual([`${server.url}/sw.js`]);
  await say(a, id, 'Lunch?');
  await expect.poll(() => notifications(page)).toContain('Sample A: Lunch?');

  // A browser's notifications are outside the page, so the tap is given to the worker that would get it.
  await page.context().serviceWorkers()[0]!.evaluate(`registration.getNotifications({ tag: '${id}' })
    .then(([notification]) => void dispatchEvent(new NotificationEvent('notificationclick', { notification })))`);
  await expect(page).toHaveURL(`/chats/${id}`);
  await expect(textOn(page, 'Lunch?')).toBeVisible();
  await say(a, id, 'Now?');
  await expect(textOn(page, 'Now?')).toBeVisible();
  expect(await notifications(page)).toEqual([sample]);
});

test('refused notifications are explained, and badges still work', async ({ server, open }) => {
  const [a, b] = [await server.student(), await server.student()];
  const page = await open(b, '/settings', { permissions: [] });
  await button(page, 'Send a test notification').click();
  await expect(textOn(page, /Allow notifications in your browser's settings/)).toBeVisible();
  await button(page, 'Back').click();
  await say(a, (await chatBetween(a, b)).id, 'Hello');
  await expect(page.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
});
