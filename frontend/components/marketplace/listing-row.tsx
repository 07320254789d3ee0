// PENDING
import type { Listing } from '@student-social/contract/listings';
import type { ReactElement, ReactNode } from 'react';
/** A card with thumbnail, title, price, campus and status that opens the listing. `note` goes by the price, `trailing` at the right, `children` under it all. */
export function ListingRow(_props: {
  listing: Listing;
  note?: string;
  trailing?: ReactNode;
  children?: ReactNode;
}): ReactElement | null {
  return null;
}
