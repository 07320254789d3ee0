import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { batched } from './batched.ts';

const { db } = (await serverForFile()).ctx;

/** Finds every key but "missing", and says which statement found it. `onRead` runs before that statement's answers are given. */
function lookUpWith(onRead: () => void = () => undefined) {
  let statements = 0;
  return batched(async (db, keys) => {
    const statement = ++statements;
    const { rows } = await db.execute<{ key: string }>(
      sql`select key from unnest(${sql.param(keys)}::text[]) key where key <> 'missing'`,
    );
    onRead();
    return rows.map(({ key }) => ({ key, statement }));
  });
}

test('lookups made together share a statement, and each gets its own row', async () => {
  const lookUp = lookUpWith();
  expect(await Promise.all(['a', 'missing', '"b",{c}', 'a'].map((key) => lookUp(db, key)))).toEqual([
    { key: 'a', statement: 1 },
    undefined,
    { key: '"b",{c}', statement: 1 },
    { key: 'a', statement: 1 },
  ]);
});

test('a lookup never takes the answer of a statement that was sent before it', async () => {
  let later: Promise<unknown> | undefined;
  const lookUp = lookUpWith(() => (later ??= lookUp(db, 'a')));
  expect(await lookUp(db, 'a')).toEqual({ key: 'a', statement: 1 });
  expect(await later).toEqual({ key: 'a', statement: 2 });
});

test('a batch that fails before it is sent does not fail the next one', async () => {
  let away = true;
  const lookUp = batched(async () => (away ? Promise.reject(new Error('No connection')) : [{ key: 'a' }]));
  await expect(lookUp(db, 'a')).rejects.toThrow('No connection');
  away = false;
  expect(await lookUp(db, 'a')).toEqual({ key: 'a' });
});
