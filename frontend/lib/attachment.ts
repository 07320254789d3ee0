import type { MediaRef } from '@student-social/contract/common';
import type { MediaPurpose } from '@student-social/contract/enums';
import { IMAGE_LIMITS, VIDEO_LIMITS } from '@student-social/contract/limits';
import {
  NO_VIDEO_HERE,
  PHOTO_TOO_LARGE,
  takesVideo,
  VIDEO_TOO_LARGE,
  videoLengthProblem,
} from '@student-social/contract/media-rules';

export const MEDIA_NEEDS_CONNECTION = "You're offline. Photos and videos need a connection";

/** A file in a draft. Plain JSON, so that a draft can be stored. */
export interface Attachment {
  /** The name of the device's copy, or the path of media that is already on the server. */
  key: string;
  kind: MediaRef['kind'];
  bytes?: number;
  durationSec?: number;
  /** Only for media that a record already has. */
  ref?: MediaRef;
}

export interface PickRequest {
  from: 'library' | 'camera';
  max: number;
  /** Left out where only photos are wanted. */
  videoSeconds?: number;
  photos: boolean;
  square: boolean;
}

/** What the student chose. A photo has been reduced already. */
export interface PickedFile {
  kind: MediaRef['kind'];
  bytes: number;
  durationSec?: number;
  /** Makes the draft's own copy, and resolves to its key. */
  keep(): Promise<string>;
}

/** Media that a record already has, as part of its edit form. */
export function attachmentFromRef(ref: MediaRef): Attachment {
  return { key: ref.path, kind: ref.kind, ref };
}

/** Why the server would refuse this file, found out before any data is spent on it. */
export function problemWith({ kind, bytes, durationSec }: PickedFile, purpose: MediaPurpose): string | undefined {
  if (kind === 'image') return bytes > IMAGE_LIMITS.maxBytes ? PHOTO_TOO_LARGE : undefined;
  if (!takesVideo(purpose)) return NO_VIDEO_HERE;
  return bytes > VIDEO_LIMITS.maxRawBytes ? VIDEO_TOO_LARGE : videoLengthProblem(purpose, durationSec ?? 0);
}

/** "0:07", "1:00". */
export function videoLength(seconds: number): string {
  const whole = Math.max(1, Math.round(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
