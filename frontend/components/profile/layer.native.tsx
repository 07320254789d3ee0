import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** While `hidden`, it is out of sight and reach but keeps its layout, and so its scroll position. */
export function Layer({ hidden, style, ...props }: ViewProps & { hidden: boolean }): ReactElement {
  return <View collapsable={false} aria-hidden={hidden} {...props} style={[style, hidden && styles.hidden]} />;
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
