import type { AskedListing, ProfileListing } from '@student-social/contract/profiles';
import { useIsFocused } from '@react-navigation/native';
import { refetchRoutes } from '@/services/cache';
import { useFreshOnReturn } from './use-fresh-on-return';
import { useMe } from './use-me';
import { usePaged, type Paged } from './use-paged';
import { useSocketEvent } from './use-socket-event';

export type Shelf = 'active' | 'sold' | 'buying';
export type ShelfItem = ProfileListing | AskedListing;

/** What a student sells or sold, or, on their own profile, has asked about. */
export function useShelf(studentId: string, shelf: Shelf, shown: boolean): Paged<ShelfItem> {
  const isBuying = shelf === 'buying';
  const params = { id: studentId };
  const status = shelf === 'sold' ? 'sold' : 'active';
  const selling = usePaged('GET /users/:id/listings', { params, query: { status } }, { enabled: !isBuying });
  const buying = usePaged('GET /me/buying', { query: {} }, { enabled: isBuying });

  useFreshOnReturn('GET /users/:id/listings', { shown, params });
  useFreshOnReturn('GET /me/buying', { shown });

  // The private numbers follow the chats while they are on screen.
  const own = useMe().id === studentId;
  const following = useIsFocused() && shown && own;
  useSocketEvent('badges:changed', (badge) => {
    if (following && badge === 'messages') void refetchRoutes('GET /me/buying', 'GET /users/:id/listings');
  });

  if (isBuying) return buying;
  // What was just marked sold leaves Active before the list is fetched again.
  return { ...selling, items: selling.items.filter((item) => status === 'sold' || item.status !== 'sold') };
}
