import type { Feature } from '../feature.ts';
import { countSaved, listSaved } from './list.ts';
import { restore, save, unsave } from './marks.ts';

export const savedFeature: Feature = {
  routes(route, ctx) {
    route('GET /me/saved', ({ viewer, query }) => listSaved(ctx, viewer, query));
    route('GET /me/saved/counts', ({ viewer, query }) => countSaved(ctx, viewer, query.q));
    route('PUT /me/saved/:targetType/:targetId', ({ viewer, params }) => save(ctx, viewer, params));
    route('DELETE /me/saved/:targetType/:targetId', async ({ viewer, params }) => ({
      undo: await unsave(ctx, viewer, params),
    }));
    route('POST /me/saved/:targetType/:targetId/restore', ({ viewer, params, body }) =>
      restore(ctx, viewer, params, body),
    );
  },
};
