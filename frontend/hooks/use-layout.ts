import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSessionStore } from '@/stores/session';
import { sizes, space } from '@/styles/tokens';
import { useKeyboardHeight } from './use-keyboard-height';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= sizes.wideFrom;
}

/** The centred column of content, and the margin on each side of it. */
export function useColumn(maxWidth: number = sizes.content): { width: number; gutter: number } {
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const hasTabs = useSessionStore((state) => state.me?.hasProfile === true);
  const hasRail = hasTabs && window.width >= sizes.wideFrom;
  // On a phone held sideways, the rail lies under the notch at the left.
  const available = window.width - (hasRail ? sizes.rail + left : 0);
  const gutter = Math.max(space.md + Math.max(hasRail ? 0 : left, right), Math.floor((available - maxWidth) / 2));
  return { width: available - 2 * gutter, gutter };
}

/** How much of the screen's foot the home bar and the floating tabs cover. An open keyboard lies over both. */
export function useCoveredFoot(): number {
  const inTabs = use(BottomTabBarHeightContext) !== undefined;
  const wide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  if (useKeyboardHeight() > 0) return 0;
  return bottom + (inTabs && !wide ? sizes.tabBar + sizes.tabBarInset : 0);
}
