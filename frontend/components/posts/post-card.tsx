// PENDING
import type { PostOrRemoved } from '@student-social/contract/posts';
import type { ReactElement } from 'react';
/** The card of Home, campus pages, profiles and Saved. `whole` is for Post detail: all the text, and no link to itself. */
export function PostCard(_props: {
  post: PostOrRemoved;
  whole?: boolean;
  onDeleted?(): void;
  onComment?(): void;
}): ReactElement | null {
  return null;
}
