import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, space } from '@/styles/tokens';
import { Tap } from './tap';
import { Text } from './text';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  /** May be none of the options. */
  value: Value | undefined;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function CapsuleSwitch<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  return (
    <View role="group" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.value}
            aria-pressed={selected}
            accessibilityState={{ selected }}
            onPress={() => onChange(option.value)}
            style={[styles.half, selected && styles.selected]}
          >
            <Text variant="label" tone={selected ? 'teal' : 'surface'} centred>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // The halves stack when large text leaves no room for both.
  track: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colors.tealTrack, borderRadius: radii.sheet },
  half: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.tealTrack,
  },
  selected: { backgroundColor: colors.surface },
});
