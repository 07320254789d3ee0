import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import { Dimensions, type View } from 'react-native';
import { sizes } from '@/styles/tokens';

const CHECK_MS = 300;

/**
 * Calls `onLeave` once the view has scrolled away or its screen is covered.
 * It measures on a timer, so it needs nothing from whichever list holds the view.
 */
export function useLeavesView(onLeave: () => void): RefObject<View | null> {
  const view = useRef<View>(null);
  const focused = useIsFocused();

  useEffect(() => {
    if (!focused) return onLeave();
    const timer = setInterval(
      () =>
        view.current?.measureInWindow((_x, y, _width, height) => {
          if (y + height < sizes.header || y > Dimensions.get('window').height) onLeave();
        }),
      CHECK_MS,
    );
    return () => clearInterval(timer);
  }, [focused, onLeave]);

  return view;
}
