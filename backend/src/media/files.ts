/** Where media lies on disk. A MediaRef's path is the file's place inside the media folder. */
import { randomUUID } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';

/** `source` is a video as it was sent, kept until it has been compressed. */
export const ENDINGS = ['webp', 'small.webp', 'mp4', 'source'] as const;

export function mediaDir(dataDir: string): string {
  return path.join(dataDir, 'media');
}

/** For work in progress, apart from the media folder so that a backup never meets it. */
export function scratchDir(dataDir: string): string {
  return path.join(dataDir, 'incoming');
}

export function mediaFile(dataDir: string, mediaPath: string): string {
  return path.join(mediaDir(dataDir), mediaPath);
}

/** The end of an id is random, which spreads files evenly over 256 folders. */
export function pathFor(uploadId: string, ending: (typeof ENDINGS)[number]): string {
  return `${uploadId.slice(-2)}/${uploadId}.${ending}`;
}

/** Lends `work` a file name, and removes whatever is there afterwards. */
export async function withScratchFile<Result>(
  dataDir: string,
  work: (file: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(scratchDir(dataDir), { recursive: true });
  const file = path.join(scratchDir(dataDir), randomUUID());
  try {
    return await work(file);
  } finally {
    await rm(file, { force: true });
  }
}

async function syncFolder(folder: string): Promise<void> {
  // Windows cannot sync a folder, and journals its entries by itself.
  if (process.platform === 'win32') return;
  const handle = await open(folder, 'r');
  await handle.sync().finally(() => handle.close());
}

/** Resolves once the file and its name would survive a power cut. Only then may a record point at it. */
export async function keepFile(dataDir: string, mediaPath: string, content: Buffer | Readable): Promise<void> {
  const file = mediaFile(dataDir, mediaPath);
  const folder = path.dirname(file);
  const newFolder = await mkdir(folder, { recursive: true });
  try {
    const handle = await open(file, 'w');
    await writeFile(handle, content)
      .then(() => handle.sync())
      .finally(() => handle.close());
  } catch (error) {
    await rm(file, { force: true });
    throw error;
  }
  await syncFolder(folder);
  if (newFolder) await Promise.all([syncFolder(mediaDir(dataDir)), syncFolder(dataDir)]);
}
