const PIXELS_PER_REM = 16;

export const TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / PIXELS_PER_REM;

/** In rem, so that text follows the browser's font size. react-native-web passes the unit through. */
export function textSize(points: number): number {
  return `${points / PIXELS_PER_REM}rem` as unknown as number;
}
