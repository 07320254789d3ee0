import type { Chat } from '@student-social/contract/chats';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorText } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { copyText } from '@/hooks/copy-text';
import { useFailedMessage } from '@/hooks/use-chats';
import type { QueuedMessage } from '@/lib/thread';
import { showMenu } from '@/stores/overlays';
import { Bubble } from './bubble';

export function UnsentMessage({ queued, chat }: { queued: QueuedMessage; chat: Chat }): ReactElement {
  const { retry, remove } = useFailedMessage(queued);
  const failed = queued.failure !== undefined;

  function showOptions(): void {
    showMenu('Not sent', [
      !chat.closed && { label: 'Retry', icon: 'refresh', run: retry },
      queued.text !== '' && { label: 'Copy text', icon: 'copy-outline', run: () => copyText(queued.text) },
      { label: 'Delete', icon: 'trash-outline', danger: true, run: remove },
    ]);
  }

  return (
    <>
      <Bubble
        own
        time={queued.queuedAt}
        text={queued.text}
        state={failed ? 'Not sent' : 'Sending'}
        beside={
          failed && <IconButton icon="alert-circle" color="danger" label="Retry or delete" onPress={showOptions} />
        }
      >
        {queued.imagePath !== undefined && <Text tone="onTealMuted">Photo</Text>}
      </Bubble>
      {/* A closed chat gives its reason once, at its foot. */}
      {failed && !chat.closed && (
        <View style={styles.reason}>
          <ErrorText message={queued.failure} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ reason: { alignItems: 'flex-end' } });
