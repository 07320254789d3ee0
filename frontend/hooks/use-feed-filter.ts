import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import type { Place } from '@student-social/contract/common';
import { useDeferredValue, useEffect, useState } from 'react';
import { placeFrom, placeKey } from '@/lib/places';
import type { TabParams } from '@/lib/screens';
import { usePlaceStore } from '@/stores/places';

const NO_PARAMS: Place = { campusId: undefined, institution: undefined, town: undefined };

interface FeedFilter {
  chosen: Place;
  /** The place whose posts to draw. The filter answers a tap first, then the posts, and last the address. */
  shown: Place;
  choose(place: Place): void;
}

/** Home's filter, kept in step in two places: the address, which wins, and the device, for a start without one. */
export function useFeedFilter(): FeedFilter {
  const navigation = useNavigation<NavigationProp<TabParams, 'Home'>>();
  const linked = placeFrom(useRoute<RouteProp<TabParams, 'Home'>>().params);
  const stored = usePlaceStore((state) => state.feed);
  const kept = placeKey(linked) ? linked : stored;

  const [tapped, choose] = useState<Place>();
  const chosen = tapped ?? kept;
  const shown = useDeferredValue(chosen);
  if (tapped && placeKey(tapped) === placeKey(kept)) choose(undefined);

  useEffect(() => {
    if (placeKey(shown) !== placeKey(chosen)) return;
    if (placeKey(shown) !== placeKey(stored)) usePlaceStore.setState({ feed: shown });
    if (placeKey(shown) !== placeKey(linked)) navigation.setParams({ ...NO_PARAMS, ...shown });
  }, [navigation, chosen, shown, linked, stored]);

  return { chosen, shown, choose };
}
