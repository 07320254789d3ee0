import type { Locator, Page } from '@playwright/test';
import { button, field, shown } from './fixtures.ts';

export function messageBox(page: Page): Locator {
  return field(page, 'Message');
}

export function bubbles(page: Page): Locator {
  return shown(page.getByTestId('message'));
}

/** From top to bottom. A recycling list's order in the page is not its order on screen. */
export function bubbleTexts(page: Page): Promise<string[]> {
  return bubbles(page).evaluateAll((found) =>
    found
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((bubble) => (bubble.textContent ?? '').replace(/\d\d:\d\d|\p{Co}/gu, '')),
  );
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await messageBox(page).fill(text);
  await button(page, 'Send').click();
}
