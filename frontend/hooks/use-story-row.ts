import type { Place } from '@student-social/contract/common';
import type { StoryAuthor } from '@student-social/contract/stories';
import { liveAuthors } from '@/lib/stories';
import { AGED_AFTER_MS, queryClient, queryKeyOf } from '@/services/query-client';
import { useFreshOnceAged } from './use-fresh-on-return';
import { usePaged, type Paged } from './use-paged';
import { useSocketEvent } from './use-socket-event';

const ROW = 'GET /stories/authors';

/** A new story only marks the row as out of date. It is read when the student refreshes Home, or comes back to it. */
export function useStoryRow(place: Place, shown = true): Paged<StoryAuthor> {
  const list = usePaged(ROW, { query: place }, { staleTime: AGED_AFTER_MS, enabled: shown });
  useFreshOnceAged(ROW);
  useSocketEvent(
    'story:new',
    () => void queryClient.invalidateQueries({ queryKey: queryKeyOf(ROW), refetchType: 'none' }),
  );
  return { ...list, items: liveAuthors(list.items) };
}
