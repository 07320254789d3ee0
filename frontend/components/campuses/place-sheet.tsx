import type { Place } from '@student-social/contract/common';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { useCampuses, usePostsThisWeek } from '@/hooks/use-campuses';
import { useMe } from '@/hooks/use-me';
import { placeKey, placeName, placeOptions, type PlaceKind, type PlaceOption } from '@/lib/places';
import { layout } from '@/styles/primitives';
import { noteRecentPlace, usePlaceStore } from '@/stores/places';
import { PlaceList, type PlaceSection } from './place-list';

interface Choice {
  value: Place;
  onChange(place: Place): void;
}

interface SheetProps extends Choice {
  visible: boolean;
  /** Shows this week's post count on each place. */
  countPosts?: boolean;
  onClose(): void;
}

function Places({ value, onChange, countPosts = false }: Choice & Pick<SheetProps, 'countPosts'>): ReactElement {
  const options = placeOptions(useCampuses());
  const { campusId } = useMe();
  const recent = usePlaceStore((state) => state.recent);
  const postsThisWeek = usePostsThisWeek(countPosts);

  const ofKind = (wanted: PlaceKind): PlaceOption[] => options.filter(({ kind }) => kind === wanted);
  const home = options.filter(({ kind, campuses }) => kind !== 'all' && campuses.some(({ id }) => id === campusId));
  const sections: PlaceSection[] = [
    { options: ofKind('all') },
    {
      title: 'Recent',
      shortcuts: true,
      options: recent.flatMap((place) => options.filter((option) => placeKey(option.place) === placeKey(place))),
    },
    { title: 'Around you', shortcuts: true, options: home.reverse() },
    { title: 'Institutions', options: ofKind('institution') },
    { title: 'Towns', options: ofKind('town') },
    { title: 'Campuses', options: ofKind('campus') },
  ];

  return (
    <PlaceList
      searchLabel="Campus, institution or town"
      sections={sections}
      value={value}
      postsThisWeek={postsThisWeek}
      advice="Try a town, such as Rundu, or an institution, such as NUST."
      onChoose={onChange}
    />
  );
}

/** Narrows a list to any campus, a whole institution or a town. */
export function PlaceSheet({ visible, onClose, onChange, ...props }: SheetProps): ReactElement {
  function choose(place: Place): void {
    onClose();
    noteRecentPlace(place);
    onChange(place);
  }
  return (
    <Sheet title="Choose a place" tall visible={visible} onClose={onClose}>
      <Places {...props} onChange={choose} />
    </Sheet>
  );
}

/** A chip that names the place ("All campuses" for {}), and opens the sheet. */
export function PlaceChip({ value, onChange }: Choice): ReactElement {
  const [open, setOpen] = useState(false);
  const name = placeName(value, useCampuses());
  return (
    <>
      <Chip
        icon="location-outline"
        label={name}
        selected={placeKey(value) !== ''}
        onPress={() => setOpen(true)}
        style={layout.shrink}
      />
      <PlaceSheet visible={open} value={value} onChange={onChange} onClose={() => setOpen(false)} />
    </>
  );
}
