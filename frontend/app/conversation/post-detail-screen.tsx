import { isRemoved } from '@student-social/contract/removed';
import type { ReactElement } from 'react';
import { PostThread } from '@/components/conversation/post-thread';
import { LoadedPage, RemovedPage } from '@/components/shell/loaded-page';
import { Screen } from '@/components/shell/screen';
import { useLivePost } from '@/hooks/use-live-post';
import type { ScreenProps } from '@/lib/screens';

export function PostDetailView({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const query = useLivePost(route.params.id);
  return (
    <Screen title="Post">
      <LoadedPage query={query}>
        {(post) => (isRemoved(post) ? <RemovedPage /> : <PostThread key={post.id} post={post} />)}
      </LoadedPage>
    </Screen>
  );
}
