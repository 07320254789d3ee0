import type { Locator, Page } from '@playwright/test';
import { sampleImage } from '../backend/testing/media.ts';
import { insertEvent } from '../backend/testing/rows.ts';
import { messageBox } from './support/chats.ts';
import { button, expect, field, shown, test, textOn } from './support/fixtures.ts';
import { chooseFiles } from './support/media.ts';
import { sendReport } from './support/safety.ts';

const cards = (page: Page): Locator => shown(page.getByTestId('event-card'));

test('acceptance check 6: an end before the start is refused, and the mended event is published and edited', async ({
  server,
  open,
}) => {
  const organiser = await server.student();
  const page = await open(organiser, '/events');
  await expect(textOn(page, 'No events here yet')).toBeVisible();
  await button(page, 'New event').click();

  await field(page, 'Title').fill('Sample hackathon');
  await field(page, 'Start date').fill('2099-03-06');
  await field(page, 'Start time').fill('18:00');
  await expect(field(page, 'End time')).toHaveValue('20:00');
  await field(page, 'End time').fill('17:00');
  await button(page, 'Publish event').click();
  await expect(textOn(page, 'The end must be after the start')).toBeVisible();
  await expect(textOn(page, 'The venue is required')).toBeVisible();

  await page.getByRole('radio', { name: 'Tech talk' }).click();
  await field(page, 'Venue').fill('Lab 2');
  await field(page, 'Capacity').fill('1 200');
  await chooseFiles(button(page, 'Add a cover'), await sampleImage());
  await expect(button(page, 'Remove photo 1')).toBeVisible();
  await button(page, 'Publish event').click();
  await expect(textOn(page, 'Check the field marked in red')).toBeVisible();
  expect(await organiser.all('/events')).toEqual([]);

  await field(page, 'Start date').fill('2020-03-06');
  await expect(textOn(page, "The start can't be in the past")).toBeVisible();
  await field(page, 'Start date').fill('2099-03-05');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Publish event').click();
  await expect(textOn(page, 'Thu 5 Mar 2099, 18:00 – Fri 6 Mar 2099, 17:00')).toBeVisible();
  await expect(button(page, 'Open the cover')).toBeVisible();
  expect(await organiser.all('/events')).toMatchObject([{ startsAt: '2099-03-05T16:00:00.000Z', capacity: 1200 }]);

  await button(page, 'Open the cover').click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  await button(page, 'Close').click();

  await test.step('an edit undoes nothing that was changed on another device', async () => {
    const [{ id }] = await organiser.all('/events');
    await organiser.patch(`/events/${id}`, { capacity: 300 });
    await button(page, 'Edit event').click();
    await expect(field(page, 'Capacity')).toHaveValue('300');
    await field(page, 'Venue').fill('Auditorium 1');
    await organiser.patch(`/events/${id}`, { capacity: 200, coverPath: null });
    await button(page, 'Save event').click();
    await expect(button(page, 'Edit event')).toBeVisible();
    expect(await organiser.all('/events')).toMatchObject([{ venue: 'Auditorium 1', capacity: 200, cover: null }]);
  });
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveText([/Sample hackathon.*Auditorium 1/]);

  await button(page, 'Date').click();
  await button(page, 'Today').click();
  await expect(textOn(page, 'No events here yet')).toBeVisible();
  await button(page, 'Clear filters').click();
  await button(page, 'Date').click();
  await field(page, 'Another day').fill('2099-03-06');
  await button(page, 'Apply').click();
  await expect(button(page, 'Fri 6 Mar 2099')).toBeVisible();
  await expect(cards(page)).toHaveCount(1);
});

test('acceptance check 7: with 2 of 2 going, a third student finds Going disabled', async ({ server, open }) => {
  const [organiser, first, second, third] = [
    await server.student(),
    await server.student(),
    await server.student(),
    await server.student(),
  ];
  const { id } = await insertEvent(server.ctx, organiser, { title: 'Sample study group', capacity: 2 });
  await insertEvent(server.ctx, organiser, { title: 'Sample netball match', category: 'sports' });
  await first.put(`/events/${id}/response`, { kind: 'going' });

  const seated = await open(second, `/events/${id}`);
  await button(seated, 'Going').click();
  await expect(textOn(seated, '2 of 2 going')).toBeVisible();
  await expect(button(seated, 'Going')).toBeEnabled();

  const page = await open(third, '/events');
  await button(page, 'Mine').click();
  await expect(textOn(page, 'No events here yet')).toBeVisible();
  await button(page, 'Mine').click();
  await page.getByRole('link', { name: /Sample study group/ }).click();
  await expect(button(page, 'Going')).toBeDisabled();
  await button(page, 'Interested').click();
  await expect(button(page, 'Interested')).toHaveAttribute('aria-pressed', 'true');

  await test.step('the event can be saved and reported, and its organiser messaged', async () => {
    await button(page, 'Save').click();
    await expect.poll(() => third.all('/me/saved')).toMatchObject([{ targetId: id }]);
    await sendReport(page, 'event');
    await button(page, 'Message organiser').click();
    await expect(messageBox(page)).toBeVisible();
    expect(await third.all('/chats')).toMatchObject([{ other: { id: organiser.id }, listingId: null }]);
    await button(page, 'Back').click();
    await expect(button(page, 'Unsave')).toBeVisible();
  });
  await button(page, 'Back').click();
  await button(page, 'Mine').click();
  await expect(cards(page)).toHaveText([/Sample study group.*Full.*2 of 2 going · 1 interested/]);

  await test.step('a cancellation rings the bell and marks the event', async () => {
    const organising = await open(organiser, `/events/${id}`);
    await button(organising, 'Cancel event').click();
    await button(organising.getByRole('dialog'), 'Cancel event').click();
    await expect(textOn(organising, 'This event was cancelled')).toBeVisible();

    await expect(button(page, /^Notifications.*1/)).toBeVisible();
    await cards(page).getByRole('link').click();
    await expect(textOn(page, 'This event was cancelled')).toBeVisible();
    await button(page, 'Back').click();
    await expect(cards(page)).toHaveText([/Cancelled/]);
  });
});
