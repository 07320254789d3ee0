import { useState } from 'react';
import { messageOf } from '@/lib/api-error';
import type { Attachment } from '@/lib/attachment';
import { randomId } from '@/lib/random-id';
import { refetchRoutes } from '@/services/cache';
import { callApi } from '@/services/http';
import { createAccountStore } from '@/stores/account-store';
import { showToast } from '@/stores/overlays';
import { useAttachments, type Attachments } from './use-attachments';

interface Draft {
  attachment: Attachment;
  clientId: string;
}

const useStoredDraft = createAccountStore<{ draft: Draft | null }>('story-draft', { draft: null });

interface StoryDraft {
  attachment: Attachment | undefined;
  uploads: Attachments;
  sharing: boolean;
  error: string | undefined;
  pick(from: 'library' | 'camera'): Promise<void>;
  discard(): void;
  share(): void;
}

/** The photo or video chosen for a story. It is kept until it is shared or removed. */
export function useStoryDraft(onShared: () => void): StoryDraft {
  const uploads = useAttachments('story');
  const draft = useStoredDraft((state) => state.draft);
  const [sharing, setSharing] = useState(false);
  const [error, setError] = useState<string>();

  function discard(): void {
    if (draft) uploads.discard([draft.attachment]);
    useStoredDraft.setState({ draft: null });
    setError(undefined);
  }

  async function pick(from: 'library' | 'camera'): Promise<void> {
    const [attachment] = await uploads.pick({ max: 1, video: true, from });
    if (attachment) useStoredDraft.setState({ draft: { attachment, clientId: randomId() } });
  }

  async function send({ attachment, clientId }: Draft): Promise<void> {
    const story = await uploads.publish({
      attachments: [attachment],
      clientId,
      keepClientId: (renewed) => useStoredDraft.setState({ draft: { attachment, clientId: renewed } }),
      create: ([media = ''], id) => callApi('POST /stories', { body: { media, clientId: id } }),
    });
    if (!story) return;
    void refetchRoutes('GET /stories/authors');
    discard();
    showToast('Your story is up for 24 hours');
    onShared();
  }

  function share(): void {
    if (!draft) return;
    setSharing(true);
    setError(undefined);
    void send(draft)
      .catch((failure: unknown) => setError(messageOf(failure)))
      .finally(() => setSharing(false));
  }

  return { attachment: draft?.attachment, uploads, sharing, error, pick, discard, share };
}
