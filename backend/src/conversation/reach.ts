import type { Page, PageQuery } from '@student-social/contract/common';
import type { CampusReach, Reaction } from '@student-social/contract/conversation';
import { and, count, desc, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { keyset, toPage } from '../db/paging.ts';
import { comments, profiles, reactions } from '../db/schema/index.ts';
import { personColumns, toPerson } from '../people.ts';
import type { Viewer } from '../sessions.ts';
import { canSeeStudent, commentReadable } from '../visibility.ts';
import { assertConversationReadable } from './access.ts';

const SHOWN_PER_CAMPUS = 5;

function selectReactions(db: Queryable) {
  return db
    .select({ user: personColumns, campusId: reactions.campusId, type: reactions.type, createdAt: reactions.createdAt })
    .from(reactions)
    .innerJoin(profiles, eq(profiles.id, reactions.userId));
}

function toReaction({ user, campusId, type }: Awaited<ReturnType<typeof selectReactions>>[number]): Reaction {
  return { userId: user.id, user: toPerson(user), campusId, type };
}

function seenOn(postId: string, viewer: Viewer): SQL | undefined {
  return and(eq(reactions.postId, postId), canSeeStudent(viewer.id, reactions.userId));
}

export async function listReactions(
  { db }: Context,
  viewer: Viewer,
  postId: string,
  query: PageQuery & { campusId?: string },
): Promise<Page<Reaction>> {
  await assertConversationReadable(db, viewer, postId);
  const page = keyset('newest', reactions.createdAt, reactions.userId, query);
  const rows = await selectReactions(db)
    .where(and(seenOn(postId, viewer), query.campusId ? eq(reactions.campusId, query.campusId) : undefined, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return toPage(rows, query.limit, (row) => [row.createdAt, row.user.id], toReaction);
}

export async function reachByCampus({ db }: Context, viewer: Viewer, postId: string): Promise<CampusReach[]> {
  await assertConversationReadable(db, viewer, postId);
  const newestFirst = sql`${desc(reactions.createdAt)}, ${desc(reactions.userId)}`;
  const ranked = db
    .select({
      userId: reactions.userId,
      place: sql`row_number() over (partition by ${reactions.campusId} order by ${newestFirst})`.as('place'),
    })
    .from(reactions)
    .where(seenOn(postId, viewer))
    .as('ranked');
  const newestPerCampus = db.select({ userId: ranked.userId }).from(ranked).where(lte(ranked.place, SHOWN_PER_CAMPUS));

  const [reacted, replied, newest] = await Promise.all([
    db
      .select({ campusId: reactions.campusId, total: count() })
      .from(reactions)
      .where(seenOn(postId, viewer))
      .groupBy(reactions.campusId),
    db
      .select({ campusId: comments.campusId, total: count() })
      .from(comments)
      .where(and(eq(comments.postId, postId), eq(comments.status, 'visible'), commentReadable(viewer.id)))
      .groupBy(comments.campusId),
    selectReactions(db)
      .where(and(eq(reactions.postId, postId), inArray(reactions.userId, newestPerCampus)))
      .orderBy(newestFirst),
  ]);

  const campusIds = new Set([...reacted, ...replied].map((row) => row.campusId).sort());
  return [...campusIds]
    .map((campusId) => {
      const here = (row: { campusId: string }): boolean => row.campusId === campusId;
      return {
        campusId,
        reactionCount: reacted.find(here)?.total ?? 0,
        commentCount: replied.find(here)?.total ?? 0,
        reactions: newest.filter(here).map(toReaction),
      };
    })
    .sort((a, b) => b.reactionCount + b.commentCount - a.reactionCount - a.commentCount);
}
