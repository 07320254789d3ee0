import type { Locator, Page } from '@playwright/test';
import { shown } from './fixtures.ts';

export function tab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name, exact: true });
}

export function listingRow(page: Page, title: string): Locator {
  return shown(page.getByTestId('listing-row')).filter({ hasText: title });
}
