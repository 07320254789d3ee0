import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Locator,
  type Page,
} from '@playwright/test';
import { startTestServer, type TestServer } from '../../backend/testing/server.ts';

interface Fixtures {
  /** A real server with empty storage, for this test alone. */
  server: TestServer;
  /** Opens the app in a browser of its own, signed in as the student, or as a visitor for `null`. */
  open(student: { token: string } | null, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, provide) {
    const server = await startTestServer();
    await provide(server);
    await server.stop();
  },

  async open({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const crashes: string[] = [];
    await provide(async (student, path = '/', options = {}) => {
      const context = await browser.newContext({ baseURL: server.url, serviceWorkers: 'block', ...options });
      contexts.push(context);
      context.on('weberror', (failure) => crashes.push(failure.error().stack ?? failure.error().message));
      if (student)
        await context.addCookies([
          { name: server.ctx.cookieName, value: student.token, url: server.url, httpOnly: true, sameSite: 'Strict' },
        ]);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

/** Covered screens stay in the page, so text and test ids need narrowing to what shows. Roles do not. */
export function shown(locator: Locator): Locator {
  // A feed that waits behind another filter is transparent, which Playwright counts as visible.
  const waitingFeed = locator.page().locator('xpath=ancestor::*[@data-testid="feed-layer"][@aria-hidden="true"]');
  return locator.filter({ visible: true, hasNot: waitingFeed });
}

export function button(within: Page | Locator, name: string | RegExp): Locator {
  return within.getByRole('button', { name, exact: true });
}

export function field(within: Page | Locator, name: string): Locator {
  return within.getByRole('textbox', { name, exact: true });
}

export function postCards(page: Page, text?: string | RegExp): Locator {
  return shown(page.getByTestId('post-card')).filter({ hasText: text });
}

export function textOn(within: Page | Locator, text: string | RegExp): Locator {
  return shown(within.getByText(text));
}

export { expect };
