import type { MediaRef } from '@student-social/contract/common';
import type { ReportTarget } from '@student-social/contract/enums';
import { formatPrice, toNad } from '@student-social/contract/money';
import type { Evidence } from '@student-social/contract/safety';
import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Queryable } from '../db/database.ts';
import { comments, events, listings, messages, posts, profiles, stories } from '../db/schema/index.ts';
import { reportable } from '../visibility.ts';

interface Copy {
  authorId: string;
  evidence: Evidence;
}

function copyOf(authorId: string, lines: (string | null)[], media: (MediaRef | null)[] = []): Copy {
  return { authorId, evidence: { text: lines.filter(Boolean).join('\n'), media: media.filter((ref) => ref !== null) } };
}

type Copier = (db: Queryable, id: string, allowed: SQL) => Promise<Copy | undefined>;

function copier<Table extends PgTable & { id: PgColumn }>(
  table: Table,
  copy: (row: Table['$inferSelect']) => Copy,
): Copier {
  return async (db, id, allowed) => {
    const [row] = await db
      .select()
      .from(table as PgTable)
      .where(and(eq(table.id, id), allowed));
    return row && copy(row);
  };
}

const COPIERS: Record<ReportTarget, Copier> = {
  post: copier(posts, (post) => copyOf(post.authorId, [post.text], post.media)),
  comment: copier(comments, (comment) => copyOf(comment.authorId, [comment.text])),
  story: copier(stories, (story) => copyOf(story.authorId, [], [story.media])),
  event: copier(events, (event) =>
    copyOf(event.organiserId, [event.title, event.venue, event.description], [event.cover]),
  ),
  listing: copier(listings, ({ sellerId, title, priceCents, isMonthlyRent, description, photos }) =>
    copyOf(sellerId, [title, formatPrice({ priceNad: toNad(priceCents), isMonthlyRent }), description], photos),
  ),
  user: copier(profiles, (user) =>
    copyOf(user.id, [user.displayName, `@${user.handle}`, user.studyField, user.bio], [user.avatar]),
  ),
  message: copier(messages, (message) => copyOf(message.senderId, [message.text], [message.image])),
};

/** The target as it stands now, if this student may report it. */
export function copyTarget(
  db: Queryable,
  reporterId: string,
  type: ReportTarget,
  id: string,
  now: Date,
): Promise<Copy | undefined> {
  return COPIERS[type](db, id, reportable(reporterId, now)[type]);
}
