import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Paged } from '@/hooks/use-paged';
import { layout } from '@/styles/primitives';
import { space } from '@/styles/tokens';
import { RefreshButton } from './refresh-button';
import { Text } from './text';

/** The title over a list, with its Refresh. */
export function ListTitle({ list, children }: { list: Paged<unknown>; children: string }): ReactElement {
  return (
    <View style={[layout.row, styles.title]}>
      <Text role="heading" aria-level={2} variant="heading" tone="teal" style={layout.fill}>
        {children}
      </Text>
      <RefreshButton list={list} />
    </View>
  );
}

// The button's target takes the list's top margin.
const styles = StyleSheet.create({ title: { marginTop: -space.sm, paddingBottom: space.xxs } });
