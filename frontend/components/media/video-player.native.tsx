import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { AppState, StyleSheet } from 'react-native';
import type { MediaSource } from '@/hooks/use-media-source';
import type { Playback } from './playback';

const PROGRESS_SECONDS = 0.25;

/** Fills its parent. */
export function VideoPlayer({
  source,
  paused = false,
  muted = false,
  controls = false,
  onReady,
  onProgress,
  onEnd,
  onError,
}: Playback & { source: MediaSource }): ReactElement {
  const player = useVideoPlayer(source, (created) => {
    created.timeUpdateEventInterval = PROGRESS_SECONDS;
  });
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (player.duration > 0) onProgress?.(currentTime / player.duration);
  });
  useEventListener(player, 'playToEnd', () => onEnd?.());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError?.());

  useEffect(() => void Object.assign(player, { muted }), [player, muted]);

  useEffect(() => {
    // Android's `pause` returns a value, which React must not take for a clean-up.
    if (paused) return void player.pause();
    player.play();
    // The system pauses a video in the background, and without controls the student could not start it again.
    const watch = AppState.addEventListener('change', (state) => state === 'active' && !controls && player.play());
    return () => watch.remove();
  }, [player, paused, controls]);

  return (
    <VideoView
      player={player}
      nativeControls={controls}
      contentFit="contain"
      // Android's default surface ignores rounded corners and whatever lies over it.
      surfaceType="textureView"
      onFirstFrameRender={onReady}
      style={StyleSheet.absoluteFill}
    />
  );
}
