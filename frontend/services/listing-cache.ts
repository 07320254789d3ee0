import type { ListingOrRemoved } from '@student-social/contract/listings';
import { dropCached, refetchRoutes } from './cache';
import { showEverywhere } from './record-cache';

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
  showEverywhere('GET /listings/:id', listing);
  if (listing.status === 'sold') dropCached((record) => record.id === listing.id, 'GET /listings');
  refetchWhereListingsShow();
}

export function noteListingDeleted(id: string): void {
  dropCached((record) => record.id === id);
  refetchWhereListingsShow();
}
