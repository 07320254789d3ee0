import type { MediaRef } from '@student-social/contract/common';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useMediaSource } from '@/hooks/use-media-source';
import { layout } from '@/styles/primitives';
import { colors, radii, space } from '@/styles/tokens';
import { MediaImage } from './media-image';
import type { Playback } from './playback';
import { VideoPlayer } from './video-player';

/** A bare video from our server that fills its parent, with its poster until it starts. Mounting it starts the download. */
export function VideoSurface({ media, onReady, onError, ...playback }: Playback & { media: MediaRef }): ReactElement {
  const source = useMediaSource(media.path);
  const [settledPath, setSettledPath] = useState<string>();

  function settle(tell?: () => void): void {
    setSettledPath(media.path);
    tell?.();
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.ground]}>
      <VideoPlayer
        key={media.path}
        source={source}
        {...playback}
        onReady={() => settle(onReady)}
        onError={() => settle(onError)}
      />
      {settledPath !== media.path && (
        <View style={[StyleSheet.absoluteFill, layout.centre, styles.waiting]}>
          {media.thumbPath && (
            <MediaImage path={media.thumbPath} contentFit="contain" style={StyleSheet.absoluteFill} />
          )}
          <ActivityIndicator aria-label="Loading the video" color={colors.surface} style={styles.spinner} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.black },
  waiting: { pointerEvents: 'none', backgroundColor: colors.black },
  spinner: { padding: space.md, borderRadius: radii.full, backgroundColor: colors.overMedia },
});
