import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { chatBetween } from '../backend/testing/chats.ts';
import { startTestServer } from '../backend/testing/server.ts';
import { bubbleTexts, sendMessage } from './support/chats.ts';
import { button, expect, test as withoutDsn, textOn } from './support/fixtures.ts';

interface Endpoint {
  dsn: string;
  envelopes: string[];
  /** From now on it drops every connection unanswered. */
  dead: boolean;
}

const test = withoutDsn.extend<{ sentry: Endpoint }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async sentry({}, provide) {
    const endpoint: Endpoint = { dsn: '', envelopes: [], dead: false };
    const http = createServer(async (request, response) => {
      if (endpoint.dead) return void request.socket.destroy();
      endpoint.envelopes.push(await text(request));
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    });
    await once(http.listen(0, '127.0.0.1'), 'listening');
    endpoint.dsn = `http://samplekey@127.0.0.1:${(http.address() as AddressInfo).port}/1`;
    await provide(endpoint);
    http.close().closeAllConnections();
  },
  async server({ sentry }, provide) {
    const server = await startTestServer({ SENTRY_DSN: sentry.dsn });
    await provide(server);
    await server.stop();
  },
});

const CRASHED = 'This screen stopped working';

/** A list that holds something the app cannot draw. */
async function breakChats(page: Page): Promise<void> {
  await page.route('**/api/v1/chats', (route) =>
    route.fulfill({ json: { items: [{ id: 'broken', lastMessage: {}, listing: 7 }], nextCursor: null } }),
  );
}

test('a crash is reported with the user id and nothing else of theirs', async ({ server, sentry, open }) => {
  const student = await server.student({ displayName: 'Private Name', handle: 'private_handle' });
  const { id } = await chatBetween(student, await server.student());
  const page = await open(student, `/chats/${id}`);
  await sendMessage(page, 'private words');
  await expect.poll(() => bubbleTexts(page)).toEqual(['private words · Sent']);
  await breakChats(page);
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Chats' }).click();
  await expect(textOn(page, CRASHED)).toBeVisible();

  await expect.poll(() => sentry.envelopes.length).toBeGreaterThan(0);
  const event = JSON.parse(sentry.envelopes[0]!.split('\n')[2]!);
  expect(event.user).toEqual({ id: student.id });
  expect(event.exception.values[0]).toMatchObject({ type: 'TypeError', stacktrace: expect.anything() });
  expect(event).not.toHaveProperty('breadcrumbs');
  for (const secret of ['private', student.email, student.token, id])
    expect(sentry.envelopes.join().toLowerCase()).not.toContain(secret.toLowerCase());
});

test('the app carries on when Sentry is dead', async ({ server, sentry, open }) => {
  sentry.dead = true;
  const page = await open(await server.student(), '/');
  await breakChats(page);
  const failed = page.waitForEvent('requestfailed', (request) => request.url().includes('/envelope/'));
  await page.getByRole('tab', { name: 'Chats' }).click();
  await failed;

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(textOn(page, 'No chats yet')).toBeVisible();
  await expect(textOn(page, "You're offline")).toHaveCount(0);
});

withoutDsn('with no DSN Sentry is not loaded, and a crashed screen has a way back', async ({ server, open }) => {
  const page = await open(await server.student(), '/');
  await breakChats(page);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await expect(textOn(page, CRASHED)).toBeVisible();
  await button(page, 'Go back').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
  expect(await page.evaluate("'__SENTRY__' in window")).toBe(false);
});
