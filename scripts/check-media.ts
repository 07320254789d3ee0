/** Uploads every file in a folder to a throwaway server, and prints what came out. A second folder gets the results. */
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaRef } from '@student-social/contract/common';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { download, upload, waitForUpload } from '../backend/testing/media.ts';
import { startTestServer, type TestStudent } from '../backend/testing/server.ts';
import setUp from '../backend/testing/setup-embedded.ts';

interface Findings {
  size: string;
  codec: string;
  seconds?: number;
  leftovers: string[];
}

const kilobytes = ({ length }: Buffer): number => Math.ceil(length / 1000);

async function inspectImage(bytes: Buffer): Promise<Findings> {
  const found = await sharp(bytes).metadata();
  const leftovers = (['exif', 'xmp', 'iptc', 'icc', 'orientation'] as const).filter((name) => found[name]);
  return {
    size: `${found.width}x${found.height}`,
    codec: `${found.format} ${found.space}${found.hasAlpha ? ' alpha' : ''}`,
    leftovers,
  };
}

async function inspectVideo(bytes: Buffer): Promise<Findings> {
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const track = (await input.getPrimaryVideoTrack())!;
  const codecs = await Promise.all((await input.getTracks()).map((each) => each.getCodecParameterString()));
  const { raw = {}, creationTime: _compressedAt, ...tags } = await input.getMetadataTags();
  const flags = { ...tags, ...raw, rotation: await track.getRotation(), HDR: await track.hasHighDynamicRange() };
  return {
    size: `${await track.getDisplayWidth()}x${await track.getDisplayHeight()}`,
    codec: codecs.join(' '),
    seconds: Number((await input.computeDuration()).toFixed(2)),
    leftovers: Object.entries(flags).flatMap(([name, value]) => (value ? [name] : [])),
  };
}

async function describe(student: TestStudent, ref: MediaRef, saveAs: string | undefined): Promise<object> {
  const fetchAndSave = async (mediaPath: string): Promise<Buffer> => {
    const bytes = await download(student, mediaPath);
    if (saveAs) await writeFile(saveAs + mediaPath.slice(mediaPath.indexOf('.')), bytes);
    return bytes;
  };
  const [full, small] = [await fetchAndSave(ref.path), await fetchAndSave(ref.thumbPath!)];
  const { leftovers, ...found } = await (ref.kind === 'video' ? inspectVideo(full) : inspectImage(full));
  const preview = await inspectImage(small);
  const wrongSize = found.size === `${ref.width}x${ref.height}` ? [] : ['size differs from its MediaRef'];
  const problems = [...leftovers, ...preview.leftovers, ...wrongSize];
  if (problems.length > 0) process.exitCode = 1;
  return {
    ...found,
    kB: kilobytes(full),
    small: preview.size,
    'small kB': kilobytes(small),
    'left over': problems.join(', ') || 'nothing',
  };
}

async function check(folder: string, results: string | undefined): Promise<void> {
  const files = (await readdir(folder, { withFileTypes: true })).filter((entry) => entry.isFile());
  if (results) await mkdir(results, { recursive: true });
  await setUp();
  const server = await startTestServer();
  const accepted: Record<string, object> = {};
  try {
    for (const { name } of files) {
      // A student each, so that a large folder meets no rate limit.
      const student = await server.student();
      const { body } = await upload(student, 'post', await readFile(path.join(folder, name)));
      const refusal = body.uploadId ? (await waitForUpload(student, body.uploadId)).message : body.error?.message;
      console.log(`${name}: ${refusal ? `refused. ${refusal}` : 'accepted'}`);
      if (!refusal) accepted[name] = await describe(student, body, results && path.join(results, name));
    }
  } finally {
    await server.stop();
  }
  console.table(accepted);
}

const [folder, results] = process.argv.slice(2).map((given) => path.resolve(process.env.INIT_CWD ?? '', given));
if (folder && existsSync(folder)) await check(folder, results);
else {
  console.error('Usage: npm run check:media -- <folder of photos and videos> [folder for the results]');
  process.exitCode = 1;
}
