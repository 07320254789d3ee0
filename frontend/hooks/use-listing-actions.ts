// PENDING
import type { SaleStatus } from '@student-social/contract/enums';
export interface ListingActions {
  /** Asks first for 'sold'. Updates every cached copy, and shows a refusal itself. */
  setStatus(listingId: string, status: SaleStatus): Promise<void>;
  /** Asks first. Resolves to whether it was deleted. */
  remove(listingId: string): Promise<boolean>;
}
export function useListingActions(): ListingActions {
  return { setStatus: async () => {}, remove: async () => false };
}
