import type { CampusEvent } from '@student-social/contract/events';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock, insertEvent } from '../../testing/rows.ts';
import { events, users } from '../db/schema/index.ts';

const NOW = '2027-03-01T08:00:00Z';
const server = await serverForFile();
const { ctx, clock } = server;
clock.set(NOW);
const organiser = await server.student();
const student = await server.student();

beforeEach(async () => {
  clock.set(NOW);
  await ctx.db.delete(events);
});

async function titlesFor(query = '', viewer = student): Promise<string[]> {
  return (await viewer.all<CampusEvent>(`/events?${query}`)).map(({ title }) => title);
}

function between(title: string, start: string, end: string): ReturnType<typeof insertEvent> {
  return insertEvent(ctx, organiser, { title, startsAt: new Date(start), endsAt: new Date(end) });
}

test('events list soonest first, and end by the clock alone', async () => {
  await between('Later', '2027-03-02T10:00Z', '2027-03-02T11:00Z');
  const { id } = await between('Under way', '2027-03-01T07:00Z', '2027-03-01T09:00Z');
  expect(await titlesFor()).toEqual(['Under way', 'Later']);

  clock.set('2027-03-01T09:00:00Z');
  expect(await titlesFor()).toEqual(['Later']);
  expect((await student.get<CampusEvent>(`/events/${id}`)).body.status).toBe('ended');
});

test('events that start together page without a repeat or a gap', async () => {
  const ids: string[] = [];
  for (let count = 0; count < 25; count++)
    ids.push((await between('Talk', '2027-03-02T10:00Z', '2027-03-02T11:00Z')).id);
  expect((await student.all<CampusEvent>('/events', 4)).map(({ id }) => id)).toEqual(ids);
});

test('the date filter means the Namibian day, and finds what runs during it', async () => {
  await between('Festival', '2027-03-03T10:00+02:00', '2027-03-07T10:00+02:00');
  await between('Ends at midnight', '2027-03-04T22:00+02:00', '2027-03-05T00:00+02:00');
  await between('Small hours', '2027-03-05T00:30+02:00', '2027-03-05T01:30+02:00');
  await between('Next day', '2027-03-06T00:00+02:00', '2027-03-06T01:00+02:00');

  expect(await titlesFor('date=2027-03-05')).toEqual(['Festival', 'Small hours']);
  expect(await titlesFor('date=2027-03-04')).toEqual(['Festival', 'Ends at midnight']);
  expect((await student.get('/events?date=friday')).body.error?.fields).toHaveProperty('date');
});

test('category, place and "Mine" narrow the list', async () => {
  await insertEvent(ctx, student, { title: 'Organised', category: 'tech_talk' });
  const answered = await insertEvent(ctx, organiser, { title: 'Answered', campusId: 'unam-rundu' });
  await insertEvent(ctx, organiser, { title: 'Other' });
  await student.put(`/events/${answered.id}/response`, { kind: 'interested' });

  expect(await titlesFor('category=tech_talk')).toEqual(['Organised']);
  expect(await titlesFor('town=Rundu')).toEqual(['Answered']);
  expect(await titlesFor('mine=true')).toEqual(['Organised', 'Answered']);
  expect(await titlesFor('mine=true&campusId=unam-main')).toEqual(['Organised']);
  expect(await titlesFor('mine=false')).toHaveLength(3);
});

test('a cancelled event stays listed only for those who organised, answered or saved it', async () => {
  const { id } = await insertEvent(ctx, organiser);
  const [going, saver] = [await server.student(), await server.student()];
  await going.put(`/events/${id}/response`, { kind: 'going' });
  await saver.put(`/me/saved/event/${id}`);
  await organiser.post(`/events/${id}/cancel`);

  for (const viewer of [organiser, going, saver])
    expect(await viewer.all('/events')).toMatchObject([{ id, status: 'cancelled' }]);
  expect(await titlesFor()).toEqual([]);
});

test('a hidden event leaves the list, and is a stub for all but moderators', async () => {
  const { id } = await insertEvent(ctx, organiser, { title: 'Scam seminar', hidden: true });
  expect(await titlesFor()).toEqual([]);
  expect((await student.get(`/events/${id}`)).body).toEqual({ id, status: 'hidden', removed: true });
  const moderator = await server.moderator();
  expect((await moderator.get(`/events/${id}`)).body).toMatchObject({ title: 'Scam seminar', status: 'hidden' });
});

test('a block either way, or a suspension, takes an event out of reach', async () => {
  const [blocker, blocked, suspended] = [await server.student(), await server.student(), await server.student()];
  await insertBlock(ctx, blocker, student);
  await insertBlock(ctx, student, blocked);
  await ctx.db.update(users).set({ status: 'suspended' }).where(eq(users.id, suspended.id));

  for (const owner of [blocker, blocked, suspended]) {
    const { id } = await insertEvent(ctx, owner);
    expect((await student.get(`/events/${id}`)).status).toBe(404);
    expect((await student.put(`/events/${id}/response`, { kind: 'going' })).status).toBe(404);
  }
  expect(await titlesFor()).toEqual([]);
  expect(await titlesFor('', organiser)).toHaveLength(2);
});
