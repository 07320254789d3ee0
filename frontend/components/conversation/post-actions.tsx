// PENDING
import type { Post } from '@student-social/contract/posts';
import type { ReactElement } from 'react';
/** The foot of a post's card: counts and reach, the rule, then Like, the reactions control, Comment and the save mark. */
export function PostActions(_props: { post: Post; onComment(): void }): ReactElement | null {
  return null;
}
