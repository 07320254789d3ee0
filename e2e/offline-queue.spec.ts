import type { Page } from '@playwright/test';
import type { Message } from '@student-social/contract/chats';
import { chatBetween, say } from '../backend/testing/chats.ts';
import type { TestServer } from '../backend/testing/server.ts';
import { bubbleTexts, sendMessage } from './support/chats.ts';
import { button, expect, test, textOn } from './support/fixtures.ts';
import { breakableLink, type SocketLink } from './support/socket-link.ts';

async function scene(server: TestServer) {
  const [a, b] = [await server.student(), await server.student()];
  const { id } = await chatBetween(a, b);
  const stored = async () => (await b.all<Message>(`/chats/${id}/messages`)).reverse();
  const storedTexts = async () => (await stored()).map(({ text }) => text);
  return { a, b, id, path: `/chats/${id}`, stored, storedTexts };
}

/** Reloads the thread behind a breakable link, and proves that the link works. */
async function throughLink(page: Page): Promise<SocketLink> {
  const link = await breakableLink(page);
  await page.reload();
  await sendMessage(page, 'ready');
  await expect.poll(() => bubbleTexts(page)).toEqual(['ready · Sent']);
  return link;
}

test('messages sent into a dead link arrive once and in order, although an ack was lost', async ({ server, open }) => {
  const { a, b, path, storedTexts } = await scene(server);
  const sender = await open(a, path);
  const link = await throughLink(sender);

  link.lose.down = true;
  await sendMessage(sender, 'one');
  await expect.poll(storedTexts).toEqual(['ready', 'one']);
  link.lose.up = true;
  await sendMessage(sender, 'two');
  await sendMessage(sender, 'three');
  await expect.poll(async () => (await bubbleTexts(sender)).slice(2)).toEqual(['two · Sending', 'three · Sending']);

  const reader = await open(b, path);
  await link.restore();
  const texts = ['ready', 'one', 'two', 'three'];
  await expect.poll(() => bubbleTexts(reader), { timeout: 40_000 }).toEqual(texts);
  await expect.poll(() => bubbleTexts(sender)).toEqual(texts.map((text) => `${text} · Read`));
  expect(await storedTexts()).toEqual(texts);
});

test('the app gives up on a silent link by itself', async ({ server, open }) => {
  const { a, path, storedTexts } = await scene(server);
  const page = await open(a, path);
  const link = await throughLink(page);
  link.lose.up = true;
  await sendMessage(page, 'lost at first');
  await expect.poll(() => link.sent.join()).toContain('lost at first');
  link.lose.up = false;
  await expect.poll(storedTexts, { timeout: 40_000 }).toEqual(['ready', 'lost at first']);
});

test('a message in flight when the app closes arrives once, with its first clientId', async ({ server, open }) => {
  const { a, path, stored } = await scene(server);
  const page = await open(a, path);
  const link = await throughLink(page);
  link.lose = { up: true, down: true };
  await sendMessage(page, 'stalled');
  await expect.poll(() => link.sent.join()).toContain('stalled');
  const clientId = /"stalled","clientId":"(\w+)"/.exec(link.sent.join())?.[1];
  await page.close();

  await (await page.context().newPage()).goto('/');
  await expect.poll(stored).toMatchObject([{ text: 'ready' }, { text: 'stalled', clientId }]);
});

test('what arrived while offline shows on reconnect, and two tabs share one queue', async ({ server, open }) => {
  const { a, b, id, path, storedTexts } = await scene(server);
  await say(a, id, 'before');
  const first = await open(b, path);
  const second = await first.context().newPage();
  await second.goto(path);
  for (const tab of [first, second]) await expect.poll(() => bubbleTexts(tab)).toEqual(['before']);

  await first.context().setOffline(true);
  for (const tab of [first, second]) await expect(textOn(tab, "You're offline")).toBeVisible();
  await expect(button(first, 'Add photo')).toBeDisabled();
  await say(a, id, 'missed 1', 'missed 2');
  await sendMessage(first, 'from tab 1');
  await expect.poll(() => bubbleTexts(second)).toEqual(['before', 'from tab 1 · Sending']);
  await sendMessage(second, 'from tab 2');

  await first.context().setOffline(false);
  const received = ['before', 'missed 1', 'missed 2'];
  for (const tab of [first, second])
    await expect.poll(() => bubbleTexts(tab)).toEqual([...received, 'from tab 1 · Sent', 'from tab 2 · Sent']);
  expect(await storedTexts()).toEqual([...received, 'from tab 1', 'from tab 2']);
});
