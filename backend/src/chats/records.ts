import type { Chat, Message, ThreadEntry } from '@student-social/contract/chats';
import { isRemoved } from '@student-social/contract/removed';
import { sql, type SQL } from 'drizzle-orm';
import { chats, listings, type messages } from '../db/schema/index.ts';
import type { Viewer } from '../sessions.ts';
import { canSeeStudent, unlessHidden, type ViewerId } from '../visibility.ts';

export type MessageRow = typeof messages.$inferSelect;

interface Reader {
  userId: string;
  readSeq: number;
}

export function otherMemberId(viewerId: ViewerId): SQL<string> {
  return sql`(case when ${chats.lowMemberId} = ${viewerId} then ${chats.highMemberId} else ${chats.lowMemberId} end)`;
}

/** Why the viewer can send nothing more, in a query that joins the chat to its listing. */
export function closedReason(viewerId: ViewerId): SQL<Chat['closed']> {
  return sql`case when not (${canSeeStudent(viewerId, otherMemberId(viewerId))}) then 'blocked'
    when ${listings.status} = 'sold' then 'sold' end`;
}

export function toMessage(row: MessageRow, members: Reader[]): Message {
  const { id, chatId, seq, senderId, clientId, text, image, status, sentAt } = row;
  const readers = members.filter(({ userId, readSeq }) => userId !== senderId && readSeq >= seq);
  return {
    id,
    chatId,
    seq,
    senderId,
    clientId,
    text,
    image,
    status,
    imagePath: image?.path ?? null,
    sentAt: sentAt.toISOString(),
    readBy: [senderId, ...readers.map(({ userId }) => userId)],
  };
}

/** A hidden message keeps its place, and nothing else. */
export function toThreadEntry(viewer: Viewer, row: MessageRow, members: Reader[]): ThreadEntry {
  const message = toMessage(row, members);
  const { chatId, seq, senderId, sentAt } = message;
  const shown = unlessHidden(viewer, message);
  return isRemoved(shown) ? { ...shown, chatId, seq, senderId, sentAt } : shown;
}
