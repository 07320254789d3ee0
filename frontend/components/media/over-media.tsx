/** Controls and labels that lie on a picture, on a dark ground so that they read on any. */
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { Zoom } from '@/lib/zoom';
import { colors, radii, space } from '@/styles/tokens';

/** For a view that takes every touch itself. Phones ignore these; a browser would otherwise scroll, zoom or select. */
export const TAKES_TOUCHES = { touchAction: 'none', userSelect: 'none', overflow: 'hidden' } as ViewStyle;

export function zoomStyle({ x, y, scale }: Zoom): ViewStyle {
  return { pointerEvents: 'none', transform: [{ translateX: x }, { translateY: y }, { scale }] };
}

export function MediaButton({ style, ...props }: ComponentProps<typeof IconButton>): ReactElement {
  return <IconButton color="surface" {...props} style={[styles.ground, style]} />;
}

export function MediaLabel({ children, style }: { children: string; style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View style={[styles.ground, styles.label, style]}>
      <Text variant="tag" tone="surface" aria-live="polite">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { borderRadius: radii.full, backgroundColor: colors.overMedia },
  label: { paddingHorizontal: space.sm, paddingVertical: space.xs, pointerEvents: 'none' },
});
