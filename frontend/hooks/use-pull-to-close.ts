import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';

/** A slow pull must go far. A flick, in points a millisecond, need only be more than a shaky tap. */
const CLOSES = { far: 96, flick: 0.5, flickFrom: 24 };
const SETTLE_MS = 160;

/** Follows a finger downward. `grip` is for the view that takes the touch, and `offset` is how far it has gone. */
export function usePullToClose(onClose: () => void): { offset: Animated.Value; grip: ViewProps } {
  const [offset] = useState(() => new Animated.Value(0));
  const start = useRef({ pageY: 0, timestamp: 0 });

  function begin({ nativeEvent: { pageY, timestamp } }: GestureResponderEvent): boolean {
    start.current = { pageY, timestamp };
    // On Android this keeps a native parent from taking the gesture.
    return true;
  }

  function settle(): void {
    Animated.timing(offset, { toValue: 0, duration: SETTLE_MS, useNativeDriver: false }).start();
  }

  function release({ nativeEvent: { pageY, timestamp } }: GestureResponderEvent): void {
    const pulled = pageY - start.current.pageY;
    const speed = pulled / (timestamp - start.current.timestamp);
    if (pulled > CLOSES.far || (pulled > CLOSES.flickFrom && speed > CLOSES.flick)) onClose();
    // Also after `onClose`, which may ask a question and leave the sheet open.
    settle();
  }

  return {
    offset,
    grip: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: begin,
      onResponderMove: ({ nativeEvent }) => offset.setValue(Math.max(0, nativeEvent.pageY - start.current.pageY)),
      onResponderRelease: release,
      onResponderTerminate: settle,
    },
  };
}
