import * as fc from 'fast-check';
import { putFirst, updateInPlace } from './feed-pages';

const page = (ids: string, version: string, nextCursor: string | null = 'more') => ({
  items: [...ids].map((id) => ({ id, version })),
  nextCursor,
});
const flat = (pages: ReturnType<typeof page>[]) =>
  pages.flatMap(({ items }) => items.map(({ id, version }) => id + version));

test('the newest page updates what is loaded, drops what is gone, and adds nothing', () => {
  const loaded = [page('cde', '1'), page('fgh', '1')];
  expect(flat(updateInPlace(loaded, page('abcef', '2')))).toEqual(['c2', 'e2', 'f2', 'g1', 'h1']);
  expect(flat(updateInPlace(loaded, page('ab', '2')))).toEqual(flat(loaded));
  expect(flat(updateInPlace(loaded, page('ad', '2', null)))).toEqual(['d2']);
});

test('whatever arrived or left, every loaded post that still exists keeps its order', () => {
  const all = [...'abcdefghijkl'];
  fc.assert(
    fc.property(fc.subarray(all), fc.subarray(all), fc.integer({ min: 1, max: 6 }), (before, now, size) => {
      const newest = page(now.slice(0, size).join(''), '', now.length > size ? 'more' : null);
      const after = flat(updateInPlace([page(before.join(''), '')], newest));
      expect(after).toEqual(before.filter((id) => after.includes(id)));
      expect(after).toEqual(expect.arrayContaining(before.filter((id) => now.includes(id))));
    }),
    { seed: 264 },
  );
});

test('an own post goes first, once', () => {
  const own = { id: 'a', version: '1' };
  expect(flat(putFirst(putFirst([page('b', '1'), page('c', '1')], own), own))).toEqual(['a1', 'b1', 'c1']);
});
