import type { SavedType } from '@student-social/contract/enums';
import { formatPrice } from '@student-social/contract/money';
import type { SavedItem } from '@student-social/contract/saved';
import { matchesSearch } from '@student-social/contract/search';

export interface SavedFilter {
  targetType?: SavedType;
  q?: string;
}

/** "Was N$ 900", while a listing that can still be bought is cheaper than when it was saved. */
export function priceDropNote(listing: {
  status: string;
  priceNad: number;
  savedPriceNad: number | null;
}): string | undefined {
  const { status, priceNad, savedPriceNad } = listing;
  const dropped = status !== 'sold' && savedPriceNad !== null && priceNad < savedPriceNad;
  return dropped ? `Was ${formatPrice({ priceNad: savedPriceNad })}` : undefined;
}

function textOf(item: SavedItem): string {
  if ('unavailable' in item) return '';
  if (item.targetType === 'post') return item.text;
  return [item.title, item.description, item.targetType === 'event' ? item.venue : ''].join(' ');
}

/** The server's filter, for the items that the device holds while it is offline. */
export function passesFilter(item: SavedItem, { targetType, q = '' }: SavedFilter): boolean {
  return (!targetType || item.targetType === targetType) && matchesSearch(textOf(item), q);
}
