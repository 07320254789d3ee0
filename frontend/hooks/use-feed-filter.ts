import { useNavigation, useRoute, type NavigationProp, type RouteProp } from '@react-navigation/native';
import type { Place } from '@student-social/contract/common';
import { useEffect } from 'react';
import { placeFrom, placeKey } from '@/lib/places';
import type { TabParams } from '@/lib/screens';
import { usePlaceStore } from '@/stores/places';

const NO_PARAMS: Place = { campusId: undefined, institution: undefined, town: undefined };

/** Home's filter, kept in step in two places: the address, which wins, and the device, for a start without one. */
export function useFeedFilter(): [Place, (place: Place) => void] {
  const navigation = useNavigation<NavigationProp<TabParams, 'Home'>>();
  const linked = placeFrom(useRoute<RouteProp<TabParams, 'Home'>>().params);
  const stored = usePlaceStore((state) => state.feed);
  const place = placeKey(linked) ? linked : stored;

  useEffect(() => {
    if (placeKey(place) !== placeKey(stored)) usePlaceStore.setState({ feed: place });
    if (placeKey(place) !== placeKey(linked)) navigation.setParams(place);
  }, [navigation, place, linked, stored]);

  function choose(chosen: Place): void {
    usePlaceStore.setState({ feed: chosen });
    navigation.setParams({ ...NO_PARAMS, ...chosen });
  }
  return [place, choose];
}
