import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from './fixtures.ts';

export const NARROW = { width: 320, height: 640 };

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

/** Expects no serious axe finding, and nothing across a side of the window, also with 200% text. */
export async function audit(page: Page, name: string): Promise<void> {
  expect.soft(await seriousFindings(page), `axe on ${name}`).toEqual([]);
  expect.soft(await overflowing(page), `overflow on ${name}`).toEqual([]);
  const largeText = await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect
    .configure({ soft: true, timeout: 5000 })
    .poll(() => overflowing(page), `overflow on ${name} with 200% text`)
    .toEqual([]);
  await largeText.evaluate((style: Element) => style.remove());
}
