import { defineConfig } from '@playwright/test';
import { SYSTEM_CHROMIUM } from './e2e/support/chromium.ts';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './backend/testing/template.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    timezoneId: 'Africa/Windhoek',
    screenshot: 'only-on-failure',
    launchOptions: SYSTEM_CHROMIUM,
  },
});
