import type { ThreadEntry } from '@student-social/contract/chats';
import type { Page, PageQuery } from '@student-social/contract/common';
import { and, desc, eq, gte, lt, sql } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { decodeCursor, toPage } from '../db/paging.ts';
import { preparedOnce } from '../db/prepared.ts';
import { chatMembers, chats, messages } from '../db/schema/index.ts';
import { notFound } from '../errors.ts';
import type { Viewer } from '../sessions.ts';
import { toThreadEntry } from './records.ts';

const chatId = sql.placeholder('chatId');

const membersQuery = preparedOnce((db) =>
  db
    .select({ userId: chatMembers.userId, readSeq: chatMembers.readSeq })
    .from(chats)
    .innerJoin(
      chatMembers,
      and(
        eq(chatMembers.chatId, chats.id),
        sql`${chatMembers.userId} in (${chats.lowMemberId}, ${chats.highMemberId})`,
      ),
    )
    .where(eq(chats.id, chatId))
    .prepare('chat_members'),
);

/** Numbers have no gaps, so a page is a range of them: those below the cursor's message, or the chat's last ones. */
const pageQuery = preparedOnce((db) => {
  const cursorSeq = db
    .select({ seq: messages.seq })
    .from(messages)
    .where(eq(messages.id, sql.placeholder('beforeId')));
  const pastTheEnd = db
    .select({ seq: sql`${chats.lastSeq} + 1` })
    .from(chats)
    .where(eq(chats.id, chatId));
  const end = sql`coalesce(${cursorSeq}, ${pastTheEnd})`;
  return db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.chatId, chatId),
        lt(messages.seq, end),
        gte(messages.seq, sql`${end} - ${sql.placeholder('limit')}`),
      ),
    )
    .orderBy(desc(messages.seq))
    .prepare('messages_page');
});

export async function listMessages(
  { db }: Context,
  viewer: Viewer,
  id: string,
  { cursor, limit }: PageQuery,
): Promise<Page<ThreadEntry>> {
  const members = await membersQuery(db).execute({ chatId: id });
  if (!members.some(({ userId }) => userId === viewer.id)) throw notFound('chat');

  const beforeId = cursor ? decodeCursor(cursor)[1] : null;
  const rows = await pageQuery(db).execute({ chatId: id, beforeId, limit: limit + 1 });
  return toPage(
    rows,
    limit,
    (row) => [row.sentAt, row.id],
    (row) => toThreadEntry(viewer, row, members),
  );
}
