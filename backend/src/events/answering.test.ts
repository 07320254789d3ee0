import type { CampusEvent } from '@student-social/contract/events';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import type { Answer } from '../../testing/client.ts';
import { serverForFile } from '../../testing/per-file.ts';
import { insertEvent } from '../../testing/rows.ts';
import type { TestStudent } from '../../testing/server.ts';
import { eventResponses } from '../db/schema/index.ts';
import { withdrawFromEvents } from './withdraw.ts';

const server = await serverForFile();
const { ctx } = server;
const organiser = await server.student();

function answer(student: TestStudent, id: string, kind: string): Promise<Answer<CampusEvent>> {
  return student.put(`/events/${id}/response`, { kind });
}

async function countsOf(id: string): Promise<[going: number, interested: number]> {
  const { body } = await organiser.get<CampusEvent>(`/events/${id}`);
  return [body.goingCount, body.interestedCount];
}

test('a student has one answer, however often it is sent, and can take it back', async () => {
  const { id } = await insertEvent(ctx, organiser, { capacity: 1 });
  const student = await server.student();

  expect((await answer(student, id, 'interested')).body).toMatchObject({
    myResponse: 'interested',
    interestedCount: 1,
  });
  const taps = await Promise.all([1, 2, 3].map(() => answer(student, id, 'going')));
  expect(taps.map(({ status }) => status)).toEqual([200, 200, 200]);
  expect(await countsOf(id)).toEqual([1, 0]);

  await student.delete(`/events/${id}/response`);
  expect((await student.delete(`/events/${id}/response`)).body).toMatchObject({ myResponse: null, goingCount: 0 });
});

test('a full event refuses Going and keeps Interested, until a seat is freed', async () => {
  const { id } = await insertEvent(ctx, organiser, { capacity: 1 });
  const [early, late] = [await server.student(), await server.student()];
  await answer(early, id, 'going');
  await answer(late, id, 'interested');

  const { status, body } = await answer(late, id, 'going');
  expect([status, body.error?.message]).toEqual([409, 'This event is full. You can still mark it Interested']);
  expect((await late.get<CampusEvent>(`/events/${id}`)).body.myResponse).toBe('interested');

  await answer(early, id, 'interested');
  expect((await answer(late, id, 'going')).body).toMatchObject({ goingCount: 1, interestedCount: 1 });
});

test('20 students racing for 2 seats seat exactly 2', async () => {
  const students = await Promise.all(Array.from({ length: 20 }, () => server.student()));
  for (let round = 0; round < 3; round++) {
    const { id } = await insertEvent(ctx, organiser, { capacity: 2 });
    const answers = await Promise.all(students.map((student) => answer(student, id, 'going')));

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, ...Array(18).fill(409)]);
    expect(await countsOf(id)).toEqual([2, 0]);
    expect(await ctx.db.$count(eventResponses, eq(eventResponses.eventId, id))).toBe(2);
  }
});

test.each([
  [{ cancelled: true }, 'This event was cancelled'],
  [{ hidden: true }, 'A moderator removed this event'],
  [{ startsAt: new Date('2020-01-01') }, 'This event has ended'],
])('an event with %j takes no answers', async (given, message) => {
  const { id } = await insertEvent(ctx, organiser, given);
  const { status, body } = await answer(await server.student(), id, 'interested');
  expect([status, body.error?.message]).toEqual([409, message]);
});

test("withdrawing a student frees their seats once, and nobody else's", async () => {
  const [party, talk] = [await insertEvent(ctx, organiser), await insertEvent(ctx, organiser)];
  const [leaving, staying] = [await server.student(), await server.student()];
  for (const student of [leaving, staying]) {
    await answer(student, party.id, 'going');
    await answer(student, talk.id, 'interested');
  }

  await Promise.all([1, 2].map(() => ctx.db.transaction((tx) => withdrawFromEvents(tx, leaving.id))));
  expect(await countsOf(party.id)).toEqual([1, 0]);
  expect(await countsOf(talk.id)).toEqual([0, 1]);
});
