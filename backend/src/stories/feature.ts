import type { Feature } from '../feature.ts';
import { listStoryAuthors } from './authors.ts';
import { findStory, listStories } from './read.ts';
import { addStory, recordView, removeExpiredStories, removeStory } from './write.ts';

export const storiesFeature: Feature = {
  routes(route, ctx) {
    route('GET /stories', ({ viewer, query }) => listStories(ctx, viewer, query));
    route('GET /stories/authors', ({ viewer, query }) => listStoryAuthors(ctx, viewer, query));
    route('POST /stories', ({ viewer, body }) => addStory(ctx, viewer, body));
    route('GET /stories/:id', ({ viewer, params }) => findStory(ctx, viewer, params.id));
    route('PUT /stories/:id/view', ({ viewer, params }) => recordView(ctx, viewer, params.id));
    route('DELETE /stories/:id', ({ viewer, params }) => removeStory(ctx, viewer, params.id));
  },
  jobs: [removeExpiredStories],
};
