import type { Place } from '@student-social/contract/common';
import { PAGE_SIZE } from '@student-social/contract/limits';
import type { Story } from '@student-social/contract/stories';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { messageOf, unlessAlreadyGone } from '@/lib/api-error';
import { dropCached, refetchRoutes } from '@/services/cache';
import { callApi } from '@/services/http';
import { queryKeyOf } from '@/services/query-client';
import { askToConfirm, showToast } from '@/stores/overlays';

async function oldestFirst(query: Place & { authorId: string }): Promise<Story[]> {
  const stories: Story[] = [];
  let cursor: string | undefined;
  do {
    const page = await callApi('GET /stories', { query: { ...query, cursor, limit: PAGE_SIZE.max } });
    stories.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return stories.reverse();
}

type Reel = Pick<UseQueryResult<Story[]>, 'data' | 'error' | 'isPaused' | 'refetch'>;

/** One author's stories in playing order. Never from the cache, whose copies may have expired. */
export function useReel(authorId: string, place: Place): Reel {
  const query = { ...place, authorId };
  const { data, error, isPaused, isFetchedAfterMount, refetch } = useQuery({
    queryKey: queryKeyOf('GET /stories', { query }),
    queryFn: () => oldestFirst(query),
    staleTime: 0,
    gcTime: 0,
    refetchOnReconnect: false,
  });
  return { data: isFetchedAfterMount && !error ? data : undefined, error, isPaused, refetch };
}

let lastView: Promise<unknown> = Promise.resolve();

/** A view that is lost only leaves the story marked as new. */
export function countView(id: string): void {
  lastView = callApi('PUT /stories/:id/view', { params: { id } }).catch(() => undefined);
}

/** Reorders the row once, when the viewer closes, and not after every story. */
export function useRowRefreshOnLeaving(): void {
  useEffect(() => () => void lastView.then(() => refetchRoutes('GET /stories/authors')), []);
}

export async function deleteStory(id: string): Promise<void> {
  const question = {
    title: 'Delete this story?',
    message: 'Nobody will see it again.',
    confirmLabel: 'Delete',
    danger: true,
  };
  if (!(await askToConfirm(question))) return;
  try {
    await callApi('DELETE /stories/:id', { params: { id } }).catch(unlessAlreadyGone);
  } catch (error) {
    return showToast(messageOf(error));
  }
  dropCached((record) => record.id === id);
  showToast('Story deleted');
}
