import type { Place } from '@student-social/contract/common';
import { EVERYWHERE, placeKey } from '@/lib/places';
import { createAccountStore } from './account-store';

const RECENT_PLACES = 4;

/** Home's filter, and the latest choices in any place sheet. */
export const usePlaceStore = createAccountStore('places', { feed: EVERYWHERE, recent: [] as Place[] });

export function noteRecentPlace(place: Place): void {
  const key = placeKey(place);
  if (!key) return;
  usePlaceStore.setState(({ recent }) => ({
    recent: [place, ...recent.filter((other) => placeKey(other) !== key)].slice(0, RECENT_PLACES),
  }));
}
