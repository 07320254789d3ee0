import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttachmentPreview } from '@/components/media/attachment-strip';
import { MediaImage } from '@/components/media/media-image';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import type { ProfileForm } from '@/hooks/use-profile-form';
import { layout } from '@/styles/primitives';
import { borders, colors, radii, space } from '@/styles/tokens';

const SIDE = 88;

export function AvatarPicker({ profile }: { profile: ProfileForm }): ReactElement {
  const { me, avatar, pickAvatar, removeAvatar } = profile;
  const kept = avatar === undefined ? me.avatarUrl : null;
  const hasPhoto = Boolean(avatar ?? kept);
  return (
    <View style={[layout.row, styles.picker]}>
      <View aria-hidden style={[styles.disc, layout.centre]}>
        {!hasPhoto && <Icon name="person" size="xl" />}
        {kept && <MediaImage path={kept} style={StyleSheet.absoluteFill} />}
        {avatar && <AttachmentPreview attachment={avatar} />}
      </View>
      <View style={[layout.fill, layout.wrap]}>
        <Button
          kind="outline"
          icon="camera-outline"
          label={hasPhoto ? 'Change photo' : 'Add photo'}
          onPress={() => void pickAvatar()}
          style={layout.shrink}
        />
        {hasPhoto && <Button kind="quiet" label="Remove photo" onPress={removeAvatar} style={layout.shrink} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: space.lg },
  disc: {
    width: SIDE,
    height: SIDE,
    overflow: 'hidden',
    borderRadius: radii.full,
    borderWidth: borders.strong,
    borderColor: colors.outline,
    backgroundColor: colors.tag,
  },
});
