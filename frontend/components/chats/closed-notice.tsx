import type { Chat } from '@student-social/contract/chats';
import { CANNOT_MESSAGE } from '@student-social/contract/errors';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FootBar } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { copyText } from '@/hooks/copy-text';
import { useOpenChat } from '@/hooks/use-open-chat';
import { unblockAction } from '@/hooks/use-safety';
import { useChatDrafts } from '@/stores/chats';
import { space } from '@/styles/tokens';

/** Takes the message box's place when nothing more can be sent. */
export function ClosedNotice({ chat: { id, closed, other, blockedByMe } }: { chat: Chat }): ReactElement {
  const openChat = useOpenChat();
  const typed = useChatDrafts(({ drafts }) => drafts[id]?.text);
  return (
    <FootBar narrow>
      <Text role="status" tone="muted" centred style={styles.reason}>
        {closed === 'sold' ? 'This listing is sold, so this chat is read-only' : CANNOT_MESSAGE}
      </Text>
      {other && closed === 'sold' && (
        <Button label="Continue in a general chat" onPress={() => openChat({ userId: other.id })} />
      )}
      {other && blockedByMe && <Button kind="outline" label="Unblock" onPress={unblockAction(other).run} />}
      {typed ? (
        <Button kind="quiet" icon="copy-outline" label="Copy what you typed" onPress={() => copyText(typed)} />
      ) : null}
    </FootBar>
  );
}

const styles = StyleSheet.create({ reason: { paddingVertical: space.sm } });
