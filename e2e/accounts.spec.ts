import { eq } from 'drizzle-orm';
import { storePassword } from '../backend/src/accounts/passwords.ts';
import { sessions, users } from '../backend/src/db/schema/index.ts';
import { chatBetween, say } from '../backend/testing/chats.ts';
import { sampleImage } from '../backend/testing/media.ts';
import { insertListing, insertPost } from '../backend/testing/rows.ts';
import { button, expect, field, test, textOn } from './support/fixtures.ts';
import { chooseAvatar } from './support/media.ts';
import { enterCode, fill, openSettings, signIn, signOut } from './support/sign-in.ts';

const STORED = 'JSON.stringify([document.cookie, localStorage, sessionStorage])';

test('acceptance check 1: a fresh account gets Profile setup, and then an empty Home', async ({ server, open }) => {
  await server.student({ handle: 'ndapewa' });
  const page = await open(null);
  await button(page, 'Privacy').click();
  await expect(textOn(page, 'What is stored')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Create account').click();
  await fill(page, 'E-mail', ' Ndapewa@Example.com ');
  await button(page, 'Send code').click();
  await expect(textOn(page, /terminal, or in the outbox/)).toBeVisible();
  await fill(page, 'Code', '12');
  await button(page, 'Create account').click();
  await expect(textOn(page, 'Enter the 6 digits from the e-mail')).toBeVisible();
  await enterCode(page, server, 'ndapewa@example.com');
  await button(page, 'Create account').click();

  await expect(page.getByRole('heading', { name: 'Profile setup' })).toBeVisible();
  await page.goto('/');
  await fill(page, 'Display name', 'Ndapewa Shikongo');
  await fill(page, 'Handle', '@Ndapewa');
  await expect(textOn(page, 'This handle is taken')).toBeVisible();
  await fill(page, 'Handle', '@Ndapewa_S');
  await expect(textOn(page, '@ndapewa_s is available')).toBeVisible();
  await fill(page, 'Study field', 'comp');
  await button(page, 'Computer Science').click();
  await page.getByRole('radio', { name: '2' }).click();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Choose a campus' })).toBeVisible();

  await test.step('what was entered outlasts a reload', async () => {
    await chooseAvatar(button(page, 'Add photo'), await sampleImage());
    await expect(button(page, 'Change photo')).toBeVisible();
    await page.reload();
    await expect(field(page, 'Display name')).toHaveValue('Ndapewa Shikongo');
    await expect(page.getByRole('radio', { name: '2' })).toBeChecked();
    await expect(button(page, 'Change photo')).toBeVisible();
  });

  await button(page, 'Campus').click();
  await fill(page, 'Search campuses', 'unam rundu');
  await button(page, /Rundu Campus/).click();
  await button(page, 'Save').click();
  await expect(textOn(page, 'No posts yet — share the first one')).toBeVisible();

  const [cookie] = await page.context().cookies();
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict' });
  expect(await page.evaluate(STORED)).not.toContain(cookie.value);
  await page.evaluate('localStorage.clear()');
  await page.reload();
  await expect(textOn(page, 'No posts yet — share the first one')).toBeVisible();
});

test('password sign-in explains each refusal, and a code resets the password', async ({ server, open }) => {
  const [student, suspended] = [await server.student(), await server.student()];
  for (const { id } of [student, suspended]) await storePassword(server.ctx, id, 'the old password');
  await server.ctx.db.update(users).set({ status: 'suspended' }).where(eq(users.id, suspended.id));
  const page = await open(null, '/sign-in');
  async function tryPassword(email: string, password: string) {
    await page.getByLabel('E-mail').fill(email);
    await page.getByLabel('Password').fill(password);
    await page.getByRole('button', { name: 'Sign in' }).click();
  }

  await tryPassword(suspended.email, 'the old password');
  await expect(textOn(page, /has been suspended/)).toBeVisible();

  await page.route('**/auth/sign-in', (route) => route.abort(), { times: 1 });
  await tryPassword(student.email, 'a wrong guess');
  await expect(textOn(page, /can't reach the server/)).toBeVisible();
  await button(page, 'Retry').click();
  await expect(textOn(page, "That e-mail and password don't match")).toBeVisible();

  await button(page, 'Forgot password?').click();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(student.email);
  await button(page, 'Send code').click();
  await enterCode(page, server, student.email);
  await fill(page, 'New password', 'the new password');
  await button(page, 'Save and sign in').click();

  await signOut(page);
  await page.goto('/sign-in');
  await tryPassword(student.email, 'the new password');
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('an offline sign-out shows at once in every tab, and ends the session on reconnect', async ({ server, open }) => {
  const student = await server.student();
  const page = await open(student, '/settings');
  const otherTab = await page.context().newPage();
  await otherTab.goto('/settings');
  for (const tab of [page, otherTab]) await expect(button(tab, 'Sign out')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Sign out').click();
  for (const tab of [page, otherTab]) await expect(button(tab, 'Create account')).toBeVisible();
  expect((await student.get('/me')).status).toBe(200);

  await page.context().setOffline(false);
  await expect.poll(() => server.ctx.db.$count(sessions)).toBe(0);
  await signIn(page, server, student.email);
  for (const tab of [page, otherTab]) await expect(tab.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test("after sign-out, the next account sees nothing of the previous one's", async ({ server, open }) => {
  const [moderator, friend, next] = [await server.moderator(), await server.student(), await server.student()];
  const listing = await insertListing(server.ctx, friend, { title: 'A saved kettle' });
  await moderator.put(`/me/saved/listing/${listing.id}`);
  await insertPost(server.ctx, friend, { text: 'For everyone' });
  const chat = await chatBetween(friend, moderator);
  await say(friend, chat.id, 'A private word');

  const page = await open(moderator, '/compose');
  const tab = (name: string) => page.getByRole('tab', { name: new RegExp(`^${name}`) });
  await fill(page, 'Post text', 'An unfinished draft');
  await button(page, 'Back').click();
  await tab('Profile').click();
  await expect(button(page, /^Reports/)).toBeVisible();
  await tab('Saved').click();
  await expect(textOn(page, 'A saved kettle')).toBeVisible();
  await tab('Chats').click();
  await textOn(page, 'A private word').click();

  await page.context().setOffline(true);
  await fill(page, 'Message', 'A queued reply');
  await button(page, 'Send').click();
  await button(page, 'Back').click();
  await openSettings(page);
  await button(page, 'Sign out').click();
  await expect(textOn(page, "1 message hasn't been sent")).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(button(page, 'Create account')).toBeVisible();
  await page.context().setOffline(false);

  await signIn(page, server, next.email);
  await expect(textOn(page, 'For everyone')).toBeVisible();
  await page.context().setOffline(true);
  await tab('Chats').click();
  await tab('Profile').click();
  await expect(button(page, 'Edit profile')).toBeVisible();
  await expect(button(page, /^Reports/)).toHaveCount(0);
  const leftovers = /private word|saved kettle|unfinished draft|queued reply|moderator@/;
  await expect(page.getByText(leftovers)).toHaveCount(0);
  expect(await page.evaluate(STORED)).not.toMatch(leftovers);
  expect(await friend.all(`/chats/${chat.id}/messages`)).toHaveLength(1);
});
