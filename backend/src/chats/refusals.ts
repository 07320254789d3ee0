import type { Chat } from '@student-social/contract/chats';
import { CANNOT_MESSAGE } from '@student-social/contract/errors';
import { Refusal } from '../errors.ts';

export function closedChat(reason: NonNullable<Chat['closed']>): Refusal {
  return reason === 'blocked'
    ? new Refusal('blocked', CANNOT_MESSAGE)
    : new Refusal('conflict', 'This listing is sold, so it can no longer be messaged about');
}
