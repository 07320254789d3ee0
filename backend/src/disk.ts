import fs from 'node:fs';
import { mkdir, mkdtemp, rmdir } from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from './errors.ts';

/** Creates the data folder, private to its owner, and proves that it can be written to. */
export async function prepareDataFolder(folder: string): Promise<void> {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await rmdir(await mkdtemp(path.join(folder, '.probe-')));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Cannot write to the data folder ${folder} (${code}). Check its permissions and free space, or set DATA_DIR`,
    );
  }
}

/** Waits until a file, or a folder's list of names, is on the disk. */
export function syncToDisk(target: string): void {
  const onWindows = process.platform === 'win32';
  // Windows cannot sync a folder, and has no need to.
  if (onWindows && fs.statSync(target).isDirectory()) return;
  const descriptor = fs.openSync(target, onWindows ? 'r+' : 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Gives a finished file or folder its name, so that even a power cut leaves it either whole or absent. It blocks. */
export function moveIntoPlace(finished: string, target: string): void {
  const contents = fs.statSync(finished).isDirectory()
    ? fs.readdirSync(finished, { recursive: true, encoding: 'utf8' })
    : [];
  for (const name of [...contents, '.']) syncToDisk(path.join(finished, name));
  fs.renameSync(finished, target);
  syncToDisk(path.dirname(target));
}
