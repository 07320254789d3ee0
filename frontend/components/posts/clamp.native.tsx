import { FOLD_LINES } from '@student-social/contract/limits';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type Text as NativeText } from 'react-native';
import { Text } from '@/components/ui/text';
import { BODY_LINE_HEIGHT } from '@/styles/tokens';
import type { ClampProps } from './clamp-props';
import { LinkedText } from './linked-text';

/** More than any rounding to pixels, and less than a line at the smallest system font size. */
const LESS_THAN_A_LINE = BODY_LINE_HEIGHT / 2;

/**
 * iOS and Android both report line counts after clamping, and not alike. So an unseen twin is drawn
 * on the other side of the fold, and the text overflows when their heights differ.
 */
export function Clamp({ text, expanded, testID, control }: ClampProps): ReactElement {
  const shownRef = useRef<NativeText>(null);
  const twinRef = useRef<NativeText>(null);
  const [shownHeight, setShownHeight] = useState(0);
  const [twinHeight, setTwinHeight] = useState(0);

  // `measure` answers at once, so a recycled cell is right before it is painted. Layout events cover rotation and font size.
  useLayoutEffect(() => {
    shownRef.current?.measure((_x, _y, _width, height) => setShownHeight(height));
    twinRef.current?.measure((_x, _y, _width, height) => setTwinHeight(height));
  }, [text, expanded]);

  const overflows = shownHeight > 0 && twinHeight > 0 && Math.abs(shownHeight - twinHeight) > LESS_THAN_A_LINE;
  return (
    <View>
      <Text
        ref={twinRef}
        testID="fold-twin"
        aria-hidden
        numberOfLines={expanded ? FOLD_LINES : FOLD_LINES + 1}
        onLayout={({ nativeEvent }) => setTwinHeight(nativeEvent.layout.height)}
        style={styles.twin}
      >
        {text}
      </Text>
      <LinkedText
        ref={shownRef}
        text={text}
        testID={testID}
        // Android does not clamp text that can be selected.
        selectable={false}
        numberOfLines={expanded ? undefined : FOLD_LINES}
        onLayout={({ nativeEvent }) => setShownHeight(nativeEvent.layout.height)}
      />
      {overflows && control}
    </View>
  );
}

const styles = StyleSheet.create({
  twin: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
});
