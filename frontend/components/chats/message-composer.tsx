import { TEXT_LIMITS } from '@student-social/contract/limits';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { AttachmentStrip } from '@/components/media/attachment-strip';
import { UploadProgress } from '@/components/media/upload-progress';
import { FootBar } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { CharacterCount, ErrorText } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { SendBox } from '@/components/ui/send-box';
import { useChatComposer } from '@/hooks/use-chat-composer';
import { useOnline } from '@/hooks/use-online';

export function MessageComposer({ chatId }: { chatId: string }): ReactElement {
  const { text, photo, error, uploadFailed, busy, uploads, setText, pickPhoto, removePhoto, send } =
    useChatComposer(chatId);
  const online = useOnline();
  const box = useRef<TextInput>(null);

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
      <SendBox
        ref={box}
        label="Message"
        leading={<IconButton icon="image-outline" label="Add photo" disabled={!online || busy} onPress={pickPhoto} />}
        readOnly={busy}
        invalid={error !== undefined && !uploadFailed}
        value={text}
        onChangeText={setText}
        onSend={sendAndKeepTyping}
      />
      <CharacterCount text={text} limit={TEXT_LIMITS.message.max} />
    </FootBar>
  );
}
