import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StoryReel } from '@/components/stories/story-reel';
import { useGo, useGoBack } from '@/hooks/use-go';
import { useMe } from '@/hooks/use-me';
import { useRowRefreshOnLeaving } from '@/hooks/use-stories';
import { EVERYWHERE } from '@/lib/places';
import type { ScreenProps } from '@/lib/screens';
import { useStoryQueue } from '@/stores/story-queue';
import { colors, sizes } from '@/styles/tokens';

export function StoryViewerView({
  route: {
    params: { authorId },
  },
}: ScreenProps<'StoryViewer'>): ReactElement {
  const go = useGo();
  const goBack = useGoBack();
  const { top, bottom } = useSafeAreaInsets();
  const own = useMe().id === authorId;
  const { authorIds, place } = useStoryQueue();
  useRowRefreshOnLeaving();

  // Opened from a link, the author is in no row and has no neighbours.
  const position = authorIds.indexOf(authorId);
  const [previous, next] = position < 0 ? [] : [authorIds[position - 1], authorIds[position + 1]];

  return (
    <View role="main" style={[styles.ground, { paddingTop: top, paddingBottom: bottom }]}>
      <View style={styles.column}>
        <StoryReel
          key={authorId}
          authorId={authorId}
          place={own || position < 0 ? EVERYWHERE : place}
          onPreviousAuthor={() => previous && go.setParams({ authorId: previous })}
          onNextAuthor={() => (next ? go.setParams({ authorId: next }) : goBack())}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.black },
  column: { flex: 1, width: '100%', maxWidth: sizes.form },
});
