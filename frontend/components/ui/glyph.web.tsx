import fontAddress from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import codePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import type { GlyphProps } from './glyph-props';

const FAMILY = 'ionicons';

document.fonts.add(new FontFace(FAMILY, `url(${fontAddress})`, { display: 'block' }));

/** One element, and the browser's own font loading: the library's component draws every icon again when its font comes. */
export function Glyph({ name, side, color }: GlyphProps): ReactElement {
  return (
    <span aria-hidden style={{ ...STYLE, width: side, height: side, font: `${side}px/1 ${FAMILY}`, color }}>
      {String.fromCodePoint(codePoints[name])}
    </span>
  );
}

const STYLE = { flex: 'none', position: 'relative', textAlign: 'center', userSelect: 'none' } as const;
