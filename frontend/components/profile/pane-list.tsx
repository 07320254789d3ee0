import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { use, useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList, type PagedListProps } from '@/components/ui/paged-list';
import { BriefStates } from '@/components/ui/states';
import { useColumn } from '@/hooks/use-layout';
import { sizes, space } from '@/styles/tokens';
import { PaneContext, type Pane } from './tabs-under-header';

const NO_LIST = { current: null };

export function usePane(): Pane {
  return use(PaneContext) as Pane;
}

interface Props<Item> extends PagedListProps<Item> {
  /** Between the tabs and the first row. */
  controls?: ReactNode;
  /** Scrolls the header away as it turns true, to leave room above the keyboard. */
  typing?: boolean;
}

/** The list of one tab of `TabsUnderHeader`. */
export function PaneList<Item>({ controls, typing, ...props }: Props<Item>): ReactElement {
  const { shown, top, headerHeight, minHeight, noteScroll, arriveAt, choices, needsRoom, onRefresh } = usePane();
  const { gutter } = useColumn();
  const listRef = useRef<FlashListRef<Item>>(null);
  const offset = useRef(0);
  const measured = useRef(false);
  useScrollToTop(shown ? listRef : NO_LIST);

  function arrive(): void {
    const arrival = arriveAt(offset.current);
    const cramped = needsRoom(arrival);
    // The header slides away if this list already stands where the last one did.
    const animated = cramped && arrival === offset.current;
    const target = cramped ? headerHeight : arrival;
    listRef.current?.scrollToOffset({ offset: target, animated });
    if (!animated) offset.current = target;
    noteScroll(offset.current);
  }
  const onShown = useEffectEvent(arrive);
  useLayoutEffect(() => {
    if (shown) onShown();
  }, [shown, choices]);

  useEffect(() => {
    if (typing) listRef.current?.scrollToOffset({ offset: headerHeight, animated: true });
  }, [typing, headerHeight]);

  // A phone cannot scroll a new list until it knows the list's length.
  function arriveOnceMeasured(): void {
    if (shown && !measured.current) arrive();
    measured.current = true;
  }

  return (
    <BriefStates value>
      <PagedList
        {...props}
        ref={listRef}
        coveredTop={sizes.header}
        ListHeaderComponent={
          <>
            <View style={{ marginHorizontal: -gutter }}>{top}</View>
            <View style={controls ? styles.controls : styles.gap}>{controls}</View>
          </>
        }
        contentContainerStyle={{ paddingTop: 0, minHeight }}
        onContentSizeChange={arriveOnceMeasured}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
          if (shown) noteScroll(offset.current);
        }}
        onRefresh={() => {
          onRefresh();
          void props.list.refresh();
        }}
      />
    </BriefStates>
  );
}

const styles = StyleSheet.create({ gap: { height: space.md }, controls: { paddingVertical: space.sm } });
