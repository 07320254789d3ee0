import { createAccountStore } from './account-store';

export interface CommentDraft {
  text: string;
  /** Of the try that failed. Sending the same text again reuses it, in case that try did arrive. */
  clientId?: string;
}

export const useCommentDrafts = createAccountStore<{ byPost: Partial<Record<string, CommentDraft>> }>(
  'comment-drafts',
  { byPost: {} },
  { followOtherTabs: true },
);

export function keepCommentDraft(postId: string, draft: CommentDraft): void {
  useCommentDrafts.setState(({ byPost: { [postId]: _earlier, ...others } }) => ({
    byPost: draft.text === '' ? others : { ...others, [postId]: draft },
  }));
}

/** Puts a comment that failed back in its box, ahead of anything typed since. */
export function restoreCommentDraft(postId: string, failed: CommentDraft): void {
  const since = useCommentDrafts.getState().byPost[postId];
  keepCommentDraft(postId, since ? { text: `${failed.text}\n${since.text}` } : failed);
}

export interface UnansweredComment extends Required<CommentDraft> {
  postId: string;
}

/** A comment stays here until the server answers, so closing the app loses none. */
export const useUnansweredComments = createAccountStore(
  'unanswered-comments',
  { comments: [] as UnansweredComment[] },
  { followOtherTabs: true },
);
