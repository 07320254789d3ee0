import fc from 'fast-check';
import { expect, test } from 'vitest';
import { matchesSearch, searchWords } from './search.ts';

const SEEDED = { seed: 264 };
const word = fc.stringMatching(/^[a-z0-9]{1,8}$/);

test.each(['Karas', '//Karas', 'ǁKaras', '||karas', '!KARAS', '#Karas', 'Kåräs'])('%s is the word "karas"', (typed) => {
  expect(searchWords(typed)).toEqual(['karas']);
});

test('case, accents, click letters and spacing never change the words', () => {
  const click = fc.constantFrom('', 'ǀ', 'ǁ', 'ǂ', 'ǃ', '|', '//', '#', '!');
  const gap = fc.constantFrom(' ', '  ', '\t', ', ', '-', ' · ');
  fc.assert(
    fc.property(fc.array(fc.tuple(click, word, gap)), (parts) => {
      const typed = parts.map(([click, word, gap]) => click + word.replaceAll('e', 'ë').toUpperCase() + gap).join('');
      expect(searchWords(typed)).toEqual(parts.map(([, word]) => word));
    }),
    SEEDED,
  );
});

test('words hold only letters and digits, so that none can break out of a query', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(searchWords(text).join('')).toMatch(/^[\p{L}\p{N}]*$/u);
      expect(matchesSearch(text, text)).toBe(true);
    }),
    SEEDED,
  );
});

test('the beginnings of words match in any order, and one stray word does not', () => {
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), fc.integer({ min: 1, max: 8 }), (words, length) => {
      const query = words
        .map((word) => word.slice(0, length))
        .toReversed()
        .join(' ');
      expect(matchesSearch(words.join(' '), query)).toBe(true);
      expect(matchesSearch(words.join(' '), `${query} longerthananyword`)).toBe(false);
    }),
    SEEDED,
  );
});
