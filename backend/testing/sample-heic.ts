import { registerMediabunnyServer } from '@mediabunny/server';
import { Mp4OutputFormat, NullTarget, Output, Quality, VideoSample, VideoSampleSource } from 'mediabunny';
import sharp from 'sharp';

export const HEIC_SIZE = { width: 256, height: 128 };

const bytes = (...values: number[]): Buffer => Buffer.from(values);
const u16 = (value: number): Buffer => bytes(value >> 8, value);
const u32 = (value: number): Buffer => Buffer.concat([u16(value >>> 16), u16(value)]);

function box(type: string, ...parts: (Buffer | string)[]): Buffer {
  const body = Buffer.concat(parts.map((part) => Buffer.from(part)));
  return Buffer.concat([u32(body.length + 8), Buffer.from(type), body]);
}

/** One HEVC frame: white on the left, and a reddish colour on the right. */
async function encodeFrame(): Promise<{ frame: Buffer; config: Buffer }> {
  const { width, height } = HEIC_SIZE;
  const pixels = Buffer.concat(
    [128, 100, 170].map((value, plane) => Buffer.alloc((width * height) / (plane ? 4 : 1), value)),
  );
  for (let row = 0; row < height; row++) pixels.fill(255, row * width, row * width + width / 4);

  registerMediabunnyServer({ hardwareContext: null });
  const encoded = { frame: Buffer.alloc(0), config: Buffer.alloc(0) };
  const source = new VideoSampleSource({
    codec: 'hevc',
    quality: new Quality({ bitrate: 2_000_000 }),
    onEncodedPacket(packet, meta) {
      encoded.frame = Buffer.from(packet.data);
      encoded.config = Buffer.from(meta!.decoderConfig!.description as Uint8Array);
    },
  });
  const output = new Output({ format: new Mp4OutputFormat(), target: new NullTarget() });
  output.addVideoTrack(source);
  await output.start();
  const sample = new VideoSample(pixels, {
    format: 'I420',
    codedWidth: width,
    codedHeight: height,
    timestamp: 0,
    duration: 1,
  });
  await source.add(sample);
  sample.close();
  await output.finalize();
  return encoded;
}

/** A HEIC photo as an iPhone held upright writes one: stored on its side, to be turned a quarter clockwise. */
export async function sampleHeic(profile: 'p3' | 'srgb'): Promise<Buffer> {
  const { frame, config } = await encodeFrame();
  const tagged = await sharp({ create: { width: 1, height: 1, channels: 3, background: 'black' } })
    .withIccProfile(profile)
    .png()
    .toBuffer();
  const { icc } = await sharp(tagged).metadata();
  const [version0, item] = [u32(0), u16(1)];
  const properties = [
    box('hvcC', config),
    box('ispe', version0, u32(HEIC_SIZE.width), u32(HEIC_SIZE.height)),
    box('colr', 'prof', icc!),
    box('irot', bytes(3)),
  ];
  const header = (frameAt: number): Buffer =>
    Buffer.concat([
      box('ftyp', 'heic', u32(0), 'mif1heic'),
      box(
        'meta',
        version0,
        box('hdlr', version0, u32(0), 'pict', Buffer.alloc(13)),
        box('pitm', version0, item),
        box('iloc', version0, bytes(0x44, 0), u16(1), item, u16(0), u16(1), u32(frameAt), u32(frame.length)),
        box('iinf', version0, u16(1), box('infe', bytes(2, 0, 0, 0), item, u16(0), 'hvc1\0')),
        box('iprp', box('ipco', ...properties), box('ipma', version0, u32(1), item, bytes(4, 0x81, 2, 3, 0x84))),
      ),
    ]);
  return Buffer.concat([header(header(0).length + 8), box('mdat', frame)]);
}
