import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import type { Place } from '@student-social/contract/common';
import { useDeferredValue, useEffect, useState } from 'react';
import { placeFrom, placeKey } from '@/lib/places';
import type { TabParams } from '@/lib/screens';
import { usePlaceStore } from '@/stores/places';

const NO_PARAMS: Place = { campusId: undefined, institution: undefined, town: undefined };

export interface FeedFilterState {
  chosen: Place;
  /** Follows `chosen` once the tap has been answered. Drawing new posts and changing the address wait for it. */
  settled: Place;
  choose(place: Place): void;
}

/** Home's filter, kept in step in two places: the address, which wins, and the device, for a start without one. */
export function useFeedFilter(): FeedFilterState {
  const navigation = useNavigation<NavigationProp<TabParams, 'Home'>>();
  const linked = placeFrom(useRoute<RouteProp<TabParams, 'Home'>>().params);
  const stored = usePlaceStore((state) => state.feed);
  const kept = placeKey(linked) ? linked : stored;

  const [tapped, choose] = useState<Place>();
  const chosen = tapped ?? kept;
  const settled = useDeferredValue(chosen);
  if (tapped && placeKey(tapped) === placeKey(kept)) choose(undefined);

  useEffect(() => {
    if (placeKey(settled) !== placeKey(chosen)) return;
    if (placeKey(settled) !== placeKey(stored)) usePlaceStore.setState({ feed: settled });
    if (placeKey(settled) !== placeKey(linked)) navigation.setParams({ ...NO_PARAMS, ...settled });
  }, [navigation, chosen, settled, linked, stored]);

  return { chosen, settled, choose };
}
