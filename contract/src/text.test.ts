import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_UNITS_PER_CHARACTER } from './limits.ts';
import { cleanText, countCharacters } from './text.ts';

const SEEDED = { seed: 264 };
const CHARACTERS = ['a', 'ǁ', 'ë', 'e\u0308', '😀', '👍🏾', '🇳🇦', '❤️', '👨‍👩‍👧‍👦', '👩🏿‍❤️‍💋‍👨🏾'];
const character = fc.constantFrom(...CHARACTERS);
const awkward = fc.constantFrom('\r', '\n', '\r\n', '\u2028', '\t', ' ', '\u00a0', '\0', '\x7f', '\ud83d', '\ude00');
const anyText = fc.string({
  unit: fc.oneof(character, awkward, fc.string({ unit: 'binary', minLength: 1, maxLength: 1 })),
});

test('clean text can be stored, and cleaning it again changes nothing', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const clean = cleanText(text);
      expect(clean).not.toMatch(/[\0\r\u2028]|\p{Cs}|^\s|\s$/u);
      expect(cleanText(clean)).toBe(clean);
    }),
    SEEDED,
  );
});

test('what a person sees as one character counts as one, with any line ends and outer white space', () => {
  const lines = fc.array(fc.array(character, { minLength: 1 }), { minLength: 1 });
  const margin = fc.string({ unit: fc.constantFrom(' ', '\n', '\t') });
  fc.assert(
    fc.property(lines, fc.constantFrom('\n', '\r\n', '\r'), margin, (lines, lineEnd, margin) => {
      const text = margin + lines.map((line) => line.join('')).join(lineEnd) + margin;
      expect(countCharacters(text)).toBe(lines.flat().length + lines.length - 1);
    }),
    SEEDED,
  );
});

test('the size cap admits the longest joined emoji', () => {
  for (const one of CHARACTERS) expect(one.length).toBeLessThanOrEqual(MAX_UNITS_PER_CHARACTER);
});
