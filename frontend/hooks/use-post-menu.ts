import type { Post } from '@student-social/contract/posts';
import { setStringAsync } from 'expo-clipboard';
import { failedWith, messageOf } from '@/lib/api-error';
import { dropCached, refetchRoutes } from '@/services/cache';
import { callApi } from '@/services/http';
import { SERVER_URL } from '@/services/server-address';
import { askToConfirm, showMenu, showToast } from '@/stores/overlays';
import { useMe } from './use-me';
import { blockAction, reportAction } from './use-safety';

async function copy(text: string, done: string): Promise<void> {
  showToast((await setStringAsync(text)) ? done : "This couldn't be copied");
}

async function deletePost(id: string, onDeleted?: () => void): Promise<void> {
  const confirmed = await askToConfirm({
    title: 'Delete this post?',
    message: "Its comments and reactions go with it. This can't be undone.",
    confirmLabel: 'Delete',
    danger: true,
  });
  if (!confirmed) return;
  try {
    await callApi('DELETE /posts/:id', { params: { id } });
  } catch (error) {
    // Not found: it was already deleted, on another device or by a try whose answer was lost.
    if (!failedWith(error, 'not_found')) return showToast(messageOf(error));
  }
  onDeleted?.();
  dropCached((record) => record.id === id || record.targetId === id || record.postId === id);
  void refetchRoutes('GET /campuses/activity');
  showToast('Post deleted');
}

/** Returns the function that opens a post's menu. */
export function usePostMenu({ id, text, author }: Post, onDeleted?: () => void): () => void {
  const own = useMe().id === author.id;
  return () =>
    showMenu(own ? 'Your post' : `${author.displayName}'s post`, [
      text !== '' && { label: 'Copy text', icon: 'copy-outline', run: () => void copy(text, 'Text copied') },
      { label: 'Copy link', icon: 'link-outline', run: () => void copy(`${SERVER_URL}/posts/${id}`, 'Link copied') },
      own && { label: 'Delete', icon: 'trash-outline', danger: true, run: () => void deletePost(id, onDeleted) },
      !own && reportAction('post', id),
      !own && blockAction(author),
    ]);
}
