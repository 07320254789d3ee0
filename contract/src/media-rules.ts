/** The checks that the app makes before sending a file, and the server makes again. Free of zod. */
import type { MediaPurpose } from './enums.ts';
import { IMAGE_LIMITS, VIDEO_LIMITS } from './limits.ts';

export type VideoPurpose = keyof typeof VIDEO_LIMITS.maxSeconds;

export function takesVideo(purpose: MediaPurpose): purpose is VideoPurpose {
  return purpose in VIDEO_LIMITS.maxSeconds;
}

export function megabytes(bytes: number): string {
  return `${Math.round(bytes / 2 ** 20)} MB`;
}

export const PHOTO_TOO_LARGE = `A photo can be at most ${megabytes(IMAGE_LIMITS.maxBytes)}`;
export const VIDEO_TOO_LARGE = `A video can be at most ${megabytes(VIDEO_LIMITS.maxRawBytes)}`;
export const UPLOAD_IN_USE = 'This file is already used elsewhere. Upload it again';
export const NO_VIDEO_HERE = 'Only posts and stories can have a video. Choose a photo';

/** Whole seconds count, because a camera told to stop at 60 s runs a few frames over. */
export function videoLengthProblem(purpose: VideoPurpose, seconds: number): string | undefined {
  const max = VIDEO_LIMITS.maxSeconds[purpose];
  const length = Math.round(seconds);
  return length > max ? `A video in a ${purpose} can be at most ${max} seconds. This one is ${length}` : undefined;
}

export interface Size {
  width: number;
  height: number;
}

/** The size at which a photo is kept: never enlarged. */
export function reducedImageSize({ width, height }: Size): Size {
  const scale = Math.min(1, IMAGE_LIMITS.longEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Every file of an upload is named after its id. */
export function uploadIdIn(mediaPath: string): string | undefined {
  return /^[0-9a-f]{2}\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.[a-z4.]+$/.exec(mediaPath)?.[1];
}
