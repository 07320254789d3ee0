/** What the web app costs before its first feed card. The budget's test and the benchmark both measure with this. */
import { gzipSync } from 'node:zlib';
import type { Page, Request, Response } from '@playwright/test';
import { API_PREFIX } from '@student-social/contract/session';

export const FIRST_LOAD_BUDGET = { scriptBytes: 429_000, allBytes: 600_000, apiCalls: 5 };

export interface FirstLoad {
  /** From the start of navigation to the end of the first frame in which a card can be seen. */
  milliseconds: number;
  /** At gzip -9, whatever encoding was sent. */
  scriptBytes: number;
  /** As sent, with headers. */
  allBytes: number;
  apiCalls: Response[];
  responses: Response[];
}

interface Watched {
  firstCard: Promise<{ askedBefore: number; drawnAt: number }>;
}

/** Runs in the page, before the app does. */
function watchForFirstCard(): void {
  const CARD = '[data-testid="post-card"]';
  (window as unknown as Watched).firstCard = new Promise((resolve) => {
    new MutationObserver((_changes, observer) => {
      if (!document.querySelector(CARD)) return;
      observer.disconnect();
      const askedBefore = performance.now();
      const drawn = (): void => resolve({ askedBefore, drawnAt: performance.now() });
      requestAnimationFrame(function look() {
        const shows = document.querySelector(CARD)?.checkVisibility({ opacityProperty: true });
        if (shows) void scheduler.postTask(drawn, { priority: 'user-blocking' });
        else requestAnimationFrame(look);
      });
    }).observe(document, { childList: true, subtree: true });
  });
}

const sum = (numbers: number[]): number => numbers.reduce((total, number) => total + number, 0);

export function isApiCall(url: string): boolean {
  const { pathname } = new URL(url);
  return pathname.startsWith(API_PREFIX) && !pathname.startsWith(`${API_PREFIX}/media/`);
}

/** Opens Home in a new page. A request counts in full if it began before the card, however late it ended. */
export async function measureFirstLoad(page: Page): Promise<FirstLoad> {
  const requests: Request[] = [];
  page.on('request', (request) => request.url().startsWith('http') && requests.push(request));
  await page.addInitScript(watchForFirstCard);
  await page.goto('/', { waitUntil: 'commit' });
  // Not with a locator, whose polling would take the page's own processor time.
  const { askedBefore, drawnAt } = await page.evaluate(() => (window as unknown as Watched).firstCard);

  const answered = (await Promise.all(requests.map((request) => request.response()))).filter((reply) => reply !== null);
  await Promise.all(answered.map((response) => response.finished()));
  // The page's own clock decides, so the count does not depend on how soon this process hears of the card.
  const early = await page.evaluate(
    (before) => performance.getEntries().flatMap(({ name, startTime }) => (startTime < before ? name : [])),
    askedBefore,
  );
  const responses = answered.filter((response) => {
    const index = early.indexOf(response.url());
    return index >= 0 && early.splice(index, 1);
  });

  const scripts = responses.filter((response) => response.request().resourceType() === 'script');
  const bodies = await Promise.all(scripts.map((script) => script.body()));
  const sizes = await Promise.all(responses.map((response) => response.request().sizes()));
  return {
    milliseconds: drawnAt,
    scriptBytes: sum(bodies.map((body) => gzipSync(body, { level: 9 }).length)),
    allBytes: sum(sizes.map((size) => size.responseHeadersSize + size.responseBodySize)),
    apiCalls: responses.filter((response) => isApiCall(response.url())),
    responses,
  };
}
