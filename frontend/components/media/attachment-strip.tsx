import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { useDraftFile } from '@/hooks/use-draft-file';
import { videoLength, type Attachment } from '@/lib/attachment';
import { useUploadStore } from '@/stores/uploads';
import { layout } from '@/styles/primitives';
import { borders, colors, radii, space } from '@/styles/tokens';
import { Thumbnail } from './media-image';
import { MediaLabel } from './over-media';
import { VideoPlayer } from './video-player';

const TILE_SIDE = 88;

interface PreviewProps {
  attachment: Attachment;
  /** `contain` shows it whole, and lets a video be played. */
  fit?: 'cover' | 'contain';
}

function DraftPreview({ attachment: { key, kind }, fit }: PreviewProps): ReactElement | null {
  const uri = useDraftFile(key);
  const [unreadable, setUnreadable] = useState(false);
  const giveUp = (): void => setUnreadable(true);

  // Such as HEIC in most browsers. It still uploads.
  if (unreadable) return <Icon name={kind === 'video' ? 'videocam-outline' : 'image-outline'} size="xl" />;
  if (!uri) return null;
  if (kind === 'video') return <VideoPlayer source={{ uri }} paused controls={fit === 'contain'} onError={giveUp} />;
  return <Image source={uri} accessibilityLabel="" contentFit={fit} onError={giveUp} style={StyleSheet.absoluteFill} />;
}

/** One preview that fills its parent. */
export function AttachmentPreview({ attachment, fit = 'cover' }: PreviewProps): ReactElement {
  const { key, kind, ref, durationSec } = attachment;
  return (
    <View style={[StyleSheet.absoluteFill, layout.centre, fit === 'cover' && styles.ground]}>
      {ref ? <Thumbnail media={ref} contentFit={fit} /> : <DraftPreview key={key} attachment={attachment} fit={fit} />}
      {kind === 'video' && fit === 'cover' && (
        <MediaLabel style={styles.length}>{durationSec ? videoLength(durationSec) : 'Video'}</MediaLabel>
      )}
    </View>
  );
}

interface StripProps {
  attachments: Attachment[];
  onRemove(attachment: Attachment): void;
}

/** Removable previews. */
export function AttachmentStrip({ attachments, onRemove }: StripProps): ReactElement | null {
  const refusedKey = useUploadStore((state) => state.refusedKey);
  if (attachments.length === 0) return null;
  return (
    <View style={styles.strip}>
      {attachments.map((attachment, index) => (
        <View key={attachment.key} style={[styles.tile, attachment.key === refusedKey && styles.refused]}>
          <AttachmentPreview attachment={attachment} />
          <Tap
            aria-label={attachment.kind === 'video' ? 'Remove video' : `Remove photo ${index + 1}`}
            onPress={() => onRemove(attachment)}
            style={[layout.centre, styles.remove]}
          >
            <View style={styles.removeDisc}>
              <Icon name="close" size="sm" color="surface" />
            </View>
          </Tap>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.tag },
  length: { position: 'absolute', left: space.xs, bottom: space.xs },
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    width: TILE_SIDE,
    height: TILE_SIDE,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: borders.thin,
    borderColor: colors.outline,
  },
  refused: { borderWidth: 2 * borders.strong, borderColor: colors.danger },
  remove: { position: 'absolute', top: 0, right: 0 },
  removeDisc: { padding: space.xs, borderRadius: radii.full, backgroundColor: colors.overMedia },
});
