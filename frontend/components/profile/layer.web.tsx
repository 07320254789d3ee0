import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

const HIDDEN = { visibility: 'hidden' } as ViewStyle;

/** Each pane draws its own tabs. Only the copy in sight can take the focus. */
function focusSelectedTab(within: HTMLElement | null): void {
  const copies = within?.querySelectorAll<HTMLElement>('[role="tab"][aria-selected="true"]');
  copies?.forEach((tab) => tab.focus({ preventScroll: true }));
}

/** While `hidden`, it is out of sight and reach but keeps its layout, and so its scroll position. */
export function Layer({ hidden, style, ...props }: ViewProps & { hidden: boolean }): ReactElement {
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    const element = view.current as unknown as HTMLElement;
    if (hidden && element.contains(document.activeElement))
      requestAnimationFrame(() => focusSelectedTab(element.parentElement));
  }, [hidden]);
  return <View ref={view} {...props} style={[style, hidden && HIDDEN]} />;
}
