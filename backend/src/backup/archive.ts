import { createWriteStream, existsSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import * as tar from 'tar';
import type { Report } from '../commands/progress.ts';
import { isStorageFull } from '../db/failures.ts';
import { isKnownMigration } from '../db/migrations.ts';
import { OperatorError } from '../errors.ts';
import { uploadIdIn } from '@student-social/contract/media-rules';
import { mediaDir } from '../media/files.ts';
import { BACKUP_FORMAT, backupManifest, MANIFEST_FILE, tableFile, type Manifest } from './manifest.ts';

/** The media paths below a data folder, or below an unpacked backup. */
export async function mediaFilesIn(dataDir: string): Promise<string[]> {
  if (!existsSync(mediaDir(dataDir))) return [];
  const names = await readdir(mediaDir(dataDir), { recursive: true });
  return names.map((name) => name.replaceAll(path.sep, '/')).filter(uploadIdIn);
}

/** Packs the media of `dataDir` with the tables dumped in `staging`, a folder directly inside it. */
export async function writeArchive(
  file: string,
  dataDir: string,
  staging: string,
  dump: Pick<Manifest, 'migration' | 'tables'>,
  report: Report,
): Promise<Manifest> {
  const media = await mediaFilesIn(dataDir);
  const manifest = { format: BACKUP_FORMAT, createdAt: new Date().toISOString(), ...dump, mediaFiles: media.length };
  await writeFile(path.join(staging, MANIFEST_FILE), JSON.stringify(manifest));

  const prefix = `${path.basename(staging)}/`;
  const names = [
    prefix + MANIFEST_FILE,
    ...dump.tables.map(({ name }) => tableFile(prefix, name)),
    ...media.map((name) => `media/${name}`),
  ];
  let packed = 0;
  function onWriteEntry(entry: tar.WriteEntry): void {
    entry.path = entry.path.replace(prefix, '');
    report(`Packing: ${++packed} of ${names.length} files`);
  }
  // Media is compressed already, so the quickest level does. Gzip's checksum then covers every file.
  const archive = tar.create({ cwd: dataDir, gzip: { level: 1 }, portable: true, strict: true, onWriteEntry }, names);
  await pipeline(archive, createWriteStream(file, { mode: 0o600 }));
  return manifest;
}

/** Unpacks a backup into `folder`, and checks that it is whole and that this release can read it. */
export async function unpackArchive(file: string, folder: string, report: Report): Promise<Manifest> {
  const damaged = (cause: string): OperatorError =>
    new OperatorError(`${file} is not a whole Student Social backup (${cause})`);
  let unpacked = 0;
  await tar
    .extract({
      file,
      cwd: folder,
      strict: true,
      preserveOwner: false,
      filter: (_name, entry) => (entry as tar.ReadEntry).type === 'File',
      onReadEntry: () => report(`Unpacking: ${++unpacked} files`),
    })
    .catch((error: Error) => {
      throw isStorageFull(error) ? error : damaged(error.message);
    });

  const found = await readFile(path.join(folder, MANIFEST_FILE), 'utf8')
    .then(JSON.parse)
    .catch(() => undefined);
  const { data: manifest } = backupManifest.safeParse(found);
  if (found?.format > BACKUP_FORMAT || (manifest && !(await isKnownMigration(manifest.migration))))
    throw new OperatorError(`${file} was written by a newer release. Install that release to restore it`);
  if (!manifest) throw damaged('it has no manifest');
  if (!manifest.tables.every(({ name }) => existsSync(tableFile(folder, name)))) throw damaged('tables are missing');
  if ((await mediaFilesIn(folder)).length !== manifest.mediaFiles) throw damaged('media files are missing');
  return manifest;
}
