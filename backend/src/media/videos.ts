import { createReadStream } from 'node:fs';
import type { MediaRef } from '@student-social/contract/common';
import { VIDEO_LIMITS } from '@student-social/contract/limits';
import { videoLengthProblem, type Size, type VideoPurpose } from '@student-social/contract/media-rules';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { v7 as timeOrderedUuid } from 'uuid';
import type { Context } from '../context.ts';
import { uploads } from '../db/schema/index.ts';
import { runChild } from './child.ts';
import { keepFile, pathFor } from './files.ts';
import { badFile, busy, damaged, tooLarge } from './refusals.ts';
import type { VideoFacts } from './video-facts.ts';

/** Videos that may wait for the encoder. More are refused, so that the wait and the disk they take stay bounded. */
export const VIDEOS_WAITING = { perStudent: 3, inAll: 40 };
const MAX_SOURCE_PIXELS = 4096 * 2304;
const MAX_LONG_EDGE = 1920;
const PROBE_SECONDS = 30;

const probeLane = pLimit(2);

/** Never enlarged, and even on both sides, as H.264 needs. */
function compressedSize({ width, height }: Size): Size {
  const scale = Math.min(1, VIDEO_LIMITS.shortEdge / Math.min(width, height), MAX_LONG_EDGE / Math.max(width, height));
  const even = (side: number): number => Math.max(2, 2 * Math.floor(Math.round(side * scale) / 2));
  return { width: even(width), height: even(height) };
}

async function checkVideo(file: string, purpose: VideoPurpose): Promise<VideoFacts> {
  const facts = await probeLane(() =>
    runChild<VideoFacts | null>('video-probe', { file }, { seconds: PROBE_SECONDS }),
  ).catch(() => Promise.reject(damaged('video')));
  if (!facts) throw badFile('This file has sound but no picture. Choose a video or a photo');
  if (!facts.codec)
    throw badFile("This video is in a format that we can't read. Save it as an H.264 MP4 and try again");
  if (facts.soundUnreadable)
    throw badFile(
      "This video's sound is in a format that we can't read. Save it as an MP4 with AAC sound and try again",
    );
  if (!(facts.seconds > 0 && facts.width > 0 && facts.height > 0)) throw damaged('video');
  if (facts.width * facts.height > MAX_SOURCE_PIXELS) throw tooLarge('A video can be at most 4K (4096 by 2304)');
  const tooLong = videoLengthProblem(purpose, facts.seconds);
  if (tooLong) throw badFile(tooLong);
  return facts;
}

/** Checks a video and keeps it as it came, to be compressed later. */
export async function storeVideo(
  { config, db, clock }: Context,
  { ownerId, purpose }: { ownerId: string; purpose: VideoPurpose },
  file: string,
): Promise<MediaRef & { uploadId: string }> {
  const facts = await checkVideo(file, purpose);
  const waiting = await db.select({ ownerId: uploads.ownerId }).from(uploads).where(eq(uploads.status, 'processing'));
  const own = waiting.filter((upload) => upload.ownerId === ownerId);
  if (own.length >= VIDEOS_WAITING.perStudent || waiting.length >= VIDEOS_WAITING.inAll) throw busy();

  const id = timeOrderedUuid();
  const ref: MediaRef = {
    kind: 'video',
    path: pathFor(id, 'mp4'),
    ...compressedSize(facts),
    durationSec: Math.max(1, Math.round(facts.seconds)),
    thumbPath: pathFor(id, 'small.webp'),
    blurhash: null,
  };
  await keepFile(config.dataDir, pathFor(id, 'source'), createReadStream(file));
  await db
    .insert(uploads)
    .values({ id, ownerId, purpose, path: ref.path, ref, status: 'processing', createdAt: clock.now() });
  return { ...ref, uploadId: id };
}
