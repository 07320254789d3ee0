import { isRemoved } from '@student-social/contract/removed';
import type { ReactElement } from 'react';
import { PostThread } from '@/components/conversation/post-thread';
import { PostCard } from '@/components/posts/post-card';
import { Screen, ScrollBody } from '@/components/shell/screen';
import { Loaded } from '@/components/ui/states';
import { useLivePost } from '@/hooks/use-live-post';
import type { ScreenProps } from '@/lib/screens';

export function PostDetailView({ route }: ScreenProps<'PostDetail'>): ReactElement {
  const query = useLivePost(route.params.id);
  return (
    <Screen title="Post">
      <Loaded query={query}>
        {(post) =>
          isRemoved(post) ? (
            <ScrollBody>
              <PostCard post={post} />
            </ScrollBody>
          ) : (
            <PostThread key={post.id} post={post} />
          )
        }
      </Loaded>
    </Screen>
  );
}
