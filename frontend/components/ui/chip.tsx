import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '@/styles/primitives';
import { borders, colors, radii, space } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: IconName;
}

export function Chip({ label, selected, icon, style, ...props }: Props): ReactElement {
  const ink = selected ? 'surface' : 'teal';
  // Each platform reads one of these and must not get the other.
  const state =
    props.role === 'radio'
      ? { 'aria-checked': selected === true }
      : { 'aria-pressed': selected, accessibilityState: { selected } };
  return (
    <Tap {...state} {...props} style={[styles.target, style]}>
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size="sm" color={ink} />}
        <Text variant="label" tone={ink} numberOfLines={1} style={layout.shrink}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[layout.row, styles.chips]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: space.xxs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    borderWidth: borders.thin,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.teal, borderColor: colors.teal },
  // It reaches into the page's margins, so that chips slide off the screen's edge.
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.md },
  chips: { paddingHorizontal: space.md },
});
