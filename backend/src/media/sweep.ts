import { readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MediaPurpose } from '@student-social/contract/enums';
import { uploadIdIn } from '@student-social/contract/media-rules';
import { and, eq, gt, inArray, isNotNull, isNull, lt, ne, not, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../context.ts';
import { events, listings, messages, posts, profiles, stories, uploads } from '../db/schema/index.ts';
import type { Job } from '../jobs/queue.ts';
import { isEvidence } from '../visibility.ts';
import { unlessDeletionPaused } from './deletion-pause.ts';
import { ENDINGS, mediaDir, mediaFile, pathFor, scratchDir } from './files.ts';

const HOUR = 3_600_000;
/** Long enough for Retry to find yesterday's upload. */
const UNATTACHED_FOR_MS = 24 * HOUR;
/** A file is written before its record, so a new one is not yet a stray. */
const STRAY_AFTER_MS = HOUR;
const OWNER_FILE = 'installation';

/** Hidden content keeps its media, because a moderator may undo the hiding. */
function livingParents(now: Date): Record<MediaPurpose, SQL> {
  const parent = (id: PgColumn, ...conditions: SQL[]): SQL =>
    sql`exists (select 1 from ${id.table} where ${and(eq(id, uploads.attachedTo), ...conditions)})`;
  return {
    post: parent(posts.id, ne(posts.status, 'deleted')),
    story: parent(stories.id, ne(stories.status, 'deleted'), gt(stories.expiresAt, now)),
    listing: parent(listings.id, ne(listings.status, 'deleted')),
    event: parent(events.id),
    message: parent(messages.id, ne(messages.status, 'deleted')),
    avatar: parent(profiles.id),
  };
}

async function removeUnwanted({ db, clock, config }: Context): Promise<void> {
  const now = clock.now();
  // Separate statements: one that waited for an upload being attached would not see the new parent, and delete it.
  const conditions = [
    and(isNull(uploads.attachedTo), lt(uploads.createdAt, new Date(now.getTime() - UNATTACHED_FOR_MS))),
    ...Object.entries(livingParents(now)).map(([purpose, lives]) =>
      and(eq(uploads.purpose, purpose as MediaPurpose), isNotNull(uploads.attachedTo), not(lives)),
    ),
  ];
  for (const unwanted of conditions) {
    const removed = await db
      .delete(uploads)
      .where(and(unwanted, not(isEvidence)))
      .returning({ id: uploads.id });
    for (const { id } of removed)
      await Promise.all(ENDINGS.map((ending) => rm(mediaFile(config.dataDir, pathFor(id, ending)), { force: true })));
  }
}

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

/** Removes what nothing shows any more, but never what an open report shows. */
export const sweepMediaJob: Job = {
  name: 'sweep-media',
  cron: '17 * * * *',
  async run(ctx) {
    const { dataDir } = ctx.config;
    for (const name of await readdir(scratchDir(dataDir)).catch(() => []))
      await removeIfOld(ctx, path.join(scratchDir(dataDir), name));

    await unlessDeletionPaused(dataDir, async () => {
      await removeUnwanted(ctx);
      if (!(await ownsMediaFolder(ctx))) return;
      const folders = (await readdir(mediaDir(dataDir))).filter((name) => /^[0-9a-f]{2}$/.test(name));
      for (const folder of folders) await removeStraysIn(ctx, folder);
    });
  },
};
