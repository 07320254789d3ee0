import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { layout } from '@/styles/primitives';
import { borders, colors, radii, sizes, space } from '@/styles/tokens';
import { Input, type InputProps } from './field';
import { IconButton } from './icon-button';

const TALLEST = 140;

/** Only a browser's event has `shiftKey`. On a phone's keyboard, Enter makes a new line. */
function isPlainEnter({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return key === 'Enter' && shiftKey === false && !isComposing;
}

interface Props extends InputProps {
  onSend(): void;
  /** A button before the input. */
  leading?: ReactNode;
}

/** An input that grows with its text, and its Send button. */
export function SendBox({ onSend, leading, ...input }: Props): ReactElement {
  function onKeyPress(event: TextInputKeyPressEvent): void {
    if (!isPlainEnter(event)) return;
    event.preventDefault();
    onSend();
  }

  return (
    <View style={styles.row}>
      {leading}
      <Input
        placeholder={input.label}
        multiline
        onKeyPress={onKeyPress}
        {...input}
        style={[layout.fill, styles.input]}
      />
      <IconButton
        icon="send"
        color="tealDeep"
        label="Send"
        disabled={input.readOnly}
        onPress={onSend}
        style={styles.send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    minHeight: sizes.target,
    maxHeight: TALLEST,
    paddingVertical: space.md - borders.thin,
    borderRadius: radii.card,
    // A phone's input grows by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
  send: { borderRadius: radii.full, backgroundColor: colors.coral },
});
