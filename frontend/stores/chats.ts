import type { Attachment } from '@/lib/attachment';
import type { QueuedMessage } from '@/lib/thread';
import { createAccountStore } from './account-store';

export interface ChatDraft {
  text: string;
  photo?: Attachment;
}

/** Every unacknowledged message, oldest first. One stays here while it is in flight, so closing the app loses none. */
export const useSendQueue = createAccountStore(
  'send-queue',
  { queue: [] as QueuedMessage[] },
  { followOtherTabs: true },
);

export const useChatDrafts = createAccountStore(
  'chat-drafts',
  { drafts: {} as Partial<Record<string, ChatDraft>> },
  { followOtherTabs: true },
);

export function changeDraft(chatId: string, change: Partial<ChatDraft>): void {
  useChatDrafts.setState(({ drafts: { [chatId]: before, ...others } }) => {
    const draft = { text: '', ...before, ...change };
    return { drafts: draft.text || draft.photo ? { ...others, [chatId]: draft } : others };
  });
}
