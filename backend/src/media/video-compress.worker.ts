import { AvFrameVideoSampleResource, registerMediabunnyServer, toAvFrame } from '@mediabunny/server';
import type { Size } from '@student-social/contract/media-rules';
import {
  Conversion,
  FilePathTarget,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSampleSink,
  type VideoSample,
} from 'mediabunny';
import { FilterAPI, Frame } from 'node-av';
import { serveTask } from './child.ts';
import { openVideo } from './video-facts.ts';

export interface CompressTask extends Size {
  source: string;
  target: string;
}

/** The poster, as RGBA pixels. */
export interface Poster extends Size {
  pixels: Uint8Array;
}

const MAX_FRAME_RATE = 30;
/** A minute at 720p comes to about 11 MB. */
const BITRATE = { perPixel: 1.5, least: 200_000, most: 2_000_000, audio: 64_000 };
const POSTER_AT_SECONDS = 1;
const HDR_TRANSFERS: Record<string, string> = { hlg: 'arib-std-b67', pq: 'smpte2084' };

/** Without this, HDR from an iPhone looks washed out on an ordinary screen. 203 nits is HDR's reference white. */
function toneMapper(transfer: string): (sample: VideoSample) => Promise<AvFrameVideoSampleResource[]> {
  const filter = FilterAPI.create(
    [
      `setparams=color_trc=${transfer}:color_primaries=bt2020:colorspace=bt2020nc`,
      'zscale=transfer=linear:npl=203',
      'format=gbrpf32le',
      'zscale=primaries=bt709',
      'tonemap=mobius:desat=0:peak=5',
      'zscale=transfer=bt709:matrix=bt709:range=tv',
      'format=yuv420p',
    ].join(),
  );
  const frame = new Frame();
  frame.alloc();
  return async (sample) => {
    await toAvFrame(sample, frame);
    return (await filter.processAll(frame)).map((mapped) => new AvFrameVideoSampleResource(mapped));
  };
}

async function compress({ source, target, width, height }: CompressTask): Promise<void> {
  const input = openVideo(source);
  const track = (await input.getPrimaryVideoTrack())!;
  const hdrTransfer = HDR_TRANSFERS[(await track.getColorSpace()).transfer ?? ''];
  const { averagePacketRate, averageBitrate } = await track.computePacketStats();
  const wanted = Math.min(width * height * BITRATE.perPixel, BITRATE.most, 2 * averageBitrate);
  const start = Math.max(0, await track.getFirstTimestamp());

  const conversion = await Conversion.init({
    input,
    output: new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target: new FilePathTarget(target) }),
    tracks: 'primary',
    tags: {},
    trim: { start, end: await track.computeDuration() },
    video: {
      codec: 'avc',
      width,
      height,
      fit: 'fill',
      quality: new Quality({ bitrate: Math.round(Math.max(wanted, BITRATE.least)) }),
      frameRate: averagePacketRate > MAX_FRAME_RATE + 1 ? MAX_FRAME_RATE : undefined,
      allowTransformationMetadata: false,
      process: hdrTransfer ? toneMapper(hdrTransfer) : undefined,
    },
    audio: { codec: 'aac', numberOfChannels: 2, sampleRate: 48_000, quality: new Quality({ bitrate: BITRATE.audio }) },
  });
  if (!conversion.utilizedTracks.includes(track)) throw new Error('The picture cannot be decoded');
  const sound = await input.getPrimaryAudioTrack();
  if (sound && !conversion.utilizedTracks.includes(sound)) throw new Error('The sound cannot be decoded');
  await conversion.execute();
}

async function posterOf(file: string): Promise<Poster> {
  const track = await openVideo(file).getPrimaryVideoTrack();
  if (!track) throw new Error('No frame could be decoded');
  const seconds = await track.computeDuration();
  const sample = (await new VideoSampleSink(track).getSample(Math.min(POSTER_AT_SECONDS, seconds / 2)))!;
  const pixels = new Uint8Array(sample.allocationSize({ format: 'RGBA' }));
  await sample.copyTo(pixels, { format: 'RGBA' });
  return { width: sample.codedWidth, height: sample.codedHeight, pixels };
}

registerMediabunnyServer({ hardwareContext: null });
serveTask(async (task: CompressTask) => {
  await compress(task);
  return posterOf(task.target);
});
