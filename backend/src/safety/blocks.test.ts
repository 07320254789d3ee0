import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { insertEvent, insertListing, insertPost } from '../../testing/rows.ts';

const server = await serverForFile();
const { ctx } = server;

test('a block hides each from the other, and only the blocker can lift it', async () => {
  const [a, b] = [await server.student(), await server.student()];
  for (const student of [a, b])
    await Promise.all([insertPost(ctx, student), insertListing(ctx, student), insertEvent(ctx, student)]);
  const listsShowing = async (viewer, other) => {
    const lists = await Promise.all(
      ['/posts', '/listings', '/events', `/users?q=${other.handle}`].map((path) => viewer.all(path)),
    );
    return lists.filter((items) => JSON.stringify(items).includes(other.id)).length;
  };
  const bothWays = async () => [await listsShowing(a, b), await listsShowing(b, a)];
  expect(await bothWays()).toEqual([4, 4]);

  await Promise.all([a.put(`/me/blocks/${b.id}`), a.put(`/me/blocks/${b.id}`)]);
  expect(await bothWays()).toEqual([0, 0]);
  expect([await a.all('/me/blocks'), await b.all('/me/blocks')]).toMatchObject([[{ id: b.id }], []]);

  await b.delete(`/me/blocks/${a.id}`);
  expect(await bothWays()).toEqual([0, 0]);
  await a.delete(`/me/blocks/${b.id}`);
  expect(await bothWays()).toEqual([4, 4]);
});

test('nobody can block themselves or a student who does not exist', async () => {
  const student = await server.student();
  expect((await student.put(`/me/blocks/${student.id.toUpperCase()}`)).body.error.message).toBe(
    "You can't block yourself",
  );
  expect((await student.put('/me/blocks/00000000-0000-7000-8000-000000000000')).status).toBe(404);
});
