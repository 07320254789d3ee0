import { and, eq, inArray, ne } from 'drizzle-orm';
import { reports, users } from '../db/schema/index.ts';
import type { Job } from '../jobs/queue.ts';

/** A closed report's copy serves only the history, which is no reason to keep a deleted student's words. */
export const forgetEvidence: Job = {
  name: 'forget-evidence',
  cron: '30 3 * * *',
  async run({ db }) {
    const nothing = { text: '', media: [] };
    const deleted = db.select({ id: users.id }).from(users).where(eq(users.status, 'deleted'));
    await db
      .update(reports)
      .set({ evidence: nothing, mediaPaths: [] })
      .where(and(ne(reports.status, 'open'), inArray(reports.authorId, deleted), ne(reports.evidence, nothing)));
  },
};
