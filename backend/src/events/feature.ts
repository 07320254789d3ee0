import type { Feature } from '../feature.ts';
import { answerEvent } from './answering.ts';
import { browseEvents } from './browse.ts';
import { cancelEvent, createEvent, editEvent } from './organising.ts';
import { findEvent } from './records.ts';

export const eventsFeature: Feature = {
  routes(route, ctx) {
    route('GET /events', ({ viewer, query }) => browseEvents(ctx, viewer, query));

    route('GET /events/:id', ({ viewer, params }) => findEvent(ctx, viewer, params.id));

    route('POST /events', async ({ viewer, body }) => findEvent(ctx, viewer, await createEvent(ctx, viewer, body)));

    route('PATCH /events/:id', async ({ viewer, params: { id }, body }) => {
      await editEvent(ctx, viewer, id, body);
      return findEvent(ctx, viewer, id);
    });

    route('POST /events/:id/cancel', async ({ viewer, params: { id } }) => {
      await cancelEvent(ctx, viewer, id);
      return findEvent(ctx, viewer, id);
    });

    route('PUT /events/:id/response', async ({ viewer, params: { id }, body }) => {
      await answerEvent(ctx, viewer, id, body.kind);
      return findEvent(ctx, viewer, id);
    });

    route('DELETE /events/:id/response', async ({ viewer, params: { id } }) => {
      await answerEvent(ctx, viewer, id, null);
      return findEvent(ctx, viewer, id);
    });
  },
};
