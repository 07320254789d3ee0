import type { Place } from '@student-social/contract/common';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useCampus, useCampuses } from '@/hooks/use-campuses';
import { useGo } from '@/hooks/use-go';
import { useMe } from '@/hooks/use-me';
import { EVERYWHERE, placeHolds, placeKey } from '@/lib/places';

/** A feed with no posts. It offers to write one, where that would show here, and a wider place. */
export function QuietFeed({ place, onWiden }: { place: Place; onWiden(place: Place): void }): ReactElement {
  const go = useGo();
  const campuses = useCampuses();
  const own = useCampus(useMe().campusId);
  const town = useCampus(place.campusId)?.town;
  const townHasMore = campuses.filter((campus) => campus.town === town).length > 1;

  return (
    <EmptyState icon="newspaper-outline" title="No posts yet — share the first one">
      {own && placeHolds(place, own) && (
        <Button icon="create-outline" label="Write a post" onPress={() => go.navigate('Compose')} />
      )}
      {townHasMore && (
        <Button kind="outline" icon="location-outline" label={`See all of ${town}`} onPress={() => onWiden({ town })} />
      )}
      {placeKey(place) !== '' && (
        <Button kind="outline" icon="globe-outline" label="See every campus" onPress={() => onWiden(EVERYWHERE)} />
      )}
    </EmptyState>
  );
}
