import { dehydrate, QueryClient } from '@tanstack/react-query';
import { fitCache } from './fit-cache';

function stored(entries) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  entries.forEach(([key, data], index) => client.setQueryData(key, data, { updatedAt: index + 1 }));
  return fitCache({ buster: '1', timestamp: 0, clientState: dehydrate(client) });
}

test('only the first page of a list is stored', () => {
  const text = stored([[['GET /posts'], { pages: ['first', 'second'], pageParams: [null, 'cursor'] }]]);
  expect(JSON.parse(text).clientState.queries[0].state.data).toEqual({ pages: ['first'], pageParams: [null] });
});

test("a full cache stays under Android's 2 MB, and keeps the feed over newer detail pages", () => {
  const wide = '漢'.repeat(20_000);
  const details = Array.from({ length: 200 }, (_, id) => [['GET /posts/:id', { params: { id } }], { text: wide }]);
  const text = stored([[['GET /posts', { query: {} }], { pages: [wide], pageParams: [null] }], ...details]);
  expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
  const keys = JSON.parse(text).clientState.queries.map(({ queryKey }) => queryKey);
  expect(keys.slice(0, 2)).toEqual([['GET /posts', { query: {} }], details[199][0]]);
});
