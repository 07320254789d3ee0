import { registerMediabunnyServer } from '@mediabunny/server';
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSample,
  VideoSampleSource,
  type Rotation,
  type VideoSampleInit,
} from 'mediabunny';

export interface SampleVideo {
  seconds?: number;
  /** As stored, before any rotation. */
  width?: number;
  height?: number;
  framesPerSecond?: number;
  rotation?: Rotation;
  /** Wider than `width`, for pixels that are not square. */
  displayWidth?: number;
  sound?: boolean;
  /** Tags the picture as HLG. */
  hdr?: boolean;
  /** Written into the file's metadata. */
  comment?: string;
}

const SAMPLE_RATE = 8000;
const HLG = { primaries: 'bt2020', transfer: 'hlg', matrix: 'bt2020-ncl', fullRange: false };

/** Dark grey, with a white top left quarter to show which way up it is. */
function framePixels(width: number, height: number): Buffer {
  const pixels = Buffer.alloc(width * height * 1.5, 128).fill(60, 0, width * height);
  for (let row = 0; row < height / 2; row++) pixels.fill(235, row * width, row * width + width / 2);
  return pixels;
}

export async function encodeSampleVideo(options: SampleVideo): Promise<Buffer> {
  const { seconds = 2, width = 160, height = 120, framesPerSecond = 2, displayWidth = width } = options;
  registerMediabunnyServer({ hardwareContext: null });
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const picture = new VideoSampleSource({ codec: 'avc', quality: new Quality({ bitrate: 200_000 }) });
  const sound = new AudioSampleSource({ codec: 'aac', quality: new Quality({ bitrate: 16_000 }) });
  output.addVideoTrack(picture, { rotation: options.rotation });
  if (options.sound) output.addAudioTrack(sound);
  output.setMetadataTags({ comment: options.comment });
  await output.start();

  const pixels = framePixels(width, height);
  for (let frame = 0; frame < seconds * framesPerSecond; frame++) {
    const sample = new VideoSample(pixels, {
      format: 'I420',
      codedWidth: width,
      codedHeight: height,
      displayWidth,
      displayHeight: height,
      colorSpace: options.hdr ? (HLG as VideoSampleInit['colorSpace']) : undefined,
      timestamp: frame / framesPerSecond,
      duration: 1 / framesPerSecond,
    });
    await picture.add(sample);
    sample.close();
  }
  if (options.sound) {
    const data = Float32Array.from({ length: seconds * SAMPLE_RATE }, (_, index) => Math.sin(index / 3) / 10);
    const sample = new AudioSample({ data, format: 'f32', numberOfChannels: 1, sampleRate: SAMPLE_RATE, timestamp: 0 });
    await sound.add(sample);
    sample.close();
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
