import type { Page } from '@playwright/test';
import { button, expect, textOn } from './fixtures.ts';

/** With a menu open. */
export async function blockFromMenu(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await button(page.getByRole('dialog', { name: /^Block / }), 'Block').click();
  await expect(textOn(page, /is blocked$/)).toBeVisible();
}

/** Presses the Report that is on show, and sees a report on this kind of thing accepted. */
export async function sendReport(page: Page, targetType: string): Promise<void> {
  await button(page, 'Report').click();
  const sheet = page.getByRole('dialog', { name: `Report this ${targetType}` });
  await sheet.getByRole('radio', { name: 'Spam' }).click();
  await button(sheet, 'Send report').click();
  await expect(textOn(page, 'A moderator will look at it')).toBeVisible();
}
