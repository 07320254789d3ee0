import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { IMAGE_LIMITS, VIDEO_LIMITS } from '@student-social/contract/limits';
import type { Upload } from '@student-social/contract/media';
import { PHOTO_TOO_LARGE, takesVideo, VIDEO_TOO_LARGE } from '@student-social/contract/media-rules';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { isStorageFull } from '../db/failures.ts';
import { Refusal } from '../errors.ts';
import { withScratchFile } from './files.ts';
import { badFile, busy, STORAGE_FULL, tooLarge } from './refusals.ts';
import { acceptFile, type Uploader } from './store.ts';

/** Uploads that one server holds at a time, arriving or waiting for a decoder. */
export const UPLOADS_AT_ONCE = { perStudent: 16, inAll: 200 };
const STALLED_AFTER_MS = 60_000;
const FORM_OVERHEAD_BYTES = 64 * 1024;
const SEND_A_FILE = 'Send the photo or video as the multipart field "file"';

const underWay = new Set<Uploader>();

async function streamToDisk(request: FastifyRequest, { purpose }: Uploader, file: string): Promise<void> {
  const [fileSize, sizeMessage] = takesVideo(purpose)
    ? [VIDEO_LIMITS.maxRawBytes, `${VIDEO_TOO_LARGE}. ${PHOTO_TOO_LARGE}`]
    : [IMAGE_LIMITS.maxBytes, PHOTO_TOO_LARGE];
  if (Number(request.headers['content-length']) > fileSize + FORM_OVERHEAD_BYTES) throw tooLarge(sizeMessage);
  if (!request.isMultipart()) throw badFile(SEND_A_FILE);

  const overLimit = new AbortController();
  request.socket.setTimeout(STALLED_AFTER_MS);
  try {
    const part = await request.file({ limits: { fileSize, files: 1, fields: 10, fieldSize: 1024 } });
    if (part?.fieldname !== 'file') throw badFile(SEND_A_FILE);
    part.file.once('limit', () => overLimit.abort());
    await pipeline(part.file, createWriteStream(file), { signal: overLimit.signal });
  } catch (error) {
    if (overLimit.signal.aborted) throw tooLarge(sizeMessage);
    const ourFault = error instanceof Refusal || ['open', 'write'].includes((error as NodeJS.ErrnoException).syscall!);
    throw ourFault ? error : new Refusal('bad_request', 'The upload was cut off before its end. Try again');
  } finally {
    request.socket.setTimeout(0);
  }
}

/** Streams a request's file to disk, then checks and stores it. */
export async function receiveUpload(ctx: Context, uploader: Uploader, request: FastifyRequest): Promise<Upload> {
  const own = [...underWay].filter(({ ownerId }) => ownerId === uploader.ownerId);
  if (own.length >= UPLOADS_AT_ONCE.perStudent || underWay.size >= UPLOADS_AT_ONCE.inAll) throw busy();
  underWay.add(uploader);
  try {
    return await withScratchFile(ctx.config.dataDir, async (file) => {
      await streamToDisk(request, uploader, file);
      return acceptFile(ctx, uploader, file);
    });
  } catch (error) {
    // Whatever is still coming is thrown away, so that a client which is busy sending gets to read the answer.
    request.raw.unpipe().resume();
    if (!isStorageFull(error)) throw error;
    ctx.log.error({ err: error }, 'The disk is full');
    throw new Refusal('storage_full', STORAGE_FULL);
  } finally {
    underWay.delete(uploader);
  }
}
