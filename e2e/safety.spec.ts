import type { Page } from '@playwright/test';
import { uploadImage } from '../backend/testing/media.ts';
import { insertEvent, insertListing, insertPost } from '../backend/testing/rows.ts';
import { messageBox, sendMessage } from './support/chats.ts';
import { button, expect, postCards, shown, test, textOn } from './support/fixtures.ts';
import { blockFromMenu } from './support/safety.ts';

const tab = (page: Page, name: string) => page.getByRole('tab', { name });

test("acceptance check 10: a blocked student sees none of the blocker's posts, and can't message them", async ({
  server,
  open,
}) => {
  const [a, b] = [await server.student({ displayName: 'Sample A' }), await server.student()];
  await insertPost(server.ctx, a, { text: 'Written by A' });
  const opened = await insertPost(server.ctx, a, { text: 'Also by A' });
  const chat = (await b.post('/chats', { userId: a.id })).body;
  const feed = await open(b);
  await expect(postCards(feed, 'Written by A')).toBeVisible();
  const thread = await open(b, `/chats/${chat.id}`);
  await expect(messageBox(thread)).toBeVisible();

  const blocker = await open(a, `/u/${b.handle}`);
  await button(blocker, 'Profile options').click();
  await blockFromMenu(blocker);

  await sendMessage(thread, 'Hello?');
  await expect(textOn(thread, "You can't message this user").first()).toBeVisible();

  // B still has A's posts cached.
  await button(postCards(feed, opened.text), 'Comment').click();
  await expect(textOn(feed, "This post isn't available")).toBeVisible();
  await expect(textOn(feed, opened.text)).toHaveCount(0);
  await feed.goBack();
  await feed.getByRole('button', { name: 'Refresh' }).click();
  await expect(textOn(feed, 'No posts yet — share the first one')).toBeVisible();

  await feed.goto(`/u/${a.handle}`);
  await expect(textOn(feed, 'Sample A').first()).toBeVisible();
  await expect(shown(feed.getByTestId('post-card'))).toHaveCount(0);
});

test("a block clears every one of the blocker's lists at once, and Unblock brings them back", async ({
  server,
  open,
}) => {
  const [a, b] = [await server.student(), await server.student({ displayName: 'Bravo' })];
  const own = await insertPost(server.ctx, a, { text: 'My own post' });
  await b.post(`/posts/${own.id}/comments`, { text: 'Bravo comment' });
  await b.post('/stories', { media: (await uploadImage(b, 'story')).path });
  const made = {
    post: await insertPost(server.ctx, b, { text: 'Bravo post' }),
    listing: await insertListing(server.ctx, b, { title: 'Bravo listing' }),
    event: await insertEvent(server.ctx, b, { title: 'Bravo event' }),
  };
  for (const [type, { id }] of Object.entries(made)) await a.put(`/me/saved/${type}/${id}`);
  const page = await open(a);

  async function visitEverywhere(present: boolean) {
    const check = async (text: string, empty: string) => {
      await expect(textOn(page, present ? text : empty).first()).toBeVisible();
      if (!present) await expect(textOn(page, 'Bravo').filter({ hasNotText: 'blocked' })).toHaveCount(0);
    };
    await check('Bravo post', 'My own post');
    await button(postCards(page, 'My own post'), 'Comment').click();
    await check('Bravo comment', 'My own post');
    await button(page, 'Back').click();
    await tab(page, 'Events').click();
    await check('Bravo event', 'No events here yet');
    await tab(page, 'Marketplace').click();
    await check('Bravo listing', 'No listings match');
    await tab(page, 'Profile').click();
    await tab(page, 'Saved').click();
    await check('Bravo event', 'Nothing saved');
    await tab(page, 'Home').click();
  }

  await visitEverywhere(true);
  await button(postCards(page, 'Bravo post'), 'Post options').click();
  await blockFromMenu(page);
  await visitEverywhere(false);

  await tab(page, 'Profile').click();
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: 'Blocked students' }).click();
  await button(page, 'Unblock Bravo').click();
  await expect(textOn(page, "You haven't blocked anyone")).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await tab(page, 'Home').click();
  await visitEverywhere(true);
});

test('acceptance check 11: a post that a moderator hides reads "Content removed"', async ({ server, open }) => {
  const [author, reader] = [await server.student(), await server.student()];
  await insertPost(server.ctx, author, { text: 'Send money now' });
  const page = await open(reader);
  const staff = await open(await server.moderator(), '/profile');

  await button(page, 'Post options').click();
  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Asks for money');
  await button(page, 'Send report').click();
  await expect(textOn(page, 'Choose a reason')).toBeVisible();
  await page.getByRole('radio', { name: 'Scam' }).click();
  await button(page, 'Send report').click();
  await expect(textOn(page, 'A moderator will look at it')).toBeVisible();

  await staff.getByRole('button', { name: /^Reports.*1/ }).click();
  await expect(staff.getByTestId('report-case')).toContainText(/Send money now.*Scam.*Asks for money/);
  await button(staff, 'Hide').click();
  await expect(textOn(staff, 'No open reports')).toBeVisible();

  await page.reload();
  await expect(shown(page.getByTestId('post-card'))).toContainText('Content removed');
  await expect(page.getByText('Send money now')).toHaveCount(0);

  await tab(staff, 'History').click();
  await button(staff, 'Undo').click();
  await expect(textOn(staff, 'Undone by Sample Moderator')).toBeVisible();
  await page.reload();
  await expect(postCards(page, 'Send money now')).toBeVisible();

  await page.goto('/reports');
  await expect(tab(page, 'Home')).toBeVisible();
  await expect(tab(page, 'History')).toHaveCount(0);
});
