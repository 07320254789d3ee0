import type { ReactElement } from 'react';
import { colors, sizes } from '@/styles/tokens';
import { Glyph } from './glyph';
import type { GlyphProps } from './glyph-props';

/** Write names out whole: the web build keeps only the glyphs whose names it finds in the source. */
export type IconName = GlyphProps['name'];

interface Props {
  name: IconName;
  size?: keyof typeof sizes.icon;
  color?: keyof typeof colors;
}

export function Icon({ name, size = 'md', color = 'teal' }: Props): ReactElement {
  return <Glyph name={name} side={sizes.icon[size]} color={colors[color]} />;
}
