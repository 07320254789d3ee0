import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { layout } from '@/styles/primitives';

// Unlike `visibility`, this spares the browser from styling every row again when a screen is covered or shown.
const COVERED = { contentVisibility: 'hidden' } as ViewStyle;

function inSight(element: Element | null | undefined): element is HTMLElement {
  return element !== document.body && element?.checkVisibility({ visibilityProperty: true }) === true;
}

/** When the control that led here is gone, the focus returns to where it last was on this screen, or starts at its title. */
function takeFocus(screen: HTMLElement, last: Element | undefined): void {
  if (inSight(document.activeElement)) return;
  const start = (): Element | undefined =>
    [...screen.querySelectorAll('[role="heading"]'), ...screen.querySelectorAll('button')].find(inSight);
  const target = (inSight(last) ? last : start()) as HTMLElement | undefined;
  if (target?.role === 'heading') target.tabIndex = -1;
  target?.focus({ preventScroll: true });
}

/** Hides a covered screen from eye, keyboard and screen reader, but keeps its layout and so its scroll position. */
export function ScreenLayer({ children }: { children: ReactNode }): ReactNode {
  const inFront = useIsFocused();
  const view = useRef<View>(null);
  const lastFocused = useRef<Element>(undefined);

  useEffect(() => {
    if (!inFront) return;
    const screen = view.current as unknown as HTMLElement;
    const remember = ({ target }: FocusEvent): void => void (lastFocused.current = target as Element);
    screen.addEventListener('focusin', remember);
    const frame = requestAnimationFrame(() => takeFocus(screen, lastFocused.current));
    return () => {
      cancelAnimationFrame(frame);
      screen.removeEventListener('focusin', remember);
    };
  }, [inFront]);

  return (
    <View ref={view} style={[layout.fill, !inFront && COVERED]}>
      {children}
    </View>
  );
}
