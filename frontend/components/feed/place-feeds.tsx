import type { Place } from '@student-social/contract/common';
import { createContext, use, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StoriesRow } from '@/components/stories/stories-row';
import type { FeedFilterState } from '@/hooks/use-feed-filter';
import { placeKey } from '@/lib/places';
import { useViewerStore } from '@/stores/viewer';
import { layout } from '@/styles/primitives';
import { FeedList } from './feed-list';

const ShownKey = createContext('');

/** Reads which place is on show for itself, so that the list which holds it need not render again. */
function PlaceStories({ place }: { place: Place }): ReactElement {
  return <StoriesRow place={place} shown={placeKey(place) === use(ShownKey)} />;
}

function PlaceFeed({
  place,
  ...props
}: {
  place: Place;
  keepsCards: boolean;
  onWiden(place: Place): void;
}): ReactElement {
  const active = placeKey(place) === use(ShownKey);
  return <FeedList query={place} active={active} header={<PlaceStories place={place} />} {...props} />;
}

/**
 * Each place has a list of its own, so none can show another's posts or lose its position.
 * The last one before this keeps its cards too, so that switching back and forth draws nothing anew, and is at once.
 */
export function PlaceFeeds({ chosen, settled, choose }: FeedFilterState): ReactElement {
  const [visited, setVisited] = useState([settled]);
  const [drawnKeys, setDrawnKeys] = useState([placeKey(settled)]);
  const shown = drawnKeys.includes(placeKey(chosen)) ? chosen : settled;
  const shownKey = placeKey(shown);
  if (!visited.some((place) => placeKey(place) === shownKey)) setVisited([...visited, shown]);
  if (drawnKeys[0] !== shownKey) setDrawnKeys([shownKey, ...drawnKeys.slice(0, 1)]);

  useEffect(() => () => useViewerStore.setState({ playing: null }), [shownKey]);

  return (
    <View style={layout.fill}>
      <ShownKey value={shownKey}>
        {visited.map((place) => (
          <PlaceFeed
            key={placeKey(place)}
            place={place}
            keepsCards={drawnKeys.includes(placeKey(place))}
            onWiden={choose}
          />
        ))}
      </ShownKey>
    </View>
  );
}
