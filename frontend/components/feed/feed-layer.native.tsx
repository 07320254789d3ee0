import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Layer } from '@/components/profile/layer';

/** Fills its parent. Only the web needs more than a `Layer` to swap feeds quickly. */
export function FeedLayer({ shown, children }: { shown: boolean; children: ReactNode }): ReactElement {
  return (
    <Layer hidden={!shown} style={StyleSheet.absoluteFill}>
      {children}
    </Layer>
  );
}
