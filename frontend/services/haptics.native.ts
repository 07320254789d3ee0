import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** A light tap under the finger. A phone without a motor stays still. */
export function tapFinger(): void {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
