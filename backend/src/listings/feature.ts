import { announceListingChange } from '../chats/announce.ts';
import type { Feature } from '../feature.ts';
import { browseListings } from './browse.ts';
import { findListing } from './records.ts';
import { createListing, deleteListing, editListing, setListingStatus } from './selling.ts';

export const listingsFeature: Feature = {
  routes(route, ctx) {
    route('GET /listings', ({ viewer, query }) => browseListings(ctx, viewer, query));

    route('GET /listings/:id', ({ viewer, params }) => findListing(ctx, viewer, params.id));

    route('POST /listings', async ({ viewer, body }) =>
      findListing(ctx, viewer, await createListing(ctx, viewer, body)),
    );

    route('PATCH /listings/:id', async ({ viewer, params: { id }, body }) => {
      await editListing(ctx, viewer, id, body);
      await announceListingChange(ctx, id);
      return findListing(ctx, viewer, id);
    });

    route('PUT /listings/:id/status', async ({ viewer, params: { id }, body }) => {
      await setListingStatus(ctx, viewer, id, body.status);
      await announceListingChange(ctx, id);
      return findListing(ctx, viewer, id);
    });

    route('DELETE /listings/:id', async ({ viewer, params: { id } }) => {
      await deleteListing(ctx, viewer, id);
      await announceListingChange(ctx, id);
    });
  },
};
