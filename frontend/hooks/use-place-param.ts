import type { Place } from '@student-social/contract/common';
import { placeFrom } from '@/lib/places';
import { useGo } from './use-go';

/** A tab's place, held in its route, so that a campus page can set it and a reload keeps it. */
export function usePlaceParam(params: Place | undefined): [Place, (place: Place) => void] {
  const go = useGo();
  return [placeFrom(params), (place) => go.replaceParams(place as never)];
}
