import type { ListedStudent, Suggestions } from '@student-social/contract/students';
import { and, desc, eq, inArray, ne } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { posts, profiles } from '../db/schema/index.ts';
import type { Viewer } from '../sessions.ts';
import { canSeeStudent, postReadable } from '../visibility.ts';
import { selectStudents, toListed } from './records.ts';

const SUGGESTED = 20;
const RECENT_POSTS = 100;

async function inSameField(db: Queryable, viewer: Viewer): Promise<ListedStudent[]> {
  const ownField = db.select({ key: profiles.fieldKey }).from(profiles).where(eq(profiles.id, viewer.id));
  const rows = await selectStudents(db)
    .where(
      and(
        eq(profiles.fieldKey, ownField),
        ne(profiles.campusId, viewer.campusId),
        canSeeStudent(viewer.id, profiles.id),
      ),
    )
    .orderBy(desc(profiles.createdAt), desc(profiles.id))
    .limit(SUGGESTED);
  return rows.map(toListed);
}

async function postedLately(db: Queryable, viewer: Viewer): Promise<ListedStudent[]> {
  const recent = await db
    .select({ authorId: posts.authorId })
    .from(posts)
    .where(
      and(
        ne(posts.campusId, viewer.campusId),
        ne(posts.authorId, viewer.id),
        eq(posts.status, 'visible'),
        postReadable(viewer.id),
      ),
    )
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(RECENT_POSTS);
  const ids = [...new Set(recent.map(({ authorId }) => authorId))].slice(0, SUGGESTED);
  const rows = await selectStudents(db).where(inArray(profiles.id, ids));
  return rows.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id)).map(toListed);
}

export async function suggestStudents({ db }: Context, viewer: Viewer): Promise<Suggestions> {
  const peers = await inSameField(db, viewer);
  return peers.length > 0
    ? { reason: 'same_field', items: peers, nextCursor: null }
    : { reason: 'posted_lately', items: await postedLately(db, viewer), nextCursor: null };
}
