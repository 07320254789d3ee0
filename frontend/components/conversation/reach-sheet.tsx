import type { CampusReach, Reaction } from '@student-social/contract/conversation';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CampusTag } from '@/components/campuses/campus-label';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { RowsSkeleton } from '@/components/ui/skeleton';
import { EmptyState, Loaded } from '@/components/ui/states';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useApi } from '@/hooks/use-api';
import { useGo } from '@/hooks/use-go';
import { usePaged } from '@/hooks/use-paged';
import { counted } from '@/lib/format';
import { layout } from '@/styles/primitives';
import { borders, colors, space } from '@/styles/tokens';
import { ReactionEmoji } from './reaction-emoji';

interface Props {
  postId: string;
  onClose(): void;
}

function Reactor({ reaction: { user, type }, onClose }: { reaction: Reaction; onClose(): void }): ReactElement {
  const go = useGo();
  function openProfile(): void {
    onClose();
    go.navigate('Student', { handle: user.handle });
  }
  return (
    <Tap role="link" aria-label={`${user.displayName}, ${type}`} onPress={openProfile} style={layout.row}>
      <Avatar person={user} size="sm" />
      <Text style={layout.fill}>{user.displayName}</Text>
      <ReactionEmoji type={type} size="md" />
    </Tap>
  );
}

function CampusGroup({ postId, campus, onClose }: Props & { campus: CampusReach }): ReactElement {
  const { campusId, reactionCount, commentCount } = campus;
  const go = useGo();
  const [expanded, setExpanded] = useState(false);
  const all = usePaged(
    'GET /posts/:id/reactions',
    { params: { id: postId }, query: { campusId } },
    { enabled: expanded, staleTime: 0 },
  );
  const paged = expanded && all.items.length > 0;
  const shown = paged ? all.items : campus.reactions;
  const totals = [
    reactionCount > 0 && counted(reactionCount, 'reaction'),
    commentCount > 0 && counted(commentCount, 'comment'),
  ];

  function openCampus(): void {
    onClose();
    go.navigate('Campus', { id: campusId });
  }

  return (
    <View testID="reach-campus" style={styles.group}>
      <Tap role="link" onPress={openCampus} style={[layout.wrap, styles.head]}>
        <CampusTag campusId={campusId} />
        <Text variant="caption" tone="muted">
          {totals.filter(Boolean).join(' · ')}
        </Text>
      </Tap>
      {shown.map((reaction) => (
        <Reactor key={reaction.userId} reaction={reaction} onClose={onClose} />
      ))}
      {(paged ? all.hasMore : shown.length < reactionCount) && (
        <Button
          kind="quiet"
          label={expanded && all.error ? "Couldn't load more. Retry" : 'Show more'}
          busy={expanded && all.loading}
          onPress={!expanded ? () => setExpanded(true) : all.error ? all.retry : all.loadMore}
        />
      )}
    </View>
  );
}

/** Who reacted to a post, by campus. */
export function ReachSheet({ postId, onClose }: Props): ReactElement {
  const reach = useApi('GET /posts/:id/reach', { params: { id: postId } }, { staleTime: 0 });
  return (
    <Sheet title="Replies and reactions" visible onClose={onClose}>
      <ScrollView>
        <Loaded query={reach} skeleton={<RowsSkeleton />}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyState icon="people-outline" title="Nobody to show here" />
            ) : (
              items.map((campus) => (
                <CampusGroup key={campus.campusId} postId={postId} campus={campus} onClose={onClose} />
              ))
            )
          }
        </Loaded>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: space.xs, borderTopWidth: borders.thin, borderColor: colors.rule },
  head: { alignContent: 'center', justifyContent: 'space-between' },
});
