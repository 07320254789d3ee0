import type { ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { sizes } from '@/styles/tokens';

export interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** react-native-web leaves a link's Enter to an anchor that is not there, and hears Space only on buttons. */
const MISSED_KEYS: Record<string, string> = { link: 'Enter', tab: ' ', radio: ' ' };

function pressOnMissedKey(event: KeyboardEvent): void {
  const target = event.target as HTMLElement;
  if (target !== event.currentTarget || event.key !== MISSED_KEYS[target.getAttribute('role') ?? '']) return;
  event.preventDefault();
  target.click();
}

const KEYBOARD = Platform.select<object>({ web: { onKeyDown: pressOnMissedKey } });

/** Anything that can be pressed: a button by default, big enough for a thumb, dimmed while held. Never nest two. */
export function Tap({ style, disabled, ...props }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...KEYBOARD}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});
