/** Files that no record points at: what a killed server or a paused deletion left behind. */
import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { uploadIdIn } from '@student-social/contract/media-rules';
import { inArray } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { uploads } from '../db/schema/index.ts';
import { mediaDir, mediaFile, pathFor, scratchDir } from './files.ts';

/** A file is written before its record, so a new one is not yet a stray. */
const STRAY_AFTER_MS = 3_600_000;
const OWNER_FILE = 'installation';

async function removeIfOld({ clock }: Context, file: string): Promise<void> {
  // Another server may have removed it since it was listed.
  const details = await stat(file).catch(() => undefined);
  if (details && clock.now().getTime() - details.mtimeMs > STRAY_AFTER_MS) await rm(file, { force: true });
}

/** Under a wrong DATABASE_URL every file would look like a stray, so the folder remembers whose it is. */
async function ownsMediaFolder({ config, cookieName: installation, log }: Context): Promise<boolean> {
  const file = mediaFile(config.dataDir, OWNER_FILE);
  const owner = await readFile(file, 'utf8').catch(() => '');
  if (!owner) await writeFile(file, installation);
  else if (owner !== installation)
    log.warn(
      `The media folder was filled under another database, so stray files are kept. If that is meant, delete ${file}`,
    );
  return !owner || owner === installation;
}

async function removeStraysIn(ctx: Context, folder: string): Promise<void> {
  const names = await readdir(mediaFile(ctx.config.dataDir, folder));
  const files = names.flatMap((name) => {
    const id = uploadIdIn(`${folder}/${name}`);
    return id ? [{ id, mediaPath: `${folder}/${name}` }] : [];
  });
  const known = await ctx.db
    .select({ id: uploads.id, status: uploads.status })
    .from(uploads)
    .where(inArray(uploads.id, [...new Set(files.map(({ id }) => id))]));
  const statuses = new Map(known.map(({ id, status }) => [id, status]));

  for (const { id, mediaPath } of files) {
    const status = statuses.get(id);
    const needed = status === 'processing' || (status === 'ready' && mediaPath !== pathFor(id, 'source'));
    if (!needed) await removeIfOld(ctx, mediaFile(ctx.config.dataDir, mediaPath));
  }
}

export async function removeOldScratchFiles(ctx: Context): Promise<void> {
  const folder = scratchDir(ctx.config.dataDir);
  for (const name of await readdir(folder).catch(() => [])) await removeIfOld(ctx, path.join(folder, name));
}

export async function removeStrayMedia(ctx: Context): Promise<void> {
  if (!(await ownsMediaFolder(ctx))) return;
  const folders = (await readdir(mediaDir(ctx.config.dataDir))).filter((name) => /^[0-9a-f]{2}$/.test(name));
  for (const folder of folders) await removeStraysIn(ctx, folder);
}
