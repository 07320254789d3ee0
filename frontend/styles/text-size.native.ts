/** Phones apply the system font size themselves. */
export function textSize(points: number): number {
  return points;
}
