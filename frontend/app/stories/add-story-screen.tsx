import { STORY, VIDEO_LIMITS } from '@student-social/contract/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttachmentPreview } from '@/components/media/attachment-strip';
import { MediaButton } from '@/components/media/over-media';
import { UploadProgress } from '@/components/media/upload-progress';
import { FootBar, Screen, ScrollBody } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { EmptyState } from '@/components/ui/states';
import { useGo, useGoBack } from '@/hooks/use-go';
import { useOnline } from '@/hooks/use-online';
import { useStoryDraft } from '@/hooks/use-story-draft';
import { MEDIA_NEEDS_CONNECTION } from '@/lib/attachment';
import { colors, radii, sizes, space } from '@/styles/tokens';

const ABOUT = `A photo, or a video of up to ${VIDEO_LIMITS.maxSeconds.story} seconds. Students on every campus can see it for ${STORY.lifetimeHours} hours.`;

export function AddStoryView(): ReactElement {
  const go = useGo();
  const goBack = useGoBack();
  const online = useOnline();
  const { attachment, uploads, sharing, error, pick, discard, share } = useStoryDraft(() => go.isFocused() && goBack());

  return (
    <Screen title="Add story">
      {attachment ? (
        <>
          <View style={styles.stage}>
            <View style={styles.preview}>
              <AttachmentPreview attachment={attachment} fit="contain" />
              <MediaButton
                icon="close"

                label="Remove"
                disabled={sharing}
                onPress={discard}
                style={styles.remove}
              />
            </View>
          </View>
          <FootBar narrow>
            <UploadProgress uploads={uploads} />
            <ErrorText message={error} />
            <Button
              kind="accent"
              label={error ? 'Retry' : 'Share story'}
              busy={sharing}
              disabled={!online}
              onPress={share}
            />
          </FootBar>
        </>
      ) : (
        <ScrollBody narrow>
          <EmptyState
            icon="aperture-outline"
            title="Share a moment"
            message={online ? ABOUT : MEDIA_NEEDS_CONNECTION}
          />
          <Button
            icon="images-outline"
            label="Choose a photo or video"
            disabled={!online}
            onPress={() => void pick('library')}
          />
          <Button
            kind="outline"
            icon="camera-outline"
            label="Use the camera"
            disabled={!online}
            onPress={() => void pick('camera')}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', padding: space.lg },
  preview: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.black,
  },
  remove: { position: 'absolute', top: space.sm, right: space.sm },
});
