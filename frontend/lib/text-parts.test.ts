import * as fc from 'fast-check';
import { splitText, startsRightToLeft } from './text-parts';

const targets = (text) => splitText(text).flatMap(({ href, handle }) => href ?? (handle ? `@${handle}` : []));

test.each([
  ['Notes: https://example.com/a?b=1&c=2.', ['https://example.com/a?b=1&c=2']],
  ['(see www.example.com/x)', ['https://www.example.com/x']],
  ['HTTP://EXAMPLE.COM', ['HTTP://EXAMPLE.COM']],
  ['I study B.Com, she does B.Sc', []],
  ['javascript:alert(1) ftp://example.com file:///etc mailto:a@example.com', []],
  ['Ask @Ndapewa_7, or @tjipo.', ['@ndapewa_7', '@tjipo']],
  ['@one @two', ['@one', '@two']],
  ['Mail sample@example.com, meet @ 5 or @5', []],
  ['https://example.com/@someone', ['https://example.com/@someone']],
  [`@${'a'.repeat(21)}`, []],
])('%s', (text, expected) => {
  expect(targets(text)).toEqual(expected);
});

test('the parts join to the text, and every link is http or https', () => {
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 6 }),
    fc.constantFrom('https://', 'www.', 'a.com', 'javascript:', '@', 'abc', ' ', '\n', '/', '('),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 20 }), (pieces) => {
      const parts = splitText(pieces.join(''));
      expect(parts.map(({ text }) => text).join('')).toBe(pieces.join(''));
      expect(parts.filter(({ href }) => href && !/^https?:\/\//i.test(href))).toEqual([]);
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('direction comes from the first letter', () => {
  expect(['مرحبا all', '1. שלום', 'Hi مرحبا', 'ǁKaras', '🎉'].map(startsRightToLeft)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});
