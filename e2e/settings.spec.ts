import { sampleImage } from '../backend/testing/media.ts';
import { insertPost } from '../backend/testing/rows.ts';
import { button, expect, shown, test, textOn } from './support/fixtures.ts';
import { chooseAvatar } from './support/media.ts';
import { enterCode, fill, openSettings, signIn, signOut } from './support/sign-in.ts';

test('an edited profile shows everywhere at once, and keeps its picture', async ({ server, open }) => {
  const student = await server.student({ displayName: 'Student One' });
  await insertPost(server.ctx, student);
  const page = await open(student);
  const card = shown(page.getByTestId('post-card'));
  const avatar = card.locator('img');
  const tab = (name: string) => page.getByRole('tab', { name, exact: true });
  await expect(card).toContainText('Student One');
  await tab('Profile').click();
  await expect(card).toContainText('Student One');

  await button(page, 'Edit profile').click();
  await fill(page, 'Display name', 'Student Uno');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await chooseAvatar(button(page, 'Add photo'), await sampleImage());
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Student Uno' })).toBeVisible();
  await expect(card).toContainText('Student Uno');
  await tab('Home').click();
  await expect(card).toContainText('Student Uno');
  await expect(avatar).toBeVisible();

  await tab('Profile').click();
  await button(page, 'Edit profile').click();
  await fill(page, 'Bio', 'Second year, always in the library');
  // Meanwhile, on another device.
  await student.put('/me/profile', { ...(await student.get('/me')).body, studyField: 'Midwifery' });
  await button(page, 'Save').click();
  await signOut(page);
  await signIn(page, server, student.email);
  await expect(avatar).toBeVisible();

  await tab('Profile').click();
  await expect(textOn(page, 'always in the library')).toBeVisible();
  await expect(textOn(page, 'Midwifery')).toBeVisible();
  await button(page, 'Edit profile').click();
  await fill(page, 'Display name', 'Never saved');
  await page.goBack();
  await button(page, 'Discard').click();
  await button(page, 'Edit profile').click();
  await button(page, 'Remove photo').click();
  await button(page, 'Save').click();
  await expect(card).toContainText('Student Uno');
  await expect(avatar).toHaveCount(0);
});

test('Settings verifies a student address, and sets, changes and recovers a password', async ({ server, open }) => {
  const student = await server.student();
  const page = await open(student, '/settings');
  await button(page, /^Verify student address/).click();
  await fill(page, 'Student e-mail', 'helvi@example.com');
  await button(page, 'Send code').click();
  await expect(textOn(page, /isn't a student address/)).toBeVisible();
  await fill(page, 'Student e-mail', 'helvi@students.unam.na');
  await button(page, 'Send code').click();
  await enterCode(page, server, 'helvi@students.unam.na');
  await button(page, 'Verify').click();
  await button(page, 'Done').click();
  await expect(textOn(page, "You're a verified student")).toBeVisible();

  await button(page, /^Password/).click();
  await fill(page, 'New password', 'the first password');
  await button(page, 'Save password').click();
  await button(page, /^Password Change/).click();
  await fill(page, 'Current password', 'a wrong guess');
  await fill(page, 'New password', 'the second password');
  await button(page, 'Save password').click();
  await expect(textOn(page, "That isn't your current password")).toBeVisible();
  await button(page, /^Forgot it/).click();
  await enterCode(page, server, student.email);
  await fill(page, 'New password', 'the second password');
  await button(page, 'Save password').click();
  await expect(button(page, 'Sign out')).toBeVisible();

  const signedIn = await server.visitor.post('/auth/sign-in', {
    email: student.email,
    password: 'the second password',
  });
  expect(signedIn.status).toBe(200);
});

test('deleting the account asks first, then signs out every device', async ({ server, open }) => {
  const student = await server.student();
  const [page, otherDevice] = [await open(student), await open(null)];
  await signIn(otherDevice, server, student.email);
  await openSettings(page);
  await button(page, 'Delete account').click();
  await button(page, 'Delete my account').click();
  await button(page, 'Cancel').click();
  expect((await student.get('/me')).status).toBe(200);

  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(textOn(page, 'Your account has been deleted')).toBeVisible();
  for (const device of [page, otherDevice]) await expect(button(device, 'Create account')).toBeVisible();
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain(student.id);
});
