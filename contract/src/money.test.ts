import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PRICE_NAD } from './limits.ts';
import { typedPrice } from './listings.ts';
import { formatAmount, formatPrice, readPrice, toCents, toNad } from './money.ts';

const SEEDED = { seed: 5, numRuns: 500 };
const anyCents = fc.integer({ min: 0, max: toCents(MAX_PRICE_NAD) });

test.each([
  ['150,50', 150.5],
  ['1,500', 1500],
  ['1 500', 1500],
  ['1200', 1200],
  ['1 200,50', 1200.5],
  ['N$1,200.50', 1200.5],
  ['R 1200', 1200],
  ['1.200,50', 1200.5],
  [' n$ 1\u00a0200 ', 1200],
  ['1200 NAD', 1200],
  ['99.9', 99.9],
  ['250.', 250],
  ['0', 0],
  ['Free', 0],
])('"%s" is read as %d', (typed, priceNad) => {
  expect(readPrice(typed)).toEqual({ priceNad });
});

test('"1.500" asks which is meant', () => {
  expect(readPrice('1.500').problem).toBe('Do you mean N$ 1,500 or N$ 1.50? Type 1500 or 1.50');
});

test.each(['', 'N$', '-5', '1,2345', '12 34', '0,500', '1500.000', '1,200,50', '1e3', '2k', '100-200', '0x10', 'ask'])(
  '"%s" gets a message and no price',
  (typed) => {
    expect(readPrice(typed)).toEqual({ problem: expect.any(String) });
  },
);

test('the form names the limit of a price that is too high', () => {
  expect(typedPrice.parse('100 000')).toBe(100_000);
  expect(typedPrice.safeParse('100 000,01').error?.issues.map(({ message }) => message)).toEqual([
    'A price can be at most N$ 100,000',
  ]);
});

test('prices show in dollars, per month or as free', () => {
  expect(formatPrice({ priceNad: 1200 })).toBe('N$ 1,200');
  expect(formatPrice({ priceNad: 150.5 })).toBe('N$ 150.50');
  expect(formatPrice({ priceNad: 2500, isMonthlyRent: true })).toBe('N$ 2,500 / month');
  expect(formatPrice({ priceNad: 0, isMonthlyRent: true })).toBe('Free');
});

test('any price is read to the cent in every way of writing it', () => {
  const marks = fc.constantFrom(['', '.'], ['', ','], [' ', ','], [' ', '.'], ['\u202f', ','], [',', '.'], ['.', ',']);
  const currency = fc.constantFrom('', 'N$', 'N$ ', 'n$', 'R', 'R ', 'NAD ', '$');
  fc.assert(
    fc.property(anyCents, marks, currency, (cents, [group, decimal], prefix) => {
      const whole = String(Math.floor(cents / 100)).replace(/\B(?=(\d{3})+$)/g, group);
      const typed = `${prefix}${whole}${decimal}${String(cents % 100).padStart(2, '0')}`;
      expect(toCents(typedPrice.parse(typed))).toBe(cents);
    }),
    SEEDED,
  );
});

test('a price that we show is read back as itself', () => {
  fc.assert(
    fc.property(anyCents.map(toNad), (priceNad) => {
      expect(readPrice(formatAmount(priceNad))).toEqual({ priceNad });
      expect(readPrice(formatPrice({ priceNad }))).toEqual({ priceNad });
    }),
    SEEDED,
  );
});

test('whatever is typed gives a message, or a price made of exactly its digits', () => {
  const digitsOf = (text: string): string => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0123456789 ,.-R$'), maxLength: 10 }), (typed) => {
      const { priceNad, problem } = readPrice(typed);
      if (priceNad === undefined) expect(problem).not.toBe('');
      else expect(digitsOf(priceNad.toFixed(2))).toBe(digitsOf(typed));
    }),
    SEEDED,
  );
});
