import type { Size } from '@student-social/contract/media-rules';
import { EncodedPacketSink, FilePathSource, Input, MATROSKA, MP4, QTFF, WEBM } from 'mediabunny';

/** Its size is as a viewer sees it: rotated, and with square pixels. */
export interface VideoFacts extends Size {
  seconds: number;
  /** Null for one that we cannot decode. */
  codec: string | null;
  /** It has sound, in a format that we cannot decode. */
  soundUnreadable: boolean;
}

/** Self-contained formats only: a playlist could name other files or addresses. */
export function openVideo(file: string): Input {
  return new Input({ source: new FilePathSource(file), formats: [MP4, QTFF, MATROSKA, WEBM] });
}

/** Null when the file has no picture. Throws when it is damaged. */
export async function factsOf(input: Input): Promise<VideoFacts | null> {
  const track = await input.getPrimaryVideoTrack();
  const sound = await input.getPrimaryAudioTrack();
  if (!track && sound) return null;
  if (!track || !(await new EncodedPacketSink(track).getPacket(Infinity))) throw new Error('The video is cut short');
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    seconds: (await track.computeDuration()) - Math.max(0, await track.getFirstTimestamp()),
    codec: await track.getCodec(),
    soundUnreadable: sound !== null && (await sound.getCodec()) === null,
  };
}
