import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { mediaFilesIn, unpackArchive } from '../backup/archive.ts';
import { holdsData, loadTables } from '../backup/load-tables.ts';
import { describeContents, type Manifest } from '../backup/manifest.ts';
import type { Config } from '../config.ts';
import { connect, databaseOn, type Connection } from '../db/database.ts';
import { migrateToLatest, migrateUpTo } from '../db/migrations.ts';
import { moveIntoPlace, prepareDataFolder } from '../disk.ts';
import { OperatorError } from '../errors.ts';
import { createLog } from '../log.ts';
import { mediaDir } from '../media/files.ts';
import { cleaningUp } from './cleaning-up.ts';
import { progressPrinter } from './progress.ts';

async function assertEmpty({ pool }: Connection, { dataDir, databaseUrl }: Config): Promise<void> {
  const hasRows = await holdsData(pool);
  if (hasRows && databaseUrl)
    throw new OperatorError(
      'The database at DATABASE_URL already holds data, and restore never overwrites. Name an empty database',
    );
  if (hasRows || (await mediaFilesIn(dataDir)).length > 0)
    throw new OperatorError(
      `${dataDir} already holds data, and restore never overwrites. Set DATA_DIR to a new folder`,
    );
}

/** The rows are committed only once the files that they point at are in place. */
async function load({ pool }: Connection, dataDir: string, staging: string, manifest: Manifest): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('begin');
    await loadTables(client, staging, manifest.tables, progressPrinter());
    if (manifest.mediaFiles > 0) {
      console.log('Saving the media files…');
      await rm(mediaDir(dataDir), { recursive: true, force: true });
      moveIntoPlace(mediaDir(staging), mediaDir(dataDir));
    }
    await client.query('commit');
  } finally {
    // Ending the connection rolls back whatever was not committed.
    client.release(true);
  }
}

export async function restore(config: Config, file: string): Promise<void> {
  const { dataDir, databaseUrl } = config;
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}`);
  await prepareDataFolder(dataDir);
  console.log(`Restoring into ${dataDir}${databaseUrl ? ' and PostgreSQL' : ''}…`);
  const connection = await connect(config, createLog(config));

  async function restoreFrom(staging: string): Promise<void> {
    await assertEmpty(connection, config);
    const manifest = await unpackArchive(file, staging, progressPrinter());
    const db = databaseOn(connection.pool);
    await migrateUpTo(db, manifest.migration);
    await load(connection, dataDir, staging, manifest);
    await migrateToLatest(db);
    await db.execute('analyze');
    console.log(`Restored ${describeContents(manifest)}, as they were at ${manifest.createdAt}`);
  }
  const staging = await mkdtemp(path.join(dataDir, '.restore-'));
  await cleaningUp([staging], () => connection.alone(() => restoreFrom(staging))).finally(() => connection.close());
}
