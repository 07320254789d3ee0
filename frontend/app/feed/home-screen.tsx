import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FeedFilter } from '@/components/feed/feed-filter';
import { FeedList } from '@/components/feed/feed-list';
import { TabScreen } from '@/components/shell/tab-screen';
import { StoriesRow } from '@/components/stories/stories-row';
import { useFeedFilter } from '@/hooks/use-feed-filter';
import { useGo } from '@/hooks/use-go';
import { placeKey } from '@/lib/places';
import { layout } from '@/styles/primitives';

export function HomeView(): ReactElement {
  const go = useGo();
  const [chosen, choose] = useFeedFilter();
  // Each place has a list of its own, so none can show another's posts or lose its position.
  const [visited, setVisited] = useState([chosen]);
  if (!visited.some((place) => placeKey(place) === placeKey(chosen))) setVisited([...visited, chosen]);

  return (
    <TabScreen add={{ label: 'New post', onPress: () => go.navigate('Compose') }}>
      <FeedFilter value={chosen} onChange={choose} />
      <View style={layout.fill}>
        {visited.map((place) => (
          <FeedList
            key={placeKey(place)}
            query={place}
            active={placeKey(place) === placeKey(chosen)}
            header={<StoriesRow place={place} />}
            onWiden={choose}
          />
        ))}
      </View>
    </TabScreen>
  );
}
