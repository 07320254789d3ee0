/**
 * A backup copies the database and then the files that it points at, so no file may go in between.
 * Both sides take a system lock in the media folder: it holds across processes, and `kill -9` frees it.
 */
import { mkdir, open } from 'node:fs/promises';
import { tryLock, waitForLock } from 'fs-native-extensions';
import { mediaDir, mediaFile } from './files.ts';

const DELETION_LOCK = 'deletion.lock';

async function withLockFile<Result>(dataDir: string, work: (fd: number) => Promise<Result>): Promise<Result> {
  await mkdir(mediaDir(dataDir), { recursive: true });
  const handle = await open(mediaFile(dataDir, DELETION_LOCK), 'a+');
  return work(handle.fd).finally(() => handle.close());
}

/** Waits for any deletion under way, then lets none start until `work` is done. */
export function pauseMediaDeletion<Result>(dataDir: string, work: () => Promise<Result>): Promise<Result> {
  return withLockFile(dataDir, async (fd) => {
    await waitForLock(fd);
    return work();
  });
}

/** Skips `deletion` during a backup. A later sweep makes up for it. */
export function unlessDeletionPaused(dataDir: string, deletion: () => Promise<void>): Promise<void> {
  return withLockFile(dataDir, async (fd) => {
    if (tryLock(fd, { shared: true })) await deletion();
  });
}
