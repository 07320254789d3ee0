import type { Chat } from '@student-social/contract/chats';
import { isRemoved } from '@student-social/contract/removed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Thumbnail } from '@/components/media/media-image';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/styles/primitives';
import { colors, radii, sizes } from '@/styles/tokens';

export function ChatThumbnail({ listing }: Pick<Chat, 'listing'>): ReactElement {
  const shown = listing && !isRemoved(listing) ? listing : null;
  return (
    <View style={[styles.frame, layout.centre]}>
      {shown?.photo ? (
        <Thumbnail media={shown.photo} accessibilityLabel={`Photo of ${shown.title}`} />
      ) : (
        <Icon name="pricetag-outline" color="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: sizes.avatar.lg,
    height: sizes.avatar.lg,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.tag,
  },
});
