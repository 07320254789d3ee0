import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import { POP_SCALE, type PopProps } from './pop-props';

export function Pop({ ref, style, children }: PopProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  useImperativeHandle(ref, () => () => {
    scale.setValue(POP_SCALE);
    Animated.spring(scale, { toValue: 1, friction: 4, useNativeDriver: true }).start();
  });
  return <Animated.View style={[style, { transform: [{ scale }] }]}>{children}</Animated.View>;
}
