import { randomUUID } from 'node:crypto';
import type { Chat, Message } from '@student-social/contract/chats';
import type { ErrorDetail } from '@student-social/contract/errors';
import type { Socket } from 'socket.io-client';
import type { TestClient } from './client.ts';

export interface Ack {
  message: Message;
  error?: ErrorDetail;
}

export async function chatBetween(opener: TestClient, other: { id: string }, listingId?: string): Promise<Chat> {
  const { body } = await opener.post<Chat>('/chats', { userId: other.id, listingId });
  if (body.error) throw new Error(body.error.message);
  return body;
}

export function sendOn(socket: Socket, chatId: string, text: string, clientId: string = randomUUID()): Promise<Ack> {
  return socket.emitWithAck('message:send', { chatId, text, clientId });
}

/** Connects, sends each text in turn and leaves. */
export async function say(sender: TestClient, chatId: string, ...texts: string[]): Promise<Message[]> {
  const socket = await sender.connect();
  const acks = await Promise.all(texts.map((text) => sendOn(socket, chatId, text)));
  socket.close();
  return acks.map(({ message, error }) => {
    if (error) throw new Error(error.message);
    return message;
  });
}

/** Collects the payloads of an event as they arrive. */
export function heard<Payload>(socket: Socket, event: string): Payload[] {
  const payloads: Payload[] = [];
  socket.on(event, (payload: Payload) => payloads.push(payload));
  return payloads;
}
