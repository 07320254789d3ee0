import type { MediaPurpose } from '@student-social/contract/enums';
import { IMAGE_LIMITS } from '@student-social/contract/limits';
import { reducedImageSize, type Size } from '@student-social/contract/media-rules';
import { encode as encodeBlurhash } from 'blurhash';
import pLimit from 'p-limit';
import sharp, { type ResizeOptions, type Sharp } from 'sharp';
import { runChild } from './child.ts';
import { damaged, tooManyPixels } from './refusals.ts';

/** A feed card on a 390 px screen at pixel ratio 2, and the largest avatar. */
const CARD_SIZE: ResizeOptions = { width: 680, height: 880, fit: 'inside', withoutEnlargement: true };
const AVATAR_SIZE: ResizeOptions = { width: 192, height: 192, fit: 'cover', withoutEnlargement: true };
const QUALITY = { full: 84, small: 70, leastSmall: 46, step: 12 };
/** What the small rendition of a full-size photo should cost at most, beside it. */
const SMALL_SHARE = 1 / 4;
const BLUR_SIDE = 24;
const DECODE_SECONDS = 60;

/** Larger pictures get a process of their own: the allocator would keep their memory, 150 MB or so, in the server's. */
const IN_PROCESS_PIXELS = 500_000;
/** Some formats are decoded whole, so pictures above this size take turns. */
const HEAVY_PIXELS = 16_000_000;
const ordinaryLane = pLimit(2);
const heavyLane = pLimit(1);

// Each upload is read once, and a cache would keep deleted files open.
sharp.cache(false);

interface Preview {
  small: Buffer;
  blurhash: string;
}

interface Renditions extends Size, Preview {
  full: Buffer;
}

async function smallRendition(picture: Sharp, purpose: MediaPurpose, budget: number): Promise<Buffer> {
  const reduced = picture.clone().resize(purpose === 'avatar' ? AVATAR_SIZE : CARD_SIZE);
  for (let quality = QUALITY.small; ; quality -= QUALITY.step) {
    const small = await reduced.clone().webp({ quality, smartSubsample: true }).toBuffer();
    if (small.length <= budget || quality <= QUALITY.leastSmall) return small;
  }
}

/** What lists show: a small rendition, within `budget` bytes if it stays sharp, and a blur for until it has loaded. */
export async function previewOf(picture: Sharp, purpose: MediaPurpose, budget = Infinity): Promise<Preview> {
  const small = await smallRendition(picture, purpose, budget);
  const tiny = await sharp(small)
    .flatten({ background: 'white' })
    .resize(BLUR_SIDE, BLUR_SIDE, { fit: 'fill' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return { small, blurhash: encodeBlurhash(new Uint8ClampedArray(tiny), BLUR_SIDE, BLUR_SIDE, 4, 3) };
}

interface RenderTask {
  file: string;
  purpose: MediaPurpose;
  upright: Size;
  isHeic: boolean;
}

export async function render({ file, purpose, upright, isHeic }: RenderTask): Promise<Renditions> {
  const source = isHeic ? await runChild<Buffer>('heic', { file }, { seconds: DECODE_SECONDS }) : file;
  // Bare sRGB pixels carry no metadata onward. Many phones write JPEGs that raise a mere warning.
  const { data, info } = await sharp(source, { autoOrient: true, failOn: 'error' })
    .timeout({ seconds: DECODE_SECONDS })
    .resize({ ...reducedImageSize(upright), fit: 'fill' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const picture = sharp(data, { raw: { width, height, channels } });
  const full = await picture.clone().webp({ quality: QUALITY.full, effort: 2 }).toBuffer();
  const budget = Math.max(width, height) === IMAGE_LIMITS.longEdge ? full.length * SMALL_SHARE : Infinity;
  return { width, height, full, ...(await previewOf(picture, purpose, budget)) };
}

/** Turns a photo upright, into sRGB and down to size. Of an animation it takes the first frame. */
export async function renderImage(file: string, purpose: MediaPurpose): Promise<Renditions> {
  const refuseAsDamaged = (): never => {
    throw damaged('photo');
  };
  const header = await sharp(file, { limitInputPixels: false }).metadata().catch(refuseAsDamaged);
  const pixels = header.width * header.height;
  if (pixels > IMAGE_LIMITS.maxPixels) throw tooManyPixels();
  const lane = pixels > HEAVY_PIXELS || header.format === 'heif' ? heavyLane : ordinaryLane;
  const task: RenderTask = { file, purpose, upright: header.autoOrient, isHeic: header.compression === 'hevc' };
  return lane(() =>
    pixels > IN_PROCESS_PIXELS ? runChild<Renditions>('photo', task, { seconds: 3 * DECODE_SECONDS }) : render(task),
  ).catch(refuseAsDamaged);
}
