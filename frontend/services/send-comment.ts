import { failedWith, messageOf } from '@/lib/api-error';
import { restoreCommentDraft, useUnansweredComments, type UnansweredComment } from '@/stores/comment-drafts';
import { useSessionStore } from '@/stores/session';
import { callApi } from './http';
import { rereadConversation } from './post-watch';

const underWay = new Set<string>();

function othersThan(clientId: string): UnansweredComment[] {
  return useUnansweredComments.getState().comments.filter((comment) => comment.clientId !== clientId);
}

/** A comment that fails goes back into its box. Resolves to neither id nor problem if the student signed out meanwhile. */
export async function sendComment(comment: UnansweredComment): Promise<{ id?: string; problem?: string }> {
  const { postId, ...body } = comment;
  const authorId = useSessionStore.getState().me?.id;
  useUnansweredComments.setState({ comments: [...othersThan(body.clientId), comment] });
  underWay.add(body.clientId);
  const { id, failure } = await callApi('POST /posts/:id/comments', { params: { id: postId }, body }).then(
    (stored) => ({ id: stored.id, failure: undefined }),
    (error: unknown) => ({ id: undefined, failure: error }),
  );
  underWay.delete(body.clientId);
  if (useSessionStore.getState().me?.id !== authorId) return {};

  const gone = failedWith(failure, 'not_found');
  // An earlier try may have arrived and been deleted, so the next one must not ask for that again.
  if (!id) restoreCommentDraft(postId, gone ? { text: body.text } : body);
  useUnansweredComments.setState({ comments: othersThan(body.clientId) });
  if (id || gone) void rereadConversation(postId);
  return id ? { id } : { problem: `Your comment wasn't sent. ${messageOf(failure)}` };
}

/** Sends again what was on its way when the app closed. Its `clientId` makes that safe. */
export async function resendComments(onProblem: (problem: string, postId: string) => void): Promise<void> {
  const next = useUnansweredComments.getState().comments.find(({ clientId }) => !underWay.has(clientId));
  if (!next) return;
  const { problem } = await sendComment(next);
  if (problem) onProblem(problem, next.postId);
  await resendComments(onProblem);
}
