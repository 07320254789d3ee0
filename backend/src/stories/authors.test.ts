import fc from 'fast-check';
import { expect, test } from 'vitest';
import { uploadImage } from '../../testing/media.ts';
import { serverForFile } from '../../testing/per-file.ts';
import { stories, storyViews } from '../db/schema/index.ts';

const HOUR = 3_600_000;
const server = await serverForFile();
const { db, clock } = server.ctx;

test('the row holds each author once and in order, whatever was seen, hidden or shared at one time', async () => {
  const students = await Promise.all(Array.from({ length: 7 }, () => server.student()));
  const me = students[0];
  const media = await uploadImage(me, 'story');
  const story = fc.record({
    authorId: fc.constantFrom(...students.map(({ id }) => id)),
    campusId: fc.constantFrom('unam-main', 'nust-main'),
    status: fc.constantFrom('visible', 'visible', 'visible', 'hidden'),
    hoursLeft: fc.integer({ min: -1, max: 4 }),
    seen: fc.boolean(),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(story, { maxLength: 20, size: 'max' }),
      fc.integer({ min: 1, max: 3 }),
      fc.boolean(),
      async (shared, size, filtered) => {
        await db.delete(stories);
        const createdAt = clock.now();
        for (const { hoursLeft, seen, ...given } of shared) {
          const expiresAt = new Date(createdAt.getTime() + hoursLeft * HOUR);
          const [{ id }] = await db
            .insert(stories)
            .values({ ...given, media, createdAt, expiresAt })
            .returning();
          if (seen) await db.insert(storyViews).values({ storyId: id, viewerId: me.id });
        }

        const shown = shared
          .filter(({ status, hoursLeft }) => status === 'visible' && hoursLeft > 0)
          .filter(({ authorId, campusId }) => !filtered || authorId === me.id || campusId === 'nust-main');
        function rankOf(id: string): number {
          const theirs = shown.filter(({ authorId }) => authorId === id);
          const tier = id === me.id ? 2 : Number(theirs.some(({ seen }) => !seen));
          return tier * 10 + Math.max(...theirs.map(({ hoursLeft }) => hoursLeft));
        }
        const expected = [...new Set(shown.map(({ authorId }) => authorId))].sort(
          (a, b) => rankOf(b) - rankOf(a) || (a < b ? 1 : -1),
        );

        const row = await me.all(`/stories/authors${filtered ? '?campusId=nust-main' : ''}`, size);
        expect(row.map(({ id }) => id)).toEqual(expected);
      },
    ),
    { seed: 264, numRuns: 30 },
  );
});
