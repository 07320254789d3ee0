/** sharp reads a HEIC file's header but not its pixels, so this turns one into a reduced PNG. */
import { readFile } from 'node:fs/promises';
import { crc32, deflateSync } from 'node:zlib';
import { reducedImageSize } from '@student-social/contract/media-rules';
import decode from 'heic-decode';
import sharp from 'sharp';
import { serveTask } from './child.ts';

const PNG_HEADER_BYTES = 33;

/** Says which colours the pixels are in (iPhones use Display P3). sharp can convert to a profile, but not assign one. */
function withColourProfile(png: Buffer, icc: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(icc)]);
  const chunk = Buffer.alloc(body.length + 8);
  chunk.writeUInt32BE(body.length - 4);
  body.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(body), body.length + 4);
  return Buffer.concat([png.subarray(0, PNG_HEADER_BYTES), chunk, png.subarray(PNG_HEADER_BYTES)]);
}

serveTask(async ({ file }: { file: string }) => {
  const { icc } = await sharp(file).metadata();
  // The decoder applies the container's rotation. The EXIF one only repeats it.
  const { width, height, data } = await decode({ buffer: await readFile(file) });
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(reducedImageSize({ width, height }))
    .png({ compressionLevel: 0 })
    .toBuffer();
  return icc ? withColourProfile(png, icc) : png;
});
