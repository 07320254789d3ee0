import type { SavedCounts, SavedItem } from '@student-social/contract/saved';
import { keepPreviousData } from '@tanstack/react-query';
import { passesFilter, type SavedFilter } from '@/lib/saved-items';
import { useApi } from './use-api';
import { useFreshOnReturn } from './use-fresh-on-return';
import { useOnline } from './use-online';
import { usePaged, type Paged } from './use-paged';

/** Offline, the chips and the search work on what the device kept of the whole list. */
export function useSaved(filter: SavedFilter, shown: boolean): { list: Paged<SavedItem>; counts?: SavedCounts } {
  const online = useOnline();
  const asked = usePaged('GET /me/saved', { query: filter });
  const kept = usePaged('GET /me/saved', { query: {} }, { enabled: false });
  const counts = useApi('GET /me/saved/counts', { query: { q: filter.q } }, { placeholderData: keepPreviousData });
  useFreshOnReturn('GET /me/saved', { shown });
  useFreshOnReturn('GET /me/saved/counts', { shown });

  const fromDevice = !online && asked.items.length === 0 && kept.items.length > 0;
  const list = fromDevice
    ? {
        ...asked,
        items: kept.items.filter((item) => passesFilter(item, filter)),
        error: kept.hasMore ? asked.error : null,
      }
    : asked;
  return {
    list: { ...list, items: list.items.filter((item) => item.saved) },
    counts: !online && counts.isPlaceholderData ? undefined : counts.data,
  };
}
