import { useIsFocused } from '@react-navigation/native';
import type { Place } from '@student-social/contract/common';
import type { StoryAuthor } from '@student-social/contract/stories';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { liveAuthors } from '@/lib/stories';
import { queryClient, queryKeyOf } from '@/services/query-client';
import { usePaged, type Paged } from './use-paged';

const FRESH_MS = 2 * 60_000;

function rereadIfStale(): void {
  void queryClient.refetchQueries(
    {
      queryKey: queryKeyOf('GET /stories/authors'),
      type: 'active',
      predicate: (query) => query.isStaleByTime(FRESH_MS),
    },
    { cancelRefetch: false },
  );
}

/** Home stays mounted all day, so the row is read again when the student comes back to it or to the app. */
export function useStoryRow(place: Place): Paged<StoryAuthor> {
  const list = usePaged('GET /stories/authors', { query: place }, { staleTime: FRESH_MS });
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return;
    rereadIfStale();
    const watch = AppState.addEventListener('change', (state) => state === 'active' && rereadIfStale());
    return () => watch.remove();
  }, [focused]);
  return { ...list, items: liveAuthors(list.items) };
}
