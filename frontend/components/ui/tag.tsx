import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/styles/primitives';
import { colors, radii, space } from '@/styles/tokens';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const INK = { plain: 'teal', accent: 'tealDeep', solid: 'surface' } as const;

/** A small label that is not pressed: a status, a category, a mark. */
export function Tag({
  label,
  kind = 'plain',
  icon,
}: {
  label: string;
  kind?: keyof typeof INK;
  icon?: IconName;
}): ReactElement {
  return (
    <View style={[styles.tag, styles[kind]]}>
      {icon && <Icon name={icon} size="sm" color={INK[kind]} />}
      <Text variant="tag" tone={INK[kind]} style={layout.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radii.full,
  },
  plain: { backgroundColor: colors.tag },
  accent: { backgroundColor: colors.coral },
  solid: { backgroundColor: colors.teal },
});
