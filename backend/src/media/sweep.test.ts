import { existsSync } from 'node:fs';
import { utimes } from 'node:fs/promises';
import { randomUUID } from 'node:crypto';
import type { MediaRef } from '@student-social/contract/common';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { uploadImage } from '../../testing/media.ts';
import { serverForFile } from '../../testing/per-file.ts';
import { insertListing, insertPost } from '../../testing/rows.ts';
import { listings, posts, reports, uploads } from '../db/schema/index.ts';
import { setAttachments } from './attachments.ts';
import { pauseMediaDeletion, unlessDeletionPaused } from './deletion-pause.ts';
import { keepFile, mediaFile, pathFor } from './files.ts';
import { sweepMediaJob } from './sweep.ts';

const HOUR = 3_600_000;
const server = await serverForFile({ LOG_LEVEL: 'silent' });
const { ctx, clock } = server;
const { dataDir } = ctx.config;
const student = await server.student();

const sweep = (): Promise<void> => sweepMediaJob.run(ctx);
const onDisk = (mediaPath: string | null): boolean => existsSync(mediaFile(dataDir, mediaPath!));

/** Whether the record and both files are there. They must agree. */
async function isKept({ path, thumbPath }: MediaRef): Promise<boolean> {
  const recorded = (await ctx.db.$count(uploads, eq(uploads.path, path))) === 1;
  expect([onDisk(path), onDisk(thumbPath)]).toEqual([recorded, recorded]);
  return recorded;
}

async function attachedTo(purpose: 'post' | 'listing' | 'avatar', targetId: string): Promise<MediaRef> {
  const photo = await uploadImage(student, purpose);
  await setAttachments(ctx.db, { ownerId: student.id, purpose, targetId, paths: [photo.path], field: 'media' });
  return photo;
}

async function stray(hoursOld: number): Promise<string> {
  const mediaPath = pathFor(randomUUID(), 'webp');
  await keepFile(dataDir, mediaPath, Buffer.from('left by a crash'));
  const written = new Date(clock.now().getTime() - hoursOld * HOUR);
  await utimes(mediaFile(dataDir, mediaPath), written, written);
  return mediaPath;
}

test('an unattached upload lasts a day, a story’s as long as the story, and a post’s or avatar’s stays', async () => {
  const [unattached, story] = [await uploadImage(student, 'post'), await uploadImage(student, 'story')];
  expect((await student.post('/stories', { media: story.path })).status).toBe(201);
  const all = [
    unattached,
    story,
    await attachedTo('post', (await insertPost(ctx, student)).id),
    await attachedTo('avatar', student.id),
  ];

  clock.advance(23 * HOUR);
  await sweep();
  expect(await Promise.all(all.map(isKept))).toEqual([true, true, true, true]);
  clock.advance(2 * HOUR);
  await sweep();
  expect(await Promise.all(all.map(isKept))).toEqual([false, false, true, true]);
});

test('media of deleted or missing content goes, and that of hidden content stays', async () => {
  const all = [
    await attachedTo('post', (await insertPost(ctx, student, { status: 'deleted' })).id),
    await attachedTo('post', randomUUID()),
    await attachedTo('post', (await insertPost(ctx, student, { status: 'hidden' })).id),
  ];
  await sweep();
  expect(await Promise.all(all.map(isKept))).toEqual([false, false, true]);
});

test('what an open report shows outlives its content, for moderators', async () => {
  const listing = await insertListing(ctx, student);
  const photo = await attachedTo('listing', listing.id);
  await ctx.db
    .update(listings)
    .set({ photos: [photo] })
    .where(eq(listings.id, listing.id));
  const report = { targetType: 'listing', targetId: listing.id, reason: 'scam' };
  expect((await (await server.student()).post('/reports', report)).status).toBe(201);
  await ctx.db.update(listings).set({ status: 'deleted' }).where(eq(listings.id, listing.id));

  await sweep();
  expect((await (await server.moderator()).fetch(`/media/${photo.path}`)).status).toBe(200);
  await ctx.db.update(reports).set({ status: 'dismissed' });
  await sweep();
  expect(await isKept(photo)).toBe(false);
});

test('a file with no record goes once it is old, but never under another database', async () => {
  await sweep();
  const [fresh, old] = [await stray(0), await stray(2)];
  await sweepMediaJob.run({ ...ctx, cookieName: 'session_of_another_installation' });
  expect(onDisk(old)).toBe(true);
  await sweep();
  expect([onDisk(fresh), onDisk(old)]).toEqual([true, false]);
});

test('nothing is deleted during a backup', async () => {
  const post = await insertPost(ctx, student);
  const photo = await attachedTo('post', post.id);
  await ctx.db.update(posts).set({ status: 'deleted' }).where(eq(posts.id, post.id));

  await pauseMediaDeletion(dataDir, sweep);
  expect(await isKept(photo)).toBe(true);
  await sweep();
  expect(await isKept(photo)).toBe(false);
});

test('a backup waits for a deletion that is under way', async () => {
  const steps: string[] = [];
  let backup: Promise<unknown> | undefined;
  await unlessDeletionPaused(dataDir, async () => {
    backup = pauseMediaDeletion(dataDir, async () => steps.push('backup'));
    await uploadImage(student, 'post');
    steps.push('deletion');
  });
  await backup;
  expect(steps).toEqual(['deletion', 'backup']);
});
