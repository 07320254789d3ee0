import { stat } from 'node:fs/promises';
import type { MediaRef } from '@student-social/contract/common';
import type { MediaPurpose } from '@student-social/contract/enums';
import { IMAGE_LIMITS } from '@student-social/contract/limits';
import type { Upload } from '@student-social/contract/media';
import { PHOTO_TOO_LARGE } from '@student-social/contract/media-rules';
import { fileTypeFromFile } from 'file-type';
import { v7 as timeOrderedUuid } from 'uuid';
import type { Context } from '../context.ts';
import { uploads } from '../db/schema/index.ts';
import { keepFile, pathFor, withScratchFile } from './files.ts';
import { renderImage } from './images.ts';
import { badFile, tooLarge } from './refusals.ts';
import { writeFile } from 'node:fs/promises';

export interface Uploader {
  ownerId: string;
  purpose: MediaPurpose;
}

const IMAGE_TYPES = new Set(['jpg', 'png', 'apng', 'webp', 'gif', 'heic', 'avif', 'tif']);

async function storeImage({ config, db, clock }: Context, uploader: Uploader, file: string): Promise<Upload> {
  const { width, height, blurhash, full, small } = await renderImage(file, uploader.purpose);
  const id = timeOrderedUuid();
  const [path, thumbPath] = [pathFor(id, 'webp'), pathFor(id, 'small.webp')];
  await Promise.all([keepFile(config.dataDir, path, full), keepFile(config.dataDir, thumbPath, small)]);
  const ref: MediaRef = { kind: 'image', path, width, height, durationSec: null, thumbPath, blurhash };
  await db.insert(uploads).values({ id, ...uploader, path, ref, status: 'ready', createdAt: clock.now() });
  return ref;
}

export async function acceptFile(ctx: Context, uploader: Uploader, file: string): Promise<Upload> {
  const { size } = await stat(file);
  const type = await fileTypeFromFile(file);
  if (!IMAGE_TYPES.has(type?.ext ?? '')) throw badFile('This file is not a photo');
  if (size > IMAGE_LIMITS.maxBytes) throw tooLarge(PHOTO_TOO_LARGE);
  return storeImage(ctx, uploader, file);
}

/** Stores a photo or video for a student without HTTP, from its bytes or a file's name. It resolves ready to attach. */
export function storeMedia(ctx: Context, uploader: Uploader, content: Buffer | string): Promise<MediaRef> {
  if (typeof content === 'string') return acceptFile(ctx, uploader, content);
  return withScratchFile(ctx.config.dataDir, async (file) => {
    await writeFile(file, content);
    return acceptFile(ctx, uploader, file);
  });
}
