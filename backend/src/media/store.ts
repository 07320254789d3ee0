import { stat, writeFile } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import type { MediaRef } from '@student-social/contract/common';
import type { MediaPurpose } from '@student-social/contract/enums';
import { IMAGE_LIMITS } from '@student-social/contract/limits';
import type { Upload } from '@student-social/contract/media';
import { NO_VIDEO_HERE, PHOTO_TOO_LARGE, takesVideo } from '@student-social/contract/media-rules';
import { eq } from 'drizzle-orm';
import { fileTypeFromFile } from 'file-type';
import { v7 as timeOrderedUuid } from 'uuid';
import type { Context } from '../context.ts';
import { uploads } from '../db/schema/index.ts';
import { compressVideo } from './compression.ts';
import { keepFile, pathFor, withScratchFile } from './files.ts';
import { renderImage } from './images.ts';
import { badFile, tooLarge } from './refusals.ts';
import { storeVideo } from './videos.ts';

export interface Uploader {
  ownerId: string;
  purpose: MediaPurpose;
}

const IMAGE_TYPES = new Set(['jpg', 'png', 'apng', 'webp', 'gif', 'heic', 'avif', 'tif']);
const VIDEO_TYPES = new Set(['mp4', 'm4v', 'mov', '3gp', '3g2', 'webm', 'mkv']);

async function storeImage({ config, db, clock }: Context, uploader: Uploader, file: string): Promise<Upload> {
  const { width, height, blurhash, full, small } = await renderImage(file, uploader.purpose);
  const id = timeOrderedUuid();
  const [path, thumbPath] = [pathFor(id, 'webp'), pathFor(id, 'small.webp')];
  await Promise.all([keepFile(config.dataDir, path, full), keepFile(config.dataDir, thumbPath, small)]);
  const ref: MediaRef = { kind: 'image', path, width, height, durationSec: null, thumbPath, blurhash };
  await db.insert(uploads).values({ id, ...uploader, path, ref, status: 'ready', createdAt: clock.now() });
  return ref;
}

/** Stores a file as what its content says it is. A video comes back with an `uploadId`, still to be compressed. */
export async function acceptFile(ctx: Context, { ownerId, purpose }: Uploader, file: string): Promise<Upload> {
  const { size } = await stat(file);
  if (size === 0) throw badFile('This file is empty. Choose another');
  const type = (await fileTypeFromFile(file).catch(() => undefined))?.ext ?? '';

  if (VIDEO_TYPES.has(type)) {
    if (!takesVideo(purpose)) throw badFile(NO_VIDEO_HERE);
    return storeVideo(ctx, { ownerId, purpose }, file);
  }
  if (!IMAGE_TYPES.has(type)) {
    const found = type
      ? `We can't use ${type.toUpperCase()} files`
      : 'This file is damaged, or is not a photo or video';
    const video = takesVideo(purpose) ? ', or an MP4, MOV or WebM video' : '';
    throw badFile(`${found}. Choose a JPEG, PNG, WebP, GIF or HEIC photo${video}`);
  }
  if (size > IMAGE_LIMITS.maxBytes) throw tooLarge(PHOTO_TOO_LARGE);
  return storeImage(ctx, { ownerId, purpose }, file);
}

/** Stores a photo or video for a student without HTTP, from its bytes or a file's name. It resolves ready to attach. */
export async function storeMedia(ctx: Context, uploader: Uploader, content: Buffer | string): Promise<MediaRef> {
  if (typeof content !== 'string')
    return withScratchFile(ctx.config.dataDir, async (file) => {
      await writeFile(file, content);
      return storeMedia(ctx, uploader, file);
    });

  const { uploadId, ...ref } = await acceptFile(ctx, uploader, content);
  // The queue may get to the video first.
  while (uploadId) {
    await compressVideo(ctx, uploadId);
    const [upload] = await ctx.db.select().from(uploads).where(eq(uploads.id, uploadId));
    if (upload!.status === 'ready') return upload!.ref;
    if (upload!.failure) throw badFile(upload!.failure);
    await pause(200);
  }
  return ref;
}
