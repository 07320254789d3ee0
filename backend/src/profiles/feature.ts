import type { Feature } from '../feature.ts';
import { listBuying } from './buying.ts';
import { findProfileByHandle, findProfileById } from './identity.ts';
import { listSelling } from './selling.ts';

export const profilesFeature: Feature = {
  routes(route, ctx) {
    route('GET /users/:id', ({ viewer, params }) => findProfileById(ctx, viewer, params.id));
    route('GET /profiles/:handle', ({ viewer, params }) => findProfileByHandle(ctx, viewer, params.handle));
    route('GET /users/:id/listings', ({ viewer, params, query }) => listSelling(ctx, viewer, params.id, query));
    route('GET /me/buying', ({ viewer, query }) => listBuying(ctx, viewer, query));
  },
};
