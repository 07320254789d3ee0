import { existsSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { format } from 'date-fns/format';
import { writeArchive } from '../backup/archive.ts';
import { describeContents } from '../backup/manifest.ts';
import type { Config } from '../config.ts';
import { embeddedFolder } from '../db/embedded/pool.ts';
import { moveIntoPlace, prepareDataFolder } from '../disk.ts';
import { OperatorError } from '../errors.ts';
import { pauseMediaDeletion } from '../media/deletion-pause.ts';
import { cleaningUp } from './cleaning-up.ts';
import { progressPrinter } from './progress.ts';
import { withDatabase } from './reach-database.ts';

/** The path itself, or a dated name in it if it is a folder or ends like one. */
function backupFile(target: string): string {
  const isFolder = /[\\/]$/.test(target) || statSync(target, { throwIfNoEntry: false })?.isDirectory();
  return path.resolve(target, isFolder ? `student-social-${format(new Date(), 'yyyy-MM-dd-HHmmss')}.tar.gz` : '');
}

export async function backUp(config: Config, target = '.'): Promise<void> {
  const { dataDir, databaseUrl } = config;
  const file = backupFile(target);
  if (!existsSync(databaseUrl ? dataDir : embeddedFolder(dataDir)))
    throw new OperatorError(`There is no data in ${dataDir}. Set DATA_DIR and DATABASE_URL as the server has them`);
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name`);
  await prepareDataFolder(dataDir);
  const unfinished = `${file}.${process.pid}.partial`;
  await mkdir(path.dirname(file), { recursive: true, mode: 0o700 })
    .then(() => writeFile(unfinished, '', { mode: 0o600 }))
    .catch(({ code }: NodeJS.ErrnoException) => {
      throw new OperatorError(`Cannot write to ${path.dirname(file)} (${code})`);
    });

  console.log(`Backing up ${dataDir}${databaseUrl ? ' and PostgreSQL' : ''}…`);
  const report = progressPrinter();
  const staging = await mkdtemp(path.join(dataDir, '.backup-'));
  await cleaningUp([staging, unfinished], async () => {
    await mkdir(path.join(staging, 'tables'));
    const manifest = await pauseMediaDeletion(dataDir, async () => {
      const dump = await withDatabase(config, report, (run) => run('dumpTables', { folder: staging }));
      return writeArchive(unfinished, dataDir, staging, dump, report);
    });
    moveIntoPlace(unfinished, file);
    console.log(`Wrote ${describeContents(manifest)} to ${file}`);
  });
}
