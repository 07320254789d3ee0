import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { layout } from '@/styles/primitives';

const COVERED = { visibility: 'hidden' } as ViewStyle;

/** Hides a covered screen from eye, keyboard and screen reader, but keeps its layout and so its scroll position. */
export function ScreenLayer({ children }: { children: ReactNode }): ReactNode {
  return <View style={[layout.fill, !useIsFocused() && COVERED]}>{children}</View>;
}
