import type { Post, PostOrRemoved } from '@student-social/contract/posts';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { isoTime, jsonObject } from '../db/json-object.ts';
import { posts, profiles, reactions } from '../db/schema/index.ts';
import { notFound } from '../errors.ts';
import { personColumns, toPerson } from '../people.ts';
import type { Viewer } from '../sessions.ts';
import { hasSaved, postReadable, unlessHidden, type ViewerId } from '../visibility.ts';

/** Everything a post's card shows. Add `postReadable` to the conditions. */
export function selectPosts(db: Queryable, viewerId: ViewerId) {
  const post = jsonObject({
    id: posts.id,
    authorId: posts.authorId,
    author: jsonObject(personColumns),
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
  return db
    .select({ post: post.as('post') })
    .from(posts)
    .innerJoin(profiles, eq(profiles.id, posts.authorId));
}

export type PostRow = Awaited<ReturnType<typeof selectPosts>>[number]['post'];

export function toPost(viewer: Viewer, post: PostRow): PostOrRemoved {
  return unlessHidden(viewer, { ...post, author: toPerson(post.author) });
}

/** Those of the posts that the viewer may see, in no order. */
export async function postsByIds({ db }: Context, viewer: Viewer, ids: string[]): Promise<PostOrRemoved[]> {
  const rows = await selectPosts(db, viewer.id).where(and(inArray(posts.id, ids), postReadable(viewer.id)));
  return rows.map(({ post }) => toPost(viewer, post));
}

export async function findPost(ctx: Context, viewer: Viewer, id: string): Promise<PostOrRemoved> {
  const [post] = await postsByIds(ctx, viewer, [id]);
  if (!post) throw notFound('post');
  return post;
}
