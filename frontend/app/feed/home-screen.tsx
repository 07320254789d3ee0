import { useDeferredValue, type ReactElement } from 'react';
import { FeedFilter } from '@/components/feed/feed-filter';
import { PlaceFeeds } from '@/components/feed/place-feeds';
import { TabScreen } from '@/components/shell/tab-screen';
import { useFeedFilter } from '@/hooks/use-feed-filter';
import { useGo } from '@/hooks/use-go';

export function HomeView(): ReactElement {
  const go = useGo();
  const [chosen, choose] = useFeedFilter();
  // The filter answers a tap first, and the posts follow.
  const shown = useDeferredValue(chosen);

  return (
    <TabScreen add={{ label: 'New post', onPress: () => go.navigate('Compose') }}>
      <FeedFilter value={chosen} onChange={choose} />
      <PlaceFeeds shown={shown} onWiden={choose} />
    </TabScreen>
  );
}
