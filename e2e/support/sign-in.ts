import type { Page } from '@playwright/test';
import { codeSentTo } from '../../backend/testing/outbox.ts';
import type { TestServer } from '../../backend/testing/server.ts';
import { button, expect, field, textOn } from './fixtures.ts';

export function fill(page: Page, label: string, text: string): Promise<void> {
  return field(page, label).fill(text);
}

/** Waits for the code screen, and types in the code from the outbox. */
export async function enterCode(page: Page, server: TestServer, email: string): Promise<void> {
  await expect(textOn(page, 'Check your e-mail')).toBeVisible();
  await fill(page, 'Code', await codeSentTo(server.ctx, email));
}

/** Signs in from Welcome with an e-mail code, as a student would. */
export async function signIn(page: Page, server: TestServer, email: string): Promise<void> {
  await button(page, 'Sign in').click();
  await button(page, 'Use a one-time code').click();
  await fill(page, 'E-mail', email);
  await button(page, 'Send code').click();
  await enterCode(page, server, email);
  await button(page, 'Sign in').click();
  await expect(textOn(page, 'Check your e-mail')).toHaveCount(0);
}

/** From any of the tabs. */
export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile', exact: true }).click();
  await button(page, 'Settings').click();
}

export async function signOut(page: Page): Promise<void> {
  await openSettings(page);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Create account')).toBeVisible();
}
