/** Prices as students type and read them. Money is whole cents in the database, and `priceNad` everywhere else. */

export function toCents(priceNad: number): number {
  return Math.round(priceNad * 100);
}

export function toNad(cents: number): number {
  return cents / 100;
}

/** "1,200" or "150.50". `readPrice` reads it back exactly. */
export function formatAmount(priceNad: number): string {
  return priceNad.toLocaleString('en-US', { minimumFractionDigits: Number.isInteger(priceNad) ? 0 : 2 });
}

/** "N$ 1,200", "N$ 2,500 / month" or "Free". */
export function formatPrice({ priceNad, isMonthlyRent }: { priceNad: number; isMonthlyRent?: boolean }): string {
  if (priceNad === 0) return 'Free';
  return `N$ ${formatAmount(priceNad)}${isMonthlyRent ? ' / month' : ''}`;
}

export const PRICE_REQUIRED = 'Enter a price, or 0 if it is free';
export const PRICE_NEGATIVE = "A price can't be below 0";

type PriceReading = { priceNad: number; problem?: undefined } | { priceNad?: undefined; problem: string };

const CURRENCY = /^(?:n ?\$|nad|zar|[nr$]) ?| ?(?:n ?\$|nad|zar|\$)$/g;
/** Digits, plain or in groups of three, then perhaps one or two decimals. */
const AMOUNT = /^(\d+|[1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)(?:([.,])(\d{0,2}))?$/;
/** A point before three digits: thousands to some, decimals to others. */
const EITHER_WAY = /^([1-9]\d{0,2})\.(\d{3})$/;

/** Reads "1200", "1 200,50", "N$1,200.50" or "R 1200". It never guesses. */
export function readPrice(typed: string): PriceReading {
  const text = typed.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim().replace(CURRENCY, '');
  if (text === '') return { problem: PRICE_REQUIRED };
  if (text === 'free') return { priceNad: 0 };
  if (/^[-−]/.test(text)) return { problem: PRICE_NEGATIVE };

  const [, before, after] = EITHER_WAY.exec(text) ?? [];
  if (before && after) {
    const [large, small] = [before + after, `${before}.${after.slice(0, 2)}`];
    return { problem: `Do you mean N$ ${before},${after} or N$ ${small}? Type ${large} or ${small}` };
  }

  const [, whole, groupMark, decimalMark, cents = ''] = AMOUNT.exec(text) ?? [];
  if (whole === undefined || (groupMark && groupMark === decimalMark))
    return { problem: 'Type the price like 1200 or 1200.50' };
  return { priceNad: Number(`${whole.replace(/\D/g, '')}.${cents}`) };
}
