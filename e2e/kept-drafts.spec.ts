import type { Page } from '@playwright/test';
import { sampleImage } from '../backend/testing/media.ts';
import type { Listing } from '../contract/src/listings.ts';
import type { Post } from '../contract/src/posts.ts';
import { button, expect, field, test, textOn } from './support/fixtures.ts';
import { chooseFiles } from './support/media.ts';

/** Presses the button, and lets its request arrive but not the answer. */
async function sendUnanswered(page: Page, label: string, route: string): Promise<void> {
  await page.route(`**/api/v1/${route}`, (request) => request.fetch().then(() => request.abort()), { times: 1 });
  await button(page, label).click();
  await expect(button(page, 'Retry')).toBeVisible();
}

test('a draft whose first try arrived unanswered can still be published once that is over', async ({
  server,
  open,
}) => {
  const student = await server.student();
  const photo = await sampleImage({ width: 64, height: 48 });
  const page = await open(student);

  const endings = {
    sold: (id: string) => student.put(`/listings/${id}/status`, { status: 'sold' }),
    deleted: (id: string) => student.delete(`/listings/${id}`),
  };
  for (const [title, end] of Object.entries(endings)) {
    await test.step(`a listing that was ${title}`, async () => {
      await page.goto('/sell');
      await chooseFiles(button(page, 'Add photos'), photo);
      await expect(button(page, 'Remove photo 1')).toBeVisible();
      await field(page, 'Title').fill(title);
      await field(page, 'Price').fill('90');
      for (const name of ['Other', 'Good']) await page.getByRole('radio', { name }).click();
      await sendUnanswered(page, 'Publish listing', 'listings');
      const [first] = await student.all<Listing>(`/listings?q=${title}`);
      await end(first!.id);

      await page.reload();
      await button(page, 'Publish listing').click();
      await expect(page).toHaveURL(/\/listings\//);
      expect(await student.all(`/listings?q=${title}`)).toMatchObject([{ status: 'active', photos: { length: 1 } }]);
    });
  }

  await test.step('a post that was changed since goes up as a second one, with the same photo', async () => {
    await page.goto('/compose');
    await chooseFiles(button(page, 'Add photos or a video'), photo);
    await expect(button(page, 'Remove photo 1')).toBeVisible();
    await sendUnanswered(page, 'Post', 'posts');
    await page.getByRole('textbox').fill('With words');
    await button(page, 'Post').click();
    await expect(textOn(page, /Your earlier try was posted/)).toBeVisible();
    await button(page, 'Post').click();
    await expect(textOn(page, 'Posted')).toBeVisible();
    const posts = await student.all<Post>('/posts');
    expect(posts.map(({ text, media }) => [text, media.length])).toEqual([
      ['With words', 1],
      ['', 1],
    ]);
  });
});
