import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, FIXED_LABEL, radii, space } from '@/styles/tokens';
import { Text } from './text';

const MOST_SHOWN = 99;

/** The name of a control that carries a badge. */
export function withUnread(label: string, count = 0): string {
  return count > 0 ? `${label}, ${count} unread` : label;
}

/** Hidden from screen readers: put the count in its control's name. */
export function Badge({ count = 0, style }: { count?: number; style?: StyleProp<ViewStyle> }): ReactElement | null {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text tone="tealDeep" centred allowFontScaling={false} style={FIXED_LABEL}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.coral,
  },
});
