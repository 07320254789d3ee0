export interface Playback {
  /** It plays as soon as it can, unless this is set. */
  paused?: boolean;
  muted?: boolean;
  /** The platform's own controls. */
  controls?: boolean;
  /** The first frame is on screen. */
  onReady?(): void;
  /** From 0 to 1, about four times a second. */
  onProgress?(fraction: number): void;
  onEnd?(): void;
  onError?(): void;
}
