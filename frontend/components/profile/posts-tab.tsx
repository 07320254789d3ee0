import type { ReactElement } from 'react';
import { PostCard } from '@/components/posts/post-card';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/states';
import { useFreshOnReturn } from '@/hooks/use-fresh-on-return';
import { useGo } from '@/hooks/use-go';
import { usePaged } from '@/hooks/use-paged';
import { refreshProfiles, type ShownProfile } from '@/hooks/use-profile';
import { PaneList, usePane } from './pane-list';

interface Props {
  profile: ShownProfile;
  own: boolean;
}

function NoPosts({ profile, own }: Props): ReactElement {
  const go = useGo();
  return own ? (
    <EmptyState icon="create-outline" title="No posts yet" message="What you share with other students stays here.">
      <Button kind="accent" label="Write a post" onPress={() => go.navigate('Compose')} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="create-outline"
      title="No posts yet"
      message={`What ${profile.displayName} shares will show here.`}
    >
      <Button kind="outline" label="See their campus" onPress={() => go.navigate('Campus', { id: profile.campusId })} />
    </EmptyState>
  );
}

export function PostsTab({ profile, own }: Props): ReactElement {
  const params = { id: profile.id };
  const list = usePaged('GET /users/:id/posts', { params, query: {} });
  useFreshOnReturn('GET /users/:id/posts', { shown: usePane().shown, params });
  return (
    <PaneList
      list={list}
      empty={<NoPosts profile={profile} own={own} />}
      renderItem={({ item }) => <PostCard post={item} onDeleted={refreshProfiles} />}
    />
  );
}
