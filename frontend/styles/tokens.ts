import type { TextStyle } from 'react-native';
import palette from './colors.json';
import { TEXT_SCALE, textSize } from './text-size';

/** In JSON, because the app config and the icon script read it too. */
export const colors = palette;

export const radii = { sm: 8, field: 10, md: 12, lg: 14, bubble: 16, card: 20, sheet: 24, full: 999 } as const;
export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const borders = { thin: 1, strong: 1.5 } as const;
export const shadows = { floating: '0 5px 10px #00000026' } as const;

export const sizes = {
  target: 44,
  header: 60,
  tabBar: 60,
  tabBarInset: 20,
  rail: 80,
  fab: 56,
  settingsRow: 62,
  wideFrom: 768,
  content: 800,
  form: 560,
  dialog: 400,
  icon: { xs: 12, sm: 16, md: 22, lg: 28, xl: 40 },
  avatar: { sm: 32, md: 44, lg: 56, xl: 72 },
} as const;

function face(size: number, lineHeight: number, fontWeight: TextStyle['fontWeight']): TextStyle {
  return { fontSize: textSize(size), lineHeight: textSize(lineHeight), fontWeight };
}

export const BODY_LINE_HEIGHT = 22;

export const typography = {
  pageTitle: face(30, 36, '700'),
  heading: face(22, 28, '700'),
  title: face(18, 24, '700'),
  body: face(16, BODY_LINE_HEIGHT, '400'),
  strong: face(16, BODY_LINE_HEIGHT, '700'),
  label: face(14, 20, '600'),
  caption: face(13, 18, '400'),
  tag: face(12, 16, '600'),
} as const;

/** For bars that cannot grow with the system font size. */
export const FIXED_LABEL: TextStyle = { fontSize: 11, lineHeight: 14, fontWeight: '600' };

/** The student's text size, as it was when the app started, is too large for words to share a line. */
export const LARGE_TEXT = TEXT_SCALE >= 1.5;

/** A `numberOfLines` that holds about as many words with large text. */
export function lines(count: number): number {
  return LARGE_TEXT ? 2 * count : count;
}
