import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { eq } from 'drizzle-orm';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { download, sampleVideo, upload, uploadVideo, waitForUpload, whiteQuarters } from '../../testing/media.ts';
import { serverForFile } from '../../testing/per-file.ts';
import { uploads } from '../db/schema/index.ts';
import { compressVideo, resumeVideosJob, stopCompressing } from './compression.ts';
import { mediaFile, pathFor, withScratchFile } from './files.ts';
import { acceptFile, storeMedia } from './store.ts';
import { VIDEOS_WAITING } from './videos.ts';

const server = await serverForFile({ LOG_LEVEL: 'silent' });
const { ctx } = server;
const student = await server.student();
const clip = await sampleVideo();

const sourceOf = (uploadId: string): string => mediaFile(ctx.config.dataDir, pathFor(uploadId, 'source'));
const read = (bytes: Buffer): Input => new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });

/** A video as a server leaves it when it is killed before compressing. */
function leftWaiting(ownerId = student.id): Promise<string> {
  return withScratchFile(ctx.config.dataDir, async (file) => {
    await writeFile(file, clip);
    return (await acceptFile(ctx, { ownerId, purpose: 'post' }, file)).uploadId!;
  });
}

describe('a video', () => {
  test('is answered at once, then becomes H.264 with AAC that starts early and keeps no metadata', async () => {
    const filmed = await sampleVideo({ sound: true, comment: 'Filmed at -22.57+17.08' });
    expect(filmed.includes('Filmed at')).toBe(true);
    const { status, body } = await upload(student, 'post', filmed);
    expect(status).toBe(202);
    expect(body).toMatchObject({ kind: 'video', width: 160, height: 120, durationSec: 2 });
    expect(await waitForUpload(student, body.uploadId!)).toEqual({ status: 'ready' });

    const served = await download(student, body.path);
    const tracks = await read(served).getTracks();
    expect(await Promise.all(tracks.map((track) => track.getCodec()))).toEqual(['avc', 'aac']);
    expect(served.indexOf('moov')).toBeLessThan(served.indexOf('mdat'));
    expect(served.includes('Filmed at')).toBe(false);
    await expect.poll(() => existsSync(sourceOf(body.uploadId!))).toBe(false);
    expect((await (await server.student()).get(`/uploads/${body.uploadId}`)).status).toBe(404);
  });

  test('filmed upright is reported, stored and previewed upright at 720 by 1280', async () => {
    const ref = await uploadVideo(student, 'post', { width: 1920, height: 1080, rotation: 90, seconds: 1 });
    const track = (await read(await download(student, ref.path)).getPrimaryVideoTrack())!;
    expect(ref).toMatchObject({ width: 720, height: 1280 });
    expect([await track.getCodedWidth(), await track.getCodedHeight(), await track.getRotation()]).toEqual([
      720, 1280, 0,
    ]);
    expect(await whiteQuarters(await download(student, ref.thumbPath))).toEqual(['top right']);
  });

  test('with non-square pixels is 16:9 in its MediaRef, its poster and its file', async () => {
    const ref = await uploadVideo(student, 'post', { width: 720, height: 576, displayWidth: 1024, seconds: 1 });
    const track = (await read(await download(student, ref.path)).getPrimaryVideoTrack())!;
    const poster = await sharp(await download(student, ref.thumbPath)).metadata();
    expect([ref.width, ref.height, await track.getCodedWidth(), await track.getDisplayWidth()]).toEqual([
      1024, 576, 1024, 1024,
    ]);
    expect(poster.width / poster.height).toBeCloseTo(16 / 9, 1);
  });

  test('in HDR at 60 frames a second becomes SDR at 30', async () => {
    const filmed = await sampleVideo({ hdr: true, framesPerSecond: 60, seconds: 1 });
    expect(await (await read(filmed).getPrimaryVideoTrack())!.hasHighDynamicRange()).toBe(true);
    const ref = await storeMedia(ctx, { ownerId: student.id, purpose: 'story' }, filmed);
    const track = (await read(await download(student, ref.path)).getPrimaryVideoTrack())!;
    expect(await track.getColorSpace()).toMatchObject({ primaries: 'bt709', transfer: 'bt709' });
    expect((await track.computePacketStats()).averagePacketRate).toBeCloseTo(30, 0);
  });

  test.each([
    ['post', 60],
    ['story', 30],
  ] as const)('in a %s may last %i seconds, and not one more', async (purpose, seconds) => {
    expect((await uploadVideo(student, purpose, { seconds })).durationSec).toBe(seconds);
    const { status, body } = await upload(student, purpose, await sampleVideo({ seconds: seconds + 1 }));
    expect([status, body.error?.message]).toEqual([422, expect.stringContaining(`at most ${seconds} seconds`)]);
  });

  test.each(['listing', 'event', 'avatar', 'message'])('is refused for a %s', async (purpose) => {
    expect((await upload(student, purpose, clip)).body.error?.message).toMatch(/Only posts and stories/);
  });

  test.each([100, clip.length - 50])('cut off after %i bytes is refused as damaged', async (length) => {
    const { status, body } = await upload(student, 'post', clip.subarray(0, length));
    expect([status, body.error?.message]).toEqual([422, expect.stringMatching(/video is damaged/)]);
  });

  test('with sound that cannot be decoded is refused, and not made silent', async () => {
    const filmed = await sampleVideo({ sound: true });
    const relabelled = Buffer.from(filmed.toString('latin1').replace('mp4a', 'samr').replace('esds', 'damr'), 'latin1');
    const { status, body } = await upload(student, 'post', relabelled);
    expect([status, body.error?.message]).toEqual([422, expect.stringMatching(/sound is in a format/)]);
  });

  test('whose frames are noise fails with its cause', async () => {
    const { body } = await upload(student, 'post', Buffer.from(clip).fill(0xab, clip.indexOf('mdat') + 4));
    expect(await waitForUpload(student, body.uploadId!)).toEqual({
      status: 'failed',
      message: expect.stringMatching(/damaged/),
    });
    expect((await student.fetch(`/media/${body.path}`)).status).toBe(404);
  });
});

describe('compression', () => {
  test('is taken up again after a restart, and until then the video cannot be attached or read', async () => {
    const uploadId = await leftWaiting();
    const path = pathFor(uploadId, 'mp4');
    expect((await student.post('/posts', { text: 'Soon', media: [path] })).body.error?.message).toMatch(
      /still being prepared/,
    );
    expect((await student.fetch(`/media/${pathFor(uploadId, 'source')}`)).status).toBe(404);

    await resumeVideosJob.run(ctx);
    expect(await waitForUpload(student, uploadId)).toEqual({ status: 'ready' });
    expect((await student.post('/posts', { text: 'Now', media: [path] })).status).toBe(201);
  });

  test('on a server that is stopping leaves the video waiting for the next', async () => {
    const uploadId = await leftWaiting();
    const stopping = { ...ctx };
    stopCompressing(stopping);
    await compressVideo(stopping, uploadId);
    expect((await student.get(`/uploads/${uploadId}`)).body).toEqual({ status: 'processing' });

    await Promise.all([compressVideo(ctx, uploadId), compressVideo({ ...ctx }, uploadId)]);
    expect((await student.get(`/uploads/${uploadId}`)).body).toEqual({ status: 'ready' });
  });

  test('that outlasts its time limit is ended, and the next video works', async () => {
    const uploadId = await leftWaiting();
    // No process even starts in a millisecond.
    await compressVideo(ctx, uploadId, 0.001);

    expect(await waitForUpload(student, uploadId)).toEqual({
      status: 'failed',
      message: expect.stringMatching(/too long/),
    });
    expect((await uploadVideo(student, 'post')).kind).toBe('video');
  });

  test('has a bounded queue for each student', async () => {
    const eager = await server.student();
    for (let count = 0; count < VIDEOS_WAITING.perStudent; count++) await leftWaiting(eager.id);
    expect((await upload(eager, 'post', clip)).body.error?.code).toBe('unavailable');
    await ctx.db.delete(uploads).where(eq(uploads.ownerId, eager.id));
    expect((await upload(eager, 'post', clip)).status).toBe(202);
  });
});
