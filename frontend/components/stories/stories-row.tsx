import type { Place } from '@student-social/contract/common';
import type { StoryAuthor } from '@student-social/contract/stories';
import type { ReactElement, ReactNode } from 'react';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { ListCell } from '@/components/ui/list-cell';
import { Bone } from '@/components/ui/skeleton';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useGo } from '@/hooks/use-go';
import { useMe } from '@/hooks/use-me';
import { useStoryRow } from '@/hooks/use-story-row';
import { placeKey } from '@/lib/places';
import { useStoryQueue } from '@/stores/story-queue';
import { layout } from '@/styles/primitives';
import { borders, colors, FIXED_LABEL, LARGE_TEXT, radii, sizes, space } from '@/styles/tokens';

const NO_STORIES = LARGE_TEXT ? 'No stories yet' : 'No stories yet. Share a moment from your day.';
const RING = sizes.avatar.lg + 10;
const CELL = { width: RING + space.sm, height: RING + space.xl };

interface BubbleProps {
  label: string;
  caption: string;
  onPress(): void;
  children: ReactNode;
}

function Bubble({ label, caption, onPress, children }: BubbleProps): ReactElement {
  return (
    <Tap aria-label={label} onPress={onPress} style={styles.cell}>
      {children}
      <Text tone="teal" numberOfLines={1} allowFontScaling={false} style={[FIXED_LABEL, styles.caption]}>
        {caption}
      </Text>
    </Tap>
  );
}

function AuthorBubble({ author, onPress }: { author: StoryAuthor; onPress(): void }): ReactElement {
  const own = useMe().id === author.id;
  const label = own ? 'Your story' : `${author.displayName}'s story${author.hasUnseen ? ', new' : ''}`;
  return (
    <Bubble label={label} caption={own ? label : (author.displayName.split(' ')[0] ?? '')} onPress={onPress}>
      <View style={[styles.ring, layout.centre, author.hasUnseen && styles.unseen]}>
        <Avatar person={author} size="lg" />
      </View>
    </Bubble>
  );
}

function WaitingBubbles(): ReactElement {
  return (
    <View style={styles.waiting}>
      {[0, 1, 2].map((place) => (
        <Bone key={place} width={RING} style={styles.bone} />
      ))}
    </View>
  );
}

/** The top of Home. Its height never changes. One request. */
export function StoriesRow({ place, shown = true }: { place: Place; shown?: boolean }): ReactElement {
  const go = useGo();
  const list = useStoryRow(place, shown);
  const authors = list.items;

  function open(authorId: string): void {
    useStoryQueue.setState({ authorIds: authors.map(({ id }) => id), place });
    go.navigate('StoryViewer', { authorId });
  }

  return (
    <View role="region" aria-label="Stories" style={styles.row}>
      <Bubble label="Add story" caption="Add story" onPress={() => go.navigate('AddStory')}>
        <View style={[styles.ring, layout.centre, styles.add]}>
          <Icon name="camera-outline" size="lg" />
        </View>
      </Bubble>
      <View style={layout.fill}>
        {authors.length > 0 ? (
          <FlashList
            CellRendererComponent={ListCell}
            key={placeKey(place)}
            horizontal
            showsHorizontalScrollIndicator={false}
            maintainVisibleContentPosition={{ disabled: true }}
            data={authors}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <AuthorBubble author={item} onPress={() => open(item.id)} />}
            onEndReached={list.loadMore}
          />
        ) : list.loading ? (
          <WaitingBubbles />
        ) : (
          <View style={styles.note}>
            <Text variant="caption" tone="muted" numberOfLines={2}>
              {list.error ? "Stories didn't load" : NO_STORIES}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', height: CELL.height },
  cell: { ...CELL, alignItems: 'center', gap: space.xs },
  caption: { maxWidth: RING },
  ring: {
    width: RING,
    height: RING,
    borderRadius: radii.full,
    borderWidth: borders.strong,
    borderColor: colors.onTealMuted,
  },
  unseen: { borderWidth: 3, borderColor: colors.coral },
  add: { borderStyle: 'dashed', borderColor: colors.outline, backgroundColor: colors.surface },
  waiting: { flexDirection: 'row', gap: space.sm, paddingLeft: space.xs },
  bone: { height: RING },
  note: { minHeight: RING, justifyContent: 'center', paddingLeft: space.sm },
});
