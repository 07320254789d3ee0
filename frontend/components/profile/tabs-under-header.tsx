/**
 * A header that scrolls away over tabs that stay. Every tab is a list of its own, so it pages and
 * keeps its position by itself, and draws the header as its first row, so a drag there scrolls too.
 * Once the header has gone, a copy of the tabs is laid over the top. ScrollView's sticky headers
 * would lose presses on Android: https://github.com/react/react-native/issues/51763
 */
import { createContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TabStrip } from '@/components/ui/tab-strip';
import { useColumn, useCoveredFoot } from '@/hooks/use-layout';
import { layout } from '@/styles/primitives';
import { colors, sizes, space } from '@/styles/tokens';
import { Layer } from './layer';

/** Enough of a list to see that it has changed. */
const LEAST_ROOM = 180;

export interface Pane {
  shown: boolean;
  /** The header and the tabs. */
  top: ReactNode;
  headerHeight: number;
  /** Long enough for even an empty list to scroll the header away. */
  minHeight: number;
  noteScroll(offset: number): void;
  /** Where a list that was left at `offset` should stand when it is shown again. */
  arriveAt(offset: number): number;
  /** Counts the times that the student chose a list. */
  choices: number;
  /** A list that was chosen, and stands at `offset`, would be all but out of sight under the header. */
  needsRoom(offset: number): boolean;
  onRefresh(): void;
}

export const PaneContext = createContext<Pane | null>(null);

interface Props<Value> {
  header: ReactNode;
  /** Each `content` draws one `PaneList`. It is mounted when its tab is first opened. */
  tabs: { value: Value; label: string; content: ReactNode }[];
  value: Value;
  onChange(value: Value): void;
  /** Goes up with each press on a tab, or on anything in the header that opens one. */
  choices: number;
  /** Pulling any list down refreshes the header too. */
  onRefresh(): void;
}

export function TabsUnderHeader<Value extends string>({
  header,
  tabs,
  value,
  onChange,
  choices,
  onRefresh,
}: Props<Value>): ReactElement {
  const { gutter } = useColumn();
  const foot = useCoveredFoot();
  const [frameHeight, setFrameHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [pinned, setPinned] = useState(false);
  const [opened, setOpened] = useState([value]);
  const shownOffset = useRef(0);
  if (!opened.includes(value)) setOpened([...opened, value]);

  function noteScroll(offset: number): void {
    shownOffset.current = offset;
    // Offsets are rounded to the screen's pixels.
    setPinned(offset > 0 && offset >= headerHeight - 1);
  }

  /** A list that was read past the header keeps its place. Any other leaves the header where it is now. */
  function arriveAt(offset: number): number {
    return offset > headerHeight + 1 ? offset : Math.min(shownOffset.current, headerHeight);
  }

  function needsRoom(offset: number): boolean {
    const room = frameHeight - foot - sizes.target - (headerHeight - offset);
    return choices > 0 && offset < headerHeight && room < LEAST_ROOM;
  }

  const strip = (
    <View style={[styles.strip, { paddingHorizontal: gutter - space.md }]}>
      <TabStrip tabs={tabs} value={value} onChange={onChange} />
    </View>
  );
  const top = (
    <>
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>{header}</View>
      <Layer hidden={pinned}>{strip}</Layer>
    </>
  );
  const pane = {
    top,
    headerHeight,
    minHeight: frameHeight + headerHeight,
    noteScroll,
    arriveAt,
    choices,
    needsRoom,
    onRefresh,
  };

  return (
    <View style={layout.fill} onLayout={({ nativeEvent }) => setFrameHeight(nativeEvent.layout.height)}>
      {pinned && <View style={styles.pinned}>{strip}</View>}
      {tabs
        .filter((tab) => opened.includes(tab.value))
        .map((tab) => (
          <Layer key={tab.value} hidden={tab.value !== value} style={StyleSheet.absoluteFill}>
            <PaneContext value={{ ...pane, shown: tab.value === value }}>{tab.content}</PaneContext>
          </Layer>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: colors.page },
  pinned: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
});
