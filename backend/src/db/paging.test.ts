import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { insertPost } from '../../testing/rows.ts';
import { Refusal } from '../errors.ts';
import { decodeCursor, encodeCursor, keyset, toPage } from './paging.ts';
import { posts } from './schema/index.ts';

const SEEDED = { seed: 264 };
const server = await serverForFile();
const { ctx } = server;

test('a cursor holds its position exactly', () => {
  const time = fc.date({ min: new Date(0), max: new Date('9000-01-01'), noInvalidDate: true });
  fc.assert(
    fc.property(fc.tuple(time, fc.uuid()), (position) => {
      expect(decodeCursor(encodeCursor(position))).toEqual(position);
    }),
    SEEDED,
  );
});

test('anything else is refused as a cursor', () => {
  const encoded = (text: string): string => Buffer.from(text).toString('base64url');
  const badTime = fc.constantFrom('-1', '1.5', 'NaN', '1e300', 'now');
  const forged = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string().map(encoded),
    fc.tuple(badTime, fc.uuid()).map((parts) => encoded(parts.join('_'))),
  );
  fc.assert(
    fc.property(forged, (cursor) => {
      expect(() => decodeCursor(cursor)).toThrow(Refusal);
    }),
    SEEDED,
  );
});

test('pages hold every row once and in order, whatever the ties, size and direction', async () => {
  const author = await server.student();
  const someRows = fc.uniqueArray(fc.record({ id: fc.uuid(), time: fc.nat(3) }), { selector: ({ id }) => id });
  const size = fc.integer({ min: 1, max: 5 });

  await fc.assert(
    fc.asyncProperty(someRows, size, fc.constantFrom('newest', 'oldest'), async (rows, size, first) => {
      await ctx.db.delete(posts);
      for (const { id, time } of rows) await insertPost(ctx, author, { id, createdAt: new Date(time) });

      const pages: string[][] = [];
      let cursor: string | undefined;
      do {
        const { where, orderBy, limit } = keyset(first, posts.createdAt, posts.id, { cursor, limit: size });
        const found = await ctx.db
          .select()
          .from(posts)
          .where(where)
          .orderBy(...orderBy)
          .limit(limit);
        const page = toPage(
          found,
          size,
          (row) => [row.createdAt, row.id],
          (row) => row.id,
        );
        pages.push(page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);

      const oldestFirst = rows.toSorted((a, b) => a.time - b.time || (a.id < b.id ? -1 : 1)).map(({ id }) => id);
      expect(pages.flat()).toEqual(first === 'oldest' ? oldestFirst : oldestFirst.toReversed());
      expect(pages).toHaveLength(Math.max(1, Math.ceil(rows.length / size)));
    }),
    { ...SEEDED, numRuns: 25 },
  );
});
