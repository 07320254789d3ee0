import { rm } from 'node:fs/promises';
import type { MediaPurpose } from '@student-social/contract/enums';
import { and, eq, gt, isNotNull, isNull, lt, ne, not, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../context.ts';
import { events, listings, messages, posts, profiles, stories, uploads } from '../db/schema/index.ts';
import type { Job } from '../jobs/queue.ts';
import { isEvidence } from '../visibility.ts';
import { unlessDeletionPaused } from './deletion-pause.ts';
import { ENDINGS, mediaFile, pathFor } from './files.ts';
import { removeOldScratchFiles, removeStrayMedia } from './strays.ts';

/** Long enough for Retry to find yesterday's upload. */
const UNATTACHED_FOR_MS = 24 * 3_600_000;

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

/** Removes what nothing shows any more, but never what an open report shows. */
export const sweepMediaJob: Job = {
  name: 'sweep-media',
  cron: '17 * * * *',
  async run(ctx) {
    await removeOldScratchFiles(ctx);
    await unlessDeletionPaused(ctx.config.dataDir, async () => {
      await removeUnwanted(ctx);
      await removeStrayMedia(ctx);
    });
  },
};
