import { readdir, readFile } from 'node:fs/promises';
import { crc32 } from 'node:zlib';
import { IMAGE_LIMITS } from '@student-social/contract/limits';
import exifr from 'exifr';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, test } from 'vitest';
import { colourAt, download, sampleImage, upload, uploadImage, whiteQuarters } from '../../testing/media.ts';
import { serverForFile } from '../../testing/per-file.ts';
import { HEIC_SIZE, sampleHeic } from '../../testing/sample-heic.ts';
import { mediaFile, scratchDir } from './files.ts';

const server = await serverForFile();
const { dataDir } = server.ctx.config;
const student = await server.student();

const plain = (background: string): Sharp => sharp({ create: { width: 80, height: 60, channels: 3, background } });

async function served(bytes: Buffer): Promise<Buffer> {
  return download(student, (await upload(student, 'post', bytes)).body.path);
}

/** Detail at every scale, which compresses about as a photograph does. */
async function photoLike(width: number, height: number): Promise<Buffer> {
  let seed = 1;
  const layers = await Promise.all(
    [200, 50, 12, 3].map((grain) => {
      const raw = { width: Math.ceil(width / grain), height: Math.ceil(height / grain), channels: 3 as const };
      const noise = Buffer.alloc(raw.width * raw.height * 3).map(() => (seed = (seed * 48_271) % 2_147_483_647) % 64);
      return sharp(noise, { raw }).resize(width, height, { fit: 'fill' }).raw().toBuffer();
    }),
  );
  const pixels = layers[0]!.map((_, index) => layers.reduce((sum, layer) => sum + layer[index]!, 0));
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 90 })
    .toBuffer();
}

describe('a photo', () => {
  /** What a camera stores for an upright scene, by EXIF orientation: a turn clockwise, then a mirroring. */
  test.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 90, true],
    [6, 270, false],
    [7, 270, true],
    [8, 90, false],
  ])(
    'with orientation %i comes out upright and unmirrored, and so does its thumbnail',
    async (orientation, turn, mirrored) => {
      const turned = await sharp(await sampleImage({ width: 1800, height: 1200 }))
        .rotate(turn)
        .toBuffer();
      const stored = await sharp(turned).flop(mirrored).withMetadata({ orientation }).toBuffer();
      const { status, body } = await upload(student, 'post', stored);

      expect(status).toBe(201);
      expect(body).toMatchObject({ kind: 'image', width: 1600, height: 1067, blurhash: expect.any(String) });
      const [full, small] = [await download(student, body.path), await download(student, body.thumbPath)];
      expect(await sharp(full).metadata()).toMatchObject({ width: 1600, height: 1067 });
      expect([await whiteQuarters(full), await whiteQuarters(small)]).toEqual([['top left'], ['top left']]);
    },
  );

  test('of a room keeps no place or camera in any stored copy', async () => {
    const exif = {
      IFD0: { Make: 'SampleCam' },
      IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '22/1 34/1 0/1', GPSLongitudeRef: 'E', GPSLongitude: '17/1 5/1 0/1' },
    };
    const photo = await plain('teal').withExif(exif).jpeg().toBuffer();
    expect((await exifr.gps(photo)).latitude).toBeCloseTo(-22.57, 1);

    const { body } = await upload(student, 'listing', photo);
    for (const mediaPath of [body.path, body.thumbPath!]) {
      const stored = await readFile(mediaFile(dataDir, mediaPath));
      expect(await sharp(stored).metadata()).not.toHaveProperty('exif');
      expect(stored.includes('SampleCam')).toBe(false);
    }
    expect(await readdir(scratchDir(dataDir))).toEqual([]);
  });

  test('with clear corners keeps them clear as an event cover', async () => {
    const disc =
      '<svg xmlns="http://www.w3.org/2000/svg" width="200" height="150"><circle cx="100" cy="75" r="50"/></svg>';
    const { body } = await upload(student, 'event', await sharp(Buffer.from(disc)).png().toBuffer());
    expect(body).toMatchObject({ width: 200, height: 150 });
    for (const mediaPath of [body.path, body.thumbPath])
      expect((await colourAt(await download(student, mediaPath), 0, 0))[3]).toBe(0);
  });

  // Printing inks cannot hold the colour exactly.
  test.each([
    ['cmyk', 20],
    ['p3', 6],
  ])('in %s keeps its colours as sRGB', async (profile, tolerance) => {
    const [red, green, blue] = await colourAt(
      await served(await plain('#c85040').withIccProfile(profile).jpeg().toBuffer()),
      0.5,
      0.5,
    );
    for (const error of [red! - 0xc8, green! - 0x50, blue! - 0x40]) expect(Math.abs(error)).toBeLessThan(tolerance);
  });

  test('with 16 bits of grey keeps its shade', async () => {
    const grey = await plain('#808080').toColourspace('grey16').png().toBuffer();
    expect((await colourAt(await served(grey), 0.5, 0.5))[0]).toBeCloseTo(128, -1);
  });

  test('in HEIC is turned once, and its colour profile is applied', async () => {
    const [wide, ordinary] = [await served(await sampleHeic('p3')), await served(await sampleHeic('srgb'))];
    expect(await sharp(wide).metadata()).toMatchObject({ width: HEIC_SIZE.height, height: HEIC_SIZE.width });
    const [top, bottom] = [await colourAt(wide, 0.5, 0.1), await colourAt(wide, 0.5, 0.9)];
    expect(top[1]).toBeGreaterThan(bottom[1]! + 80);
    expect(bottom[0]).toBeGreaterThan((await colourAt(ordinary, 0.5, 0.9))[0]! + 5);
  });

  test('that is animated becomes its first frame', async () => {
    const frames = await Promise.all(['blue', 'red'].map((colour) => plain(colour).png().toBuffer()));
    const still = await served(
      await sharp(frames, { join: { animated: true } })
        .gif()
        .toBuffer(),
    );
    expect(await sharp(still).metadata()).toMatchObject({ width: 80, height: 60 });
    expect((await colourAt(still, 0.5, 0.9))[2]).toBeGreaterThan(240);
  });

  test.each(['png', 'webp', 'gif', 'avif', 'tiff'] as const)(
    'in %s is taken although it is named as a JPEG',
    async (format) => {
      expect(await uploadImage(student, 'message', { format, width: 96, height: 64 })).toMatchObject({
        width: 96,
        height: 64,
      });
    },
  );

  test('one pixel high is reduced without vanishing', async () => {
    expect(await uploadImage(student, 'post', { width: 8000, height: 1 })).toMatchObject({ width: 1600, height: 1 });
  });
});

describe('small renditions', () => {
  test('fill a feed card at pixel ratio 2, for a quarter of the bytes or less', async () => {
    const total = { full: 0, small: 0 };
    for (const photo of [await photoLike(1600, 1200), await photoLike(1200, 1600)]) {
      const { body } = await upload(student, 'post', photo);
      const small = await download(student, body.thumbPath);
      expect((await sharp(small).metadata()).width).toBeGreaterThanOrEqual(660);
      total.small += small.length;
      total.full += (await download(student, body.path)).length;
    }
    expect(total.small / total.full).toBeLessThanOrEqual(0.25);
  });

  test('of an avatar are tiny and square', async () => {
    const { thumbPath } = await uploadImage(student, 'avatar', { width: 1200, height: 900 });
    expect(await sharp(await download(student, thumbPath)).metadata()).toMatchObject({ width: 192, height: 192 });
  });
});

describe('a bad file', () => {
  test.each([
    ['that is empty', '', /empty/],
    ['of text', 'Lecture notes', /not a photo or video/],
    ['that is a PDF', '%PDF-1.7\n'.padEnd(200), /can't use PDF files/],
    ['that is an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', /Choose a JPEG/],
  ])('%s is refused with its cause', async (_, content, message) => {
    const { status, body } = await upload(student, 'post', content);
    expect(status).toBe(422);
    expect(body.error?.fields?.file).toMatch(message);
  });

  test.each([
    ['JPEG', () => photoLike(400, 300)],
    ['PNG', () => sampleImage({ format: 'png' })],
    ['HEIC', () => sampleHeic('p3')],
  ])('that is half a %s is refused as damaged', async (_, make) => {
    const whole = await make();
    const { status, body } = await upload(student, 'post', whole.subarray(0, whole.length / 2));
    expect([status, body.error?.message]).toEqual([422, expect.stringMatching(/photo is damaged/)]);
  });

  test('that claims 400 megapixels is refused from its header', async () => {
    const png = await sampleImage({ format: 'png' });
    png.writeUInt32BE(20_000, 16);
    png.writeUInt32BE(20_000, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    const { status, body } = await upload(student, 'post', png);
    expect([status, body.error?.message]).toEqual([413, 'A photo can be at most 110 megapixels']);
  });

  test.each([
    ['post', 1],
    ['listing', 1],
    ['listing', 1_000_000],
  ])('over 25 MB is refused for a %s (by %i bytes)', async (purpose, excess) => {
    const padded = Buffer.concat([await sampleImage()], IMAGE_LIMITS.maxBytes + excess);
    const { status, body } = await upload(student, purpose, padded);
    expect([status, body.error?.message]).toEqual([413, 'A photo can be at most 25 MB']);
    expect(await readdir(scratchDir(dataDir))).toEqual([]);
  });
});
