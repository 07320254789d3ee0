import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Place } from '@student-social/contract/common';
import type { PostOrRemoved } from '@student-social/contract/posts';
import { useImperativeHandle, useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { PostCard } from '@/components/posts/post-card';
import { PagedList } from '@/components/ui/paged-list';
import { RefreshButton } from '@/components/ui/refresh-button';
import { Text } from '@/components/ui/text';
import { useCampuses } from '@/hooks/use-campuses';
import { useFeed, type Feed } from '@/hooks/use-feed';
import { placeKey, placeName } from '@/lib/places';
import { layout } from '@/styles/primitives';
import { sizes, space } from '@/styles/tokens';
import { FeedLayer } from './feed-layer';
import { NewPostsPill } from './new-posts-pill';
import { Parkable } from './parkable';
import { QuietFeed } from './quiet-feed';

function FeedHeading({ place, feed }: { place: Place; feed: Feed }): ReactElement {
  const name = placeName(place, useCampuses());
  return (
    <View style={[layout.row, styles.heading]}>
      <Text role="heading" aria-level={2} variant="label" tone="teal" style={layout.fill}>
        {placeKey(place) ? `Latest from ${name}` : 'Latest posts'}
      </Text>
      <RefreshButton list={feed} />
    </View>
  );
}

interface Props {
  /** Fixed while mounted: give each place a list of its own. */
  query: Place & { limit?: number };
  /** A list that is not active waits unseen, and keeps its pages and position. */
  active: boolean;
  /** Its cards stay drawn while it waits. */
  keepsCards?: boolean;
  header: ReactNode;
  onWiden(place: Place): void;
}

/** The live posts of one place. It fills its parent. */
export function FeedList({ query, active, keepsCards, header, onWiden }: Props): ReactElement {
  const parked = !active && !keepsCards;
  const list = useRef<FlashListRef<PostOrRemoved>>(null);
  const isAtTop = (): boolean => (list.current?.getAbsoluteLastScrollOffset() ?? 0) < sizes.target;
  const goToTop = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });
  const feed = useFeed(query, { active, isAtTop, goToTop });

  // Pressing the active tab goes to the top, and pressing it there refreshes.
  const tabTarget = useRef<{ scrollToTop(): void }>(null);
  useImperativeHandle(active ? tabTarget : null, () => ({
    scrollToTop: () => (isAtTop() ? feed.refresh() : goToTop()),
  }));
  useScrollToTop(tabTarget);

  // `active` stays out of the list's props where it can, so that changing the filter renders neither list again.
  const scrollsToTop = active || Platform.OS !== 'ios';
  return (
    <FeedLayer shown={active}>
      {active && <NewPostsPill visible={feed.hasNewPosts} busy={feed.refreshing} onPress={feed.refresh} />}
      <PagedList
        ref={list}
        testID="feed"
        list={feed}
        scrollsToTop={scrollsToTop}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Parkable parked={parked}>
            {header}
            <FeedHeading place={query} feed={feed} />
          </Parkable>
        }
        renderItem={({ item }) => (
          <Parkable parked={parked}>
            <PostCard post={item} />
          </Parkable>
        )}
        empty={
          <Parkable parked={parked}>
            <QuietFeed place={query} onWiden={onWiden} />
          </Parkable>
        }
      />
    </FeedLayer>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm },
  heading: { paddingLeft: space.xs },
});
