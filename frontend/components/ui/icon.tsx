import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/styles/primitives';
import { colors, sizes } from '@/styles/tokens';

/** Write names out whole: the web build keeps only the glyphs whose names it finds in the source. */
export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: keyof typeof sizes.icon;
  color?: keyof typeof colors;
}

export function Icon({ name, size = 'md', color = 'teal' }: Props): ReactElement {
  const side = sizes.icon[size];
  // The box holds the icon's place while its font loads.
  return (
    <View aria-hidden style={[layout.centre, { width: side, height: side }]}>
      <Ionicons name={name} size={side} color={colors[color]} />
    </View>
  );
}
