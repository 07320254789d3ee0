import { useEffect, useRef, type CSSProperties, type ReactElement } from 'react';
import type { MediaSource } from '@/hooks/use-media-source';
import type { Playback } from './playback';

const FILL: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%', objectFit: 'contain' };

/** Browsers refuse sound until the student has touched the page, but will play without it. */
function play(video: HTMLVideoElement): void {
  video.play().catch((error: DOMException) => {
    if (error.name !== 'NotAllowedError' || video.muted) return;
    video.muted = true;
    play(video);
  });
}

/** Fills its parent. The browser's own element, which adds nothing to the first load; the cookie signs it in. */
export function VideoPlayer({
  source: { uri },
  paused = false,
  muted = false,
  controls = false,
  onReady,
  onProgress,
  onEnd,
  onError,
}: Playback & { source: MediaSource }): ReactElement {
  const element = useRef<HTMLVideoElement>(null);

  useEffect(() => {
    const video = element.current!;
    video.src = uri;
    return () => {
      // Leaving the page is not enough to stop the download.
      video.removeAttribute('src');
      video.load();
    };
  }, [uri]);

  useEffect(() => (paused ? element.current!.pause() : play(element.current!)), [paused, uri]);

  return (
    <video
      ref={element}
      playsInline
      muted={muted}
      controls={controls}
      // A click that pauses must not also press the card around the video.
      onClick={(event) => controls && event.stopPropagation()}
      onLoadedData={onReady}
      onTimeUpdate={({ currentTarget: { currentTime, duration } }) =>
        duration > 0 && onProgress?.(currentTime / duration)
      }
      onEnded={onEnd}
      onError={onError}
      style={FILL}
    />
  );
}
