import { open } from 'node:fs/promises';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { prepareDataFolder } from '../../disk.ts';
import { OperatorError } from '../../errors.ts';

export const LOCK_FILE = 'lock';

export class FolderInUse extends OperatorError {
  constructor(folder: string) {
    super(`The data folder ${folder} is in use by another server. Stop that one, or set DATA_DIR`);
  }
}

/** Two processes on one folder would corrupt it. The system frees this lock however its holder ends. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  await prepareDataFolder(folder);
  const file = await open(path.join(folder, LOCK_FILE), 'a+').catch(({ code }: NodeJS.ErrnoException) => {
    throw new OperatorError(`Cannot lock the data folder ${folder} (${code}). Check who owns its files`);
  });
  if (!tryLock(file.fd)) {
    await file.close();
    throw new FolderInUse(folder);
  }
  return () => file.close();
}
