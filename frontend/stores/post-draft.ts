import type { Attachment } from '@/lib/attachment';
import { createAccountStore } from './account-store';

export interface PostDraft {
  text: string;
  attachments: Attachment[];
  /** Set by the first try to post and kept for every retry, so that they make one post. */
  clientId: string | null;
}

export const EMPTY_DRAFT: PostDraft = { text: '', attachments: [], clientId: null };

export const usePostDraftStore = createAccountStore('post-draft', EMPTY_DRAFT);
