import { pageOf } from '@student-social/contract/common';
import { postOrRemoved } from '@student-social/contract/posts';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/per-file.ts';
import { serializeBySchema } from './json-replies.ts';

const server = await serverForFile();
const student = await server.student();
const serialize = serializeBySchema({ schema: pageOf(postOrRemoved), method: 'GET', url: '/posts' });
const { body: post } = await student.post<{ author: object }>('/posts', { text: 'Moin 🇳🇦 '.repeat(150) });

test('a reply loses the fields that its schema does not name, at every depth', () => {
  const leaky = { ...post, search: 'words', author: { ...post.author, email: 'someone@example.com' } };
  const stub = { id: 'a', status: 'hidden', removed: true };
  expect(JSON.parse(serialize({ items: [leaky, { ...stub, text: 'Hidden' }], nextCursor: null, total: 2 }))).toEqual({
    items: [post, stub],
    nextCursor: null,
  });
});

test('a reply that does not fit its schema is not sent', () => {
  expect(() => serialize({ items: [{ ...post, saved: 'yes' }], nextCursor: null })).toThrow();
});

test.each([
  ['gzip, deflate, br', 'gzip'],
  ['identity', null],
  ['gzip;q=0', null],
])('a caller that accepts "%s" gets the same page with the encoding %s', async (accepted, encoding) => {
  const response = await student.fetch('/posts', { headers: { 'accept-encoding': accepted } });
  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(response.headers.get('vary')).toBe('accept-encoding');
  expect(response.headers.get('x-content-type-options')).toBe('nosniff');
  expect(await response.json()).toEqual({ items: [post], nextCursor: null });
});
