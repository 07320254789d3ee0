import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { layout } from '@/styles/primitives';
import { borders, colors, radii, space } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { Tap, type TapProps } from './tap';
import { Text } from './text';

const INK = { primary: 'surface', accent: 'tealDeep', outline: 'teal', quiet: 'teal', danger: 'surface' } as const;

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  kind?: keyof typeof INK;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({ label, kind = 'primary', icon, busy, onPress, style, ...props }: Props): ReactElement {
  const ink = INK[kind];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      {...props}
      onPress={busy ? undefined : onPress}
      style={[layout.row, styles.button, styles[kind], style]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} color={ink} />}
      <Text variant="strong" tone={ink} centred style={layout.shrink}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: radii.lg,
    borderWidth: borders.strong,
    borderColor: colors.clear,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  primary: { backgroundColor: colors.teal, borderColor: colors.tealDeep },
  accent: { backgroundColor: colors.coral },
  outline: { backgroundColor: colors.surface, borderColor: colors.teal },
  quiet: { paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.danger },
});
