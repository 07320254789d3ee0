import type { Feature } from '../feature.ts';
import { createPost, deletePost } from './authoring.ts';
import { feedPage, postsOfStudent } from './feed.ts';
import { findPost } from './records.ts';

export const postsFeature: Feature = {
  routes(route, ctx) {
    route('GET /posts', ({ viewer, query }) => feedPage(ctx, viewer, query));
    route('POST /posts', ({ viewer, body }) => createPost(ctx, viewer, body));
    route('GET /posts/:id', ({ viewer, params }) => findPost(ctx, viewer, params.id));
    route('DELETE /posts/:id', ({ viewer, params }) => deletePost(ctx, viewer, params.id));
    route('GET /users/:id/posts', ({ viewer, params, query }) => postsOfStudent(ctx, viewer, params.id, query));
  },
};
