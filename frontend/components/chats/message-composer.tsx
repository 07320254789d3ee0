import { TEXT_LIMITS } from '@student-social/contract/limits';
import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type TextInput, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { AttachmentStrip, UploadProgress } from '@/components/media/attachment-strip';
import { FootBar } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { CharacterCount, ErrorText, Input } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { useChatComposer } from '@/hooks/use-chat-composer';
import { useOnline } from '@/hooks/use-online';
import { layout } from '@/styles/primitives';
import { colors, radii, sizes, space } from '@/styles/tokens';

const TALLEST_BOX = 140;

/** Only a browser's event has `shiftKey`. On a phone's keyboard, Enter makes a new line. */
function isPlainEnter({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return key === 'Enter' && shiftKey === false && !isComposing;
}

export function MessageComposer({ chatId }: { chatId: string }): ReactElement {
  const { text, photo, error, uploadFailed, busy, uploads, setText, pickPhoto, removePhoto, send } =
    useChatComposer(chatId);
  const online = useOnline();
  const box = useRef<TextInput>(null);

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    if (!isPlainEnter(event)) return;
    event.preventDefault();
    void send();
  }

  function sendAndKeepTyping(): void {
    box.current?.focus();
    void send();
  }

  return (
    <FootBar>
      {photo && !busy && <AttachmentStrip attachments={[photo]} onRemove={removePhoto} />}
      <UploadProgress uploads={uploads} />
      <ErrorText message={error} />
      {uploadFailed && <Button kind="outline" icon="refresh" label="Retry" onPress={send} />}
      <View style={styles.row}>
        <IconButton icon="image-outline" label="Add photo" disabled={!online || busy} onPress={pickPhoto} />
        <Input
          ref={box}
          label="Message"
          placeholder="Message"
          multiline
          readOnly={busy}
          invalid={error !== undefined && !uploadFailed}
          value={text}
          onChangeText={setText}
          onKeyPress={sendOnEnter}
          style={[layout.fill, styles.box]}
        />
        <IconButton
          icon="send"
          color="tealDeep"
          label="Send"
          disabled={busy}
          onPress={sendAndKeepTyping}
          style={styles.send}
        />
      </View>
      <CharacterCount text={text} limit={TEXT_LIMITS.message.max} />
    </FootBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  box: {
    minHeight: sizes.target,
    maxHeight: TALLEST_BOX,
    paddingVertical: space.md - 1,
    borderRadius: radii.card,
    // A phone's input grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
  send: { borderRadius: radii.full, backgroundColor: colors.coral },
});
