import type { Listing, ListingOrRemoved } from '@student-social/contract/listings';
import { isRemoved } from '@student-social/contract/removed';
import { dropCached, patchCached, refetchRoutes } from './cache';
import { queryClient, queryKeyOf } from './query-client';

function refetchWhereListingsShow(): void {
  void refetchRoutes(
    'GET /listings',
    'GET /users/:id',
    'GET /users/:id/listings',
    'GET /me/saved',
    'GET /me/saved/counts',
    'GET /chats',
    'GET /chats/:id',
  );
}

/** Brings a new or changed listing to every screen. */
export function noteListingSaved(listing: ListingOrRemoved): void {
  const { id } = listing;
  const queryKey = queryKeyOf('GET /listings/:id', { params: { id } });
  // A read that began before the change must not undo it.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, listing);
  if (!isRemoved(listing)) patchCached<Listing>(id, listing);
  if (listing.status === 'sold') dropCached((record) => record.id === id, 'GET /listings');
  refetchWhereListingsShow();
}

export function noteListingDeleted(id: string): void {
  dropCached((record) => record.id === id);
  refetchWhereListingsShow();
}
