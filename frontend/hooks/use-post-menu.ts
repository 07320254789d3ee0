import type { Post } from '@student-social/contract/posts';
import { messageOf, unlessAlreadyGone } from '@/lib/api-error';
import { refetchRoutes } from '@/services/cache';
import { callApi } from '@/services/http';
import { forgetPost } from '@/services/record-cache';
import { SERVER_URL } from '@/services/server-address';
import { askToConfirm, showMenu, showToast } from '@/stores/overlays';
import { copyText } from './copy-text';
import { useMe } from './use-me';
import { blockAction, reportAction } from './use-safety';

async function deletePost(id: string, onDeleted?: () => void): Promise<void> {
  const confirmed = await askToConfirm({
    title: 'Delete this post?',
    message: "Its comments and reactions go with it. This can't be undone.",
    confirmLabel: 'Delete',
    danger: true,
  });
  if (!confirmed) return;
  try {
    await callApi('DELETE /posts/:id', { params: { id } }).catch(unlessAlreadyGone);
  } catch (error) {
    return showToast(messageOf(error));
  }
  onDeleted?.();
  forgetPost(id);
  void refetchRoutes('GET /campuses/activity');
  showToast('Post deleted');
}

/** Returns the function that opens a post's menu. */
export function usePostMenu({ id, text, author }: Post, onDeleted?: () => void): () => void {
  const own = useMe().id === author.id;
  return () =>
    showMenu(own ? 'Your post' : `${author.displayName}'s post`, [
      text !== '' && { label: 'Copy text', icon: 'copy-outline', run: () => copyText(text) },
      { label: 'Copy link', icon: 'link-outline', run: () => copyText(`${SERVER_URL}/posts/${id}`, 'Link copied') },
      own && { label: 'Delete', icon: 'trash-outline', danger: true, run: () => void deletePost(id, onDeleted) },
      !own && reportAction('post', id),
      !own && blockAction(author),
    ]);
}
