import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/styles/primitives';
import type { GlyphProps } from './glyph-props';

export function Glyph({ name, side, color }: GlyphProps): ReactElement {
  // The box holds the icon's place while its font loads.
  return (
    <View aria-hidden style={[layout.centre, { width: side, height: side }]}>
      <Ionicons name={name} size={side} color={color} />
    </View>
  );
}
