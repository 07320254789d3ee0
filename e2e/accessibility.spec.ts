import { readFile } from 'node:fs/promises';
import { sampleImage } from '../backend/testing/media.ts';
import { audit, NARROW } from './support/audit.ts';
import { button, expect, test } from './support/fixtures.ts';
import { chooseFiles } from './support/media.ts';
import { setScene } from './support/scene.ts';
import { overlaysOf, screensOf, showView } from './support/screens.ts';

const WIDE = { width: 1280, height: 800 };

// Each test walks many screens, to share one server and one filling of it.
test.describe.configure({ timeout: 480_000 });

/** Home, and every screen that the navigator loads later. */
async function screenNames(): Promise<string[]> {
  const source = await readFile(new URL('../frontend/app/navigation/later-screens.ts', import.meta.url), 'utf8');
  return ['Home', ...[...source.matchAll(/ as (\w+) }/g)].map(([, name]) => name!)];
}

test('every screen passes axe and fits 320 px, also with 200% text', async ({ server, open }) => {
  const scene = await setScene(server);
  const screens = Object.entries(screensOf(scene));
  const covered = new Set(screens.map(([name]) => name.split(',')[0]));
  expect([...covered].sort(), 'each screen needs a case in support/screens.ts').toEqual((await screenNames()).sort());

  for (const [person, client] of Object.entries(scene.people)) {
    const page = await open(client, '/', { viewport: NARROW });
    for (const [name, view] of screens.filter(([, { as = 'student' }]) => as === person)) {
      await showView(page, view);
      await expect(page, `${name} is at its address`).toHaveURL(view.path);
      await audit(page, name);
    }
    await page.close();
  }
});

test('so do the sheets, dialogs and viewer, which Escape closes, and the wide layout', async ({ server, open }) => {
  const scene = await setScene(server);
  const page = await open(scene.people.student, '/', { viewport: NARROW });
  for (const [name, view] of Object.entries(overlaysOf(scene))) {
    await showView(page, view);
    await expect(page.getByRole('dialog', { name })).toBeVisible();
    await audit(page, name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }

  await showView(page, { path: '/profile/edit' });
  await chooseFiles(button(page, 'Change photo'), await sampleImage());
  await expect(page.getByRole('dialog', { name: 'Crop your photo' })).toBeVisible();
  await audit(page, 'Crop your photo');

  await page.setViewportSize(WIDE);
  await showView(page, { path: '/' });
  await audit(page, 'Home beside the rail');
});
