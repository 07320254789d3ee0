import { createReadStream } from 'node:fs';
import { open, rm, stat } from 'node:fs/promises';
import type { MediaRef } from '@student-social/contract/common';
import { VIDEO_LIMITS } from '@student-social/contract/limits';
import { megabytes } from '@student-social/contract/media-rules';
import { and, eq } from 'drizzle-orm';
import { tryLock } from 'fs-native-extensions';
import sharp from 'sharp';
import type { Context } from '../context.ts';
import { isStorageFull } from '../db/failures.ts';
import { uploads } from '../db/schema/index.ts';
import { Refusal } from '../errors.ts';
import type { Job } from '../jobs/queue.ts';
import { OutOfTime, runChild } from './child.ts';
import { unlessDeletionPaused } from './deletion-pause.ts';
import { keepFile, mediaFile, pathFor, withScratchFile } from './files.ts';
import { previewOf } from './images.ts';
import { damaged, STORAGE_FULL, tooLarge } from './refusals.ts';
import type { CompressTask, Poster } from './video-compress.worker.ts';

type Upload = typeof uploads.$inferSelect;

/** At most 10 minutes, well inside the 15 that the queue allows a job. */
const timeLimitFor = ({ durationSec }: MediaRef): number => 120 + 8 * (durationSec ?? 0);
/** Past the end of any file, because Windows lets nobody else read locked bytes. */
const CLAIMED_BYTE = 2 ** 40;

const stoppers = new WeakMap<Context, AbortController>();

function stopperOf(ctx: Context): AbortController {
  if (!stoppers.has(ctx)) stoppers.set(ctx, new AbortController());
  return stoppers.get(ctx)!;
}

/** Ends the encode under way, so that the server can stop. The next start takes it up again. */
export function stopCompressing(ctx: Context): void {
  stopperOf(ctx).abort();
}

function encode(ctx: Context, { id, ref, purpose }: Upload, seconds: number): Promise<MediaRef> {
  const { dataDir } = ctx.config;
  return withScratchFile(dataDir, async (target) => {
    const task: CompressTask = {
      source: mediaFile(dataDir, pathFor(id, 'source')),
      target,
      width: ref.width,
      height: ref.height,
    };
    const { pixels, ...size } = await runChild<Poster>('video-compress', task, {
      seconds,
      signal: stopperOf(ctx).signal,
    });
    if ((await stat(target)).size > VIDEO_LIMITS.maxBytes)
      throw tooLarge(
        `This video is still over ${megabytes(VIDEO_LIMITS.maxBytes)} when compressed. Choose a shorter one`,
      );

    const { small, blurhash } = await previewOf(
      sharp(pixels, { raw: { ...size, channels: 4 } }).removeAlpha(),
      purpose,
    );
    await keepFile(dataDir, ref.path, createReadStream(target));
    await keepFile(dataDir, pathFor(id, 'small.webp'), small);
    return { ...ref, blurhash };
  });
}

function explain(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (error instanceof OutOfTime) return 'This video took too long to prepare. Try again, or choose a shorter one';
  return isStorageFull(error) ? STORAGE_FULL : damaged('video').message;
}

/** Makes a waiting video `ready` or `failed`. A system lock on its source keeps two servers from doing it at once. */
export async function compressVideo(ctx: Context, uploadId: string, limitSeconds?: number): Promise<void> {
  const source = mediaFile(ctx.config.dataDir, pathFor(uploadId, 'source'));
  const stillWaiting = and(eq(uploads.id, uploadId), eq(uploads.status, 'processing'));
  const claim = await open(source, 'r+').catch((error: NodeJS.ErrnoException) => {
    // Either it is done already, or the encoder is about to report it missing.
    if (error.code !== 'ENOENT') throw error;
  });
  try {
    if (claim && !tryLock(claim.fd, CLAIMED_BYTE, 1)) return;
    const [upload] = await ctx.db.select().from(uploads).where(stillWaiting);
    if (!upload) return;
    const outcome = await encode(ctx, upload, limitSeconds ?? timeLimitFor(upload.ref)).then(
      (ref) => ({ status: 'ready' as const, ref }),
      (error: unknown) => {
        if (stopperOf(ctx).signal.aborted) return undefined;
        ctx.log.warn({ err: error, uploadId }, 'A video could not be compressed');
        return { status: 'failed' as const, failure: explain(error) };
      },
    );
    if (!outcome) return;
    await ctx.db.update(uploads).set(outcome).where(stillWaiting);
  } finally {
    await claim?.close();
  }
  await unlessDeletionPaused(ctx.config.dataDir, () => rm(source, { force: true }));
}

/** Each server runs one at a time. */
export const compressVideoJob: Job = { name: 'compress-video', run: (ctx, uploadId) => compressVideo(ctx, uploadId!) };

/** Takes up what a stopped or killed server left, at each start and from then on. */
export const resumeVideosJob: Job = {
  name: 'resume-videos',
  cron: '*/2 * * * *',
  async run(ctx) {
    const waiting = await ctx.db
      .select({ id: uploads.id })
      .from(uploads)
      .where(eq(uploads.status, 'processing'))
      .orderBy(uploads.id);
    for (const { id } of waiting) await ctx.jobs.enqueue(compressVideoJob, id);
  },
};
