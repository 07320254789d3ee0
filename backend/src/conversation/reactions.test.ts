import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock, insertPost } from '../../testing/rows.ts';
import { posts, users } from '../db/schema/index.ts';
import { withdrawFromPosts } from './withdraw.ts';

const server = await serverForFile();
const { ctx } = server;
const CAMPUSES = ['unam-main', 'unam-rundu', 'nust-main', 'nust-eenhana'];

async function scene(size: number) {
  const author = await server.student();
  const students = await Promise.all(
    Array.from({ length: size }, (_, n) => server.student({ campusId: CAMPUSES[n % 4] })),
  );
  const { id } = await insertPost(ctx, author);
  return { author, students, id, post: `/posts/${id}` };
}

test('a student has one reaction, which they can change and withdraw', async () => {
  const {
    author,
    students: [student],
    post,
  } = await scene(1);
  await student.put(`${post}/reaction`, { type: 'like' });
  await student.put(`${post}/reaction`, { type: 'love' });
  const { body } = await student.put(`${post}/reaction`, { type: 'love' });
  expect([body.reactionCounts, body.myReaction, body.campusReach]).toEqual([{ love: 1 }, 'love', 1]);
  expect((await author.get(post)).body.myReaction).toBeNull();

  await student.delete(`${post}/reaction`);
  const again = await student.delete(`${post}/reaction`);
  expect([again.body.reactionCounts, again.body.myReaction, again.body.campusReach]).toEqual([{}, null, 0]);
});

test('an unknown reaction is refused, and the five are named', async () => {
  const { author, post } = await scene(0);
  const { status, body } = await author.put(`${post}/reaction`, { type: 'angry' });
  expect([status, body.error.fields.type]).toEqual([422, 'Choose one of like, love, laugh, wow, sad']);
});

test('counts stay exact when twenty students react, change their minds and comment at once', async () => {
  const { author, students, post } = await scene(20);
  await Promise.all(
    students.map(async (student, n) => {
      const [comment, ...rest] = await Promise.all([
        student.post(`${post}/comments`, { text: 'Count me in' }),
        student.put(`${post}/reaction`, { type: 'like' }),
        student.put(`${post}/reaction`, { type: 'wow' }),
      ]);
      expect([comment, ...rest].map(({ status }) => status)).toEqual([201, 200, 200]);
      if (n % 4 > 0) await student.put(`${post}/reaction`, { type: n % 2 ? 'love' : 'sad' });
      else await Promise.all([student.delete(`${post}/reaction`), student.delete(`/comments/${comment.body.id}`)]);
    }),
  );
  const { body } = await author.get(post);
  expect([body.reactionCounts, body.commentCount, body.campusReach]).toEqual([{ love: 10, sad: 5 }, 15, 3]);
});

test('reach lists campuses busiest first, with their newest reactions, and pages the rest', async () => {
  const { author, students, post } = await scene(25);
  const local = students.filter(({ campusId }) => campusId === 'unam-main');
  for (const student of local) await student.put(`${post}/reaction`, { type: 'laugh' });
  await students[2].post(`${post}/comments`, { text: 'Hello from NUST' });

  const [first, second, ...more] = await author.all(`${post}/reach`);
  expect(first).toMatchObject({ campusId: 'unam-main', reactionCount: 7, commentCount: 0 });
  expect(second).toEqual({ campusId: 'nust-main', reactionCount: 0, commentCount: 1, reactions: [] });
  expect(more).toEqual([]);

  const all = await author.all(`${post}/reactions?campusId=unam-main`, 3);
  expect(all.map(({ userId }) => userId).sort()).toEqual(local.map(({ id }) => id).sort());
  expect(first.reactions).toEqual(all.slice(0, 5));
});

test('who reacted leaves out blocked and suspended students', async () => {
  const { author, students, post } = await scene(4);
  for (const student of students) await student.put(`${post}/reaction`, { type: 'like' });
  await insertBlock(ctx, author, students[0]);
  await insertBlock(ctx, students[1], author);
  await ctx.db.update(users).set({ status: 'suspended' }).where(eq(users.id, students[2].id));

  expect((await author.all(`${post}/reactions`)).map(({ userId }) => userId)).toEqual([students[3].id]);
  expect((await author.all(`${post}/reach`)).map(({ campusId }) => campusId)).toEqual(['nust-eenhana']);
});

test.each(['hidden', 'deleted', 'blocked'] as const)('a %s post has no conversation', async (reason) => {
  const {
    author,
    students: [student],
    id,
    post,
  } = await scene(1);
  if (reason === 'blocked') await insertBlock(ctx, author, student);
  else await ctx.db.update(posts).set({ status: reason }).where(eq(posts.id, id));

  const answers = await Promise.all([
    student.put(`${post}/reaction`, { type: 'like' }),
    student.post(`${post}/comments`, { text: 'Hello' }),
    ...['comments', 'reactions', 'reach'].map((list) => student.get(`${post}/${list}`)),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
});

test("a deleted account's reactions and comments leave the counts, the reach and the bell", async () => {
  const { author, students, post } = await scene(2);
  for (const student of students) {
    await student.put(`${post}/reaction`, { type: 'like' });
    await student.post(`${post}/comments`, { text: 'Hello' });
  }
  await ctx.db.transaction((tx) => withdrawFromPosts(tx, students[1].id));
  expect((await author.get(post)).body).toMatchObject({ reactionCounts: { like: 1 }, commentCount: 1, campusReach: 1 });
  expect((await author.all('/me/notifications')).map(({ actorCount }) => actorCount)).toEqual([1, 1]);
});
