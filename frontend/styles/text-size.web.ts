const PIXELS_PER_REM = 16;

/** In rem, so that text follows the browser's font size. react-native-web passes the unit through. */
export function textSize(points: number): number {
  return `${points / PIXELS_PER_REM}rem` as unknown as number;
}
