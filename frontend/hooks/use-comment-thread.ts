import { commentText, type Comment, type CommentOrRemoved } from '@student-social/contract/conversation';
import { isRemoved } from '@student-social/contract/removed';
import { useState } from 'react';
import { messageOf, unlessAlreadyGone } from '@/lib/api-error';
import { randomId } from '@/lib/random-id';
import { dropCached } from '@/services/cache';
import { callApi } from '@/services/http';
import { rereadConversation } from '@/services/post-watch';
import { sendComment } from '@/services/send-comment';
import { keepCommentDraft, useCommentDrafts } from '@/stores/comment-drafts';
import { askToConfirm, showToast } from '@/stores/overlays';
import { useGo } from './use-go';
import { useMe } from './use-me';
import { usePaged, type Paged } from './use-paged';

export interface CommentThread {
  list: Paged<CommentOrRemoved>;
  /** Where the comment last sent from here stands in the list, or -1. */
  sentIndex: number;
  /** Why the draft was not sent. */
  error: string | undefined;
  clearError(): void;
  send(): void;
  remove(id: string): Promise<void>;
}

/** Until the server answers, a comment goes by its `clientId`. */
export function isSending({ id, clientId }: Comment): boolean {
  return id === clientId;
}

function clientIdOf(comment: CommentOrRemoved): string | null {
  return isRemoved(comment) ? null : comment.clientId;
}

/** A post's comments, with the student's own additions and deletions in them at once. */
export function useCommentThread(postId: string): CommentThread {
  const me = useMe();
  const go = useGo();
  const params = { id: postId };
  const stored = usePaged(
    'GET /posts/:id/comments',
    { params, query: {} },
    { staleTime: 0, refetchOnReconnect: false },
  );
  // Shown at the end until the loaded pages reach them.
  const [sent, setSent] = useState<Comment[]>([]);
  const [deletedIds, setDeletedIds] = useState<string[]>([]);
  const [error, setError] = useState<string>();

  const awaited = sent.filter(
    ({ id, clientId }) => !stored.items.some((item) => item.id === id || clientIdOf(item) === clientId),
  );
  const items = [...stored.items, ...awaited].filter(({ id }) => !deletedIds.includes(id));

  function send(): void {
    const draft = useCommentDrafts.getState().byPost[postId];
    if (!draft) return;
    const checked = commentText.safeParse(draft.text);
    if (!checked.success) return setError(checked.error.issues[0]?.message);

    const { clientId = randomId() } = draft;
    const text = checked.data;
    const createdAt = new Date().toISOString();
    const shown: Comment = {
      id: clientId,
      clientId,
      postId,
      authorId: me.id,
      author: me,
      campusId: me.campusId,
      text,
      status: 'visible',
      createdAt,
    };
    setError(undefined);
    setSent((all) => [...all, shown]);
    keepCommentDraft(postId, { text: '' });

    void sendComment({ postId, text, clientId }).then(({ id, problem }) => {
      if (id) return setSent((all) => all.map((comment) => (comment === shown ? { ...shown, id } : comment)));
      setSent((all) => all.filter((comment) => comment !== shown));
      setError(problem);
      if (problem && !go.isFocused())
        showToast(problem, { label: 'Open', run: () => go.navigate('PostDetail', params) });
    });
  }

  async function remove(id: string): Promise<void> {
    const question = {
      title: 'Delete this comment?',
      message: "This can't be undone.",
      confirmLabel: 'Delete',
      danger: true,
    };
    if (!(await askToConfirm(question))) return;
    setDeletedIds((ids) => [...ids, id]);
    try {
      await callApi('DELETE /comments/:id', { params: { id } }).catch(unlessAlreadyGone);
    } catch (failure) {
      setDeletedIds((ids) => ids.filter((other) => other !== id));
      return showToast(`Your comment wasn't deleted. ${messageOf(failure)}`);
    }
    dropCached((record) => record.id === id);
    await rereadConversation(postId);
  }

  const lastSent = sent.at(-1);
  return {
    list: { ...stored, items },
    sentIndex: lastSent ? items.findIndex((item) => clientIdOf(item) === lastSent.clientId) : -1,
    error,
    clearError: () => setError(undefined),
    send,
    remove,
  };
}
