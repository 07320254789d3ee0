import type { Locator, Page } from '@playwright/test';
import { insertBlock, insertPost } from '../backend/testing/rows.ts';
import { button, expect, shown, test, textOn } from './support/fixtures.ts';
import { blockFromMenu, sendReport } from './support/safety.ts';

const tally = (page: Page): Locator => shown(page.getByTestId('post-tally'));
const commentTexts = (page: Page): Locator => shown(page.getByTestId('comment-text'));
const commentBox = (page: Page): Locator => page.getByRole('textbox', { name: 'Add a comment' });

async function comment(page: Page, text: string): Promise<void> {
  await commentBox(page).fill(text);
  await button(page, 'Send').click();
}

test('acceptance check 4: after "like" and then "love", only "love" is counted', async ({ server, open }) => {
  const [author, student] = [await server.student(), await server.student({ campusId: 'unam-rundu' })];
  const { id } = await insertPost(server.ctx, author);
  const counts = async () => (await author.get(`/posts/${id}`)).body.reactionCounts;
  const page = await open(student);

  await button(page, 'Like').click();
  await expect(tally(page)).toHaveAccessibleName('1 like, 0 comments. Replies and reactions from 1 campus');
  await button(page, 'Choose a reaction').click();
  await button(page.getByRole('dialog'), 'Love').click();
  await expect(tally(page)).toHaveAccessibleName(/^1 love, 0 comments/);
  await expect.poll(counts).toEqual({ love: 1 });

  await test.step('a long press opens the five, and Post detail agrees with Home', async () => {
    await button(page, 'Comment').click();
    await expect(commentBox(page)).toBeVisible();
    await button(page, 'Love').hover();
    await page.mouse.down();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.mouse.up();
    await button(page.getByRole('dialog'), 'Wow').click();
    await button(page, 'Back').click();
    await expect(tally(page)).toHaveAccessibleName(/^1 wow, 0 comments/);
    await expect.poll(counts).toEqual({ wow: 1 });
  });

  await test.step('quick taps on a slow link end on the last choice', async () => {
    let release = (): void => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    await page.route('**/reaction', (route) => released.then(() => route.continue()));
    for (const name of ['Wow', 'Like', 'Like', 'Like']) await button(page, name).click();
    await expect(tally(page)).toHaveAccessibleName(/^1 like, 0 comments/);
    release();
    await expect.poll(counts).toEqual({ like: 1 });
  });

  await test.step('a refusal rolls back, with a message', async () => {
    await page.reload();
    await expect(button(page, 'Like')).toHaveAttribute('aria-pressed', 'true');
    await page.route('**/reaction', (route) =>
      route.fulfill({ status: 429, json: { error: { code: 'rate_limited', message: 'Slow down' } } }),
    );
    await button(page, 'Like').click();
    await expect(textOn(page, "Your reaction wasn't saved. Slow down")).toBeVisible();
    await expect(button(page, 'Like')).toHaveAttribute('aria-pressed', 'true');
  });
});

test('three students on three campuses find and answer each other live', async ({ server, open }) => {
  const ndapewa = await server.student({ displayName: 'Ndapewa Shikongo', handle: 'ndapewa', campusId: 'nust-main' });
  const petrus = await server.student({ displayName: 'Petrus Haingura', campusId: 'unam-rundu' });
  const zoe = await server.student({ displayName: 'Zoë ǁGaroëb', campusId: 'unam-southern', studyField: 'Geology' });
  await ndapewa.post('/posts', { text: 'Who else writes Anatomy on Friday?' });
  const [atNust, inRundu, inTheSouth] = [await open(ndapewa), await open(petrus), await open(zoe)];

  await test.step('Petrus is shown a student in his field, and Zoë searches for her', async () => {
    for (const page of [inRundu, inTheSouth]) await button(page, 'Find students').click();
    await expect(textOn(inRundu, 'Nursing at other campuses')).toBeVisible();
    await expect(textOn(inTheSouth, 'Posted lately from other campuses')).toBeVisible();
    await inTheSouth.getByRole('textbox', { name: 'Search students' }).fill('nurs');
    await expect(shown(inTheSouth.getByTestId('student-row'))).toHaveCount(2);

    for (const page of [inRundu, inTheSouth]) {
      await page.getByRole('link', { name: /Ndapewa Shikongo.*NUST · / }).click();
      await expect(page).toHaveURL(/\/u\/ndapewa/);
      await button(page, 'Comment').click();
      await expect(textOn(page, 'No comments yet')).toBeVisible();
    }
  });

  await test.step('each sees the other answer, without a reload', async () => {
    await comment(inRundu, 'I do, in Rundu');
    await expect(commentTexts(inTheSouth)).toHaveText(['I do, in Rundu']);
    await button(inTheSouth, 'Like').click();
    await expect(tally(inRundu)).toHaveAccessibleName('1 like, 1 comment. Replies and reactions from 2 campuses');
    await comment(inTheSouth, 'Good luck!');
    await expect(commentTexts(inRundu)).toHaveText(['I do, in Rundu', 'Good luck!']);
    await inRundu.goto('/');
  });

  await test.step('the bell brings Ndapewa in, and then Petrus back', async () => {
    await button(atNust, 'Notifications, 2 unread').click();
    await expect(shown(atNust.getByTestId('notice')).filter({ hasText: 'New' })).toHaveCount(2);
    await expect.poll(async () => (await ndapewa.get('/me/badges')).body.notifications).toBe(0);
    await atNust.getByRole('link', { name: /Zoë ǁGaroëb and Petrus Haingura commented on your post/ }).click();
    await comment(atNust, 'Let us swap notes');
    await expect(commentTexts(inTheSouth)).toHaveCount(3);

    await button(inRundu, 'Notifications, 1 unread').click();
    await inRundu.getByRole('link', { name: /Ndapewa Shikongo.* also commented/ }).click();
    await expect(commentTexts(inRundu).last()).toHaveText('Let us swap notes');
  });

  await test.step('reach opens who reacted, by campus', async () => {
    await textOn(atNust, 'Replies and reactions from 3 campuses').click();
    const campuses = atNust.getByTestId('reach-campus');
    await expect(campuses).toHaveCount(3);
    await expect(campuses.first()).toContainText('1 reaction · 1 comment');
    await expect(campuses.first().getByRole('link', { name: 'Zoë ǁGaroëb, like' })).toBeVisible();
  });

  await test.step('a deleted comment goes for everyone', async () => {
    await button(
      shown(inRundu.getByTestId('comment')).filter({ hasText: 'I do, in Rundu' }),
      'Comment options',
    ).click();
    await button(inRundu, 'Delete').click();
    await expect(textOn(inRundu, 'Delete this comment?')).toBeVisible();
    await button(inRundu, 'Delete').click();
    await expect(commentTexts(inTheSouth)).toHaveText(['Good luck!', 'Let us swap notes']);
  });

  await test.step('a comment can be reported, and blocking its author takes it away', async () => {
    const options = button(shown(atNust.getByTestId('comment')).filter({ hasText: 'Good luck!' }), 'Comment options');
    await button(atNust, 'Close').click();
    await options.click();
    await sendReport(atNust, 'comment');
    await options.click();
    await blockFromMenu(atNust);
    await expect(commentTexts(atNust)).toHaveText(['Let us swap notes']);
  });
});

test('a comment survives a refusal and a lost answer, and lands at the end of a long thread', async ({
  server,
  open,
}) => {
  const [author, student] = [await server.student(), await server.student()];
  const { id } = await insertPost(server.ctx, author);
  for (let n = 1; n <= 45; n++) await author.post(`/posts/${id}/comments`, { text: `Comment ${n}` });
  const page = await open(student, `/posts/${id}`);

  await comment(page, 'a'.repeat(501));
  await expect(textOn(page, 'A comment can be at most 500 characters')).toBeVisible();
  await expect(commentBox(page)).toHaveValue('a'.repeat(501));

  await expect(commentTexts(page).first()).toHaveText('Comment 1');
  await page.route('**/comments', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await comment(page, 'Last word');
  await expect(textOn(page, /Your comment wasn't sent/)).toBeVisible();
  await expect(commentBox(page)).toHaveValue('Last word');

  await button(page, 'Send').click();
  await expect(textOn(page, 'Comment 45')).toBeInViewport();
  await expect(commentTexts(page).filter({ hasText: 'Last word' })).toBeInViewport();
  expect(await author.all(`/posts/${id}/comments`)).toHaveLength(46);

  await test.step('one that is still on its way when the app closes is sent at the next start', async () => {
    await page.route('**/comments', () => {}, { times: 1 });
    await comment(page, 'Sent on a dying link');
    await expect(textOn(page, 'Sending…')).toBeVisible();
    const restarted = await page.context().newPage();
    await page.close();
    await restarted.goto('/');
    await expect
      .poll(async () => (await author.all(`/posts/${id}/comments`)).slice(45))
      .toMatchObject([{ text: 'Last word' }, { text: 'Sent on a dying link' }]);
  });
});

test('Post detail opens offline from the cached copy, but not once the server refuses it', async ({ server, open }) => {
  const [author, student] = [await server.student(), await server.student()];
  await insertPost(server.ctx, author, { text: 'Soon out of reach' });
  const page = await open(student);
  await expect(textOn(page, 'Soon out of reach')).toBeVisible();
  // The web fetches its other screens once, on first use.
  await button(page, 'Find students').click();
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await button(page, 'Comment').click();
  await expect(commentBox(page)).toBeVisible();
  await expect(textOn(page, 'Soon out of reach')).toBeVisible();

  await insertBlock(server.ctx, author, student);
  await page.context().setOffline(false);
  await expect(textOn(page, "This post isn't available")).toBeVisible();
  await expect(page.getByText('Soon out of reach')).toHaveCount(0);
});
