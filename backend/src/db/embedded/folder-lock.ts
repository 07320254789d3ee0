import { mkdir, open } from 'node:fs/promises';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../../errors.ts';

/** Two processes on one folder would corrupt it. The system frees this lock however its holder ends. */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  await mkdir(folder, { recursive: true });
  const file = await open(path.join(folder, 'lock'), 'a+');
  if (!tryLock(file.fd)) {
    await file.close();
    throw new OperatorError(`The data folder ${folder} is in use by another server. Stop that one, or set DATA_DIR`);
  }
  return () => file.close();
}
