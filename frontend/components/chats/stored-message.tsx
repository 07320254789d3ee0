import type { Chat, ThreadEntry } from '@student-social/contract/chats';
import type { MediaRef } from '@student-social/contract/common';
import { isRemoved } from '@student-social/contract/removed';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Thumbnail } from '@/components/media/media-image';
import { IconButton } from '@/components/ui/icon-button';
import { Tap } from '@/components/ui/tap';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-me';
import { reportAction } from '@/hooks/use-safety';
import { showMenu } from '@/stores/overlays';
import { openViewer } from '@/stores/viewer';
import { radii, space } from '@/styles/tokens';
import { Bubble } from './bubble';

const PHOTO = { width: 240, narrowest: 3 / 4, widest: 2 };

function Photo({ image }: { image: MediaRef }): ReactElement {
  const aspectRatio = Math.min(PHOTO.widest, Math.max(PHOTO.narrowest, image.width / image.height));
  return (
    <Tap aria-label="Open photo" onPress={() => openViewer([image])} style={[styles.photo, { aspectRatio }]}>
      <Thumbnail media={image} />
    </Tap>
  );
}

export function StoredMessage({ entry, chat }: { entry: ThreadEntry; chat: Chat }): ReactElement {
  const own = useMe().id === entry.senderId;
  if (isRemoved(entry)) {
    return (
      <Bubble own={own} time={entry.sentAt}>
        <Text tone={own ? 'onTealMuted' : 'muted'} style={styles.removed}>
          Content removed
        </Text>
      </Bubble>
    );
  }

  const receipt = entry.seq <= chat.otherReadSeq ? 'Read' : 'Sent';
  const options = (
    <IconButton
      icon="ellipsis-vertical"
      color="fieldBorder"
      label="Message options"
      onPress={() => showMenu('Message', [reportAction('message', entry.id)])}
    />
  );
  return (
    <Bubble own={own} time={entry.sentAt} text={entry.text} state={own ? receipt : undefined} beside={!own && options}>
      {entry.image && <Photo image={entry.image} />}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  photo: { width: PHOTO.width, maxWidth: '100%', marginVertical: space.xs, overflow: 'hidden', borderRadius: radii.sm },
  removed: { fontStyle: 'italic' },
});
