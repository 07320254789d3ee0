import type { Page, PageQuery } from '@student-social/contract/common';
import type { CommentOrRemoved } from '@student-social/contract/conversation';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { createOnce } from '../db/create-once.ts';
import type { Queryable } from '../db/database.ts';
import { keyset, toPage } from '../db/paging.ts';
import { comments, profiles } from '../db/schema/index.ts';
import { notFound, Refusal } from '../errors.ts';
import { recordComment, refreshBellsAbout } from '../notifications/notify.ts';
import { personColumns, toPerson } from '../people.ts';
import type { Viewer } from '../sessions.ts';
import { commentReadable, unlessHidden } from '../visibility.ts';
import { assertConversationReadable, lockOpenPost } from './access.ts';
import { recountPost } from './counts.ts';
import { tellWatchers } from './live.ts';

function selectComments(db: Queryable) {
  return db
    .select({ comment: comments, author: personColumns })
    .from(comments)
    .innerJoin(profiles, eq(profiles.id, comments.authorId));
}

type CommentRow = Awaited<ReturnType<typeof selectComments>>[number];

function toComment(viewer: Viewer, { comment, author }: CommentRow): CommentOrRemoved {
  return unlessHidden(viewer, {
    ...comment,
    author: toPerson(author),
    clientId: author.id === viewer.id ? comment.clientId : null,
    createdAt: comment.createdAt.toISOString(),
  });
}

async function findComment(db: Queryable, viewer: Viewer, id: string): Promise<CommentRow> {
  const [row] = await selectComments(db).where(and(eq(comments.id, id), commentReadable(viewer.id)));
  if (!row) throw notFound('comment');
  return row;
}

async function announce(ctx: Context, viewer: Viewer, postId: string): Promise<void> {
  await Promise.all([tellWatchers(ctx, viewer.id, { id: postId }), refreshBellsAbout(ctx, postId)]);
}

export async function listComments(
  { db }: Context,
  viewer: Viewer,
  postId: string,
  query: PageQuery,
): Promise<Page<CommentOrRemoved>> {
  await assertConversationReadable(db, viewer, postId);
  const page = keyset('oldest', comments.createdAt, comments.id, query);
  const rows = await selectComments(db)
    .where(and(eq(comments.postId, postId), commentReadable(viewer.id), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return toPage(
    rows,
    query.limit,
    ({ comment }) => [comment.createdAt, comment.id],
    (row) => toComment(viewer, row),
  );
}

export async function addComment(
  ctx: Context,
  viewer: Viewer,
  postId: string,
  { text, clientId }: { text: string; clientId?: string },
): Promise<CommentOrRemoved> {
  const creation = { table: comments, ownerColumn: comments.authorId, ownerId: viewer.id, clientId };
  const { id, created } = await createOnce(ctx, creation, async (tx) => {
    const post = await lockOpenPost(tx, viewer, postId);
    // Timed under the lock, so that no comment lands behind a cursor already given out.
    const createdAt = ctx.clock.now();
    const [row] = await tx
      .insert(comments)
      .values({ postId, authorId: viewer.id, campusId: viewer.campusId, clientId, text, createdAt })
      .returning({ id: comments.id });
    await recordComment(tx, post, { actorId: viewer.id, commentId: row!.id, createdAt });
    await recountPost(tx, postId);
    return row!.id;
  });

  if (created) await announce(ctx, viewer, postId);
  return toComment(viewer, await findComment(ctx.db, viewer, id));
}

export async function removeComment(ctx: Context, viewer: Viewer, id: string): Promise<void> {
  const { authorId, postId } = (await findComment(ctx.db, viewer, id)).comment;
  if (authorId !== viewer.id) throw new Refusal('forbidden', 'Only its author can delete a comment');
  await ctx.db.transaction(async (tx) => {
    await tx.update(comments).set({ status: 'deleted', text: '' }).where(eq(comments.id, id));
    await recountPost(tx, postId);
  });
  await announce(ctx, viewer, postId);
}
