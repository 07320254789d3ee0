import type { Chat, Message } from '@student-social/contract/chats';
import type { MediaRef } from '@student-social/contract/common';
import { RATE_LIMITS } from '@student-social/contract/limits';
import type { Badges } from '@student-social/contract/system';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { chatBetween, heard, say, sendOn, type Ack } from '../../testing/chats.ts';
import { serverForFile } from '../../testing/per-file.ts';
import { insertBlock } from '../../testing/rows.ts';
import type { TestStudent } from '../../testing/server.ts';
import { messages, uploads } from '../db/schema/index.ts';

const server = await serverForFile();
const { ctx } = server;
const numbers = (count: number) => Array.from({ length: count }, (_, index) => index + 1);
const unreadOf = async (student: TestStudent) => (await student.get<Badges>('/me/badges')).body.messages;

async function scene() {
  const [a, b] = await Promise.all([server.student(), server.student()]);
  const { id } = await chatBetween(a, b);
  const history = async () => (await b.all<Message>(`/chats/${id}/messages`, 7)).reverse();
  return { a, b, id, history, socketA: await a.connect(), socketB: await b.connect() };
}

async function insertUpload(owner: TestStudent): Promise<MediaRef> {
  const path = `${crypto.randomUUID()}.webp`;
  const ref: MediaRef = {
    kind: 'image',
    path,
    width: 8,
    height: 6,
    durationSec: null,
    thumbPath: null,
    blurhash: null,
  };
  await ctx.db
    .insert(uploads)
    .values({ ownerId: owner.id, purpose: 'message', path, ref, status: 'ready', createdAt: ctx.clock.now() });
  return ref;
}

test("a message is stored, comes from the handshake's student, and reaches both members", async () => {
  const { a, b, id, history, socketA, socketB } = await scene();
  const [atA, atB, updates] = [
    heard(socketA, 'message:new'),
    heard(socketB, 'message:new'),
    heard(socketB, 'chat:updated'),
  ];
  const payload = { chatId: id, text: '  Hi\r\nthere ', clientId: 'one', senderId: b.id };
  const { message }: Ack = await socketA.emitWithAck('message:send', payload);

  expect(message).toMatchObject({ senderId: a.id, text: 'Hi\nthere', seq: 1, readBy: [a.id] });
  expect(await history()).toEqual([message]);
  await expect.poll(() => [atA, atB, updates]).toEqual([[message], [message], [{ chatId: id, unreadCount: 1 }]]);
});

test('a burst keeps its order, and two students at once leave no gap', async () => {
  const { a, id, history, socketA, socketB } = await scene();
  await Promise.all(numbers(20).flatMap((n) => [sendOn(socketA, id, `${n}`), sendOn(socketB, id, `${n}`)]));
  const all = await history();
  expect(all.map(({ seq }) => seq)).toEqual(numbers(40));
  expect(all.filter(({ senderId }) => senderId === a.id).map(({ text }) => Number(text))).toEqual(numbers(20));
  expect(await unreadOf(a)).toBe(20);
});

test('the same clientId is stored once, from several sockets at once and after a block', async () => {
  const { a, b, id, history, socketA } = await scene();
  const tabs = [socketA, await a.connect(), await a.connect()];
  for (const n of numbers(5)) {
    const acks = await Promise.all(tabs.map((socket) => sendOn(socket, id, 'Once', `copy-${n}`)));
    expect(acks.map(({ message }) => message.seq)).toEqual([n, n, n]);
  }
  await insertBlock(ctx, b, a);
  expect((await sendOn(socketA, id, 'Once', 'copy-1')).message.seq).toBe(1);
  expect(await history()).toHaveLength(5);
  expect(await unreadOf(b)).toBe(5);
});

test('reading counts down, tells the sender, and never goes backwards', async () => {
  const { a, b, id, history, socketA, socketB } = await scene();
  const receipts = heard(socketA, 'message:read');
  const [first, second] = await say(a, id, 'one', 'two', 'three');
  for (const read of [second, first, second])
    await socketB.emitWithAck('message:read', { chatId: id, messageId: read!.id });

  expect(await unreadOf(b)).toBe(1);
  expect((await history()).map(({ readBy }) => readBy.includes(b.id))).toEqual([true, true, false]);
  expect((await a.get<Chat>(`/chats/${id}`)).body.otherReadSeq).toBe(2);
  await expect.poll(() => receipts).toEqual([{ chatId: id, messageId: second!.id, userId: b.id, seq: 2 }]);
});

test('the unread count stays exact while reads race with sends', async () => {
  const { b, id, socketA, socketB } = await scene();
  const reads: Promise<unknown>[] = [];
  for (const n of numbers(30)) {
    const { message } = await sendOn(socketA, id, `${n}`);
    if (n <= 25) reads.push(socketB.emitWithAck('message:read', { chatId: id, messageId: message.id }));
  }
  await Promise.all(reads);
  expect(await unreadOf(b)).toBe(5);
});

test("someone else's chat answers as missing, and its events never reach an outsider", async () => {
  const { a, id, history } = await scene();
  const outsider = await server.moderator();
  const socket = await outsider.connect();
  const overheard = heard(socket, 'message:new');
  const [message] = await say(a, id, 'Private');

  expect((await sendOn(socket, id, 'Hi')).error).toEqual({ code: 'not_found', message: "This chat isn't available" });
  expect((await socket.emitWithAck('message:read', { chatId: id, messageId: message!.id })).error.code).toBe(
    'not_found',
  );
  expect((await outsider.get(`/chats/${id}`)).status).toBe(404);
  expect((await outsider.get(`/chats/${id}/messages`)).status).toBe(404);
  expect(await history()).toHaveLength(1);
  expect(overheard).toEqual([]);
});

test('an empty or oversized message is refused by name, counting emoji as one', async () => {
  const { id, socketA } = await scene();
  expect((await sendOn(socketA, id, ' \n\u0000 ')).error?.message).toBe('Write a message or add a photo');
  expect((await sendOn(socketA, id, '😀'.repeat(2001))).error?.message).toBe(
    'A message can be at most 2,000 characters',
  );
  expect((await sendOn(socketA, id, '👩‍👩‍👧‍👦'.repeat(2000))).message.seq).toBe(1);
});

test('any malformed payload gets an error, and the socket carries on', async () => {
  const { id, socketA } = await scene();
  const wrongType = fc.jsonValue({ maxDepth: 2 }).filter((value) => typeof value !== 'string');
  const payloads = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    ...['chatId', 'text', 'clientId'].map((field) =>
      wrongType.map((value) => ({ chatId: id, text: 'Hi', clientId: 'x', [field]: value })),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('message:send', 'message:read'), payloads, async (event, payload) => {
      expect((await socketA.emitWithAck(event, payload)).error.code).toBe('invalid');
    }),
    { seed: 6, numRuns: 80 },
  );
  socketA.emit('message:send');
  expect((await socketA.emitWithAck('message:send')).error.code).toBe('invalid');
  expect((await sendOn(socketA, id, 'Fine')).message.seq).toBe(1);
});

test("an image must be the sender's own and unused, and a refused one leaves no trace", async () => {
  const { a, b, id, history, socketA } = await scene();
  const [own, foreign] = [await insertUpload(a), await insertUpload(b)];
  const send = (imagePath: string, clientId: string): Promise<Ack> =>
    socketA.emitWithAck('message:send', { chatId: id, imagePath, clientId });

  expect((await send(foreign.path, 'theirs')).error?.fields).toHaveProperty('imagePath');
  const { message } = await send(own.path, 'mine');
  expect(message).toMatchObject({ seq: 1, text: null, imagePath: own.path, image: own });
  expect((await send(own.path, 'mine')).message).toEqual(message);
  expect((await send(own.path, 'reused')).error?.code).toBe('invalid');
  expect(await history()).toEqual([message]);
  expect(await unreadOf(b)).toBe(1);
});

test('a hidden message keeps its place and none of its text', async () => {
  const { a, b, id, history, socketA } = await scene();
  const { message } = await sendOn(socketA, id, 'Rude', 'rude');
  await ctx.db.update(messages).set({ status: 'hidden' }).where(eq(messages.id, message.id));

  const { sentAt } = message;
  const stub = { id: message.id, status: 'hidden', removed: true, chatId: id, seq: 1, senderId: a.id, sentAt };
  expect(await history()).toEqual([stub]);
  expect((await b.get<Chat>(`/chats/${id}`)).body.lastMessage).toEqual(stub);
  expect((await sendOn(socketA, id, 'Rude', 'rude')).message).toEqual(stub);
});

test('a flood is slowed', async () => {
  const { a, id, socketA } = await scene();
  await Promise.all(numbers(RATE_LIMITS.message.points).map(() => ctx.limiter.consume('message', a.id)));
  expect((await sendOn(socketA, id, 'One more')).error?.code).toBe('rate_limited');
});
