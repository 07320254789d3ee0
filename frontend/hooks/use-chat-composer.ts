import { outgoingMessage } from '@student-social/contract/chats';
import { cleanText } from '@student-social/contract/text';
import { useState } from 'react';
import { messageOf } from '@/lib/api-error';
import { offerNotifications } from '@/services/push';
import { queueMessage } from '@/services/send-queue';
import { changeDraft, useChatDrafts, type ChatDraft } from '@/stores/chats';
import { useAttachments, type Attachments } from './use-attachments';

interface ChatComposer extends ChatDraft {
  error: string | undefined;
  uploadFailed: boolean;
  busy: boolean;
  uploads: Attachments;
  setText(text: string): void;
  pickPhoto(): Promise<void>;
  removePhoto(): void;
  send(): Promise<void>;
}

const EMPTY: ChatDraft = { text: '' };

export function useChatComposer(chatId: string): ChatComposer {
  const { text, photo } = useChatDrafts(({ drafts }) => drafts[chatId] ?? EMPTY);
  const uploads = useAttachments('message');
  const [problem, setProblem] = useState<{ message: string; uploadFailed?: true }>();
  const [busy, setBusy] = useState(false);

  function setPhoto(next: ChatDraft['photo']): void {
    if (photo) uploads.discard([photo]);
    changeDraft(chatId, { photo: next });
    setProblem(undefined);
  }

  async function upload(attachment: NonNullable<ChatDraft['photo']>): Promise<string | undefined> {
    setBusy(true);
    const paths = await uploads
      .upload([attachment])
      .catch((error: unknown) => setProblem({ message: messageOf(error), uploadFailed: true }));
    setBusy(false);
    return paths?.[0];
  }

  async function send(): Promise<void> {
    if (busy) return;
    // The photo has no path yet, so any stands in for it.
    const { error } = outgoingMessage.safeParse({ chatId, text, imagePath: photo && 'photo', clientId: 'draft' });
    setProblem(error?.issues[0]);
    if (error) return;

    const imagePath = photo && (await upload(photo));
    if (photo && !imagePath) return;
    queueMessage({ chatId, text: cleanText(text), imagePath });
    changeDraft(chatId, EMPTY);
    if (photo) setPhoto(undefined);
    offerNotifications().catch(() => undefined);
  }

  return {
    text,
    photo,
    error: problem?.message,
    uploadFailed: problem?.uploadFailed === true,
    busy,
    uploads,
    send,
    setText(typed) {
      changeDraft(chatId, { text: typed });
      setProblem(undefined);
    },
    async pickPhoto() {
      const [picked] = await uploads.pick({ max: 1 });
      if (picked) setPhoto(picked);
    },
    removePhoto: () => setPhoto(undefined),
  };
}
