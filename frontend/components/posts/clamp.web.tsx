import { FOLD_LINES } from '@student-social/contract/limits';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { View, type Text } from 'react-native';
import type { ClampProps } from './clamp-props';
import { LinkedText } from './linked-text';

/** Takes links past the fold, or wholly under the control, out of the tab order. */
function hideFoldedLinks(text: HTMLElement, lineHeight: number): void {
  const links = text.querySelectorAll('a');
  if (links.length === 0) return;
  const fold = text.getBoundingClientRect().bottom;
  const control = text.nextElementSibling?.getBoundingClientRect();

  for (const link of links) {
    const [start] = link.getClientRects();
    if (!start) continue;
    const linesAboveFold = (fold - (start.top + start.height / 2)) / lineHeight;
    const covered =
      control &&
      control.top < fold - 1 &&
      linesAboveFold < 1 &&
      start.left >= control.left &&
      start.right <= control.right;
    link.tabIndex = linesAboveFold < 0 || covered ? -1 : 0;
  }
}

/** The browser clamps the text, and its scroll height still tells how many lines the whole of it takes. */
export function Clamp({ text, expanded, testID, control }: ClampProps): ReactElement {
  const ref = useRef<Text & HTMLElement>(null);
  const [overflows, setOverflows] = useState(false);

  const measure = useEffectEvent(() => {
    const node = ref.current;
    if (!node) return;
    const lineHeight = parseFloat(getComputedStyle(node).lineHeight);
    setOverflows(node.scrollHeight > (FOLD_LINES + 0.5) * lineHeight);
    hideFoldedLinks(node, lineHeight);
  });

  // Before paint, and for each new text: a recycled cell of the same size gets no resize event.
  useLayoutEffect(() => measure(), [text, expanded, overflows]);

  useEffect(() => {
    const observer = new ResizeObserver(() => measure());
    if (ref.current) observer.observe(ref.current);
    return () => observer.disconnect();
  }, []);

  return (
    <View>
      <LinkedText
        ref={ref}
        text={text}
        testID={testID}
        selectable={undefined}
        numberOfLines={expanded ? undefined : FOLD_LINES}
      />
      {overflows && control}
    </View>
  );
}
