import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { profiles, uploads } from '../db/schema/index.ts';
import { matchesWords } from '../db/search.ts';

const server = await serverForFile();
const { db } = server.ctx;

let handles = 0;
const profile = (given) => ({
  displayName: 'Sample Student',
  handle: `handle${++handles}`,
  campusId: 'unam-main',
  studyField: 'Nursing',
  year: 2,
  ...given,
});

async function uploadedAvatar(owner) {
  const path = `${randomUUID()}.jpg`;
  const ref = { kind: 'image', path, width: 9, height: 9, durationSec: null, thumbPath: null, blurhash: null };
  await db
    .insert(uploads)
    .values({ ownerId: owner.id, purpose: 'avatar', path, ref, status: 'ready', createdAt: server.clock.now() });
  return path;
}

test('saving a profile opens the content, and tidies what was typed', async () => {
  const account = await server.account();
  expect((await account.get('/me/badges')).status).toBe(403);
  const typed = { displayName: '  ǁGaroës   Maria ', handle: ' @Maria_G ', studyField: 'Computer  Science', bio: ' ' };
  expect((await account.put('/me/profile', profile(typed))).body).toMatchObject({
    hasProfile: true,
    displayName: 'ǁGaroës Maria',
    handle: 'maria_g',
    bio: null,
  });
  expect((await account.get('/me/badges')).status).toBe(200);
  const findable = and(matchesWords(profiles.search, '//garoes comp'), eq(profiles.fieldKey, 'computer science'));
  expect(await db.$count(profiles, findable)).toBe(1);
});

test.each([
  ['displayName', 'A'],
  ['displayName', 'a'.repeat(41)],
  ['displayName', '\u3164\u3164\u3164'],
  ['handle', 'ab'],
  ['handle', 'a'.repeat(21)],
  ['handle', 'two words'],
  ['campusId', 'no-such-campus'],
  ['studyField', ''],
  ['year', 0],
  ['year', 8],
  ['year', 1.5],
  ['bio', '😀'.repeat(161)],
  ['avatarPath', 'never-uploaded.jpg'],
])('a bad %s (%j) gets its own message and saves nothing', async (field, value) => {
  const account = await server.account();
  const { status, body } = await account.put('/me/profile', profile({ [field]: value }));
  expect([status, Object.keys(body.error.fields)]).toEqual([422, [field]]);
  expect((await account.get('/me')).body.hasProfile).toBe(false);
});

test('a handle goes to one of those who want it at once, whatever its case', async () => {
  const wishes = ['tangeni', 'Tangeni', '@TANGENI'];
  const accounts = await Promise.all(wishes.map(() => server.account()));
  const answers = await Promise.all(accounts.map((who, n) => who.put('/me/profile', profile({ handle: wishes[n] }))));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409]);

  for (const [n, { status, body }] of answers.entries()) {
    expect(body.error?.fields.handle ?? 'none').toMatch(status === 200 ? 'none' : 'taken');
    expect((await accounts[n].get('/handles/Tangeni')).body).toEqual({ available: status === 200 });
  }
});

test('an optional field left out is kept, and null clears it', async () => {
  const account = await server.account();
  const fields = profile();
  const save = async (given) => (await account.put('/me/profile', { ...fields, ...given })).body;
  const [first, second] = [await uploadedAvatar(account), await uploadedAvatar(account)];
  const attached = () => db.select({ path: uploads.path }).from(uploads).where(eq(uploads.attachedTo, account.id));

  await save({ avatarPath: first });
  expect(await save({ bio: 'Hello' })).toMatchObject({ bio: 'Hello', avatarUrl: expect.stringContaining(first) });
  expect(await save({ avatarPath: second })).toMatchObject({
    bio: 'Hello',
    avatarUrl: expect.stringContaining(second),
  });
  expect(await attached()).toEqual([{ path: second }]);
  expect(await save({ bio: null, avatarPath: null })).toMatchObject({ bio: null, avatarUrl: null });
  expect(await attached()).toEqual([]);
});

test("another student's upload cannot be an avatar", async () => {
  const avatarPath = await uploadedAvatar(await server.account());
  expect((await (await server.account()).put('/me/profile', profile({ avatarPath }))).status).toBe(422);
});
