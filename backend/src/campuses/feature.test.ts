import type { Campus } from '@student-social/contract/campuses';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock, insertPost } from '../../testing/rows.ts';
import type { TestStudent } from '../../testing/server.ts';
import { users } from '../db/schema/index.ts';

const DAY = 86_400_000;
const server = await serverForFile();
const { ctx, clock } = server;

async function countsFor(student: TestStudent): Promise<unknown> {
  return (await student.get<{ postsThisWeek: unknown }>('/campuses/activity')).body.postsThisWeek;
}

test('a visitor gets every campus in one page, with "Other" last', async () => {
  const { body } = await server.visitor.get<{ items: Campus[]; nextCursor: null }>('/campuses');
  expect(body.nextCursor).toBeNull();
  expect(body.items).toContainEqual(expect.objectContaining({ id: 'unam-rundu', town: 'Rundu' }));
  expect(body.items.at(-1)?.name).toBe('Other / distance learning');
});

test("a week's counts hold only what the student may see, and follow the clock", async () => {
  const reader = await server.student({ campusId: 'unam-main' });
  const rundu = await server.student({ campusId: 'unam-rundu' });
  const blocker = await server.student({ campusId: 'nust-main' });
  const suspended = await server.student({ campusId: 'unam-rundu' });
  const daysAgo = (days: number): Date => new Date(clock.now().getTime() - days * DAY);
  for (const given of [{}, { createdAt: daysAgo(6) }, { createdAt: daysAgo(8) }]) await insertPost(ctx, rundu, given);
  for (const status of ['hidden', 'deleted'] as const) await insertPost(ctx, rundu, { status });
  await insertPost(ctx, blocker);
  await insertPost(ctx, suspended);
  await insertBlock(ctx, blocker, reader);
  await ctx.db.update(users).set({ status: 'suspended' }).where(eq(users.id, suspended.id));

  expect(await countsFor(reader)).toEqual({ 'unam-rundu': 2 });
  expect(await countsFor(rundu)).toEqual({ 'unam-rundu': 2, 'nust-main': 1 });

  await reader.post('/posts', { text: 'Counted at once' });
  expect(await countsFor(reader)).toEqual({ 'unam-rundu': 2, 'unam-main': 1 });
  clock.advance(2 * DAY);
  expect(await countsFor(reader)).toEqual({ 'unam-rundu': 1, 'unam-main': 1 });
  expect((await server.visitor.get('/campuses/activity')).status).toBe(401);
});
