import { gzipSync } from 'node:zlib';

/** On a feed page, a third of the default level's work for 6% more bytes. */
const LEVEL = 3;

export default function compress(text: string): Uint8Array {
  // A copy, because zlib's result is a view of a larger buffer, all of which would be sent back.
  return new Uint8Array(gzipSync(text, { level: LEVEL }));
}
