import type { ReactElement } from 'react';
import { FeedFilter } from '@/components/feed/feed-filter';
import { PlaceFeeds } from '@/components/feed/place-feeds';
import { TabScreen } from '@/components/shell/tab-screen';
import { useFeedFilter } from '@/hooks/use-feed-filter';
import { useGo } from '@/hooks/use-go';

export function HomeView(): ReactElement {
  const go = useGo();
  const filter = useFeedFilter();

  return (
    <TabScreen add={{ label: 'New post', onPress: () => go.navigate('Compose') }}>
      <FeedFilter value={filter.chosen} onChange={filter.choose} />
      <PlaceFeeds {...filter} />
    </TabScreen>
  );
}
