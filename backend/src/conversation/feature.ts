import type { Feature } from '../feature.ts';
import { addComment, listComments, removeComment } from './comments.ts';
import { serveWatching } from './live.ts';
import { listReactions, reachByCampus } from './reach.ts';
import { setReaction } from './reactions.ts';

export const conversationFeature: Feature = {
  routes(route, ctx) {
    route('PUT /posts/:id/reaction', ({ viewer, params, body }) => setReaction(ctx, viewer, params.id, body.type));
    route('DELETE /posts/:id/reaction', ({ viewer, params }) => setReaction(ctx, viewer, params.id, null));
    route('GET /posts/:id/reactions', ({ viewer, params, query }) => listReactions(ctx, viewer, params.id, query));
    route('GET /posts/:id/reach', async ({ viewer, params }) => ({
      items: await reachByCampus(ctx, viewer, params.id),
      nextCursor: null,
    }));

    route('GET /posts/:id/comments', ({ viewer, params, query }) => listComments(ctx, viewer, params.id, query));
    route('POST /posts/:id/comments', ({ viewer, params, body }) => addComment(ctx, viewer, params.id, body));
    route('DELETE /comments/:id', ({ viewer, params }) => removeComment(ctx, viewer, params.id));
  },
  socket: serveWatching,
};
