import type { Listing, ListingOrRemoved } from '@student-social/contract/listings';
import { isRemoved } from '@student-social/contract/removed';
import { dropCached, patchCached, refetchRoutes } from './cache';
import { queryClient, queryKeyOf } from './query-client';

function refetchListsOfListings(): void {
  void refetchRoutes('GET /listings', 'GET /me/saved', 'GET /me/saved/counts');
  void refetchRoutes('GET /users/:id', 'GET /users/:id/listings');
}

/** Brings a new or changed listing to every screen. */
export function noteListingSaved(listing: ListingOrRemoved): void {
  const { id } = listing;
  queryClient.setQueryData(queryKeyOf('GET /listings/:id', { params: { id } }), listing);
  if (!isRemoved(listing)) patchCached<Listing>(id, listing);
  if (listing.status === 'sold') dropCached((record) => record.id === id, 'GET /listings');
  refetchListsOfListings();
}

export function noteListingDeleted(id: string): void {
  dropCached((record) => record.id === id);
  refetchListsOfListings();
}
