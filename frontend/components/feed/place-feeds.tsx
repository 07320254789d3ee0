import type { Place } from '@student-social/contract/common';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { StoriesRow } from '@/components/stories/stories-row';
import { placeKey } from '@/lib/places';
import { useViewerStore } from '@/stores/viewer';
import { layout } from '@/styles/primitives';
import { FeedList } from './feed-list';

/**
 * Each place has a list of its own, so none can show another's posts or lose its position.
 * The last one before this keeps its cards too, so that switching back and forth draws nothing anew.
 */
export function PlaceFeeds({ shown, onWiden }: { shown: Place; onWiden(place: Place): void }): ReactElement {
  const shownKey = placeKey(shown);
  const [visited, setVisited] = useState([shown]);
  const [drawnKeys, setDrawnKeys] = useState([shownKey]);
  if (!visited.some((place) => placeKey(place) === shownKey)) setVisited([...visited, shown]);
  if (drawnKeys[0] !== shownKey) setDrawnKeys([shownKey, ...drawnKeys.slice(0, 1)]);

  useEffect(() => () => useViewerStore.setState({ playing: null }), [shownKey]);

  return (
    <View style={layout.fill}>
      {visited.map((place) => (
        <FeedList
          key={placeKey(place)}
          query={place}
          active={placeKey(place) === shownKey}
          keepsCards={drawnKeys.includes(placeKey(place))}
          header={<StoriesRow place={place} shown={placeKey(place) === shownKey} />}
          onWiden={onWiden}
        />
      ))}
    </View>
  );
}
