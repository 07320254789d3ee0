import type { Locator, Page } from '@playwright/test';

/** Scrolls the list in the middle of the screen, and waits until it has drawn its new rows. */
export async function scrollListBy(page: Page, pixels: number): Promise<void> {
  await page.evaluate(async (top) => {
    let node = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
    while (node && !/auto|scroll/.test(getComputedStyle(node).overflowY)) node = node.parentElement;
    node?.scrollBy({ top });
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  }, pixels);
}

/** Scrolls down, most of a screen at a time, until the target is drawn. */
export async function scrollListUntil(page: Page, target: Locator, atEachStep?: () => Promise<void>): Promise<void> {
  while ((await target.count()) === 0) {
    await scrollListBy(page, 0.7 * page.viewportSize()!.height);
    await atEachStep?.();
  }
}

/** Scrolls down until the target is on screen. A row that is only drawn ahead may be recycled before it is reached. */
export async function scrollIntoSight(page: Page, target: Locator): Promise<void> {
  const inSight = (rows: Element[]): boolean => rows.some((row) => row.getBoundingClientRect().top < innerHeight / 2);
  while (!(await target.evaluateAll(inSight))) await scrollListBy(page, 0.3 * page.viewportSize()!.height);
}
