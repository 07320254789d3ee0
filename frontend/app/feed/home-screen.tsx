import type { ReactElement } from 'react';
import { PostCard } from '@/components/posts/post-card';
import { TabScreen } from '@/components/shell/tab-screen';
import { StoriesRow } from '@/components/stories/stories-row';
import { PagedList } from '@/components/ui/paged-list';
import { EmptyState } from '@/components/ui/states';
import { useGo } from '@/hooks/use-go';
import { usePaged } from '@/hooks/use-paged';
import { EVERYWHERE } from '@/lib/places';

export function HomeView(): ReactElement {
  const go = useGo();
  const list = usePaged('GET /posts', { query: EVERYWHERE });
  return (
    <TabScreen add={{ label: 'New post', onPress: () => go.navigate('Compose') }}>
      <PagedList
        list={list}
        ListHeaderComponent={<StoriesRow place={EVERYWHERE} />}
        renderItem={({ item }) => <PostCard post={item} />}
        empty={<EmptyState icon="newspaper-outline" title="No posts yet — share the first one" />}
      />
    </TabScreen>
  );
}
