import type { OutgoingMessage, ThreadEntry } from '@student-social/contract/chats';
import { and, DrizzleQueryError, eq, sql } from 'drizzle-orm';
import pg from 'pg';
import { v7 as timeOrderedUuid } from 'uuid';
import type { Context } from '../context.ts';
import type { Queryable } from '../db/database.ts';
import { preparedOnce } from '../db/prepared.ts';
import { chatMembers, chats, listings, messages } from '../db/schema/index.ts';
import { notFound } from '../errors.ts';
import { setAttachment } from '../media/attachments.ts';
import { userRoom } from '../realtime/rooms.ts';
import type { Viewer } from '../sessions.ts';
import { isChatMember } from '../visibility.ts';
import { closedReason, otherMemberId, toMessage, toThreadEntry, type MessageRow } from './records.ts';
import { closedChat } from './refusals.ts';
import { announceUnread } from './unread.ts';

type NewMessage = Omit<MessageRow, 'seq'>;

/** A message that an earlier try stored has no `delivery`: it has been announced and counted already. */
interface Stored {
  row: MessageRow;
  delivery?: { recipientId: string; unreadCount: number };
}

/**
 * One statement checks the chat, numbers the message, stores it and counts it unread.
 * Numbering locks the chat's row until the commit, so `seq` has no gaps and is in commit order.
 */
function prepareStore(db: Queryable) {
  const given = (name: keyof NewMessage) => sql.placeholder(name);
  const [chatId, senderId, clientId] = [given('chatId'), given('senderId'), given('clientId')];

  const target = db.$with('target').as(
    db
      .select({
        chatId: chats.id,
        recipientId: otherMemberId(senderId).as('recipient_id'),
        closed: closedReason(senderId).as('closed'),
        earlierId: sql<string | null>`${messages.id}`.as('earlier_id'),
      })
      .from(chats)
      .leftJoin(listings, eq(listings.id, chats.listingId))
      .leftJoin(
        messages,
        and(eq(messages.senderId, senderId), eq(messages.chatId, chats.id), eq(messages.clientId, clientId)),
      )
      .where(and(eq(chats.id, chatId), isChatMember(senderId, chats.id))),
  );
  const numbered = db.$with('numbered', {}).as(sql`
    update ${chats} set last_seq = last_seq + 1, last_message_at = ${given('sentAt')}
    from target where ${chats.id} = target.id and closed is null and earlier_id is null
    returning ${chats.id} as chat_id, last_seq as seq, recipient_id`);
  const stored = db.$with('stored', {}).as(sql`
    insert into ${messages} (id, chat_id, seq, sender_id, client_id, text, sent_at)
    select ${given('id')}, chat_id, seq, ${senderId}, ${clientId}, ${given('text')}, ${given('sentAt')} from numbered`);
  const counted = db.$with('counted', {}).as(sql`
    update ${chatMembers} set unread_count = unread_count + 1
    from numbered where ${chatMembers.chatId} = numbered.chat_id and user_id = recipient_id
    returning seq, unread_count`);

  return db
    .with(target, numbered, stored, counted)
    .select({
      chatId: target.chatId,
      recipientId: target.recipientId,
      closed: target.closed,
      earlierId: target.earlierId,
      seq: sql<number>`(select seq from counted)`,
      unreadCount: sql<number>`(select unread_count from counted)`,
    })
    .from(target)
    .prepare('store_message');
}

const sharedStore = preparedOnce(prepareStore);

async function storeText(
  db: Queryable,
  statement: ReturnType<typeof prepareStore>,
  given: NewMessage,
): Promise<Stored> {
  const [outcome] = await statement.execute(given);
  if (!outcome) throw notFound('chat');
  const { chatId, recipientId, closed, earlierId, seq, unreadCount } = outcome;
  if (earlierId) return { row: (await db.select().from(messages).where(eq(messages.id, earlierId)))[0]! };
  if (closed) throw closedChat(closed);
  return { row: { ...given, chatId, seq }, delivery: { recipientId, unreadCount } };
}

function store({ db }: Context, given: NewMessage, imagePath: OutgoingMessage['imagePath']): Promise<Stored> {
  if (!imagePath) return storeText(db, sharedStore(db), given);
  return db.transaction(async (tx) => {
    const { row, delivery } = await storeText(tx, prepareStore(tx), given);
    if (!delivery) return { row };
    const image = await setAttachment(tx, {
      ownerId: row.senderId,
      purpose: 'message',
      targetId: row.id,
      path: imagePath,
      field: 'imagePath',
    });
    await tx.update(messages).set({ image }).where(eq(messages.id, row.id));
    return { row: { ...row, image }, delivery };
  });
}

function lostRaceWithItsCopy(error: unknown): boolean {
  const cause = error instanceof DrizzleQueryError && error.cause;
  return cause instanceof pg.DatabaseError && cause.constraint === 'messages_client';
}

export async function sendMessage(ctx: Context, sender: Viewer, outgoing: OutgoingMessage): Promise<ThreadEntry> {
  await ctx.limiter.consume('message', sender.id);
  const given: NewMessage = {
    id: timeOrderedUuid(),
    chatId: outgoing.chatId,
    senderId: sender.id,
    clientId: outgoing.clientId,
    text: outgoing.text || null,
    image: null,
    status: 'visible',
    sentAt: ctx.clock.now(),
  };
  const { row, delivery } = await store(ctx, given, outgoing.imagePath).catch((error: unknown) => {
    // Two tabs sent the same queued message at once. A second try finds the one that won.
    if (lostRaceWithItsCopy(error)) return store(ctx, given, outgoing.imagePath);
    throw error;
  });
  if (!delivery) return toThreadEntry(sender, row, []);

  const message = toMessage(row, []);
  ctx.io.to([userRoom(delivery.recipientId), userRoom(sender.id)]).emit('message:new', message);
  announceUnread(ctx, delivery.recipientId, row.chatId, delivery.unreadCount);
  return message;
}
