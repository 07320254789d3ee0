import type { MediaRef } from '@student-social/contract/common';
import { useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Tap } from '@/components/ui/tap';
import { useLeavesView } from '@/hooks/use-leaves-view';
import { videoLength } from '@/lib/attachment';
import { showToast } from '@/stores/overlays';
import { useViewerStore } from '@/stores/viewer';
import { layout } from '@/styles/primitives';
import { colors, radii, space } from '@/styles/tokens';
import { MediaImage } from './media-image';
import { MediaLabel } from './over-media';
import { VideoSurface } from './video-surface';

function stop(tile: string): void {
  if (useViewerStore.getState().playing === tile) useViewerStore.setState({ playing: null });
}

function Playing({ media, tile }: { media: MediaRef; tile: string }): ReactElement {
  const view = useLeavesView(() => stop(tile));
  useEffect(() => () => stop(tile), [tile]);

  function fail(): void {
    stop(tile);
    showToast("This video can't be played just now. Check your connection");
  }

  return (
    // Taking the touch keeps a press on the controls from also pressing the card around them.
    <View ref={view} onStartShouldSetResponder={() => true} style={layout.fill}>
      <VideoSurface media={media} controls onEnd={() => stop(tile)} onError={fail} />
    </View>
  );
}

/** A poster that fills its parent. Nothing of the video is downloaded until it is tapped, and one plays at a time. */
export function VideoTile({ media }: { media: MediaRef }): ReactElement {
  // With the path, so that a recycled cell does not go on playing for another post.
  const tile = useId() + media.path;
  const playing = useViewerStore((state) => state.playing === tile);
  const length = videoLength(media.durationSec ?? 0);
  if (playing) return <Playing media={media} tile={tile} />;

  return (
    <Tap
      aria-label={`Play video, ${length}`}
      onPress={() => useViewerStore.setState({ playing: tile })}
      style={[layout.fill, layout.centre]}
    >
      {media.thumbPath && (
        <MediaImage path={media.thumbPath} blurhash={media.blurhash} style={StyleSheet.absoluteFill} />
      )}
      <View style={styles.disc}>
        <Icon name="play" size="lg" color="surface" />
      </View>
      <MediaLabel style={styles.length}>{length}</MediaLabel>
    </Tap>
  );
}

const styles = StyleSheet.create({
  disc: { padding: space.lg, borderRadius: radii.full, backgroundColor: colors.overMedia },
  length: { position: 'absolute', right: space.sm, bottom: space.sm },
});
