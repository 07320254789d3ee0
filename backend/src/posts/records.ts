import type { Post, PostOrRemoved } from '@student-social/contract/posts';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { isoTime, named } from '../db/json-rows.ts';
import { posts, profiles, reactions } from '../db/schema/index.ts';
import { notFound } from '../errors.ts';
import { personColumns, toPerson } from '../people.ts';
import type { Viewer } from '../sessions.ts';
import { hasSaved, postReadable, unlessHidden, type ViewerId } from '../visibility.ts';

/** Everything a post's card shows. Add `postReadable` to the conditions. */
export function selectPosts(db: Queryable, viewerId: ViewerId) {
  const { id: authorId, campusId: authorCampusId, ...author } = personColumns;
  const fields = named({
    id: posts.id,
    authorId,
    authorCampusId,
    ...author,
    campusId: posts.campusId,
    text: posts.text,
    media: posts.media,
    reactionCounts: posts.reactionCounts,
    commentCount: posts.commentCount,
    campusReach: posts.campusReach,
    myReaction: sql<
      Post['myReaction']
    >`(select ${reactions.type} from ${reactions} where ${reactions.postId} = ${posts.id} and ${reactions.userId} = ${viewerId})`,
    saved: hasSaved(viewerId, posts.id),
    status: posts.status,
    createdAt: isoTime(posts.createdAt),
  });
  return db.select(fields).from(posts).innerJoin(profiles, eq(profiles.id, posts.authorId));
}

type PostRow = Awaited<ReturnType<typeof selectPosts>>[number];

/** Field by field: a spread that changes the row's shape makes a feed page a tenth slower. */
export function toPost(viewer: Viewer, row: PostRow): PostOrRemoved {
  const { authorId, handle, displayName, avatar } = row;
  return unlessHidden(viewer, {
    id: row.id,
    authorId,
    author: toPerson({ id: authorId, handle, displayName, campusId: row.authorCampusId, avatar }),
    campusId: row.campusId,
    text: row.text,
    media: row.media,
    reactionCounts: row.reactionCounts,
    commentCount: row.commentCount,
    campusReach: row.campusReach,
    myReaction: row.myReaction,
    saved: row.saved,
    status: row.status,
    createdAt: row.createdAt,
  });
}

/** Those of the posts that the viewer may see, in no order. */
export async function postsByIds({ db }: Context, viewer: Viewer, ids: string[]): Promise<PostOrRemoved[]> {
  const rows = await selectPosts(db, viewer.id).where(and(inArray(posts.id, ids), postReadable(viewer.id)));
  return rows.map((row) => toPost(viewer, row));
}

export async function findPost(ctx: Context, viewer: Viewer, id: string): Promise<PostOrRemoved> {
  const [post] = await postsByIds(ctx, viewer, [id]);
  if (!post) throw notFound('post');
  return post;
}
