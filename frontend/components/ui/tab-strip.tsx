import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { borders, colors, space } from '@/styles/tokens';
import { Tap } from './tap';
import { Text } from './text';

interface Props<Value> {
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Tabs within a screen. */
export function TabStrip<Value extends string>({ tabs, value, onChange }: Props<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.strip}>
      {tabs.map((tab) => (
        <Tap
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, tab.value === value && styles.selected]}
        >
          <Text variant="strong" tone={tab.value === value ? 'teal' : 'muted'} centred numberOfLines={1}>
            {tab.label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    backgroundColor: colors.page,
    borderBottomWidth: borders.thin,
    borderColor: colors.rule,
  },
  tab: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs, borderBottomWidth: 3, borderColor: colors.clear },
  selected: { borderColor: colors.coral },
});
