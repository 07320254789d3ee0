import { useIsFocused } from '@react-navigation/native';
import type { Post, PostOrRemoved } from '@student-social/contract/posts';
import { isRemoved } from '@student-social/contract/removed';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { failedWith } from '@/lib/api-error';
import { tallyOf } from '@/lib/reactions';
import { findCached, patchCached, replaceCached } from '@/services/cache';
import { callApi } from '@/services/http';
import { followPost, postKey } from '@/services/post-watch';
import { forgetPost } from '@/services/record-cache';

/** What the server says of a post here holds for its copies in every list. */
async function readPost(id: string): Promise<PostOrRemoved> {
  try {
    const post = await callApi('GET /posts/:id', { params: { id } });
    if (isRemoved(post)) replaceCached({ ...post });
    else patchCached<Post>(id, tallyOf(post));
    return post;
  } catch (error) {
    if (failedWith(error, 'not_found')) forgetPost(id);
    throw error;
  }
}

/** A post, at once from any list that has it, and kept current while its screen is on top. */
export function useLivePost(id: string): UseQueryResult<PostOrRemoved> {
  const focused = useIsFocused();
  useEffect(() => (focused ? followPost(id) : undefined), [id, focused]);
  return useQuery<PostOrRemoved>({
    queryKey: postKey(id),
    queryFn: () => readPost(id),
    placeholderData: () => findCached<Post>(id, 'reactionCounts'),
    staleTime: 0,
    refetchOnReconnect: false,
  });
}
