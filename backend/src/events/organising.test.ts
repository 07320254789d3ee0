import type { CampusEvent } from '@student-social/contract/events';
import type { Badges } from '@student-social/contract/system';
import { beforeEach, expect, test } from 'vitest';
import type { Answer } from '../../testing/client.ts';
import { uploadImage } from '../../testing/media.ts';
import { serverForFile } from '../../testing/per-file.ts';
import type { TestStudent } from '../../testing/server.ts';

const server = await serverForFile();
beforeEach(() => server.clock.set('2027-03-01T08:00:00Z'));

const TALK = {
  title: 'Intro to solar',
  category: 'tech_talk',
  startsAt: '2027-03-05T16:00:00.000Z',
  endsAt: '2027-03-05T18:00:00.000Z',
  venue: 'Auditorium 1',
  campusId: 'unam-rundu',
  description: 'Bring questions',
};

function organise(organiser: TestStudent, given: object = {}): Promise<Answer<CampusEvent>> {
  return organiser.post('/events', { ...TALK, ...given });
}

test('an event is stored in UTC; an edit keeps what it leaves out, and null clears', async () => {
  const organiser = await server.student();
  const { path: coverPath } = await uploadImage(organiser, 'event');
  const { status, body } = await organise(organiser, {
    startsAt: '2027-03-05T18:00:00+02:00',
    coverPath,
    capacity: 40,
  });
  expect(status).toBe(201);
  expect(body).toMatchObject({ ...TALK, coverPath, capacity: 40, organiserId: organiser.id, status: 'scheduled' });

  expect((await organiser.patch(`/events/${body.id}`, { venue: 'Lab 2' })).body).toEqual({ ...body, venue: 'Lab 2' });
  const cleared = await organiser.patch(`/events/${body.id}`, { coverPath: null, capacity: null });
  expect(cleared.body).toMatchObject({ coverPath: null, cover: null, capacity: null });
});

test.each([
  [{ endsAt: '2027-03-05T15:00:00Z' }, { endsAt: 'The end must be after the start' }],
  [{ endsAt: TALK.startsAt }, { endsAt: 'The end must be after the start' }],
  [{ startsAt: '2027-03-01T07:58:00Z' }, { startsAt: "The start can't be in the past" }],
  [{ startsAt: 'Friday' }, { startsAt: 'Choose the date and time it starts' }],
  [{ endsAt: '9999-12-31T00:00:00Z' }, { endsAt: 'Check the year: it must be from 2000 to 2100' }],
  [{ capacity: 0 }, { capacity: 'Capacity is a whole number from 1 to 100,000' }],
  [{ campusId: 'atlantis' }, { campusId: 'Choose a campus from the list' }],
  [{ description: 'x'.repeat(3001) }, { description: 'The description can be at most 3,000 characters' }],
])('bad input %# is refused beside its field, when creating and when editing', async (given, fields) => {
  const organiser = await server.student();
  const { id } = (await organise(organiser)).body;
  for (const { status, body } of [await organise(organiser, given), await organiser.patch(`/events/${id}`, given)])
    expect([status, body.error?.fields]).toEqual([422, fields]);
});

test('an event under way keeps its start through an edit, and an ended one cannot change', async () => {
  const organiser = await server.student();
  const { id } = (await organise(organiser)).body;

  server.clock.set('2027-03-05T17:00:00Z');
  expect((await organiser.patch(`/events/${id}`, { ...TALK, endsAt: '2027-03-05T19:00:00Z' })).status).toBe(200);
  expect((await organiser.patch(`/events/${id}`, { endsAt: '2027-03-05T16:30:00Z' })).body.error?.fields).toEqual({
    endsAt: "The end can't be in the past",
  });

  server.clock.set('2027-03-05T19:00:00Z');
  expect((await organiser.patch(`/events/${id}`, { endsAt: '2027-03-06T19:00:00Z' })).status).toBe(409);
  expect((await organiser.post(`/events/${id}/cancel`)).status).toBe(409);
});

test('capacity cannot go below the number going', async () => {
  const organiser = await server.student();
  const { id } = (await organise(organiser)).body;
  for (const student of [await server.student(), await server.student()])
    await student.put(`/events/${id}/response`, { kind: 'going' });

  expect((await organiser.patch(`/events/${id}`, { capacity: 1 })).body.error?.fields).toEqual({
    capacity: "Capacity can't be below the 2 already going",
  });
  expect((await organiser.patch(`/events/${id}`, { capacity: 2 })).status).toBe(200);
});

test('only the organiser can edit or cancel', async () => {
  const { id } = (await organise(await server.student())).body;
  const other = await server.student();
  expect((await other.patch(`/events/${id}`, { title: 'Mine now' })).status).toBe(403);
  expect((await other.post(`/events/${id}/cancel`)).status).toBe(403);
});

test('a cancellation reaches the bell of those who answered, once', async () => {
  const [organiser, going, interested, bystander] = [
    await server.student(),
    await server.student(),
    await server.student(),
    await server.student(),
  ];
  const { id } = (await organise(organiser)).body;
  for (const student of [organiser, going]) await student.put(`/events/${id}/response`, { kind: 'going' });
  await interested.put(`/events/${id}/response`, { kind: 'interested' });

  const tries = await Promise.all([1, 2].map(() => organiser.post<CampusEvent>(`/events/${id}/cancel`)));
  expect(tries.map(({ body }) => body.status)).toEqual(['cancelled', 'cancelled']);
  const bells = await Promise.all(
    [organiser, going, interested, bystander].map((student) => student.get<Badges>('/me/badges')),
  );
  expect(bells.map(({ body }) => body.notifications)).toEqual([0, 1, 1, 0]);
  expect((await organiser.patch(`/events/${id}`, { venue: 'Lab 2' })).status).toBe(409);
});

test('5 events a Namibian day: cancelled ones count, retries and refusals do not', async () => {
  server.clock.set('2027-03-01T21:00:00Z');
  const organiser = await server.student();
  const { id } = (await organise(organiser, { clientId: 'first' })).body;
  await organiser.post(`/events/${id}/cancel`);
  await organise(organiser, { endsAt: TALK.startsAt });

  const burst = await Promise.all(Array.from({ length: 6 }, () => organise(organiser)));
  expect(burst.map(({ status }) => status).sort()).toEqual([201, 201, 201, 201, 429, 429]);
  expect((await organise(organiser, { clientId: 'first' })).body.id).toBe(id);

  server.clock.set('2027-03-01T22:00:00Z');
  expect((await organise(organiser)).status).toBe(201);
});
