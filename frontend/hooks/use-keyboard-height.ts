import { useEffect, useState } from 'react';
import { Dimensions, Keyboard, Platform } from 'react-native';

// The events that KeyboardAvoidingView follows, so that both move together.
const [SHOW, HIDE] =
  Platform.OS === 'ios'
    ? (['keyboardWillShow', 'keyboardWillHide'] as const)
    : (['keyboardDidShow', 'keyboardDidHide'] as const);

/** How much of the window's foot a phone's keyboard covers. Always 0 on the web. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const listeners = [
      // Not the event's `height`, from which Android leaves out its navigation bar.
      Keyboard.addListener(SHOW, ({ endCoordinates }) =>
        setHeight(Math.max(0, Dimensions.get('window').height - endCoordinates.screenY)),
      ),
      Keyboard.addListener(HIDE, () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return height;
}
