import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Fills its parent. Unless `shown`, it is out of sight and reach but keeps its layout, and so its scroll position. */
export function FeedLayer({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement {
  return (
    <View aria-hidden={!shown} style={[StyleSheet.absoluteFill, !shown && styles.unseen]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ unseen: { opacity: 0, pointerEvents: 'none' } });
