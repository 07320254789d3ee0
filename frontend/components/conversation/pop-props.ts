import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const POP_SCALE = 1.6;

export interface PopProps {
  /** Call it to make the children swell and spring back. */
  ref: Ref<() => void>;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}
