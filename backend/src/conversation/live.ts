import { id } from '@student-social/contract/common';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { posts } from '../db/schema/index.ts';
import { onEvent } from '../realtime/events.ts';
import { postRoom, userRoom, type StudentSocket } from '../realtime/rooms.ts';
import { blockedIds } from '../visibility.ts';
import { assertConversationReadable } from './access.ts';

/** Tells those who watch a post to read it again, unless a block stands between them and its author or the actor. */
export async function tellWatchers(
  { db, io }: Context,
  actorId: string,
  signal: { id: string; onlyReactions?: boolean },
): Promise<void> {
  const [post] = await db.select({ authorId: posts.authorId }).from(posts).where(eq(posts.id, signal.id));
  if (!post) return;
  const apart = await Promise.all([actorId, post.authorId].map((userId) => blockedIds(db, userId)));
  io.to(postRoom(signal.id)).except(apart.flat().map(userRoom)).emit('post:changed', signal);
}

export function serveWatching(socket: StudentSocket, ctx: Context): void {
  let watched: string | null = null;

  onEvent(ctx, socket, 'post:watch', z.object({ id: id.nullable() }), async (wanted) => {
    if (watched) void socket.leave(postRoom(watched));
    watched = wanted.id;
    if (!wanted.id) return;
    await assertConversationReadable(ctx.db, socket.data.viewer, wanted.id);
    // The student may have moved on during the check.
    if (watched === wanted.id) await socket.join(postRoom(wanted.id));
  });
}
