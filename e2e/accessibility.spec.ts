import { readFile } from 'node:fs/promises';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures.ts';
import { setScene } from './support/scene.ts';
import { overlaysOf, screensOf, showView } from './support/screens.ts';

const NARROW = { width: 320, height: 640 };
const WIDE = { width: 1280, height: 800 };

// Each test walks many screens, to share one server and one filling of it.
test.describe.configure({ timeout: 480_000 });

/** Home, and every screen that the navigator loads later. */
async function screenNames(): Promise<string[]> {
  const source = await readFile(new URL('../frontend/app/navigation/later-screens.ts', import.meta.url), 'utf8');
  return ['Home', ...[...source.matchAll(/ as (\w+) }/g)].map(([, name]) => name!)];
}

async function seriousFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** Text and controls that cross a side of the window, other than in a row that is made to scroll sideways. */
function overflowing(page: Page): Promise<string[]> {
  return page.locator('[dir], button, input, textarea, a').evaluateAll((elements) => {
    const inSidewaysRow = (node: Element | null): boolean =>
      node !== null &&
      ((/auto|scroll/.test(getComputedStyle(node).overflowX) && getComputedStyle(node).overflowY === 'hidden') ||
        inSidewaysRow(node.parentElement));
    return elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const crosses = left < -1 || right > innerWidth + 1;
        return (
          crosses &&
          element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
          !inSidewaysRow(element)
        );
      })
      .map((element) => element.ariaLabel ?? element.textContent ?? '');
  });
}

async function audit(page: Page, name: string): Promise<void> {
  expect.soft(await seriousFindings(page), `axe on ${name}`).toEqual([]);
  expect.soft(await overflowing(page), `overflow on ${name}`).toEqual([]);
  const largeText = await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect
    .configure({ soft: true, timeout: 5000 })
    .poll(() => overflowing(page), `overflow on ${name} with 200% text`)
    .toEqual([]);
  await largeText.evaluate((style: Element) => style.remove());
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

  await page.setViewportSize(WIDE);
  await showView(page, { path: '/' });
  await audit(page, 'Home beside the rail');
});
