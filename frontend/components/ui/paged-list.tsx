import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, type ReactElement, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColumn, useCoveredFoot } from '@/hooks/use-layout';
import type { Paged } from '@/hooks/use-paged';
import { colors, sizes, space } from '@/styles/tokens';
import { Button } from './button';
import { ListCell } from './list-cell';
import { RevealableRow } from './reveal-row';
import { CardsSkeleton } from './skeleton';
import { ErrorState } from './states';

export interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  list: Paged<Item>;
  empty: ReactElement;
  skeleton?: ReactElement;
  /** How much of the list's top something pinned lies over. */
  coveredTop?: number;
  ref?: Ref<FlashListRef<Item>>;
}

const DRAW_AHEAD_PX = 400;

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

function NextPage({ list }: { list: Paged<unknown> }): ReactElement | null {
  if (!list.hasMore) return null;
  return (
    <View style={styles.footer}>
      {list.error ? (
        <Button kind="quiet" icon="refresh" label="Couldn't load more. Retry" onPress={list.retry} />
      ) : (
        <ActivityIndicator aria-label="Loading more" animating={list.loadingMore} color={colors.teal} />
      )}
    </View>
  );
}

/** A recycling list in the content column, with its skeleton, empty, error and next-page states. */
export function PagedList<Item>({
  list,
  empty,
  skeleton,
  coveredTop,
  renderItem,
  contentContainerStyle,
  ...props
}: PagedListProps<Item>): ReactElement {
  const { gutter } = useColumn();
  // Room for the "+" button too, so that nothing covers the last row.
  const paddingBottom = useCoveredFoot() + sizes.fab + space.xxl;
  // The rows in view are drawn first, and those beyond its edges a moment later.
  const firstRowsDrawn = useDeferredValue(list.items.length > 0, false);
  const waiting = list.error ? <ErrorState error={list.error} onRetry={list.retry} /> : (skeleton ?? <CardsSkeleton />);

  return (
    <FlashList
      CellRendererComponent={ListCell}
      data={list.items}
      drawDistance={firstRowsDrawn ? DRAW_AHEAD_PX : 0}
      keyExtractor={(item) => (item as { id: string }).id}
      renderItem={(row) => (
        <RevealableRow index={row.index} coveredTop={coveredTop}>
          {renderItem?.(row)}
        </RevealableRow>
      )}
      ItemSeparatorComponent={Gap}
      ListEmptyComponent={list.loading || list.error ? waiting : empty}
      ListFooterComponent={<NextPage list={list} />}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1.5}
      refreshing={list.refreshing}
      onRefresh={list.refresh}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      contentContainerStyle={StyleSheet.flatten([
        { paddingHorizontal: gutter, paddingTop: space.md, paddingBottom },
        contentContainerStyle,
      ])}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: space.md }, footer: { padding: space.lg } });
