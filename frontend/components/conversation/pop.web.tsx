import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { POP_SCALE, type PopProps } from './pop-props';

const SPRING = { duration: 400, easing: 'cubic-bezier(0.3, 1.8, 0.5, 1)' };

/** The browser animates it off the page's thread, where `Animated` would render every frame. */
export function Pop({ ref, ...props }: PopProps): ReactElement {
  const view = useRef<View & HTMLElement>(null);
  useImperativeHandle(ref, () => () => void view.current?.animate({ scale: [POP_SCALE, 1] }, SPRING));
  return <View ref={view} {...props} />;
}
