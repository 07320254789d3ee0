import type { ReportTarget } from '@student-social/contract/enums';
import { and, eq } from 'drizzle-orm';
import { announceChatChange, announceListingChange } from '../chats/announce.ts';
import type { Context } from '../context.ts';
import { recountPost } from '../conversation/counts.ts';
import type { Queryable } from '../db/database.ts';
import { comments, events, listings, messages, posts, stories } from '../db/schema/index.ts';
import { invalidField } from '../errors.ts';
import { refreshBellsAbout } from '../notifications/notify.ts';
import { postRoom } from '../realtime/rooms.ts';

/** Tells open screens, once the change has been committed. */
export type Announcement = (ctx: Context) => unknown;

export const NOTHING_TO_ANNOUNCE: Announcement = () => undefined;

function postChanged(id: string): Announcement {
  return (ctx) => {
    ctx.io.to(postRoom(id)).emit('post:changed', { id });
    return refreshBellsAbout(ctx, id);
  };
}

/** Hides content or brings it back. What its author deleted stays deleted. */
export async function setHidden(tx: Queryable, type: ReportTarget, id: string, hidden: boolean): Promise<Announcement> {
  const [from, status] = hidden ? (['visible', 'hidden'] as const) : (['hidden', 'visible'] as const);
  const changeStatus = (table: typeof posts | typeof comments | typeof stories | typeof messages): Promise<unknown> =>
    tx
      .update(table)
      .set({ status })
      .where(and(eq(table.id, id), eq(table.status, from)));

  switch (type) {
    case 'post':
      await changeStatus(posts);
      return postChanged(id);
    case 'comment': {
      const [comment] = await tx.select({ postId: comments.postId }).from(comments).where(eq(comments.id, id));
      if (!comment) return NOTHING_TO_ANNOUNCE;
      // The post before its comment, in the order that commenting locks them.
      await tx.select({ id: posts.id }).from(posts).where(eq(posts.id, comment.postId)).for('no key update');
      await changeStatus(comments);
      await recountPost(tx, comment.postId);
      return postChanged(comment.postId);
    }
    case 'story':
      await changeStatus(stories);
      return NOTHING_TO_ANNOUNCE;
    case 'event':
      await tx.update(events).set({ hidden }).where(eq(events.id, id));
      return (ctx) => refreshBellsAbout(ctx, id);
    case 'listing':
      await tx.update(listings).set({ hidden }).where(eq(listings.id, id));
      return (ctx) => announceListingChange(ctx, id);
    case 'message': {
      await changeStatus(messages);
      const [message] = await tx.select({ chatId: messages.chatId }).from(messages).where(eq(messages.id, id));
      return (ctx) => message && announceChatChange(ctx, message.chatId);
    }
    case 'user':
      throw invalidField('action', "A profile can't be hidden. Suspend the student instead");
  }
}
