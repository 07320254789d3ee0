import { useCommentDrafts } from '@/stores/comment-drafts';
import { answerRequests } from '@/testing/render';
import { sendComment } from './send-comment';

test.each([
  ['internal', { text: 'Count me in', clientId: 'first' }],
  ['not_found', { text: 'Count me in' }],
])('a comment refused as %s goes back to its box, keeping its id only if that can still work', async (code, draft) => {
  useCommentDrafts.setState({ byPost: {} });
  answerRequests({ 'POST /posts/post/comments': { error: { code, message: 'No' } } });
  await sendComment({ postId: 'post', text: 'Count me in', clientId: 'first' });
  expect(useCommentDrafts.getState().byPost.post).toEqual(draft);
});
