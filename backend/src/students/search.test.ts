import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock, insertPost } from '../../testing/rows.ts';
import { users } from '../db/schema/index.ts';

const server = await serverForFile();
const { ctx } = server;
const seeker = await server.student();
await server.student({
  displayName: 'Zoë ǁGaroëb',
  handle: 'zoe_g',
  studyField: 'Civil Engineering',
  campusId: 'nust-main',
});
await server.student({
  displayName: 'Petrus Haingura',
  handle: 'petrus',
  studyField: 'Civil Engineering',
  campusId: 'unam-rundu',
});

async function found(query: Record<string, string>, limit?: number): Promise<string[]> {
  return (await seeker.all(`/users?${new URLSearchParams(query)}`, limit)).map(({ handle }) => handle);
}

test.each(['zoe', ' ZOË ', '//Garoeb', 'ǁgar', '@Zoe_G', 'civil zo'])('"%s" finds Zoë', async (q) => {
  expect(await found({ q })).toEqual(['zoe_g']);
});

test('a place narrows a search, or lists its students', async () => {
  expect(await found({ q: 'engin' })).toEqual(['petrus', 'zoe_g']);
  expect(await found({ q: 'engin', institution: 'nust' })).toEqual(['zoe_g']);
  expect(await found({ q: 'engin', town: 'Rundu' })).toEqual(['petrus']);
  expect(await found({ campusId: 'unam-rundu' })).toEqual(['petrus']);
});

test('search syntax is only text, and an address is neither searched nor shown', async () => {
  expect(await found({ q: "x':* | (y & %" })).toEqual([]);
  expect(await found({ q: seeker.email })).toEqual([]);
  expect(JSON.stringify((await seeker.get('/users')).body)).not.toContain('example.com');
});

test.each([1, 2, 20])('an exact handle comes first, once, in pages of %i', async (limit) => {
  const name = `anna${limit}x`;
  for (const end of ['_a', '', '_b', '_c']) await server.student({ handle: name + end });
  expect(await found({ q: `@${name}` }, limit)).toEqual(['', '_c', '_b', '_a'].map((end) => name + end));
});

test('suggestions are the same field elsewhere, or else those who posted lately from elsewhere', async () => {
  const student = await server.student({ studyField: 'Marine Biology' });
  const [earlier, later] = [
    await server.student({ campusId: 'nust-main' }),
    await server.student({ campusId: 'unam-rundu' }),
  ];
  for (const author of [later, earlier, later, await server.student({ studyField: 'Marine Biology' })])
    await insertPost(ctx, author);
  await insertPost(ctx, await server.student({ campusId: 'nust-main' }), { status: 'hidden' });
  const suggested = async () => (await student.get('/me/suggested-students')).body;
  expect(await suggested()).toMatchObject({ reason: 'posted_lately', items: [{ id: later.id }, { id: earlier.id }] });

  const peer = await server.student({ studyField: 'marine biology', campusId: 'unam-sam-nujoma' });
  expect(await suggested()).toMatchObject({ reason: 'same_field', items: [{ id: peer.id }] });

  await insertBlock(ctx, peer, student);
  await insertBlock(ctx, student, later);
  expect(await suggested()).toMatchObject({ reason: 'posted_lately', items: [{ id: earlier.id }] });
});

test('blocked, suspended and deleted students are not found, even by their exact handle', async () => {
  const handles = ['gone', 'gone_b', 'gone_c', 'gone_d'];
  const [blocked, blocker, suspended, deleted] = await Promise.all(handles.map((handle) => server.student({ handle })));
  expect(await found({ q: 'gone' })).toHaveLength(4);
  await insertBlock(ctx, seeker, blocked);
  await insertBlock(ctx, blocker, seeker);
  await ctx.db.update(users).set({ status: 'suspended' }).where(eq(users.id, suspended.id));
  await ctx.db.update(users).set({ status: 'deleted' }).where(eq(users.id, deleted.id));
  expect(await found({ q: 'gone' })).toEqual([]);
});
