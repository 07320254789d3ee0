import { PixelRatio } from 'react-native';

export const TEXT_SCALE = PixelRatio.getFontScale();

/** Phones apply the system font size themselves. */
export function textSize(points: number): number {
  return points;
}
