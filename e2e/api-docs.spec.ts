import { button, expect, test } from './support/fixtures.ts';

test('the API docs run a request under the content security policy', async ({ open }) => {
  const page = await open(null, '/api/v1/health');
  const violations: string[] = [];
  page.on(
    'console',
    (message) => message.text().includes('Content Security Policy') && violations.push(message.text()),
  );
  await page.goto('/api/docs');
  await page.getByText('Answers once the server can serve').click();
  await button(page, 'Try it out').click();
  await button(page, 'Execute').click();
  await expect(page.locator('.live-responses-table')).toContainText('"ok"');
  expect(violations).toEqual([]);
});
